import { applyPreset } from "./presets";

const PRESETS = ["Price too high", "Not reachable"];

test("a preset keeps the text that was typed before it", () => {
  expect(applyPreset("wants 10% off", "Price too high", PRESETS)).toBe(
    "Price too high – wants 10% off",
  );
});

test("a second preset replaces only the first", () => {
  expect(applyPreset("Price too high – twice", "Not reachable", PRESETS)).toBe(
    "Not reachable – twice",
  );
});
