import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { ScrollView, Text } from "react-native";

import { applyLanguage } from "../../i18n/i18n";
import { PagedListView } from "./PagedListView";

jest.mock("../../hooks/sync/useIsOnline", () => ({ useIsOnline: () => true }));

const ROW_HEIGHT = 100;
const IDS = Array.from({ length: 20 }, (_, index) => `lead-${index}`);

function createList(ids: string[]) {
  return (
    <PagedListView
      list={{ data: ids.map((id) => ({ id })) }}
      renderItem={({ item }) => <Text>{item.id}</Text>}
    />
  );
}

function findView(predicate) {
  return screen.root.find(({ type, props }) => type === "View" && predicate(props));
}

/** FlashList scrolls on a phone by moving an anchor view far below the rows. */
function measureScrollCorrection(ids: string[]) {
  const getAnchorTop = () => findView(({ style }) => style?.top > 100_000).props.style.top;
  const previousTop = getAnchorTop();
  screen.rerender(createList(ids));
  return getAnchorTop() - previousTop;
}

beforeEach(() => {
  jest.useFakeTimers();
  applyLanguage("en");
  render(createList(IDS));
});

it("stays at the top when a row is inserted there", () => {
  expect(measureScrollCorrection(["new-lead", ...IDS])).toBe(0);
});

it("keeps the visible rows of a scrolled list in place", () => {
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
    nativeEvent: { contentOffset: { y: 5 * ROW_HEIGHT } },
  });
  act(() => jest.runOnlyPendingTimers());

  expect(measureScrollCorrection(["new-lead", ...IDS])).toBe(ROW_HEIGHT);
});

it("ignores a late layout event of a removed row", () => {
  const { onLayout } = findView(({ index }) => index === 1).props;

  screen.rerender(createList(IDS.slice(0, 1)));

  const layout = { width: 360, height: ROW_HEIGHT };
  expect(() => onLayout({ nativeEvent: { layout } })).not.toThrow();
});
