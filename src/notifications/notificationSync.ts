import { isAnyOf } from "@reduxjs/toolkit";
import { t } from "i18next";
import { Platform } from "react-native";

import type { DeviceInput, LiveEvent, PageReminderItem } from "../api/generated";
import { entryConfirmed } from "../store/actions";
import { foregroundChanged } from "../store/connectivitySlice";
import { selectOutboxEntries } from "../store/outboxSlice";
import { languageSelected } from "../store/preferencesSlice";
import { selectUserId } from "../store/sessionSlice";
import { liveEventReceived } from "../sync/liveUpdates";
import { isLeadMutationResult } from "../sync/mutationResults";
import { isResumption, type SessionContext } from "../sync/sessionContext";
import { deliverNotifications } from "./deliverNotifications";
import {
  installationIdGenerated,
  notificationPermissionGranted,
  remindersConfirmed,
} from "./notificationsSlice";
import { applyFollowUps } from "./reminders";
import { MAX_SCHEDULED_REMINDER_COUNT, scheduleReminders } from "./scheduleReminders";
import { createSerialTask } from "./serialTask";

export interface NotificationSync {
  /** Delivers pending notifications and refreshes the reminders. Never rejects. */
  syncNotifications(): Promise<void>;
}

const SYNC_EVENT_TYPES: LiveEvent["type"][] = ["ready", "resync", "notification_pending"];

async function registerDevice({ store, client, services, signal }: SessionContext): Promise<void> {
  const pushToken = store.getState().notifications.installationId ?? services.device.generateId();
  store.dispatch(installationIdGenerated(pushToken));
  const body: DeviceInput = { pushToken, platform: Platform.OS };
  await client.post("/devices", body, { signal });
}

async function fetchReminders({ account, store, client, signal }: SessionContext): Promise<void> {
  if (account.status !== "active" || account.role === "admin") return;
  const params = { limit: MAX_SCHEDULED_REMINDER_COUNT };
  const { data } = await client.get<PageReminderItem>("/reminders", { params, signal });
  store.dispatch(remindersConfirmed(data.items));
}

/** Wraps `task` for use as a listener. A failed run is repeated at its next trigger. */
function createSessionTask(
  context: SessionContext,
  task: (context: SessionContext) => Promise<void>,
): () => Promise<void> {
  return createSerialTask(
    async () => (context.signal.aborted ? undefined : task(context)),
    // A failed request, which is routine, rejects with a plain ApiError.
    (error) => error instanceof Error && context.services.crashReporter.recordError(error),
  );
}

/** Keeps the scheduled reminders current. Returns the function that refreshes them. */
function startReminderSync(context: SessionContext): () => Promise<void> {
  const { store } = context;
  const runFetch = createSessionTask(context, fetchReminders);
  const runScheduling = createSessionTask(context, scheduleReminders);

  function refetchIfAffected(leadIds: string[]): void {
    const { confirmedReminders } = store.getState().notifications;
    if (confirmedReminders.some(({ leadId }) => leadIds.includes(leadId))) void runFetch();
  }

  // A follow-up keeps its reminder as it leaves the outbox, even if the network drops right then.
  let previousEntries = selectOutboxEntries(store.getState());
  context.addListener(
    (_action, state) => selectOutboxEntries(state) !== previousEntries,
    (action) => {
      const confirmedId = entryConfirmed.match(action) && action.payload.record.id;
      const entry = previousEntries.find(({ id }) => id === confirmedId);
      previousEntries = selectOutboxEntries(store.getState());
      if (entry?.kind !== "followUp") return runScheduling();
      const { confirmedReminders } = store.getState().notifications;
      store.dispatch(remindersConfirmed(applyFollowUps(confirmedReminders, [entry])));
      return runFetch();
    },
  );
  context.addListener(liveEventReceived.match, ({ payload }) => refetchIfAffected(payload.ids));
  context.addListener(isLeadMutationResult, ({ payload }) => refetchIfAffected([payload.id]));
  context.addListener(
    isAnyOf(remindersConfirmed, languageSelected, foregroundChanged, notificationPermissionGranted),
    runScheduling,
  );

  return () => runFetch().then(runScheduling);
}

/** Registers the device and delivers one account's notifications and reminders. */
export function startNotificationSync(context: SessionContext): NotificationSync {
  const { account, store, services } = context;
  const { backgroundTask, crashReporter, notifications } = services;

  let isDeviceRegistered = false;
  const runRegistration = createSessionTask(context, async () => {
    if (!isDeviceRegistered) await registerDevice(context);
    isDeviceRegistered = true;
  });
  const runSetUp = createSessionTask(context, async () => {
    await notifications.configureChannel(t("notifications.channelName"));
    await backgroundTask.setEnabled(true);
  });
  const runDelivery = createSessionTask(context, deliverNotifications);
  const refreshReminders = startReminderSync(context);

  async function syncNotifications(): Promise<void> {
    await Promise.all([runRegistration(), runDelivery(), refreshReminders()]);
  }

  context.addListener(languageSelected.match, runSetUp);
  context.addListener(isResumption, syncNotifications);
  context.addListener(liveEventReceived.match, ({ payload: { type } }) => {
    if (SYNC_EVENT_TYPES.includes(type)) void syncNotifications();
  });
  context.addCleanup(() => {
    // The scope also ends when the same user's role or status changes.
    if (selectUserId(store.getState()) === account.id) return;
    Promise.all([notifications.clearAll(), backgroundTask.setEnabled(false)]).catch((error) =>
      crashReporter.recordError(error),
    );
  });
  void runSetUp().then(syncNotifications);

  return { syncNotifications };
}
