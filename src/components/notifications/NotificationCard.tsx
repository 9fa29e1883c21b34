import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { NotificationItem, NotificationType } from "../../api/generated";
import { colors, radii, spacing, type Tone } from "../../constants/theme";
import { getNotificationText } from "../../notifications/notificationText";
import type { NotificationTarget } from "../../services/notifications";
import { formatDateTime } from "../../utils/formatDates";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import type { IconName } from "../common/Icon";
import { IconCircle } from "../common/IconCircle";

const ICONS: Record<NotificationType, { icon: IconName; tone: Tone }> = {
  registration_approved: { icon: "storefront", tone: "success" },
  registration_rejected: { icon: "storefront", tone: "primary" },
  lead_allotted: { icon: "person-add", tone: "info" },
  sale_submitted: { icon: "receipt", tone: "warning" },
  sale_approved: { icon: "checkmark-circle", tone: "success" },
  sale_rejected: { icon: "close-circle", tone: "primary" },
  points_reversed: { icon: "arrow-undo", tone: "primary" },
  follow_up_due: { icon: "alarm", tone: "warning" },
};

interface Props {
  notification: NotificationItem;
  onOpen: (target: NotificationTarget) => void;
}

export const NotificationCard = memo(function NotificationCard({
  notification: { id, type, params, leadId, saleId, createdAt, readAt },
  onOpen,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { title, body } = getNotificationText(type, params);
  const { icon, tone } = ICONS[type] ?? { icon: "notifications", tone: "neutral" };
  const isUnread = readAt === null;

  return (
    <Card onPress={() => onOpen({ notificationId: id, leadId, saleId })} style={styles.card}>
      <IconCircle icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="emphasis" isBold={isUnread}>
          {title}
        </AppText>
        <AppText variant="caption" color={isUnread ? colors.text : undefined}>
          {body}
        </AppText>
        <AppText variant="small" style={styles.time}>
          {formatDateTime(createdAt)}
        </AppText>
      </View>
      {isUnread && <View role="img" aria-label={t("notifications.unread")} style={styles.dot} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: spacing.md },
  text: { flex: 1 },
  time: { marginTop: spacing.xs },
  dot: {
    backgroundColor: colors.primary,
    borderRadius: radii.round,
    height: spacing.sm,
    marginTop: spacing.sm,
    width: spacing.sm,
  },
});
