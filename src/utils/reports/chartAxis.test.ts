import fc from "fast-check";

import { getAxisTicks } from "./chartAxis";

test.each([
  [0, [2, 1, 0]],
  [3, [4, 2, 0]],
  [19, [20, 10, 0]],
  [24, [30, 15, 0]],
  [83_500, [100_000, 50_000, 0]],
])("a maximum of %p gets ticks %p", (maxValue, expected) => {
  expect(getAxisTicks(maxValue)).toEqual(expected);
});

test("the tallest bar fills between half and all of the axis", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 10_000_000 }), (maxValue) => {
      const [top] = getAxisTicks(maxValue);
      return maxValue <= top && top <= 2 * maxValue;
    }),
    { seed: 1 },
  );
});
