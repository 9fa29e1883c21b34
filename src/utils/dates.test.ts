import inputCases from "../../fixtures/input-cases.json";
import {
  addDays,
  addMonths,
  getIndiaDate,
  getMonthRange,
  getWeekdayIndex,
  listDates,
} from "./dates";

test.each(inputCases.reportDate)("$input is $expected in India", ({ input, expected }) => {
  expect(getIndiaDate(input)).toBe(expected);
});

test("addDays crosses a year boundary", () => {
  expect(addDays("2026-12-30", 3)).toBe("2027-01-02");
});

test("addMonths goes back across a year boundary", () => {
  expect(addMonths("2027-01", -2)).toBe("2026-11");
});

test("getMonthRange includes a leap day", () => {
  expect(getMonthRange("2028-02")).toEqual({ from: "2028-02-01", to: "2028-02-29" });
});

test("listDates ends on the last day of the month", () => {
  expect(listDates("2027-02").slice(26)).toEqual(["2027-02-27", "2027-02-28"]);
});

test("getWeekdayIndex counts from Sunday", () => {
  expect(getWeekdayIndex("2027-01-01")).toBe(5);
});
