import { applyLanguage } from "../i18n/i18n";
import {
  formatPercent,
  formatPhone,
  formatRegistrationNumber,
  formatRupees,
  formatSignedNumber,
} from "./formatValues";

beforeEach(() => applyLanguage("en"));

test.each([
  [8400, "₹8,400"],
  [125000.5, "₹1,25,000.50"],
])("formatRupees shows %d as %s", (amount, expected) => {
  expect(formatRupees(amount)).toBe(expected);
});

test.each([
  [1400, "+1,400"],
  [-100, "−100"],
  [0, "0"],
])("formatSignedNumber shows %d as %s", (value, expected) => {
  expect(formatSignedNumber(value)).toBe(expected);
});

test("formatPercent distinguishes no closed leads from 0%", () => {
  expect([formatPercent(null), formatPercent(0)]).toEqual(["–", "0%"]);
});

test.each([
  ["MH12AB1234", "MH 12 AB 1234"],
  ["DL3CAB1234", "DL 3C AB 1234"],
  ["22BH1234AB", "22 BH 1234 AB"],
  ["T1223KA0123A", "T1223KA0123A"],
])("formatRegistrationNumber shows %s as %s", (regNumber, expected) => {
  expect(formatRegistrationNumber(regNumber)).toBe(expected);
});

test("formatPhone keeps its groups left to right in Urdu", () => {
  applyLanguage("ur");
  expect(formatPhone("+919876500011")).toBe("\u202A+91 98765 00011\u202C");
});
