import type { LocalNotification, LocalNotifications } from "../../../src/services/notifications";
import { getDeviceValue, setDeviceValue, subscribeToDeviceValue } from "../deviceState";
import { createPermission } from "./permission";

const SCHEDULER_INTERVAL_MS = 1000;

function omitNotification<Item extends LocalNotification>(
  notifications: Item[],
  identifier: string,
): Item[] {
  return notifications.filter((notification) => notification.identifier !== identifier);
}

async function showNotification(notification: LocalNotification): Promise<void> {
  if (getDeviceValue("notificationPermission") !== "granted") return;
  const others = omitNotification(getDeviceValue("shownNotifications"), notification.identifier);
  setDeviceValue("shownNotifications", [notification, ...others]);
}

async function cancelScheduled(identifier: string): Promise<void> {
  const scheduled = getDeviceValue("scheduledNotifications");
  setDeviceValue("scheduledNotifications", omitNotification(scheduled, identifier));
}

function showDueNotifications(): void {
  for (const { date, ...notification } of getDeviceValue("scheduledNotifications")) {
    if (Date.parse(date) > Date.now()) continue;
    void cancelScheduled(notification.identifier);
    void showNotification(notification);
  }
}

export function tapNotification({ identifier, target }: LocalNotification): void {
  const shown = getDeviceValue("shownNotifications");
  setDeviceValue("shownNotifications", omitNotification(shown, identifier));
  setDeviceValue("tappedTarget", target);
}

export function createNotifications(): LocalNotifications {
  setInterval(showDueNotifications, SCHEDULER_INTERVAL_MS);

  return {
    permission: createPermission("notificationPermission"),
    configureChannel: async () => undefined,
    showNotification,
    cancelScheduled,
    listScheduled: async () => getDeviceValue("scheduledNotifications"),

    async scheduleNotification(notification, date) {
      setDeviceValue("scheduledNotifications", [
        ...omitNotification(getDeviceValue("scheduledNotifications"), notification.identifier),
        { ...notification, date: date.toISOString() },
      ]);
    },

    async clearAll() {
      setDeviceValue("shownNotifications", []);
      setDeviceValue("scheduledNotifications", []);
      setDeviceValue("tappedTarget", null);
    },

    subscribeToTaps(listener) {
      function deliverTap(): void {
        const target = getDeviceValue("tappedTarget");
        if (!target) return;
        setDeviceValue("tappedTarget", null);
        listener(target);
      }

      deliverTap();
      return subscribeToDeviceValue("tappedTarget", deliverTap);
    },
  };
}
