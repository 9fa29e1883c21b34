import * as Notifications from "expo-notifications";

import type { LocalNotification, LocalNotifications, NotificationTarget } from "../notifications";
import { createPermission } from "./permission";

const CHANNEL_ID = "updates";

async function scheduleRequest(
  { identifier, title, body, target }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: { title, body, data: target, sound: true },
    trigger,
  });
}

function toLocalNotification(request: Notifications.NotificationRequest): LocalNotification {
  const { title, body, data } = request.content;
  return {
    identifier: request.identifier,
    title: title ?? "",
    body: body ?? "",
    target: data as NotificationTarget,
  };
}

export function createNotifications(): LocalNotifications {
  // Without a handler, a notification that arrives in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    permission: createPermission(
      Notifications.getPermissionsAsync,
      Notifications.requestPermissionsAsync,
    ),

    async configureChannel(name) {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    },

    showNotification: (notification) => scheduleRequest(notification, { channelId: CHANNEL_ID }),

    scheduleNotification: (notification, date) =>
      scheduleRequest(notification, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      }),

    listScheduled: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(toLocalNotification),

    cancelScheduled: Notifications.cancelScheduledNotificationAsync,

    async clearAll() {
      Notifications.clearLastNotificationResponse();
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        listener(toLocalNotification(response.notification.request).target);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
