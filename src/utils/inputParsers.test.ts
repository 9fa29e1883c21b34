import inputCases from "../../fixtures/input-cases.json";
import {
  parseAmount,
  parsePhone,
  parsePincode,
  parseRegistrationNumber,
  parseSerial,
  parseTreadMm,
} from "./inputParsers";

describe.each([
  { parse: parsePhone, cases: inputCases.phone },
  { parse: parsePincode, cases: inputCases.pincode },
  { parse: parseRegistrationNumber, cases: inputCases.registrationNumber },
  { parse: parseSerial, cases: inputCases.serial },
  { parse: parseAmount, cases: inputCases.amount },
  { parse: parseTreadMm, cases: inputCases.treadMm },
])("$parse.name", ({ parse, cases }) => {
  test.each(cases)("returns $expected for $input", ({ input, expected }) => {
    expect(parse(input)).toBe(expected);
  });
});

test.each(["deva", "beng", "guru", "gujr", "orya", "tamldec", "telu", "knda", "mlym", "arabext"])(
  "parsePhone accepts digits of the %s numbering system",
  (numberingSystem) => {
    const input = new Intl.NumberFormat("en", { numberingSystem, useGrouping: false }).format(
      9876543210,
    );
    expect(parsePhone(input)).toBe("+919876543210");
  },
);
