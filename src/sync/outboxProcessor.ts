import { isAnyOf } from "@reduxjs/toolkit";

import { getBackoffDelayMs } from "../api/backoff";
import { selectIsOnline } from "../store/connectivitySlice";
import { entriesRemoved, selectLeadEntries, selectOutboxEntries } from "../store/outboxSlice";
import {
  attemptFinished,
  attemptStarted,
  syncRequested,
  writeFinished,
} from "../store/outboxStatusSlice";
import type { OutboxEntry } from "./outboxEntry";
import { sendEntry } from "./sendEntry";
import { isResumption, type SessionContext } from "./sessionContext";

/** This many consecutive failures indicate an outage rather than a fault of one entry. */
const OUTAGE_FAILURE_COUNT = 3;

export interface OutboxProcessor {
  /** Resolves when no entry can be sent without a delay or the user's action. */
  drainOutbox(): Promise<void>;
}

/** Sends the user's entries, one request at a time. */
export function startOutboxProcessor(context: SessionContext): OutboxProcessor {
  const { store, signal } = context;
  const failureCounts = new Map<string, number>();
  let consecutiveFailureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let lastAttempt: { id: string; controller: AbortController } | undefined;
  let currentRun = Promise.resolve();
  let isRunning = false;

  function getFailureCount({ id }: OutboxEntry): number {
    return failureCounts.get(id) ?? 0;
  }

  /** Only a lead's first entry can be sent. One that keeps failing goes after the others. */
  function findNextEntry(): OutboxEntry | undefined {
    if (signal.aborted) return undefined;
    const state = store.getState();
    return selectOutboxEntries(state)
      .filter((entry) => selectLeadEntries(state, entry.lead.id)[0] === entry)
      .filter((entry) => !entry.error && !state.outboxStatus.unstoredIds.includes(entry.id))
      .sort((first, second) => getFailureCount(first) - getFailureCount(second))[0];
  }

  /** Resolves to false if the attempt must be repeated. */
  async function attemptEntry(entry: OutboxEntry): Promise<boolean> {
    const controller = new AbortController();
    lastAttempt = { id: entry.id, controller };
    store.dispatch(attemptStarted(entry.id));
    const retryError = await sendEntry({ ...context, signal: controller.signal }, entry);
    if (!signal.aborted) store.dispatch(attemptFinished({ id: entry.id, retryError }));
    if (retryError) failureCounts.set(entry.id, getFailureCount(entry) + 1);
    consecutiveFailureCount = retryError ? consecutiveFailureCount + 1 : 0;
    return !retryError;
  }

  function needsBackoff(entry: OutboxEntry): boolean {
    return getFailureCount(entry) > 0 || consecutiveFailureCount >= OUTAGE_FAILURE_COUNT;
  }

  async function sendEntries(): Promise<void> {
    isRunning = true;
    let hasFailed = false;
    for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
      if (hasFailed && needsBackoff(entry)) {
        retryTimer = setTimeout(drainIfOnline, getBackoffDelayMs(consecutiveFailureCount));
        break;
      }
      hasFailed = !(await attemptEntry(entry));
    }
    isRunning = false;
  }

  function drainOutbox(): Promise<void> {
    clearTimeout(retryTimer);
    if (!isRunning) currentRun = sendEntries();
    return currentRun;
  }

  function drainIfOnline(): void {
    if (selectIsOnline(store.getState())) void drainOutbox();
  }

  function drainWithoutBackoff(): Promise<void> {
    failureCounts.clear();
    consecutiveFailureCount = 0;
    return drainOutbox();
  }

  context.addListener(entriesRemoved.match, ({ payload: ids }) => {
    if (lastAttempt && ids.includes(lastAttempt.id)) lastAttempt.controller.abort();
  });
  context.addListener(isAnyOf(writeFinished, entriesRemoved), drainIfOnline);
  context.addListener(isResumption, drainWithoutBackoff);
  context.addListener(syncRequested.match, drainWithoutBackoff);
  context.addCleanup(() => {
    clearTimeout(retryTimer);
    lastAttempt?.controller.abort();
  });
  drainIfOnline();

  return { drainOutbox };
}
