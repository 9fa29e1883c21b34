import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { ListCell } from "./ListCell";

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 360, height: 780 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 360, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 360, height: 100 }),
}));

const { FlashList } = jest.requireActual("@shopify/flash-list");
const LAYOUT_EVENT = { nativeEvent: { layout: { width: 360, height: 100 } } };

function createList(names) {
  return (
    <FlashList
      data={names}
      renderItem={({ item }) => <Text>{item}</Text>}
      CellRendererComponent={ListCell}
    />
  );
}

beforeEach(() => void jest.useFakeTimers());

it("reports the layout of a mounted row", () => {
  const onLayout = jest.fn();
  render(<ListCell onLayout={onLayout} />);

  screen.root.props.onLayout(LAYOUT_EVENT);

  expect(onLayout).toHaveBeenCalledWith(LAYOUT_EVENT);
});

it("ignores the layout of a row that a search removed", () => {
  render(createList(["Anita", "Farida"]));
  const { onLayout } = screen.root.find(
    ({ type, props }) => type === "View" && props.index === 1,
  ).props;

  screen.rerender(createList(["Anita"]));

  expect(() => onLayout(LAYOUT_EVENT)).not.toThrow();
});
