import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { pressControl } from "../../../dev/testing/actions";
import { renderNewLead } from "../../../dev/testing/leadScreens";

beforeEach(() => renderNewLead());

it("keeps Android's keyboard suggestions for a name", () => {
  const expected = Platform.OS === "android" ? undefined : false;

  expect(screen.getByLabelText("Name").props.autoCorrect).toBe(expected);
});

it("has no keyboard suggestions for a code", () => {
  expect(screen.getByLabelText("Vehicle number")).toHaveProp("autoCorrect", false);
});

it("gives a screen reader the error with its input", async () => {
  await pressControl("Save lead");

  const { accessibilityHint } = screen.getByLabelText("Name").props;
  expect(accessibilityHint).toBe("Enter the customer’s name.");
});
