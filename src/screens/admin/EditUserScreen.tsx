import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useGetUserQuery, type UserDetail } from "../../api/generated";
import { LiveFormLoader } from "../../components/forms/LiveFormLoader";
import { UserChangeSheet } from "../../components/admin/UserChangeSheet";
import { UserFields } from "../../components/admin/UserFields";
import { UserLinks } from "../../components/admin/UserLinks";
import { UserOverviewCard } from "../../components/admin/UserOverviewCard";
import { Button } from "../../components/common/Button";
import { ConnectionNotice } from "../../components/feedback/ConnectionNotice";
import { Notice } from "../../components/feedback/Notice";
import { RowCardSkeleton } from "../../components/feedback/RowCardSkeleton";
import { DiscardGuard } from "../../components/forms/DiscardGuard";
import { FormScreen } from "../../components/forms/FormScreen";
import { useUserEditor } from "../../hooks/admin/useUserEditor";
import { useResource } from "../../hooks/sync/useResource";
import type { RootScreenProps } from "../../navigation/types";

export function EditUserScreen({ route }: RootScreenProps<"EditUser">): ReactElement {
  const { t } = useTranslation();
  const resource = useResource(useGetUserQuery(route.params));
  return (
    <LiveFormLoader
      title={t("users.edit")}
      resource={resource}
      headerSkeleton={<RowCardSkeleton />}
    >
      {(user) => <EditUserForm user={user} />}
    </LiveFormLoader>
  );
}

function EditUserForm({ user }: { user: UserDetail }): ReactElement {
  const { t } = useTranslation();
  const editor = useUserEditor(user);
  const isInactive = user.status === "inactive";
  return (
    <FormScreen
      title={t("users.edit")}
      form={editor.form}
      actions={<Button label={t("common.save")} onPress={() => editor.submitForm()} />}
    >
      <ConnectionNotice />
      <UserOverviewCard user={user} />
      <UserFields form={editor.form} status={user.status} />
      <UserLinks user={user} />
      <Button
        label={isInactive ? t("users.reactivate") : t("users.deactivate")}
        icon={isInactive ? "refresh" : "ban"}
        tone={isInactive ? "success" : "primary"}
        variant="outlined"
        isDisabled={user.isLastAdmin}
        onPress={() => editor.submitForm({ status: isInactive ? "active" : "inactive" })}
      />
      {user.isLastAdmin && (
        <Notice tone="info" icon="information-circle" message={t("errors.last_admin")} />
      )}
      {editor.unconfirmedChanges && (
        <UserChangeSheet
          user={user}
          changes={editor.unconfirmedChanges}
          onConfirm={editor.saveChanges}
          onClose={editor.closeConfirmation}
        />
      )}
      <DiscardGuard form={editor.form} />
    </FormScreen>
  );
}
