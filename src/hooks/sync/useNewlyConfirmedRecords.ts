import { useMemo, useState } from "react";

import type { RequestTiming } from "../../api/baseApi";
import { useAppSelector } from "../../store/hooks";
import { selectConfirmedRecords } from "../../store/outboxStatusSlice";
import type { ConfirmedRecord } from "../../sync/outboxEntry";

/** Returns the records that left the outbox after `pages` were requested, or else since mount. */
export function useNewlyConfirmedRecords(pages?: RequestTiming[]): ConfirmedRecord[] {
  const confirmedRecords = useAppSelector(selectConfirmedRecords);
  const [mountedAt] = useState(() => performance.now());
  const requestedAt = pages?.[0]?.requestedAt ?? mountedAt;
  return useMemo(
    () => confirmedRecords.filter(({ confirmedAt }) => confirmedAt >= requestedAt),
    [confirmedRecords, requestedAt],
  );
}
