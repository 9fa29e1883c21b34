import { applyLanguage } from "../i18n/i18n";
import { formatAge, formatDateRange, formatDateTime } from "./formatDates";

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-08T06:30:00Z") });
  applyLanguage("en");
});

test.each([
  ["2027-01-07T18:30:00Z", "Today, 12:00 am"],
  ["2027-01-07T18:29:00Z", "Yesterday, 11:59 pm"],
  ["2027-01-06T06:35:00Z", "6 Jan, 12:05 pm"],
  ["2026-12-06T03:42:00Z", "6 Dec 2026, 9:12 am"],
])("formatDateTime shows %s as %s", (timestamp, expected) => {
  expect(formatDateTime(timestamp)).toBe(expected);
});

test.each([
  ["2027-01-08T06:29:30Z", "Now"],
  ["2027-01-08T06:25:00Z", "5 min"],
  ["2027-01-08T04:00:00Z", "2 h"],
  ["2027-01-04T06:00:00Z", "4 d"],
])("formatAge shows %s as %s", (timestamp, expected) => {
  expect(formatAge(timestamp)).toBe(expected);
});

test("formatAge shows no negative age when the device clock is behind", () => {
  expect(formatAge("2027-02-01T00:00:00Z")).toBe("Now");
});

test.each([
  ["2027-01-02", "2027-01-02", "2 Jan"],
  ["2026-12-01", "2026-12-31", "1 Dec – 31 Dec 2026"],
  ["2026-02-01", "2027-01-08", "1 Feb 2026 – 8 Jan 2027"],
])("formatDateRange shows %s to %s as %s", (from, to, expected) => {
  expect(formatDateRange({ from, to })).toBe(expected);
});
