import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  type TerritoryDetail,
  type TerritoryInput,
  useCreateTerritoryMutation,
  useUpdateTerritoryMutation,
} from "../../api/generated";
import { getChangedFields } from "../../utils/admin/changedFields";
import { getRecordFieldName } from "../../utils/admin/namedRecord";
import {
  type TerritoryFormValues,
  territorySchema,
  toTerritoryFormValues,
} from "../../utils/admin/territoryForm";
import { showFormError } from "../../utils/errorMessages";
import { useLeaveAfterSave } from "../useLeaveAfterSave";
import { useShowSuccess } from "../useShowSuccess";

interface TerritoryForm {
  form: UseFormReturn<TerritoryFormValues, unknown, TerritoryInput>;
  submitForm: () => Promise<void>;
}

/** Edits `territory`, or creates one when it is undefined. */
export function useTerritoryForm(territory?: TerritoryDetail): TerritoryForm {
  const { t } = useTranslation();
  const leaveAfterSave = useLeaveAfterSave();
  const showSuccess = useShowSuccess();
  const [createTerritory] = useCreateTerritoryMutation();
  const [updateTerritory] = useUpdateTerritoryMutation();
  // Live updates change `territory`; comparing with it would undo another admin's edit.
  const [original] = useState(territory);
  const form = useForm({
    resolver: zodResolver(territorySchema),
    defaultValues: toTerritoryFormValues(original),
  });

  async function saveTerritory(territoryInput: TerritoryInput): Promise<void> {
    const request = original
      ? updateTerritory({
          territoryId: original.id,
          territoryChanges: getChangedFields(original, territoryInput),
        })
      : createTerritory({ territoryInput });
    const { error } = await request;
    if (error) return showFormError(form, error, getRecordFieldName);
    showSuccess(t("common.saved"));
    leaveAfterSave();
  }

  return { form, submitForm: form.handleSubmit(saveTerritory) };
}
