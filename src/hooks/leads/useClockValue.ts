import { useSyncExternalStore } from "react";

import { MINUTE_MS } from "../../utils/dates";

function subscribeToMinutes(onMinute: () => void): () => void {
  const timer = setInterval(onMinute, MINUTE_MS);
  return () => clearInterval(timer);
}

/** Evaluates `getValue` every minute, and re-renders only when its result changes. */
export function useClockValue(getValue: () => string): string {
  return useSyncExternalStore(subscribeToMinutes, getValue);
}
