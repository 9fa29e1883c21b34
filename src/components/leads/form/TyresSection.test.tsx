import { screen } from "@testing-library/react-native";

import { fillField, pressControl } from "../../../../dev/testing/actions";
import { renderNewLead, settleApp } from "../../../../dev/testing/leadScreens";
import * as tyreDiagramModule from "../diagram/TyreDiagram";

afterEach(() => jest.restoreAllMocks());

async function renderVehicle(vehicleName = "Car") {
  await renderNewLead();
  await pressControl(vehicleName, "radio");
}

function queryUnmarkedTyres() {
  return screen.queryAllByRole("radio", { name: /Not marked$/ });
}

test.each([
  ["2-wheeler", 2],
  ["3-wheeler", 3],
  ["Car", 4],
  ["LCV", 4],
  ["Truck", 6],
  ["Tractor", 4],
])("a %s starts with %i unmarked tyres", async (vehicleName, tyreCount) => {
  await renderVehicle(vehicleName);
  expect(queryUnmarkedTyres()).toHaveLength(tyreCount);
});

test("the wheel count picker redraws a truck", async () => {
  await renderVehicle("Truck");
  await pressControl("22", "radio");
  expect(queryUnmarkedTyres()).toHaveLength(22);
});

test("the selection moves to the first tyre when its position is removed", async () => {
  await renderVehicle("Truck");
  await pressControl(/^Axle 2 right outer/, "radio");

  await pressControl("2-wheeler", "radio");

  expect(screen.getByRole("radio", { name: "Front, Not marked" })).toBeChecked();
});

test("a condition and tread depth apply to the selected tyre only", async () => {
  await renderVehicle();
  await pressControl(/^Rear right/, "radio");

  await pressControl("Replace now", "radio");
  await fillField("Tread depth", "1,5");

  expect(screen.getByRole("radio", { name: "Rear right, Replace now, 1.5 mm" })).toBeChecked();
  expect(queryUnmarkedTyres()).toHaveLength(3);
});

test("the error for unmarked tyres stays until the last one is marked", async () => {
  await renderVehicle();
  await pressControl("Save lead");
  await pressControl("Worn", "radio");
  expect(screen.getByText("Mark the condition of every tyre.")).toBeOnTheScreen();

  await pressControl("Mark the rest good");

  expect(screen.queryByText("Mark the condition of every tyre.")).toBeNull();
});

test("an invalid tread depth names its tyre when another is selected", async () => {
  await renderVehicle();
  await fillField("Tread depth", "81");
  await pressControl("Mark the rest good");
  await pressControl(/^Rear right/, "radio");

  await pressControl("Save lead");

  expect(screen.getByText("Front left · Enter a tread depth from 0 to 80 mm.")).toBeOnTheScreen();
});

test("another vehicle type clears a suggested size", async () => {
  await renderVehicle();
  await pressControl("165/80R14", "radio");

  await pressControl("Truck", "radio");

  expect(screen.getByRole("radio", { name: "Other size" })).not.toBeChecked();
});

test("another vehicle type keeps a typed size", async () => {
  await renderVehicle();
  await pressControl("Other size", "radio");
  await fillField("Tyre size", "215/75R15");

  await pressControl("LCV", "radio");

  expect(screen.getByLabelText("Tyre size")).toHaveDisplayValue("215/75R15");
});

test("a keystroke in any field does not re-render the tyre diagram", async () => {
  const renderDiagram = jest.spyOn(tyreDiagramModule, "TyreDiagram");
  await renderVehicle();
  await pressControl("Other size", "radio");
  expect(renderDiagram).toHaveBeenCalled();
  renderDiagram.mockClear();

  await fillField("Name", "F");
  await fillField("Mobile number", "9876500011");
  await fillField("Vehicle number", "MH14");
  await fillField("Make and model", "S");
  await fillField("Tread depth", "3");
  await fillField("Tyre size", "1");
  await fillField("Notes", "N");
  await settleApp();

  expect(renderDiagram).not.toHaveBeenCalled();
});
