import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import type { LabelledAttachment } from "../../types/attachment";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";
import { AttachmentImage } from "./AttachmentImage";

export const THUMBNAIL_SIZE = 88;

interface Props extends LabelledAttachment {
  size?: number;
  onPress: () => void;
  onRemove?: () => void;
}

export function AttachmentThumbnail({
  attachment,
  label,
  size = THUMBNAIL_SIZE,
  onPress,
  onRemove,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={{ width: size }}>
      <Touchable aria-label={t("attachments.view", { label })} onPress={onPress}>
        <AttachmentImage
          attachment={attachment}
          variant="thumbnail"
          style={[styles.image, { height: size }]}
        />
      </Touchable>
      {onRemove && (
        <Touchable
          aria-label={t("attachments.remove", { label })}
          onPress={onRemove}
          style={styles.removeTarget}
        >
          <View style={styles.removeCircle}>
            <Icon name="close" size={16} color={colors.onPrimary} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { borderColor: colors.outline, borderRadius: radii.control, borderWidth: 1 },
  removeTarget: {
    alignItems: "center",
    end: -spacing.sm,
    justifyContent: "center",
    position: "absolute",
    top: -spacing.sm,
  },
  removeCircle: { backgroundColor: colors.banner, borderRadius: radii.round, padding: spacing.xs },
});
