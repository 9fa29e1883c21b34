import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import type { TrendBucket, TrendInterval } from "../../api/generated";
import { colors, spacing, tones, typography } from "../../constants/theme";
import { getMonth } from "../../utils/dates";
import { formatDayMonth, formatMonth } from "../../utils/formatDates";
import { formatNumber } from "../../utils/formatValues";
import { getAxisTicks } from "../../utils/reports/chartAxis";
import { AppText } from "../common/AppText";
import { Direction } from "../common/Direction";

const PLOT_HEIGHT = 120;
/** Above this bucket count, only the first and last buckets are labelled. */
const MAX_LABEL_COUNT = 5;

export const SERIES_COLORS = { leadCount: colors.outline, wonCount: tones.success.color };

interface Props {
  buckets: TrendBucket[];
  interval: TrendInterval;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Paired bars of new and won leads. Screen readers use the stepper in TrendCard instead. */
export function TrendChart({ buckets, interval, selectedIndex, onSelect }: Props): ReactElement {
  const counts = buckets.flatMap(({ leadCount, wonCount }) => [leadCount, wonCount]);
  const ticks = getAxisTicks(Math.max(...counts));
  const hasAllLabels = buckets.length <= MAX_LABEL_COUNT;
  const labels = buckets.map(({ startDate }) =>
    interval === "month" && !hasAllLabels
      ? formatMonth(getMonth(startDate))
      : formatDayMonth(startDate),
  );

  function renderBar(bucket: TrendBucket, series: keyof typeof SERIES_COLORS): ReactElement {
    const height = Math.ceil((bucket[series] / ticks[0]) * PLOT_HEIGHT);
    return <View style={[styles.bar, { backgroundColor: SERIES_COLORS[series], height }]} />;
  }

  return (
    <View aria-hidden>
      <Direction direction="ltr" style={styles.chart}>
        <View style={styles.ticks}>
          {ticks.map((tick) => (
            <AppText key={tick} variant="small">
              {formatNumber(tick)}
            </AppText>
          ))}
        </View>
        <View style={styles.fill}>
          <View style={styles.gridLines}>
            {ticks.map((tick) => (
              <View key={tick} style={styles.gridLine} />
            ))}
          </View>
          <View style={styles.plot}>
            {buckets.map((bucket, index) => (
              <Pressable
                key={bucket.startDate}
                tabIndex={-1}
                onPress={() => onSelect(index)}
                style={[styles.column, index === selectedIndex && styles.selected]}
              >
                {renderBar(bucket, "leadCount")}
                {renderBar(bucket, "wonCount")}
              </Pressable>
            ))}
          </View>
          <View style={styles.labels}>
            {(hasAllLabels ? labels : [labels[0], labels.at(-1)]).map((label, index) => (
              <AppText key={index} variant="small" isCentered style={hasAllLabels && styles.fill}>
                {label}
              </AppText>
            ))}
          </View>
        </View>
      </Direction>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: spacing.sm, paddingTop: spacing.md },
  fill: { flex: 1 },
  ticks: {
    alignItems: "flex-end",
    height: PLOT_HEIGHT + typography.small.lineHeight,
    justifyContent: "space-between",
    marginTop: -typography.small.lineHeight / 2,
  },
  gridLines: {
    height: PLOT_HEIGHT + 1,
    justifyContent: "space-between",
    position: "absolute",
    width: "100%",
  },
  gridLine: { backgroundColor: colors.divider, height: 1 },
  plot: { flexDirection: "row", height: PLOT_HEIGHT },
  column: { alignItems: "flex-end", flex: 1, flexDirection: "row", justifyContent: "center" },
  selected: { borderBottomColor: colors.primary, borderBottomWidth: 4, marginBottom: -4 },
  bar: { borderTopEndRadius: 3, borderTopStartRadius: 3, maxWidth: 24, width: "38%" },
  labels: {
    columnGap: spacing.xs,
    flexDirection: "row",
    justifyContent: "space-between",
    paddingTop: 6,
  },
});
