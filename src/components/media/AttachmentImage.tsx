import { Image } from "expo-image";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { colors, tones } from "../../constants/theme";
import { useDownloadRetry } from "../../hooks/media/useDownloadRetry";
import { useImageSource } from "../../hooks/media/useImageSource";
import type { Attachment } from "../../types/attachment";
import { isPdf } from "../../utils/attachments";
import { Icon, type IconName } from "../common/Icon";

interface Props {
  attachment: Attachment;
  variant?: "thumbnail" | "full";
  /** Shown while the photo loads and when it is unavailable. */
  placeholderIcon?: IconName;
  /** Must set the size. */
  style: StyleProp<ViewStyle>;
}

/** A decorative, cropped photo or first page of a PDF. The control around it carries the label. */
export function AttachmentImage({
  attachment,
  variant = "full",
  placeholderIcon = "image-outline",
  style,
}: Props): ReactElement {
  const source = useImageSource(attachment, variant);
  const { retryCount, reportFailure } = useDownloadRetry();

  return (
    <View aria-hidden style={[styles.frame, isPdf(attachment) && styles.pdf, style]}>
      {isPdf(attachment) ? (
        <Icon name="document-text" size={36} tone="primary" />
      ) : (
        <Icon name={placeholderIcon} size={36} tone="neutral" />
      )}
      {source && (
        <Image
          key={retryCount}
          accessibilityLabel=""
          source={source}
          recyclingKey={source.uri}
          cachePolicy="memory-disk"
          contentPosition={isPdf(attachment) ? "top" : "center"}
          onError={reportFailure}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    backgroundColor: colors.photoPlaceholder,
    justifyContent: "center",
    overflow: "hidden",
  },
  pdf: { backgroundColor: tones.primary.tint },
});
