import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";

import { useAppSelector } from "../../store/hooks";
import { selectFailedEntries } from "../../store/outboxSlice";
import { getErrorMessage } from "../../utils/errorMessages";
import { showToast } from "../../utils/toasts";

/** Shows a toast for each outbox entry that fails while the calling component is mounted. */
export function useOutboxErrorToast(): void {
  const { t } = useTranslation();
  const failedEntries = useAppSelector(selectFailedEntries, shallowEqual);
  const reportedEntries = useRef(failedEntries);

  useEffect(() => {
    for (const { id, kind, lead, error } of failedEntries) {
      if (reportedEntries.current.some((entry) => entry.id === id)) continue;
      showToast(
        "error",
        t(`outbox.failureTitles.${kind}`, { name: lead.customerName }),
        getErrorMessage(error),
      );
    }
    reportedEntries.current = failedEntries;
  }, [failedEntries, t]);
}
