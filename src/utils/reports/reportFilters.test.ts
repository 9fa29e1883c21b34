import { createDefaultReportFilters } from "./reportFilters";

test.each([
  ["2026-03-31T18:29:59Z", { from: "2026-03-01", to: "2026-03-31" }],
  ["2026-03-31T18:45:00Z", { from: "2026-04-01", to: "2026-04-01" }],
])("at %s the default range is the month to date in India", (now, expected) => {
  jest.useFakeTimers({ now: Date.parse(now) });
  expect(createDefaultReportFilters().range).toEqual(expected);
});
