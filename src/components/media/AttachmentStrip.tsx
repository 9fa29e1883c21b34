import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../../constants/theme";
import { useOpenAttachment } from "../../hooks/media/useOpenAttachment";
import type { LabelledAttachment } from "../../types/attachment";
import { AddAttachmentTile } from "./AddAttachmentTile";
import { AttachmentThumbnail, THUMBNAIL_SIZE } from "./AttachmentThumbnail";

interface Props {
  items: LabelledAttachment[];
  onRemove?: (index: number) => void;
  onAdd?: () => unknown;
}

/** Thumbnails that open the viewer. */
export function AttachmentStrip({ items, onRemove, onAdd }: Props): ReactElement {
  const { t } = useTranslation();
  const openAttachment = useOpenAttachment();
  return (
    <View style={styles.strip}>
      {items.map((item, index) => (
        <AttachmentThumbnail
          key={index}
          {...item}
          onPress={() => openAttachment(items, index)}
          onRemove={onRemove && (() => onRemove(index))}
        />
      ))}
      {onAdd && (
        <AddAttachmentTile
          label={t("attachments.addPhoto")}
          icon="camera"
          isIconOnly
          onPress={onAdd}
          style={styles.addTile}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  addTile: { borderRadius: radii.control, height: THUMBNAIL_SIZE, width: THUMBNAIL_SIZE },
});
