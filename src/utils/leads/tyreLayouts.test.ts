import { applyLanguage } from "../../i18n/i18n";
import { getTyreLabel, getTyreLayout, getWheelCounts } from "./tyreLayouts";

beforeAll(() => applyLanguage("en"));

test.each([
  ["two_wheeler", [2]],
  ["three_wheeler", [3]],
  ["car", [4]],
  ["lcv", [4, 6]],
  ["truck", [6, 10, 12, 14, 16, 18, 22]],
  ["tractor", [4]],
] as const)("a %s has the wheel counts %j", (vehicleType, expected) => {
  expect(getWheelCounts(vehicleType)).toEqual(expected);
});

test("an unknown wheel count gives the default layout", () => {
  expect(getTyreLayout("truck", 4).flat()).toHaveLength(6);
});

test("a dual axle lists its tyres from left to right", () => {
  expect(getTyreLayout("truck", 10)[2]?.map(({ position }) => position)).toEqual([
    "axle_3_left_outer",
    "axle_3_left_inner",
    "axle_3_right_inner",
    "axle_3_right_outer",
  ]);
});

test.each(getWheelCounts("truck"))("the %i tyres of a truck have distinct labels", (wheelCount) => {
  const labels = getTyreLayout("truck", wheelCount).flat().map(getTyreLabel);
  expect(new Set(labels).size).toBe(wheelCount);
});
