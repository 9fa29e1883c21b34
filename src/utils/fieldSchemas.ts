/** Zod schemas for form fields. Messages are translated when validation runs. */
import { t } from "i18next";
import { z } from "zod";

import { parsePhone } from "./inputParsers";

type Parser<Value> = (input: string) => Value | null;

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => [...text].length <= maxLength, {
      error: () => t("errors.text_too_long", { maxLength }),
    });
}

export function createRequiredTextSchema(
  maxLength: number,
  getMessage: () => string = () => t("errors.required"),
): z.ZodString {
  return createTextSchema(maxLength).refine((text) => /[^\s\p{Cf}]/u.test(text), {
    error: getMessage,
  });
}

/** Outputs null for blank text. */
export function createOptionalTextSchema(maxLength: number): z.ZodType<string | null, string> {
  return createTextSchema(maxLength).transform((text) => text || null);
}

/** Outputs the result of `parse`, or null for blank text. */
export function createOptionalParsedSchema<Value>(
  parse: Parser<Value>,
  getMessage: () => string,
): z.ZodType<Value | null, string> {
  return z
    .string()
    .refine((input) => input.trim() === "" || parse(input) !== null, { error: getMessage })
    .transform(parse);
}

/** Outputs the result of `parse`; blank text is an error. */
export function createParsedSchema<Value>(
  parse: Parser<Value>,
  getMessage: () => string,
): z.ZodType<Value, string> {
  return z.string().transform((input, context) => {
    const value = parse(input);
    if (value !== null) return value;
    context.addIssue({ code: "custom", message: getMessage() });
    return z.NEVER;
  });
}

/** For a choice or an attachment, whose empty value is null. */
export function createNonNullSchema<Value>(
  getMessage: () => string,
): z.ZodType<Value, Value | null> {
  return z.custom<Value>((value) => value !== null, { error: getMessage });
}

export const phoneSchema = createParsedSchema(parsePhone, () => t("errors.invalid_phone"));
