import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { TrendBucket, TrendInterval } from "../../api/generated";
import { colors, radii, spacing } from "../../constants/theme";
import { formatDateRange } from "../../utils/formatDates";
import { formatLeadCounts } from "../../utils/reports/formatMetrics";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Direction, useDirection } from "../common/Direction";
import { IconButton } from "../common/IconButton";
import { SectionHeader } from "../common/SectionHeader";
import { SERIES_COLORS, TrendChart } from "./TrendChart";

interface Props {
  buckets: TrendBucket[];
  interval: TrendInterval;
}

/** The trend chart, with the exact figures of the selected bucket; initially the latest. */
export function TrendCard({ buckets, interval }: Props): ReactElement | null {
  const { t } = useTranslation();
  const direction = useDirection();
  const [selectedDate, setSelectedDate] = useState<string>();
  const bucket = buckets.find(({ startDate }) => startDate === selectedDate) ?? buckets.at(-1);
  if (!bucket || buckets.length === 1) return null;

  const index = buckets.indexOf(bucket);

  function selectBucket(nextIndex: number): void {
    setSelectedDate(buckets[nextIndex]?.startDate);
  }

  return (
    <Card style={styles.card}>
      <SectionHeader
        title={t(`reports.trendTitles.${interval}`)}
        end={
          <View style={styles.legend}>
            <LegendItem label={t("common.leads")} color={SERIES_COLORS.leadCount} />
            <LegendItem label={t("reports.won")} color={SERIES_COLORS.wonCount} />
          </View>
        }
      />
      <TrendChart
        buckets={buckets}
        interval={interval}
        selectedIndex={index}
        onSelect={selectBucket}
      />
      <Direction direction="ltr" style={styles.stepper}>
        <IconButton
          icon="chevron-back"
          label={t("reports.previousPeriod")}
          isDisabled={index === 0}
          onPress={() => selectBucket(index - 1)}
        />
        <View accessible aria-live="polite" style={styles.figures}>
          <Direction direction={direction}>
            <AppText variant="label" isBold isCentered>
              {formatDateRange({ from: bucket.startDate, to: bucket.endDate })}
            </AppText>
            <AppText variant="caption" isCentered>
              {formatLeadCounts(bucket)}
            </AppText>
            <AppText variant="caption" isCentered>
              {t("points.amount", { count: bucket.points })}
            </AppText>
          </Direction>
        </View>
        <IconButton
          icon="chevron-forward"
          label={t("reports.nextPeriod")}
          isDisabled={index === buckets.length - 1}
          onPress={() => selectBucket(index + 1)}
        />
      </Direction>
    </Card>
  );
}

function LegendItem({ label, color }: { label: string; color: string }): ReactElement {
  return (
    <View style={styles.legendItem}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <AppText variant="small">{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
  legend: { columnGap: spacing.md, flexDirection: "row", flexShrink: 1, flexWrap: "wrap" },
  legendItem: { alignItems: "center", flexDirection: "row", gap: spacing.xs },
  swatch: { borderRadius: 3, height: 10, width: 10 },
  stepper: {
    alignItems: "center",
    backgroundColor: colors.background,
    borderRadius: radii.control,
    flexDirection: "row",
    paddingVertical: spacing.sm,
  },
  figures: { flex: 1 },
});
