const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Doubles with each of `failureCount` consecutive failures. Jitter takes off up to half. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (1 - Math.random() / 2);
}
