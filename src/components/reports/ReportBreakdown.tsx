import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ExpertMetrics, TerritoryMetrics } from "../../api/generated";
import { spacing } from "../../constants/theme";
import type { NamedRecord } from "../../utils/admin/namedRecord";
import { formatNumber, formatPercent } from "../../utils/formatValues";
import { formatLeadCounts } from "../../utils/reports/formatMetrics";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { ProgressBar } from "../common/ProgressBar";
import { RowGroup } from "../common/RowGroup";
import { SectionHeader } from "../common/SectionHeader";
import { Touchable } from "../common/Touchable";

const COLLAPSED_ROW_COUNT = 5;

type BreakdownRow = TerritoryMetrics | ExpertMetrics;

interface Props {
  title: string;
  rows: BreakdownRow[];
  onSelect: (record: NamedRecord) => void;
}

export function ReportBreakdown({ title, rows, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  const expandAction = { label: t("common.viewAll"), onPress: () => setIsExpanded(true) };

  function renderRow(row: BreakdownRow): ReactElement {
    return (
      <Touchable key={row.id} onPress={() => onSelect(row)} style={styles.row}>
        <View style={styles.line}>
          <AppText variant="emphasis" style={styles.fill}>
            {row.name}
          </AppText>
          <Icon name="star" size={14} tone="warning" />
          <AppText aria-label={t("points.amount", { count: row.points })} variant="heading">
            {formatNumber(row.points)}
          </AppText>
        </View>
        {"shopName" in row && row.shopName ? (
          <AppText variant="caption">{row.shopName}</AppText>
        ) : null}
        <AppText variant="caption">{formatLeadCounts(row)}</AppText>
        <View style={styles.line}>
          <View style={styles.fill}>
            <ProgressBar label={t("common.conversion")} percent={row.conversionPercent ?? 0} />
          </View>
          <View style={styles.percent}>
            <AppText variant="label">{formatPercent(row.conversionPercent)}</AppText>
          </View>
        </View>
      </Touchable>
    );
  }

  return (
    <>
      <SectionHeader
        title={title}
        action={visibleRows.length < rows.length ? expandAction : undefined}
      />
      <RowGroup>{visibleRows.map(renderRow)}</RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  line: { alignItems: "center", flexDirection: "row", gap: spacing.xs },
  fill: { flex: 1 },
  percent: { alignItems: "flex-end", minWidth: 40 },
});
