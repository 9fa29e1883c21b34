import { dir } from "i18next";

const numberFormat = new Intl.NumberFormat("en-IN", { maximumFractionDigits: 2 });
const paiseFormat = new Intl.NumberFormat("en-IN", { minimumFractionDigits: 2 });

const PLATE_PATTERNS = [
  /^(DL)(\d{1,2}[A-Z])([A-Z]{1,2})(\d{4})$/,
  /^([A-Z]{2})(\d{1,2})([A-Z]{0,3})(\d{4})$/,
  /^(\d{2})(BH)(\d{4})([A-Z]{1,2})$/,
  /^([A-Z]{3})(\d{1,4})$/,
];

/** Keeps the order of the groups and signs of `text` inside right-to-left text. */
export function embedLeftToRight(text: string): string {
  return dir() === "rtl" ? `\u202A${text}\u202C` : text;
}

/** "1,25,000" in every language */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** "+200", "−100" or "0" */
export function formatSignedNumber(value: number): string {
  if (value === 0) return "0";
  return embedLeftToRight(`${value > 0 ? "+" : "−"}${formatNumber(Math.abs(value))}`);
}

/** "₹8,400" or "₹1,25,000.50" */
export function formatRupees(amount: number): string {
  const format = Number.isInteger(amount) ? numberFormat : paiseFormat;
  return embedLeftToRight(`₹${format.format(amount)}`);
}

/** "58%" for a `percent` from 0 to 100, or a dash for null */
export function formatPercent(percent: number | null): string {
  return percent === null ? "–" : embedLeftToRight(`${Math.round(percent)}%`);
}

/** "98765 00011" for an E.164 `phone`: the value of a phone field */
export function formatNationalPhone(phone: string): string {
  return `${phone.slice(-10, -5)} ${phone.slice(-5)}`;
}

/** "+91 98765 00011" for an E.164 `phone` */
export function formatPhone(phone: string): string {
  return embedLeftToRight(`+91 ${formatNationalPhone(phone)}`);
}

/** "MH 12 AB 1234"; a `regNumber` of another format is not split. */
export function formatRegistrationNumber(regNumber: string): string {
  const match = PLATE_PATTERNS.map((pattern) => pattern.exec(regNumber)).find(Boolean);
  return embedLeftToRight(match ? match.slice(1).filter(Boolean).join(" ") : regNumber);
}

/** "0:24" */
export function formatCountdown(secondCount: number): string {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, "0")}`;
}
