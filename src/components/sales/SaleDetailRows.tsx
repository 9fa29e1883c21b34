import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { SaleRecord } from "../../sync/records";
import { formatFullDate } from "../../utils/formatDates";
import { embedLeftToRight, formatNumber } from "../../utils/formatValues";
import { AppText } from "../common/AppText";
import { Badge } from "../common/Badge";
import { DetailRow } from "../common/DetailRow";
import { RowGroup } from "../common/RowGroup";

/** "4 × 50 = 200" */
function formatPointsCalculation({ quantity, pointsPerTyre, points }: SaleRecord): string {
  if (points === 0) return "0";
  return embedLeftToRight(`${quantity} × ${formatNumber(pointsPerTyre)} = ${formatNumber(points)}`);
}

export function SaleDetailRows({ sale }: { sale: SaleRecord }): ReactElement {
  const { t } = useTranslation();
  const isReviewable = sale.allowedActions.includes("review");

  function renderPhotoCount(count: number): ReactElement {
    return (
      <View style={styles.photoCount}>
        <AppText variant="label">{t("sale.photoCount", { count })}</AppText>
        {isReviewable && (
          <Badge label={t("saleReview.notChecked")} icon="alert-circle" tone="warning" />
        )}
      </View>
    );
  }

  return (
    <RowGroup>
      <DetailRow label={t("sale.invoiceNumber")} value={embedLeftToRight(sale.invoiceNumber)} />
      <DetailRow label={t("sale.invoiceDate")} value={formatFullDate(sale.invoiceDate)} />
      {sale.tyres.map(({ serial, photos }, index) => (
        <DetailRow
          key={index}
          label={t("sale.tyre", { number: index + 1 })}
          value={serial ?? renderPhotoCount(photos.length)}
        />
      ))}
      <DetailRow label={t("roles.expert")} value={sale.expertName} />
      {sale.status !== "rejected" && (
        <DetailRow
          label={t(sale.status === "pending" ? "sale.pointsIfApproved" : "common.points")}
          value={formatPointsCalculation(sale)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  photoCount: { alignItems: "flex-end", flex: 1 },
});
