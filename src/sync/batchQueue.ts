import { MINUTE_MS } from "../utils/dates";
import type { SessionContext } from "./sessionContext";

/** How long the first item of a burst waits for the rest. */
const COALESCING_DELAY_MS = 150;
const MIN_INTERVAL_MS = 1_500;
/** More than `BURST_BATCH_COUNT` batches within `RATE_WINDOW_MS` are a sustained stream. */
const BURST_BATCH_COUNT = 15;
const RATE_WINDOW_MS = 10 * MINUTE_MS;

/** Returns a function that queues an item for the next call of `onBatch`. */
export function createBatchQueue<Item>(
  context: SessionContext,
  onBatch: (items: Item[]) => void,
  sustainedIntervalMs = MIN_INTERVAL_MS,
): (item: Item) => void {
  const items: Item[] = [];
  let batchTimes: number[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushItems(): void {
    timer = undefined;
    if (items.length === 0) return;
    const now = performance.now();
    batchTimes = [...batchTimes.filter((time) => now - time < RATE_WINDOW_MS), now];
    const isSustained = batchTimes.length > BURST_BATCH_COUNT;
    timer = setTimeout(flushItems, isSustained ? sustainedIntervalMs : MIN_INTERVAL_MS);
    onBatch(items.splice(0));
  }

  context.addCleanup(() => clearTimeout(timer));
  return (item) => {
    items.push(item);
    timer ??= setTimeout(flushItems, COALESCING_DELAY_MS);
  };
}
