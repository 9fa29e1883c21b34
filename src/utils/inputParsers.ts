/** Parsers for typed or pasted values. Each returns the canonical value, or null when invalid. */
import { compactText, normalizeText } from "./text";

const PHONE_PATTERN = /^(?:\+91|0091|91)?0?([6-9]\d{9})$/;
/** Digits without grouping, or with Indian (1,25,000) or international (125,000) grouping. */
const AMOUNT_PATTERN = /^(?:\d+|\d{1,2}(?:,\d{2})*,\d{3}|\d{1,3}(?:,\d{3})+)(?:\.\d{0,2})?$/;
const MAX_TREAD_MM = 80;

/** Returns an Indian mobile number in E.164 form. */
export function parsePhone(input: string): string | null {
  const match = PHONE_PATTERN.exec(compactText(input));
  return match && `+91${match[1]}`;
}

export function parsePincode(input: string): string | null {
  const pincode = compactText(input);
  return /^\d{6}$/.test(pincode) ? pincode : null;
}

export function parseRegistrationNumber(input: string): string | null {
  const registrationNumber = compactText(input);
  return /^[A-Za-z0-9]{4,15}$/.test(registrationNumber) ? registrationNumber.toUpperCase() : null;
}

export function parseSerial(input: string): string | null {
  const serial = compactText(input);
  return /^[A-Za-z0-9]{8,20}$/.test(serial) ? serial.toUpperCase() : null;
}

/** Returns a rupee amount above 0 with at most two decimals. */
export function parseAmount(input: string): number | null {
  const digits = normalizeText(input)
    .replace(/^\s*(?:₹|rs\.?|inr)|\/[-=]\s*$/gi, "")
    .trim();
  const amount = Number(digits.replace(/,/g, ""));
  return AMOUNT_PATTERN.test(digits) && amount > 0 ? amount : null;
}

export function parseTreadMm(input: string): number | null {
  const digits = normalizeText(input)
    .replace(/mm\s*$/i, "")
    .replace(",", ".")
    .trim();
  const treadMm = Number(digits);
  return /^(?:\d+\.?\d*|\.\d+)$/.test(digits) && treadMm <= MAX_TREAD_MM ? treadMm : null;
}
