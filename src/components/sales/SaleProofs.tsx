import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "../../constants/theme";
import { useOpenAttachment } from "../../hooks/media/useOpenAttachment";
import type { SaleRecord } from "../../sync/records";
import { AppText } from "../common/AppText";
import { SectionHeader } from "../common/SectionHeader";
import { AttachmentThumbnail } from "../media/AttachmentThumbnail";

const COLUMN_COUNT = 3;
const MAX_THUMBNAIL_SIZE = 128;

/** The invoice and every tyre photo. The viewer swipes through all of them. */
export function SaleProofs({ sale }: { sale: SaleRecord }): ReactElement {
  const { t } = useTranslation();
  const openAttachment = useOpenAttachment();
  const rowWidth = useWindowDimensions().width - 2 * spacing.lg - (COLUMN_COUNT - 1) * spacing.sm;
  const size = Math.min(Math.floor(rowWidth / COLUMN_COUNT), MAX_THUMBNAIL_SIZE);
  const proofs = [
    { attachment: sale.invoiceFile, label: t("sale.invoice") },
    ...sale.tyres.flatMap(({ photos }, index) =>
      photos.map((attachment) => ({ attachment, label: t("sale.tyre", { number: index + 1 }) })),
    ),
  ];
  return (
    <>
      <SectionHeader
        title={t("sale.proof")}
        end={<AppText variant="caption">{t("sale.tapToZoom")}</AppText>}
      />
      <View style={styles.grid}>
        {proofs.map((proof, index) => (
          <View key={index} style={{ width: size }}>
            <AttachmentThumbnail
              {...proof}
              size={size}
              onPress={() => openAttachment(proofs, index)}
            />
            <AppText aria-hidden variant="small" isCentered style={styles.caption}>
              {proof.label}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  caption: { paddingTop: 2 },
});
