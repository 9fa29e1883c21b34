import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Metrics } from "../../api/generated";
import { spacing } from "../../constants/theme";
import { formatNumber, formatPercent } from "../../utils/formatValues";
import { StatTile } from "../common/StatTile";
import { WrapRow } from "../common/WrapRow";

export function MetricTiles({ metrics }: { metrics: Metrics }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.rows}>
      <WrapRow columnCount={3}>
        <StatTile
          value={formatNumber(metrics.leadCount)}
          label={t("common.leads")}
          icon="list"
          tone="neutral"
        />
        <StatTile
          value={formatNumber(metrics.wonCount)}
          label={t("reports.won")}
          icon="trophy"
          tone="success"
        />
        <StatTile
          value={formatNumber(metrics.lostCount)}
          label={t("reports.lost")}
          icon="close-circle"
          tone="neutral"
        />
      </WrapRow>
      <WrapRow>
        <StatTile
          value={formatPercent(metrics.conversionPercent)}
          label={t("common.conversion")}
          icon="trending-up"
          tone="info"
        />
        <StatTile
          value={formatNumber(metrics.points)}
          label={t("common.points")}
          icon="star"
          tone="warning"
        />
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
});
