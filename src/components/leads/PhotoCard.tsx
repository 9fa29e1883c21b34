import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { LeadSummary } from "../../api/generated";
import { radii, spacing } from "../../constants/theme";
import { useClockValue } from "../../hooks/leads/useClockValue";
import type { Attachment } from "../../types/attachment";
import { formatAge } from "../../utils/formatDates";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { NumberPlate } from "../common/NumberPlate";
import { Touchable } from "../common/Touchable";
import { AttachmentImage } from "../media/AttachmentImage";
import { CornerTag, type CornerTagProps } from "./CornerTag";

interface Props {
  /** A lead or a sale. */
  record: Pick<LeadSummary, "customerName" | "regNumber" | "vehicleType" | "createdAt"> & {
    vehiclePhoto: Attachment;
  };
  tag: CornerTagProps;
  onPress: () => void;
  /** A separate control over the bottom end corner. */
  cornerButton?: ReactNode;
  /** Rendered below the pressable area. */
  footer?: ReactNode;
  /** Rendered below the number plate. */
  children: ReactNode;
}

export function PhotoCard({
  record,
  tag,
  onPress,
  cornerButton,
  footer,
  children,
}: Props): ReactElement {
  const age = useClockValue(() => formatAge(record.createdAt));
  return (
    <Card style={styles.card}>
      <View>
        <Touchable onPress={onPress} style={photoCardStyles.row}>
          <View style={photoCardStyles.photo}>
            <AttachmentImage
              attachment={record.vehiclePhoto}
              variant="thumbnail"
              placeholderIcon={`vehicle-${record.vehicleType}`}
              style={styles.image}
            />
            <CornerTag {...tag} />
          </View>
          <View style={styles.details}>
            <View style={styles.titleRow}>
              <AppText variant="heading">{record.customerName}</AppText>
              <AppText variant="small">{age}</AppText>
            </View>
            {record.regNumber ? <NumberPlate regNumber={record.regNumber} /> : null}
            {children}
          </View>
        </Touchable>
        <View style={styles.cornerButton}>{cornerButton}</View>
      </View>
      {footer}
    </Card>
  );
}

/** The layout that the skeleton shares. */
export const photoCardStyles = StyleSheet.create({
  row: { flexDirection: "row", gap: 10, padding: 10 },
  photo: { maxHeight: 132, minHeight: 98, width: "29%" },
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  image: { borderRadius: radii.control, flex: 1 },
  details: { flex: 1, gap: 2 },
  titleRow: {
    alignItems: "baseline",
    columnGap: spacing.sm,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
  cornerButton: { bottom: spacing.sm, end: spacing.sm, position: "absolute" },
});
