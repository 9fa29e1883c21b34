import { useTranslation } from "react-i18next";

import { useAppSelector } from "../../store/hooks";
import {
  selectFailedEntries,
  selectOutboxCount,
  selectOutboxEntries,
} from "../../store/outboxSlice";
import type { RootState } from "../../store/rootReducer";
import { selectCacheRefreshedAt, selectIsServerUnreachable } from "../../store/summaryCacheSlice";
import { formatDateTime } from "../../utils/formatDates";
import { useIsOnline } from "./useIsOnline";

export interface SyncSummary {
  kind: "failed" | "disconnected" | "waiting";
  message: string;
  /** Says how old the data on screen is, while it cannot be refreshed. */
  dataAge: string | null;
  hasEntries: boolean;
}

/** False for the usual online save, which takes a moment and needs no banner. */
function selectHasBacklog(state: RootState): boolean {
  const entries = selectOutboxEntries(state);
  return entries.length > 1 || entries.some(({ id }) => id in state.outboxStatus.retryErrors);
}

/** Returns null when the data is current and nothing is delayed. */
export function useSyncSummary(): SyncSummary | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isServerUnreachable = useAppSelector(selectIsServerUnreachable);
  const hasBacklog = useAppSelector(selectHasBacklog);
  const count = useAppSelector(selectOutboxCount);
  const failedCount = useAppSelector((state) => selectFailedEntries(state).length);
  const refreshedAt = useAppSelector(selectCacheRefreshedAt);

  function createSummary(kind: SyncSummary["kind"], message: string): SyncSummary {
    const isOutdated = (!isOnline || isServerUnreachable) && refreshedAt !== null;
    const dataAge = isOutdated
      ? t("syncBanner.dataAge", { time: formatDateTime(refreshedAt) })
      : null;
    return { kind, message, dataAge, hasEntries: count > 0 };
  }

  if (failedCount > 0)
    return createSummary("failed", t("syncBanner.failed", { count: failedCount }));
  if (!isOnline) {
    const message = count > 0 ? t("syncBanner.offlineWaiting", { count }) : t("syncBanner.offline");
    return createSummary("disconnected", message);
  }
  if (hasBacklog) return createSummary("waiting", t("syncBanner.waiting", { count }));
  return isServerUnreachable ? createSummary("disconnected", t("syncBanner.unreachable")) : null;
}
