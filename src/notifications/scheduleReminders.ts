import type { LocalNotification } from "../services/notifications";
import { selectOutboxEntries } from "../store/outboxSlice";
import type { RootState } from "../store/rootReducer";
import type { SessionContext } from "../sync/sessionContext";
import { alertCancelled, alertsRecorded } from "./notificationsSlice";
import { applyFollowUps, buildReminderNotification, getReminderTime } from "./reminders";

/** iOS keeps 64 pending notifications. */
export const MAX_SCHEDULED_REMINDER_COUNT = 60;

function isUpcoming({ identifier }: LocalNotification): boolean {
  return getReminderTime(identifier).getTime() > Date.now();
}

function selectUpcomingReminders(state: RootState): LocalNotification[] {
  const waitingEntries = selectOutboxEntries(state).filter(({ error }) => !error);
  return applyFollowUps(state.notifications.confirmedReminders, waitingEntries)
    .sort((first, second) => Date.parse(first.dueDate) - Date.parse(second.dueDate))
    .map(buildReminderNotification)
    .filter(isUpcoming)
    .slice(0, MAX_SCHEDULED_REMINDER_COUNT);
}

/** Makes the phone's scheduled notifications match the user's nearest reminders. Works offline. */
export async function scheduleReminders({
  store,
  persistence,
  services,
  signal,
}: SessionContext): Promise<void> {
  const { notifications } = services;
  if ((await notifications.permission.getStatus()) !== "granted") return;
  // One that is past its time is left alone: Android may deliver an alarm late.
  const scheduled = (await notifications.listScheduled()).filter(isUpcoming);
  const expected = selectUpcomingReminders(store.getState());
  const expectedIdentifiers = expected.map(({ identifier }) => identifier);

  for (const { identifier } of scheduled) {
    if (expectedIdentifiers.includes(identifier)) continue;
    store.dispatch(alertCancelled(identifier));
    await notifications.cancelScheduled(identifier);
  }

  for (const reminder of expected) {
    const current = scheduled.find(({ identifier }) => identifier === reminder.identifier);
    // The body changes with the language and the customer's name.
    if (signal.aborted || current?.body === reminder.body) continue;
    await notifications.scheduleNotification(reminder, getReminderTime(reminder.identifier));
  }

  if (signal.aborted || expected.length === 0) return;
  store.dispatch(alertsRecorded(expectedIdentifiers));
  await persistence.flushSlices(["notifications"]);
}
