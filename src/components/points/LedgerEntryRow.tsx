import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { LedgerEntry } from "../../api/generated";
import { colors, radii, spacing, tones } from "../../constants/theme";
import { useAccount } from "../../hooks/sync/useAccount";
import { getIndiaDate } from "../../utils/dates";
import { formatDayMonth } from "../../utils/formatDates";
import { formatNumber, formatSignedNumber } from "../../utils/formatValues";
import { joinCaption } from "../../utils/leads/leadSummary";
import { AppText } from "../common/AppText";
import { IconCircle } from "../common/IconCircle";
import { ListRow } from "../common/ListRow";

interface Props {
  entry: LedgerEntry;
  /** The row's position in its month, whose rows join into one card. */
  isFirst: boolean;
  isLast: boolean;
}

export const LedgerEntryRow = memo(function LedgerEntryRow({
  entry,
  isFirst,
  isLast,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwnEntry = useAccount().id === entry.expertId;
  const isReversal = entry.reason === "reversal";
  const tone = isReversal ? "primary" : "success";
  const description =
    entry.reversalReason ??
    `${t("sale.tyreCount", { count: entry.quantity })} × ${formatNumber(entry.pointsPerTyre)}`;
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.divider} />}
      <ListRow
        title={entry.customerName}
        subtitle={joinCaption(description, formatDayMonth(getIndiaDate(entry.createdAt)))}
        start={<IconCircle icon={isReversal ? "arrow-undo" : "tyre"} tone={tone} />}
        end={
          <AppText variant="heading" tone={tone}>
            {formatSignedNumber(entry.points)}
          </AppText>
        }
        hasChevron={false}
        onPress={() => navigation.navigate("SaleDetail", { saleId: entry.saleId })}
      >
        {!isOwnEntry && (
          <AppText variant="small">{`${t("reports.expert")}: ${entry.expertName}`}</AppText>
        )}
      </ListRow>
    </View>
  );
});

const styles = StyleSheet.create({
  // A border replaces the card shadow, which would be visible between adjacent rows.
  row: {
    backgroundColor: colors.card,
    borderColor: tones.neutral.tint,
    borderEndWidth: 1,
    borderStartWidth: 1,
    paddingHorizontal: spacing.lg,
  },
  first: {
    borderTopEndRadius: radii.card,
    borderTopStartRadius: radii.card,
    borderTopWidth: 1,
    marginTop: spacing.sm,
  },
  last: {
    borderBottomEndRadius: radii.card,
    borderBottomStartRadius: radii.card,
    borderBottomWidth: 2,
    marginBottom: spacing.md,
  },
  divider: { backgroundColor: colors.divider, height: 1 },
});
