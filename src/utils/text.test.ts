import { getInitials } from "./text";

test.each([
  ["ramesh kumar patil", "RP"],
  ["முருகன்", "ம"],
  ["🛞 Om (Tyres)", "OT"],
])("getInitials of %s is %s", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
