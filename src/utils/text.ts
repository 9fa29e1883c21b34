/** The code point of digit zero in each Arabic and Indic script. */
const ZERO_CODE_POINTS = [
  0x0660, 0x06f0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66, 0x0ce6, 0x0d66, 0x1c50,
  0xabf0,
];

function convertDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? digit : String(codePoint - zero);
}

/** Applies NFKC, removes invisible format characters and converts digits to ASCII. */
export function normalizeText(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/\p{Cf}|[\uFE00-\uFE0F]/gu, "")
    .replace(/\p{Nd}/gu, convertDigit);
}

/** Normalises `text` and removes whitespace, dots, parentheses and dashes. */
export function compactText(text: string): string {
  return normalizeText(text).replace(/[\s.()\-\u2010-\u2015\u2212]/g, "");
}

/** Returns the first letters of the first and last word of `name`. */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  return [...letters.slice(0, 1), ...letters.slice(1).slice(-1)].join("").toUpperCase();
}
