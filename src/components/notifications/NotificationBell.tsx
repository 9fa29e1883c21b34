import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useUnreadCount } from "../../hooks/notifications/useUnreadCount";
import { IconButton } from "../common/IconButton";

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  const label =
    unreadCount > 0 ? t("notifications.bellUnread", { unreadCount }) : t("profile.notifications");
  return (
    <IconButton
      icon="notifications-outline"
      label={label}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
}
