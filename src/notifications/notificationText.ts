import { t } from "i18next";

import type { NotificationParams, NotificationType } from "../api/generated";
import type { LocalNotification } from "../services/notifications";

/** Translates a notification. A type that only a newer server knows gets a generic title. */
export function getNotificationText(
  type: NotificationType,
  params: Partial<NotificationParams>,
): Pick<LocalNotification, "title" | "body"> {
  return {
    title: t([`notificationTypes.${type}.title`, "notifications.channelName"], { replace: params }),
    body: t(`notificationTypes.${type}.body`, { replace: params, defaultValue: "" }),
  };
}
