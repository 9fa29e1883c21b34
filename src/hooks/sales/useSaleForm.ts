import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { type FieldPath, useForm, type UseFormReturn } from "react-hook-form";

import type { ApiError } from "../../api/apiError";
import type { SaleInput } from "../../sync/outboxEntry";
import { showFormError } from "../../utils/errorMessages";
import { getErrorFieldName, type SaleFormValues } from "../../utils/sales/saleFormValues";
import { createSaleSchema, type DuplicateSerialPredicate } from "../../utils/sales/saleSchema";

export type SaleFormApi = UseFormReturn<SaleFormValues, unknown, SaleInput>;

interface Options {
  defaultValues: SaleFormValues;
  /** The server's error for `defaultValues`, shown on its field until that field changes. */
  initialError?: ApiError | null;
  isDuplicateSerial: DuplicateSerialPredicate;
  onChange: (values: SaleFormValues) => void;
}

export function useSaleForm({
  defaultValues,
  initialError,
  isDuplicateSerial,
  onChange,
}: Options): SaleFormApi {
  const [resolver] = useState(() => zodResolver(createSaleSchema(isDuplicateSerial)));
  const form = useForm({
    defaultValues,
    resolver,
    // A tyre's validity depends on its photos and on other tyres, so the subscription revalidates.
    reValidateMode: "onSubmit",
    // The keyboard would cover the scan and photo buttons, which also resolve a tyre's error.
    shouldFocusError: false,
  });

  useEffect(() => {
    if (initialError) showFormError(form, initialError, getErrorFieldName);
  }, [form, initialError]);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values, name, isSubmitted }) => {
          if (!name) return;
          onChange(values);
          if (isSubmitted) void form.trigger();
          else form.clearErrors(getErrorFieldName(name) as FieldPath<SaleFormValues>);
        },
      }),
    [form, onChange],
  );

  return form;
}
