import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../../constants/theme";
import { AppText } from "../../common/AppText";
import { Icon } from "../../common/Icon";
import { TextButton } from "../../common/TextButton";

interface Props {
  dealerName: string | null;
  onAllot: () => void;
}

export function LeadCardDealerRow({ dealerName, onAllot }: Props): ReactElement {
  const { t } = useTranslation();
  const tone = dealerName ? "neutral" : "warning";
  return (
    <View style={styles.row}>
      <Icon name="storefront-outline" size={18} tone={tone} />
      <AppText variant="label" tone={tone} style={styles.dealer}>
        {dealerName ?? t("leadStatuses.open")}
      </AppText>
      <TextButton
        icon={dealerName ? "swap-horizontal" : "add"}
        label={t(dealerName ? "allotment.reallot" : "allotment.allot")}
        onPress={onAllot}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    borderTopColor: colors.divider,
    borderTopWidth: 1,
    flexDirection: "row",
    paddingStart: spacing.md,
  },
  dealer: { flex: 1, paddingStart: spacing.sm, paddingVertical: spacing.xs },
  button: { maxWidth: "55%", paddingHorizontal: spacing.md },
});
