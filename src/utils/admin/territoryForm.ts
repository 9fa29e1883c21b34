import { t } from "i18next";
import { z } from "zod";

import type { TerritoryDetail, TerritoryInput } from "../../api/generated";
import { MAX_NAME_LENGTH } from "../../constants/limits";
import { createParsedSchema, createRequiredTextSchema } from "../fieldSchemas";
import { normalizeText } from "../text";
import { optionalRecordSchema, toNamedRecord } from "./namedRecord";

const MAX_POINTS_PER_TYRE = 100_000;
/** A comma must be a group separator: "2,5" is not 25. */
const INTEGER_PATTERN = /^(?:\d+|\d{1,3}(?:,\d{2})?,\d{3})$/;

function parsePointsPerTyre(input: string): number | null {
  const digits = normalizeText(input).trim();
  const points = Number(digits.replace(/,/g, ""));
  return INTEGER_PATTERN.test(digits) && points <= MAX_POINTS_PER_TYRE ? points : null;
}

export const territorySchema = z
  .object({
    name: createRequiredTextSchema(MAX_NAME_LENGTH),
    pointsPerTyre: createParsedSchema(parsePointsPerTyre, () =>
      t("territories.invalidPoints", { max: MAX_POINTS_PER_TYRE }),
    ),
    defaultDealer: optionalRecordSchema,
  })
  .transform(({ defaultDealer, ...values }): TerritoryInput => ({
    ...values,
    defaultDealerId: defaultDealer?.id ?? null,
  }));

export type TerritoryFormValues = z.input<typeof territorySchema>;

export function toTerritoryFormValues(territory?: TerritoryDetail): TerritoryFormValues {
  if (!territory) return { name: "", pointsPerTyre: "", defaultDealer: null };
  return {
    name: territory.name,
    pointsPerTyre: String(territory.pointsPerTyre),
    defaultDealer: toNamedRecord(territory.defaultDealerId, territory.defaultDealerName),
  };
}
