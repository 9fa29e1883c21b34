import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { useAccount } from "../../hooks/sync/useAccount";
import { usePermission } from "../../hooks/usePermission";
import { useServices } from "../../hooks/useServices";
import {
  notificationPermissionGranted,
  permissionCardDismissed,
} from "../../notifications/notificationsSlice";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { IconCircle } from "../common/IconCircle";
import { PermissionButtons } from "../feedback/PermissionButtons";

interface Props {
  /** Adds "Not now", which hides every dismissible card until the next sign-in. */
  isDismissible?: boolean;
}

/** Explains the notification permission before the system prompt. Renders nothing once granted. */
export function NotificationPermissionCard({ isDismissible = false }: Props): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { role } = useAccount();
  const permission = usePermission(useServices().notifications.permission);
  const isDismissed = useAppSelector((state) => state.notifications.isPermissionCardDismissed);
  const isGranted = permission.status === "granted";

  useEffect(() => {
    if (isGranted) dispatch(notificationPermissionGranted());
  }, [dispatch, isGranted]);

  // No notification is addressed to an admin.
  if (permission.status === null || isGranted || role === "admin") return null;
  if (isDismissible && isDismissed) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconCircle icon="notifications" tone="primary" />
        <AppText variant="emphasis">{t("notifications.permissionTitle")}</AppText>
      </View>
      <AppText variant="caption">{t("notifications.permissionMessage")}</AppText>
      <PermissionButtons permission={permission}>
        {isDismissible && (
          <Button
            label={t("notifications.notNow")}
            variant="outlined"
            tone="neutral"
            onPress={() => dispatch(permissionCardDismissed())}
          />
        )}
      </PermissionButtons>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { alignItems: "center", flexDirection: "row", gap: spacing.md },
});
