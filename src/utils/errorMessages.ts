import { t } from "i18next";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";

import { toApiError } from "../api/apiError";
import { showToast } from "./toasts";

/** Translates any thrown value or API error. */
export function getErrorMessage(error: unknown): string {
  const { code, params } = toApiError(error);
  const minutes = Math.max(1, Math.ceil(Number(params.retryAfterSeconds ?? 0) / 60));
  // A newer server may send a code that this version of the app has no text for.
  return t([`errors.${code}`, "errors.unknown_error"], { replace: { ...params, minutes } });
}

export function showErrorToast(error: unknown): void {
  showToast("error", getErrorMessage(error));
}

/** Shows `error` on the field of `form` that `params.field` names, and otherwise as a toast. */
export function showFormError<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
  getFieldName: (serverField: string) => string = (serverField) => serverField,
): void {
  const { field } = toApiError(error).params;
  const name = typeof field === "string" ? (getFieldName(field) as FieldPath<Values>) : undefined;
  if (name === undefined || form.getValues(name) === undefined) showErrorToast(error);
  else form.setError(name, { message: getErrorMessage(error) });
}
