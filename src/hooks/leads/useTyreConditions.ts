import { type FieldErrors, useFormState, useWatch } from "react-hook-form";

import type { TyreCondition } from "../../api/generated";
import type { LeadFormValues, TyreValues } from "../../utils/leads/leadForm";
import type { LeadForm } from "./useLeadForm";

interface TyreConditionsState {
  /** In layout order. */
  conditions: (TyreCondition | null)[];
  errors: FieldErrors<LeadFormValues>["tyreConditions"];
  updateTyre: (index: number, changes: Partial<TyreValues>) => void;
  markRemainingGood: () => void;
}

/** Subscribes to the tyres' conditions but not to their tread depths, which change per keystroke. */
export function useTyreConditions(form: LeadForm): TyreConditionsState {
  const { control } = form;
  const errors = useFormState({ control, name: "tyreConditions" }).errors.tyreConditions;
  const conditions = useWatch({
    control,
    name: "tyreConditions",
    compute: (tyres) => tyres.map(({ condition }) => condition),
  });

  function mapTyres(mapTyre: (tyre: TyreValues, index: number) => TyreValues): void {
    form.setValue("tyreConditions", form.getValues("tyreConditions").map(mapTyre), {
      shouldDirty: true,
      shouldValidate: errors !== undefined,
    });
  }

  return {
    conditions,
    errors,
    updateTyre: (changedIndex, changes) =>
      mapTyres((tyre, index) => (index === changedIndex ? { ...tyre, ...changes } : tyre)),
    markRemainingGood: () => mapTyres((tyre) => ({ ...tyre, condition: tyre.condition ?? "good" })),
  };
}

/** Returns the typed tread depth of the tyre at `index`. */
export function useTreadText({ control }: LeadForm, index: number): string {
  return useWatch({ control, name: `tyreConditions.${index}.treadMm` });
}
