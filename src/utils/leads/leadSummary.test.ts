import { applyLanguage } from "../../i18n/i18n";
import { formatWorstCondition, getFollowUpUrgency, getVehicleName } from "./leadSummary";

beforeAll(() => applyLanguage("en"));

test.each([
  [{ good: 0, worn: 1, damaged: 1, replaceNow: 2 }, "2 to replace"],
  [{ good: 1, worn: 2, damaged: 1, replaceNow: 0 }, "1 damaged"],
  [{ good: 4, worn: 0, damaged: 0, replaceNow: 0 }, "all good"],
])("the worst condition of %j is %j", (counts, expected) => {
  expect(formatWorstCondition(counts)).toBe(expected);
});

test("a vehicle without a make and model is named by its type", () => {
  expect(getVehicleName({ makeModel: null, vehicleType: "three_wheeler" })).toBe("3-wheeler");
});

test.each([
  [null, null],
  ["2026-06-16", null],
  ["2026-06-15", "due"],
  ["2026-06-14", "overdue"],
])("on 15 June the due date %p has the urgency %p", (dueDate, expected) => {
  expect(getFollowUpUrgency(dueDate, "2026-06-15")).toBe(expected);
});
