import { t } from "i18next";
import { z } from "zod";

import { MAX_NAME_LENGTH } from "../../constants/limits";
import type { SaleInput } from "../../sync/outboxEntry";
import type { Attachment } from "../../types/attachment";
import { getToday } from "../dates";
import { createNonNullSchema, createParsedSchema, createRequiredTextSchema } from "../fieldSchemas";
import { parseAmount, parseSerial } from "../inputParsers";
import type { SaleFormValues, TyreValues } from "./saleFormValues";

const MAX_AMOUNT = 9_999_999_999.99;

/** Whether a normalised serial is already known to be on an approved sale. */
export type DuplicateSerialPredicate = (serial: string) => boolean;

/** Returns the error message for the tyre at `index`, or undefined if its proof is valid. */
export function getTyreError(
  tyres: TyreValues[],
  index: number,
  isDuplicateSerial: DuplicateSerialPredicate,
): string | undefined {
  const tyre = tyres[index];
  if (!tyre?.serial.trim())
    return tyre?.photos.length ? undefined : t("errors.tyre_proof_required");
  const serial = parseSerial(tyre.serial);
  if (serial === null) return t("errors.invalid_serial");
  if (tyres.slice(0, index).some((previousTyre) => parseSerial(previousTyre.serial) === serial)) {
    return t("errors.repeated_serial", { serial });
  }
  return isDuplicateSerial(serial) ? t("errors.duplicate_serial", { serial }) : undefined;
}

function createTyresSchema(
  isDuplicateSerial: DuplicateSerialPredicate,
): z.ZodType<SaleInput["tyres"], TyreValues[]> {
  return z.custom<TyreValues[]>().transform((tyres, context) =>
    tyres.map(({ serial, photos }, index) => {
      const message = getTyreError(tyres, index, isDuplicateSerial);
      if (message) context.addIssue({ code: "custom", message, path: [index, "serial"] });
      return { serial: parseSerial(serial), photos };
    }),
  );
}

/** Validates the first `quantity` tyres and the invoice, and outputs normalised values. */
export function createSaleSchema(
  isDuplicateSerial: DuplicateSerialPredicate,
): z.ZodType<SaleInput, SaleFormValues> {
  return z.preprocess(
    (values: SaleFormValues) => ({ ...values, tyres: values.tyres.slice(0, values.quantity) }),
    z.object({
      isBrandTyre: z.boolean(),
      quantity: z.number(),
      tyres: createTyresSchema(isDuplicateSerial),
      invoiceNumber: createRequiredTextSchema(MAX_NAME_LENGTH),
      invoiceDate: z.string().refine((date) => date <= getToday(), {
        error: () => t("errors.invoice_date_in_future"),
      }),
      amount: createParsedSchema(parseAmount, () => t("errors.invalid_amount")).pipe(
        z.number().max(MAX_AMOUNT, { error: () => t("errors.out_of_range") }),
      ),
      invoiceFile: createNonNullSchema<Attachment>(() => t("saleForm.invoiceFileRequired")),
    }),
  );
}
