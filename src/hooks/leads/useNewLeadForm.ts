import { useEffect } from "react";

import type { OutboxEntry } from "../../sync/outboxEntry";
import { showFormError } from "../../utils/errorMessages";
import {
  EMPTY_LEAD_VALUES,
  getLeadFieldName,
  type LeadFormValues,
  toLeadFormValues,
} from "../../utils/leads/leadForm";
import { useDraft } from "../sync/useDraft";
import { type LeadForm, useLeadForm } from "./useLeadForm";

interface NewLeadFormState {
  form: LeadForm;
  isDraftRestored: boolean;
  isDraftSaved: boolean;
  clearDraft: () => void;
}

/** Starts from `failedEntry` with its error marked, or else from the draft, which it keeps saved. */
export function useNewLeadForm(failedEntry: OutboxEntry<"lead"> | undefined): NewLeadFormState {
  const { initialValues, saveDraft, clearDraft, isSaved } = useDraft<LeadFormValues>(
    failedEntry ? null : "lead",
  );
  const form = useLeadForm(
    failedEntry ? toLeadFormValues(failedEntry.input) : (initialValues ?? EMPTY_LEAD_VALUES),
  );

  useEffect(() => {
    if (failedEntry?.error) showFormError(form, failedEntry.error, getLeadFieldName);
  }, [form, failedEntry]);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // An update without `name` reports no edit.
        callback: ({ name, values }) => name && saveDraft(values),
      }),
    [form, saveDraft],
  );

  return { form, isDraftRestored: initialValues !== undefined, isDraftSaved: isSaved, clearDraft };
}
