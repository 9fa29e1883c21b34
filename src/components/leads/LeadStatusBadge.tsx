import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LeadStatus } from "../../api/generated";
import type { Tone } from "../../constants/theme";
import type { LeadListItem } from "../../sync/records";
import { Badge } from "../common/Badge";
import { SyncBadge } from "../sync/SyncBadge";

const STATUS_TONES: Record<LeadStatus, Tone> = {
  open: "neutral",
  allotted: "info",
  in_progress: "warning",
  sale_submitted: "warning",
  won: "success",
  lost: "neutral",
};

/** An unsynced lead has no status yet, so its sync state is shown instead. */
export function LeadStatusBadge({ lead }: { lead: LeadListItem }): ReactElement {
  const { t } = useTranslation();
  if (lead.syncState !== "synced") return <SyncBadge syncState={lead.syncState} />;
  return (
    <Badge
      label={t(`leadStatuses.${lead.status}`)}
      tone={STATUS_TONES[lead.status]}
      icon={lead.status === "won" ? "trophy" : undefined}
    />
  );
}
