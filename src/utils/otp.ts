import { normalizeText } from "./text";

export const OTP_LENGTH = 6;

/** Returns the digits typed so far, or the 6-digit code within a pasted SMS. */
export function extractOtpDigits(input: string): string {
  const digitGroups: string[] = normalizeText(input).match(/\d+/g) ?? [];
  const code = digitGroups.find((group) => group.length === OTP_LENGTH);
  return code ?? digitGroups.join("").slice(0, OTP_LENGTH);
}
