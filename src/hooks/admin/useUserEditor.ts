import { useState } from "react";
import { useTranslation } from "react-i18next";

import { type UserChanges, type UserDetail, useUpdateUserMutation } from "../../api/generated";
import { getChangedFields } from "../../utils/admin/changedFields";
import { getRecordFieldName } from "../../utils/admin/namedRecord";
import { describeConsequences } from "../../utils/admin/userConsequences";
import { toUserFormValues, toUserInput } from "../../utils/admin/userForm";
import { showFormError } from "../../utils/errorMessages";
import { useLeaveAfterSave } from "../useLeaveAfterSave";
import { useShowSuccess } from "../useShowSuccess";
import { type UserForm, useUserForm } from "./useUserForm";

interface UserEditor {
  form: UserForm;
  /** Validates the form, then saves it or, if that has consequences, sets `unconfirmedChanges`. */
  submitForm: (statusChange?: Pick<UserChanges, "status">) => Promise<void>;
  unconfirmedChanges: UserChanges | null;
  closeConfirmation: () => void;
  /** Shows a server error on its field, or as a toast. Never rejects. */
  saveChanges: (changes: UserChanges) => Promise<void>;
}

export function useUserEditor(user: UserDetail): UserEditor {
  const { t } = useTranslation();
  const leaveAfterSave = useLeaveAfterSave();
  const showSuccess = useShowSuccess();
  // Live updates change `user`; comparing with it would undo another admin's edit.
  const [originalUser] = useState(user);
  const form = useUserForm(toUserFormValues(originalUser), user.status);
  const [unconfirmedChanges, setUnconfirmedChanges] = useState<UserChanges | null>(null);
  const [updateUser] = useUpdateUserMutation();

  async function saveChanges(userChanges: UserChanges): Promise<void> {
    try {
      await updateUser({ userId: user.id, userChanges }).unwrap();
      showSuccess(t("common.saved"));
      leaveAfterSave();
    } catch (error) {
      showFormError(form, error, getRecordFieldName);
    }
  }

  function submitForm(statusChange?: Pick<UserChanges, "status">): Promise<void> {
    return form.handleSubmit(async (values) => {
      const changes = { ...getChangedFields(originalUser, toUserInput(values)), ...statusChange };
      if (describeConsequences(user, changes).length > 0) setUnconfirmedChanges(changes);
      else await saveChanges(changes);
    })();
  }

  return {
    form,
    submitForm,
    unconfirmedChanges,
    closeConfirmation: () => setUnconfirmedChanges(null),
    saveChanges,
  };
}
