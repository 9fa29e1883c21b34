import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { FollowUpForm } from "../../components/leads/form/FollowUpForm";
import { FormLoader } from "../../components/leads/form/FormLoader";
import { useLeadDetail } from "../../hooks/sync/useLeadDetail";
import { useOutboxEntry } from "../../hooks/sync/useOutboxEntry";
import type { RootScreenProps } from "../../navigation/types";
import { buildFollowUpValues } from "../../utils/leads/followUpForm";

export function FollowUpScreen({ route }: RootScreenProps<"FollowUp">): ReactElement {
  const { leadId, entryId, note } = route.params;
  const { t } = useTranslation();
  const resource = useLeadDetail(leadId);
  // Read once: saving replaces the entry while the form is still mounted.
  const [entry] = useState(useOutboxEntry(entryId));
  if (entry?.kind === "followUp") {
    return (
      <FollowUpForm
        lead={entry.lead}
        defaultValues={{ nextDate: null, ...entry.input }}
        failedEntry={entry}
      />
    );
  }
  return (
    <FormLoader title={t("followUp.title")} resource={resource}>
      {(lead) => (
        <FollowUpForm
          lead={lead}
          defaultValues={buildFollowUpValues(lead.nextFollowUpDate, note)}
        />
      )}
    </FormLoader>
  );
}
