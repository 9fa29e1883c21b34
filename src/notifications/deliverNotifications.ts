import type { AcknowledgementInput, NotificationItem, NotificationPage } from "../api/generated";
import type { LocalNotification } from "../services/notifications";
import type { SessionContext } from "../sync/sessionContext";
import { alertsRecorded } from "./notificationsSlice";
import { getNotificationText } from "./notificationText";
import { buildReminderIdentifier } from "./reminders";

const PAGE_SIZE = 100;
/** The older notifications of a backlog appear on the Notifications screen only. */
const MAX_ALERT_COUNT = 5;

function toLocalNotification({
  id,
  type,
  params,
  leadId,
  saleId,
}: NotificationItem): LocalNotification {
  return {
    identifier: leadId && params.dueDate ? buildReminderIdentifier(leadId, params.dueDate) : id,
    ...getNotificationText(type, params),
    target: { notificationId: id, leadId, saleId },
  };
}

/** Shows the newest of `items` that this phone has not shown yet. */
async function showAlerts(context: SessionContext, items: NotificationItem[]): Promise<void> {
  const { store, persistence, services, signal } = context;
  const { notifications } = services;
  if ((await notifications.permission.getStatus()) !== "granted") return;

  // A reminder that is still scheduled has not fired, so the server's copy takes its place.
  const scheduled = await notifications.listScheduled();
  const shownIdentifiers = new Set(store.getState().notifications.alertIdentifiers);
  scheduled.forEach(({ identifier }) => shownIdentifiers.delete(identifier));

  const alerts = items
    .map(toLocalNotification)
    .filter(({ identifier }) => !shownIdentifiers.has(identifier))
    .slice(0, MAX_ALERT_COUNT);
  for (const alert of alerts.reverse()) {
    await notifications.cancelScheduled(alert.identifier);
    if (signal.aborted) return;
    await notifications.showNotification(alert);
    store.dispatch(alertsRecorded([alert.identifier]));
  }
  await persistence.flushSlices(["notifications"]);
}

async function fetchUnacknowledged({ client, signal }: SessionContext): Promise<NotificationPage> {
  const params = { isAcknowledged: false, limit: PAGE_SIZE };
  return (await client.get<NotificationPage>("/notifications", { params, signal })).data;
}

/** Shows the server's pending notifications, then acknowledges them so that it stops retrying. */
export async function deliverNotifications(context: SessionContext): Promise<void> {
  const { client, signal } = context;
  let page = await fetchUnacknowledged(context);
  if (page.items.length === 0) return;
  await showAlerts(context, page.items);

  while (true) {
    const body: AcknowledgementInput = { ids: page.items.map(({ id }) => id) };
    await client.post("/notifications/acknowledgements", body, { signal });
    if (!page.nextCursor) return;
    page = await fetchUnacknowledged(context);
  }
}
