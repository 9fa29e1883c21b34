import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import type { SaleRecord } from "../../sync/records";
import { formatRupees } from "../../utils/formatValues";
import { AppText } from "../common/AppText";
import { Badge } from "../common/Badge";
import { Card } from "../common/Card";
import { NumberPlate } from "../common/NumberPlate";

export function SaleSummaryCard({ sale }: { sale: SaleRecord }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <View>
        <View style={styles.row}>
          <AppText variant="heading">{sale.customerName}</AppText>
          <AppText variant="title">{formatRupees(sale.amount)}</AppText>
        </View>
        <AppText variant="caption">{t("sale.recordedBy", { name: sale.recordedByName })}</AppText>
      </View>
      <View style={[styles.row, styles.tags]}>
        <NumberPlate regNumber={sale.regNumber} />
        {sale.isBrandTyre ? (
          <Badge label={t("sale.ourBrand")} icon="checkmark" tone="success" />
        ) : (
          <Badge label={t("sale.otherBrand")} tone="neutral" />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    columnGap: spacing.md,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
  tags: { rowGap: spacing.sm },
});
