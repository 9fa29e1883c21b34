import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { TeamExpert } from "../../api/generated";
import { spacing } from "../../constants/theme";
import { formatNumber, formatPercent } from "../../utils/formatValues";
import { Avatar } from "../common/Avatar";
import { Badge } from "../common/Badge";
import { Card } from "../common/Card";
import { ListRow } from "../common/ListRow";
import { Metric } from "../common/Metric";
import { ProgressBar } from "../common/ProgressBar";

interface Props {
  expert: TeamExpert;
  month: string;
}

export const ExpertCard = memo(function ExpertCard({ expert, month }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate("ExpertDetail", { expertId: expert.id, month })}
      style={styles.card}
    >
      <ListRow
        title={expert.name}
        subtitle={expert.shopName}
        start={<Avatar name={expert.name} />}
        hasChevron
      >
        {expert.status === "inactive" && <Badge label={t("team.inactive")} tone="neutral" />}
      </ListRow>
      <View style={styles.metrics}>
        <Metric value={formatNumber(expert.leadCount)} label={t("common.leads")} />
        <Metric value={formatPercent(expert.conversionPercent)} label={t("common.conversion")} />
        <Metric value={formatNumber(expert.points)} label={t("common.points")} />
      </View>
      <ProgressBar label={t("common.conversion")} percent={expert.conversionPercent ?? 0} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  metrics: {
    columnGap: spacing.sm,
    flexDirection: "row",
    flexWrap: "wrap",
    marginBottom: spacing.sm,
  },
});
