import { extractOtpDigits } from "./otp";

test.each([
  ["481", "481"],
  ["481 207", "481207"],
  ["४८१२०७", "481207"],
  ["Valid for 5 minutes. Your code is 481207.", "481207"],
])("extractOtpDigits reads %j as %s", (input, expected) => {
  expect(extractOtpDigits(input)).toBe(expected);
});
