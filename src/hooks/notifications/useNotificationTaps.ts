import { useEffect } from "react";

import { useServices } from "../useServices";
import { useOpenNotification } from "./useOpenNotification";

/** Opens the record of a tapped system notification, including the one that launched the app. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  const openNotification = useOpenNotification();
  useEffect(
    () => notifications.subscribeToTaps(openNotification),
    [notifications, openNotification],
  );
}
