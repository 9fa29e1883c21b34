import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Account } from "../../api/generated";
import { spacing } from "../../constants/theme";
import { formatPhone } from "../../utils/formatValues";
import { AppText } from "../common/AppText";
import { Avatar } from "../common/Avatar";
import { Badge } from "../common/Badge";
import { BadgeRow } from "../common/BadgeRow";
import { Card } from "../common/Card";

export function ProfileCard({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Avatar name={account.name} tone="primary" size={70} />
      <View style={styles.details}>
        <AppText variant="title">{account.name}</AppText>
        <AppText variant="caption">{formatPhone(account.phone)}</AppText>
        <BadgeRow>
          <Badge label={t(`roles.${account.role}`)} tone="neutral" />
          {account.territory && (
            <Badge label={account.territory.name} icon="location" tone="info" />
          )}
        </BadgeRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", flexDirection: "row", gap: spacing.md },
  details: { flex: 1 },
});
