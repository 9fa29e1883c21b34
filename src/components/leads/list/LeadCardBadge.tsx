import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useClockValue } from "../../../hooks/leads/useClockValue";
import type { LeadListItem } from "../../../sync/records";
import { getToday } from "../../../utils/dates";
import { getFollowUpUrgency } from "../../../utils/leads/leadSummary";
import { Badge } from "../../common/Badge";
import { URGENCY_APPEARANCE } from "../leadAppearance";
import { LeadStatusBadge } from "../LeadStatusBadge";

/** Shows a due follow-up, or to a team leader a missing one, in preference to the status. */
export function LeadCardBadge({ lead }: { lead: LeadListItem }): ReactElement {
  const { t } = useTranslation();
  const urgency = getFollowUpUrgency(lead.nextFollowUpDate, useClockValue(getToday));
  const awaitsFollowUp = lead.syncState === "synced" && lead.status !== "sale_submitted";
  if (awaitsFollowUp && urgency) {
    return <Badge {...URGENCY_APPEARANCE[urgency]} label={t(`followUp.${urgency}`)} />;
  }
  if (lead.followUpCount === 0 && lead.allowedActions.includes("allot")) {
    return <Badge tone="primary" label={t("leadList.noFollowUp")} />;
  }
  return <LeadStatusBadge lead={lead} />;
}
