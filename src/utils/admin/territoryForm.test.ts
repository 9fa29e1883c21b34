import { applyLanguage } from "../../i18n/i18n";
import { territorySchema } from "./territoryForm";

beforeAll(() => applyLanguage("en"));

function parseTerritory(pointsPerTyre: string) {
  return territorySchema.safeParse({ name: "Nashik", pointsPerTyre, defaultDealer: null });
}

test.each([
  ["50", 50],
  [" 0 ", 0],
  ["५०", 50],
  ["1,000", 1000],
  ["1,00,000", 100_000],
])("reads %j as %d points per tyre", (input, expected) => {
  expect(parseTerritory(input).data?.pointsPerTyre).toBe(expected);
});

test.each(["", "-5", "2.5", "2,5", "5 0", "1e3", "100001"])(
  "rejects %j as points per tyre",
  (input) => {
    expect(parseTerritory(input).error?.issues).toMatchObject([
      { path: ["pointsPerTyre"], message: "Enter a whole number from 0 to 1,00,000." },
    ]);
  },
);
