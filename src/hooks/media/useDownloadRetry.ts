import { useEffect, useState } from "react";

import { getBackoffDelayMs } from "../../api/backoff";
import { useIsOnline } from "../sync/useIsOnline";

interface DownloadRetry {
  /** Use it as the image's key: a remount repeats the download. */
  retryCount: number;
  hasFailed: boolean;
  reportFailure: () => void;
}

/** Retries a failed image download while online. A PDF's image is 404 until the worker renders it. */
export function useDownloadRetry(): DownloadRetry {
  const isOnline = useIsOnline();
  const [retryCount, setRetryCount] = useState(0);
  const [failureCount, setFailureCount] = useState(0);
  const hasFailed = failureCount > retryCount;

  useEffect(() => {
    if (!hasFailed || !isOnline) return;
    const timer = setTimeout(() => setRetryCount(failureCount), getBackoffDelayMs(failureCount));
    return () => clearTimeout(timer);
  }, [failureCount, hasFailed, isOnline]);

  return { retryCount, hasFailed, reportFailure: () => setFailureCount(retryCount + 1) };
}
