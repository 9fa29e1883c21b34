import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";

import type { VehicleType } from "../../api/generated";
import {
  buildTyreValues,
  type LeadFormOutput,
  type LeadFormValues,
  leadSchema,
} from "../../utils/leads/leadForm";

export type LeadForm = UseFormReturn<LeadFormValues, unknown, LeadFormOutput>;

const resolver = zodResolver(leadSchema);

export function useLeadForm(defaultValues: LeadFormValues): LeadForm {
  return useForm({ resolver, defaultValues });
}

/** Without `wheelCount`, sets the default layout of `vehicleType`. */
export function setTyreLayout(form: LeadForm, vehicleType: VehicleType, wheelCount = 0): void {
  const tyres = buildTyreValues(vehicleType, wheelCount, form.getValues("tyreConditions"));
  form.setValue("tyreConditions", tyres, { shouldDirty: true });
  form.clearErrors("tyreConditions");
}
