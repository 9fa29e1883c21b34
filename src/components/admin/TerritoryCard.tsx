import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { TerritoryDetail } from "../../api/generated";
import { colors, spacing } from "../../constants/theme";
import { formatNumber } from "../../utils/formatValues";
import { AppText } from "../common/AppText";
import { Badge } from "../common/Badge";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { IconCircle } from "../common/IconCircle";
import { Notice } from "../feedback/Notice";

interface Props {
  territory: TerritoryDetail;
}

export const TerritoryCard = memo(function TerritoryCard({ territory }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { defaultDealerName, unmappedTeamLeaders } = territory;
  return (
    <Card onPress={() => navigation.navigate("TerritoryForm", { territoryId: territory.id })}>
      <View style={styles.header}>
        <IconCircle icon="location" tone="info" size={36} />
        <AppText variant="heading" style={styles.name}>
          {territory.name}
        </AppText>
        <Icon name="chevron-forward" size={20} color={colors.secondaryText} />
      </View>
      <View style={styles.columns}>
        <View style={styles.dealer}>
          <AppText variant="small">{t("territories.defaultDealer")}</AppText>
          {defaultDealerName === null ? (
            <Badge label={t("auditLog.noValue")} icon="warning" tone="warning" />
          ) : (
            <AppText variant="emphasis">{defaultDealerName}</AppText>
          )}
        </View>
        <View style={styles.points}>
          <AppText variant="small">{t("territories.pointsPerTyre")}</AppText>
          <AppText variant="emphasis">{formatNumber(territory.pointsPerTyre)}</AppText>
        </View>
      </View>
      {unmappedTeamLeaders.length > 0 && (
        <Notice
          tone="warning"
          icon="warning"
          message={t("territories.missingMapping", {
            dealerName: defaultDealerName,
            teamLeaderName: unmappedTeamLeaders.map(({ name }) => name).join(", "),
          })}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { alignItems: "center", flexDirection: "row", gap: spacing.md },
  name: { flex: 1 },
  columns: { flexDirection: "row", gap: spacing.md },
  dealer: { flex: 5 },
  points: { flex: 4 },
});
