import { BottomSheetModal } from "@gorhom/bottom-sheet";
import { act, fireEvent, isHiddenFromAccessibility, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { pressControl } from "../../../dev/testing/actions";
import { openScreen, renderApp } from "../../../dev/testing/renderApp";

const SHEET_TITLE = "Delete your account?";
const SCREEN_TEXT = "What is erased";
const addBackListener = jest.spyOn(BackHandler, "addEventListener");

beforeEach(async () => {
  await renderApp();
  await openScreen("DeleteAccount");
  await pressControl("Delete my account");
});

it("closes on the hardware back button and keeps its screen", () => {
  const [, handleBack] = addBackListener.mock.lastCall;

  act(() => expect(handleBack()).toBe(true));

  expect(screen.queryByText(SHEET_TITLE)).toBeNull();
  expect(screen.getByText(SCREEN_TEXT)).toBeOnTheScreen();
});

it("hides its screen from screen readers", () => {
  expect(isHiddenFromAccessibility(screen.getByText(SCREEN_TEXT, { hidden: true }))).toBe(true);
});

it("closes on VoiceOver's escape gesture", () => {
  fireEvent(screen.getByLabelText(SHEET_TITLE), "accessibilityEscape");

  expect(screen.queryByText(SHEET_TITLE)).toBeNull();
});

it("does not cover a screen that opens above its own", async () => {
  await openScreen("Privacy");

  expect(screen.queryByText(SHEET_TITLE, { hidden: true })).toBeNull();
});

it("reappears with its screen", async () => {
  await openScreen("Privacy");

  await pressControl("Back");

  expect(screen.getByText(SHEET_TITLE)).toBeOnTheScreen();
});

it("closes a modal that finishes opening after the sheet was closed", async () => {
  const { instance: modal, props } = screen.UNSAFE_getByType(BottomSheetModal);
  await pressControl("Cancel");
  const forceClose = jest.spyOn(modal, "forceClose");

  props.onChange(0);

  expect(forceClose).toHaveBeenCalled();
});
