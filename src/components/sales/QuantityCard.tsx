import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import type { SaleFormApi } from "../../hooks/sales/useSaleForm";
import { MAX_QUANTITY } from "../../utils/sales/saleFormValues";
import { AppText } from "../common/AppText";
import { Chip } from "../common/Chip";
import { IconButton } from "../common/IconButton";
import { RowGroup } from "../common/RowGroup";

/** The brand check and the quantity stepper. */
export function QuantityCard({ form: { control } }: { form: SaleFormApi }): ReactElement {
  const { t } = useTranslation();
  const { value: isBrandTyre, onChange: setIsBrandTyre } = useController({
    control,
    name: "isBrandTyre",
  }).field;
  const { value: quantity, onChange: setQuantity } = useController({
    control,
    name: "quantity",
  }).field;
  return (
    <RowGroup>
      <View style={styles.row}>
        <AppText variant="emphasis">{t("saleForm.isBrandTyre")}</AppText>
        <View role="radiogroup" aria-label={t("saleForm.isBrandTyre")} style={styles.controls}>
          {[true, false].map((option) => (
            <Chip
              key={String(option)}
              role="radio"
              label={t(option ? "common.yes" : "common.no")}
              isSelected={isBrandTyre === option}
              onPress={() => setIsBrandTyre(option)}
            />
          ))}
        </View>
        {!isBrandTyre && (
          <AppText variant="caption" style={styles.hint}>
            {t("saleForm.otherBrandHint")}
          </AppText>
        )}
      </View>
      <View style={styles.row}>
        <AppText variant="emphasis">{t("saleForm.quantity")}</AppText>
        <View style={styles.controls}>
          <IconButton
            icon="remove"
            tone="neutral"
            label={t("saleForm.decreaseQuantity")}
            isDisabled={quantity <= 1}
            onPress={() => setQuantity(quantity - 1)}
          />
          <AppText
            accessibilityLiveRegion="polite"
            aria-label={t("sale.tyreCount", { count: quantity })}
            variant="headline"
            isCentered
            style={styles.quantity}
          >
            {quantity}
          </AppText>
          <IconButton
            icon="add"
            tone="primary"
            label={t("saleForm.increaseQuantity")}
            isDisabled={quantity >= MAX_QUANTITY}
            onPress={() => setQuantity(quantity + 1)}
          />
        </View>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    columnGap: spacing.sm,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    paddingVertical: spacing.sm,
  },
  controls: { alignItems: "center", flexDirection: "row", gap: spacing.sm },
  quantity: { minWidth: 28 },
  hint: { width: "100%" },
});
