import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsDuplicateLead } from "../../../hooks/leads/useIsDuplicateLead";
import { useNewLeadForm } from "../../../hooks/leads/useNewLeadForm";
import { useSaveLead } from "../../../hooks/sync/useSaveRecord";
import { useSheet } from "../../../hooks/useSheet";
import { useShowSuccess } from "../../../hooks/useShowSuccess";
import type { OutboxEntry } from "../../../sync/outboxEntry";
import { showErrorToast } from "../../../utils/errorMessages";
import type { LeadFormOutput } from "../../../utils/leads/leadForm";
import { Button } from "../../common/Button";
import { ConfirmSheet } from "../../feedback/ConfirmSheet";
import { Notice } from "../../feedback/Notice";
import { DiscardGuard } from "../../forms/DiscardGuard";
import { FormScreen } from "../../forms/FormScreen";
import { LeadFields } from "./LeadFields";

interface Props {
  /** The refused outbox entry that saving replaces. */
  failedEntry?: OutboxEntry<"lead">;
  onDraftCleared: () => void;
  onSaved: (leadId: string) => void;
}

export function NewLeadForm({ failedEntry, onDraftCleared, onSaved }: Props): ReactElement {
  const { t } = useTranslation();
  const showSuccess = useShowSuccess();
  const saveLead = useSaveLead(failedEntry?.id);
  const { form, isDraftRestored, isDraftSaved, clearDraft } = useNewLeadForm(failedEntry);
  // A failed entry is among the user's own leads, so it would match itself.
  const isDuplicate = useIsDuplicateLead(form, failedEntry === undefined);
  const [duplicateSheet, openDuplicateSheet] = useSheet();
  const [discardSheet, openDiscardSheet] = useSheet();

  function saveAndLeave(input: LeadFormOutput): Promise<void> {
    return saveLead(input).then((leadId) => {
      clearDraft();
      showSuccess(t("leadForm.saved"));
      onSaved(leadId);
    }, showErrorToast);
  }

  function discardDraft(): void {
    clearDraft();
    onDraftCleared();
  }

  return (
    <FormScreen
      form={form}
      title={t(failedEntry ? "leadDetail.edit" : "tabs.newLead")}
      caption={isDraftSaved ? t("common.draftSaved") : undefined}
      actions={
        <Button
          label={t("leadForm.save")}
          onPress={form.handleSubmit(isDuplicate ? openDuplicateSheet : saveAndLeave)}
        />
      }
    >
      {isDraftRestored && (
        <Notice
          tone="info"
          icon="document-text"
          message={t("leadForm.draftRestored")}
          action={{ label: t("leadForm.startOver"), onPress: openDiscardSheet }}
        />
      )}
      <LeadFields form={form} isDuplicate={isDuplicate} />
      {failedEntry && <DiscardGuard form={form} />}
      <ConfirmSheet
        {...duplicateSheet}
        title={t("leadForm.duplicateTitle")}
        message={t("leadForm.duplicateMessage")}
        confirmLabel={t("leadForm.saveAnyway")}
        onConfirm={form.handleSubmit(saveAndLeave)}
      />
      <ConfirmSheet
        {...discardSheet}
        title={t("common.discardTitle")}
        confirmLabel={t("common.discard")}
        onConfirm={discardDraft}
      />
    </FormScreen>
  );
}
