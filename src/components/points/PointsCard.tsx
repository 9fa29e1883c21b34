import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { PointsSummary } from "../../api/generated";
import { colors, radii, spacing } from "../../constants/theme";
import { useAccount } from "../../hooks/sync/useAccount";
import { formatNumber, formatSignedNumber } from "../../utils/formatValues";
import { AppText } from "../common/AppText";
import { BrandMark } from "../common/BrandMark";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";

interface Props {
  summary: PointsSummary;
  onPress?: () => void;
}

/** The points balance in the scope of the signed-in user's role. */
export function PointsCard({ summary, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { role } = useAccount();
  const card = (
    <LinearGradient
      colors={[colors.primary, colors.primaryDark]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <View style={styles.watermark}>
        <BrandMark size={160} color={colors.onPrimary} />
      </View>
      <View style={styles.row}>
        <AppText variant="label" color={colors.onPrimary}>
          {t(`points.balanceTitles.${role}`)}
        </AppText>
        {onPress && <Icon name="chevron-forward" size={16} color={colors.onPrimary} />}
      </View>
      <View style={[styles.row, styles.balanceRow]}>
        <Icon name="star" size={28} color={colors.star} />
        <AppText isBold color={colors.onPrimary} style={styles.balance}>
          {formatNumber(summary.balance)}
        </AppText>
      </View>
      <View style={styles.details}>
        <AppText variant="caption" color={colors.onPrimary}>
          {t("points.thisMonth", { points: formatSignedNumber(summary.monthPoints) })}
        </AppText>
        {summary.pendingPoints > 0 && (
          <View style={styles.row}>
            <Icon name="time-outline" size={15} color={colors.onPrimary} />
            <AppText variant="caption" color={colors.onPrimary}>
              {t("points.awaitingApproval", { points: formatNumber(summary.pendingPoints) })}
            </AppText>
          </View>
        )}
      </View>
    </LinearGradient>
  );
  return onPress ? <Touchable onPress={onPress}>{card}</Touchable> : <View accessible>{card}</View>;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.pointsCard, overflow: "hidden", padding: spacing.lg },
  watermark: { end: -36, opacity: 0.13, position: "absolute", top: -18 },
  row: { alignItems: "center", flexDirection: "row", gap: spacing.xs, maxWidth: "100%" },
  balanceRow: { gap: spacing.sm },
  balance: { fontSize: 36, lineHeight: 46 },
  details: { columnGap: spacing.md, flexDirection: "row", flexWrap: "wrap" },
});
