import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/common/Button";
import { Notice } from "../../components/feedback/Notice";
import { DiscardGuard } from "../../components/forms/DiscardGuard";
import { FormScreen } from "../../components/forms/FormScreen";
import { FormLoader } from "../../components/leads/form/FormLoader";
import { LeadFields } from "../../components/leads/form/LeadFields";
import { useLeadForm } from "../../hooks/leads/useLeadForm";
import { useSaveLeadChanges } from "../../hooks/leads/useSaveLeadChanges";
import { useIsOnline } from "../../hooks/sync/useIsOnline";
import { useLeadDetail } from "../../hooks/sync/useLeadDetail";
import { useLeaveAfterSave } from "../../hooks/useLeaveAfterSave";
import { useShowSuccess } from "../../hooks/useShowSuccess";
import type { RootScreenProps } from "../../navigation/types";
import type { LeadRecord } from "../../sync/records";
import { showFormError } from "../../utils/errorMessages";
import { getLeadFieldName, toLeadFormValues } from "../../utils/leads/leadForm";

export function EditLeadScreen({ route }: RootScreenProps<"EditLead">): ReactElement {
  const { t } = useTranslation();
  const resource = useLeadDetail(route.params.leadId);
  return (
    <FormLoader title={t("leadDetail.edit")} resource={resource}>
      {(lead) => <EditLeadForm lead={lead} />}
    </FormLoader>
  );
}

function EditLeadForm({ lead }: { lead: LeadRecord }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const showSuccess = useShowSuccess();
  const leaveAfterSave = useLeaveAfterSave();
  const saveChanges = useSaveLeadChanges(lead);
  const form = useLeadForm(toLeadFormValues(lead));

  const submitChanges = form.handleSubmit(async (edited) => {
    try {
      await saveChanges(edited);
      showSuccess(t("leadForm.saved"));
      leaveAfterSave();
    } catch (error) {
      showFormError(form, error, getLeadFieldName);
    }
  });

  return (
    <FormScreen
      form={form}
      title={t("leadDetail.edit")}
      actions={<Button label={t("leadForm.save")} onPress={submitChanges} />}
    >
      {!isOnline && (
        <Notice tone="warning" icon="cloud-offline-outline" message={t("errors.network_error")} />
      )}
      <LeadFields form={form} />
      <DiscardGuard form={form} />
    </FormScreen>
  );
}
