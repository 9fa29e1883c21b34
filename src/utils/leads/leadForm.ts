import { t } from "i18next";
import { z } from "zod";

import type { TyreCondition, VehicleType } from "../../api/generated";
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from "../../constants/limits";
import type { LeadInput } from "../../sync/outboxEntry";
import type { Attachment } from "../../types/attachment";
import {
  createNonNullSchema,
  createOptionalParsedSchema,
  createOptionalTextSchema,
  createParsedSchema,
  createRequiredTextSchema,
  phoneSchema,
} from "../fieldSchemas";
import { formatNationalPhone } from "../formatValues";
import { parseRegistrationNumber, parseTreadMm } from "../inputParsers";
import { getTyreLayout } from "./tyreLayouts";

/** The input is null until the user chooses a value. */
const tyreSchema = z.object({
  position: z.string(),
  condition: createNonNullSchema<TyreCondition>(() => t("errors.invalid_tyre_positions")),
  treadMm: createOptionalParsedSchema(parseTreadMm, () => t("tyres.treadInvalid")),
});

export const leadSchema = z.object({
  customerName: createRequiredTextSchema(MAX_NAME_LENGTH, () => t("leadForm.nameRequired")),
  customerPhone: phoneSchema,
  vehicleType: createNonNullSchema<VehicleType>(() => t("leadForm.vehicleRequired")),
  regNumber: createParsedSchema(parseRegistrationNumber, () => t("errors.invalid_reg_number")),
  makeModel: createOptionalTextSchema(MAX_NAME_LENGTH),
  vehiclePhoto: createNonNullSchema<Attachment>(() => t("leadForm.photoRequired")),
  tyreConditions: z.array(tyreSchema),
  tyreSize: createOptionalTextSchema(MAX_NAME_LENGTH),
  category: createNonNullSchema<LeadInput["category"]>(() => t("leadForm.interestRequired")),
  notes: createOptionalTextSchema(MAX_NOTE_LENGTH),
});

export type LeadFormValues = z.input<typeof leadSchema>;
export type LeadFormOutput = z.output<typeof leadSchema>;
export type TyreValues = z.input<typeof tyreSchema>;

export const EMPTY_LEAD_VALUES: LeadFormValues = {
  customerName: "",
  customerPhone: "",
  vehicleType: null,
  regNumber: "",
  makeModel: "",
  vehiclePhoto: null,
  tyreConditions: [],
  tyreSize: "",
  category: null,
  notes: "",
};

/** Returns one entry per tyre in layout order, keeping each of `tyres` whose position exists. */
export function buildTyreValues(
  vehicleType: VehicleType,
  wheelCount: number,
  tyres: TyreValues[],
): TyreValues[] {
  const tyresByPosition = new Map(tyres.map((tyre) => [tyre.position, tyre]));
  return getTyreLayout(vehicleType, wheelCount)
    .flat()
    .map(
      ({ position }) => tyresByPosition.get(position) ?? { position, condition: null, treadMm: "" },
    );
}

export function toLeadFormValues(lead: LeadInput): LeadFormValues {
  const tyres = lead.tyreConditions.map(({ position, condition, treadMm }) => ({
    position,
    condition,
    treadMm: String(treadMm ?? ""),
  }));
  return {
    customerName: lead.customerName,
    customerPhone: formatNationalPhone(lead.customerPhone),
    vehicleType: lead.vehicleType,
    regNumber: lead.regNumber,
    makeModel: lead.makeModel ?? "",
    vehiclePhoto: lead.vehiclePhoto,
    tyreConditions: buildTyreValues(lead.vehicleType, tyres.length, tyres),
    tyreSize: lead.tyreSize ?? "",
    category: lead.category,
    notes: lead.notes ?? "",
  };
}

/** Returns the fields of `edited` that differ from `original`, ignoring the order of the tyres. */
export function getChangedFields(
  original: LeadInput,
  edited: LeadFormOutput,
): Partial<LeadFormOutput> {
  const originalValues: Record<string, unknown> = toLeadFormValues(original);
  const editedValues: Record<string, unknown> = toLeadFormValues(edited);
  return Object.fromEntries(
    Object.entries(edited).filter(
      ([name]) => JSON.stringify(editedValues[name]) !== JSON.stringify(originalValues[name]),
    ),
  );
}

/** Maps the `params.field` of a server error to the form's field name. */
export function getLeadFieldName(serverField: string): string {
  return serverField === "vehiclePhotoUrl" ? "vehiclePhoto" : serverField;
}
