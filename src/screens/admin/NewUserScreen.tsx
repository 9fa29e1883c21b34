import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCreateUserMutation } from "../../api/generated";
import { UserFields } from "../../components/admin/UserFields";
import { Button } from "../../components/common/Button";
import { ConnectionNotice } from "../../components/feedback/ConnectionNotice";
import { DiscardGuard } from "../../components/forms/DiscardGuard";
import { FormScreen } from "../../components/forms/FormScreen";
import { useUserForm } from "../../hooks/admin/useUserForm";
import { useLeaveAfterSave } from "../../hooks/useLeaveAfterSave";
import { useShowSuccess } from "../../hooks/useShowSuccess";
import type { RootScreenProps } from "../../navigation/types";
import { getRecordFieldName } from "../../utils/admin/namedRecord";
import { toUserInput, type UserFormValues } from "../../utils/admin/userForm";
import { showFormError } from "../../utils/errorMessages";

export function NewUserScreen({ route }: RootScreenProps<"NewUser">): ReactElement {
  const { t } = useTranslation();
  const leaveAfterSave = useLeaveAfterSave();
  const showSuccess = useShowSuccess();
  const [createUser] = useCreateUserMutation();
  const { role = "expert" } = route.params;
  const form = useUserForm(
    { role, name: "", phone: "", territory: null, teamLeader: null },
    "active",
  );

  async function saveUser(values: UserFormValues): Promise<void> {
    try {
      await createUser({ userInput: toUserInput(values) }).unwrap();
      showSuccess(t("common.saved"));
      leaveAfterSave();
    } catch (error) {
      showFormError(form, error, getRecordFieldName);
    }
  }

  return (
    <FormScreen
      title={t("users.add")}
      form={form}
      actions={<Button label={t("common.save")} onPress={form.handleSubmit(saveUser)} />}
    >
      <ConnectionNotice />
      <UserFields form={form} status="active" />
      <DiscardGuard form={form} />
    </FormScreen>
  );
}
