import type { ParseKeys } from "i18next";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { AuditEventType, AuditLogEntry } from "../../api/generated";
import { spacing, type Tone } from "../../constants/theme";
import { formatAuditValue } from "../../utils/admin/auditValues";
import { formatDateTime } from "../../utils/formatDates";
import { joinCaption } from "../../utils/leads/leadSummary";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Icon, type IconName } from "../common/Icon";
import { IconCircle } from "../common/IconCircle";

const EVENT_APPEARANCES = {
  role_changed: { labelKey: "users.role", icon: "person", tone: "info" },
  status_changed: { labelKey: "common.status", icon: "toggle", tone: "warning" },
  phone_changed: { labelKey: "common.mobileNumber", icon: "call", tone: "neutral" },
  team_leader_changed: { labelKey: "roles.team_leader", icon: "people", tone: "info" },
  territory_changed: { labelKey: "common.territory", icon: "location", tone: "neutral" },
  dealer_mapping_changed: { labelKey: "dealerMapping.title", icon: "git-network", tone: "success" },
  default_dealer_changed: {
    labelKey: "territories.defaultDealer",
    icon: "storefront",
    tone: "success",
  },
  points_rate_changed: { labelKey: "territories.pointsPerTyre", icon: "star", tone: "warning" },
} satisfies Record<AuditEventType, { labelKey: ParseKeys; icon: IconName; tone: Tone }>;

interface Props {
  event: AuditLogEntry;
}

export const AuditEventCard = memo(function AuditEventCard({ event }: Props): ReactElement {
  const { t } = useTranslation();
  const { labelKey, icon, tone } = EVENT_APPEARANCES[event.type];
  const actorName = event.actorName ?? t("auditLog.system");
  return (
    <Card style={styles.card}>
      <IconCircle icon={icon} tone={tone} />
      <View accessible style={styles.details}>
        <AppText variant="emphasis">{joinCaption(event.subjectName, t(labelKey))}</AppText>
        <View style={styles.values}>
          <AppText variant="caption">{formatAuditValue(event.type, event.oldValue)}</AppText>
          <Icon name="arrow-forward" size={14} tone="neutral" />
          <AppText variant="label" isBold>
            {formatAuditValue(event.type, event.newValue)}
          </AppText>
        </View>
        <AppText variant="small">{joinCaption(actorName, formatDateTime(event.createdAt))}</AppText>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: spacing.md, paddingVertical: spacing.md },
  details: { flex: 1, gap: 2 },
  values: { alignItems: "center", columnGap: spacing.sm, flexDirection: "row", flexWrap: "wrap" },
});
