import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { SyncState } from "../../sync/records";
import { Badge } from "../common/Badge";

export function SyncBadge({ syncState }: { syncState: SyncState }): ReactElement | null {
  const { t } = useTranslation();
  if (syncState === "synced") return null;
  return syncState === "failed" ? (
    <Badge label={t("outbox.phases.failed")} tone="primary" icon="alert-circle" />
  ) : (
    <Badge label={t("outbox.waiting")} tone="neutral" icon="cloud-upload-outline" />
  );
}
