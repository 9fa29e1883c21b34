import type { ReactElement } from "react";

import type { LocalNotification } from "../../../src/services/notifications";
import { tapNotification } from "../services/notifications";

interface NotificationButtonProps {
  notification: LocalNotification;
}

export function NotificationButton({ notification }: NotificationButtonProps): ReactElement {
  return (
    <button className="notification" onClick={() => tapNotification(notification)}>
      <strong>{notification.title}</strong>
      {notification.body}
    </button>
  );
}
