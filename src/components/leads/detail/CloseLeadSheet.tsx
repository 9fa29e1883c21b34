import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCloseLeadMutation } from "../../../api/generated";
import { useShowSuccess } from "../../../hooks/useShowSuccess";
import { LOST_REASONS } from "../../../utils/leads/leadOptions";
import type { SheetState } from "../../common/Sheet";
import { ReasonSheet } from "../../forms/ReasonSheet";

export function CloseLeadSheet({
  leadId,
  ...sheet
}: SheetState & { leadId: string }): ReactElement {
  const { t } = useTranslation();
  const showSuccess = useShowSuccess();
  const [closeLead] = useCloseLeadMutation();

  async function closeAsLost(reason: string): Promise<void> {
    await closeLead({ leadId, closureInput: { reason } }).unwrap();
    showSuccess(t("leadEvents.closed_as_lost"));
  }

  return (
    <ReasonSheet
      {...sheet}
      title={t("leadDetail.closeAsLost")}
      subtitle={t("leadDetail.closeHint")}
      presets={LOST_REASONS.map((reason) => t(`lostReasons.${reason}`))}
      confirmLabel={t("leadDetail.closeAsLost")}
      onConfirm={closeAsLost}
    />
  );
}
