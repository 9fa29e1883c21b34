import type { ReminderItem } from "../api/generated";
import type { LocalNotification } from "../services/notifications";
import type { OutboxEntry } from "../sync/outboxEntry";
import { getNotificationText } from "./notificationText";

export function buildReminderIdentifier(leadId: string, dueDate: string): string {
  return `${leadId}:${dueDate}`;
}

/** Returns 9:00 in India on the due date in `identifier`. */
export function getReminderTime(identifier: string): Date {
  const [, dueDate] = identifier.split(":");
  return new Date(`${dueDate}T09:00:00+05:30`);
}

export function buildReminderNotification(reminder: ReminderItem): LocalNotification {
  const { leadId, dueDate, customerName } = reminder;
  return {
    identifier: buildReminderIdentifier(leadId, dueDate),
    ...getNotificationText("follow_up_due", { customerName }),
    target: { notificationId: null, leadId, saleId: null },
  };
}

/** Each follow-up replaces its lead's reminder, or cancels it when it has no next date. */
export function applyFollowUps(reminders: ReminderItem[], entries: OutboxEntry[]): ReminderItem[] {
  const remindersByLead = new Map(reminders.map((reminder) => [reminder.leadId, reminder]));
  for (const { kind, input, lead } of entries) {
    if (kind !== "followUp") continue;
    const { id: leadId, customerName } = lead;
    const dueDate = input.nextDate;
    if (dueDate) remindersByLead.set(leadId, { leadId, customerName, dueDate });
    else remindersByLead.delete(leadId);
  }
  return [...remindersByLead.values()];
}
