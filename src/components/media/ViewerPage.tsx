import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { fitContainer, type Size } from "react-native-zoom-toolkit";

import { colors, spacing } from "../../constants/theme";
import { useDownloadRetry } from "../../hooks/media/useDownloadRetry";
import { useImageSource } from "../../hooks/media/useImageSource";
import type { LabelledAttachment } from "../../types/attachment";
import { isPdf } from "../../utils/attachments";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";

interface Props extends LabelledAttachment {
  containerSize: Size<number>;
}

/** One page of the viewer. It takes the image's own shape, so that panning stops at its edges. */
export function ViewerPage({ attachment, label, containerSize }: Props): ReactElement {
  const { t } = useTranslation();
  const source = useImageSource(attachment, "full");
  const [aspectRatio, setAspectRatio] = useState<number>();
  const { hasFailed, reportFailure } = useDownloadRetry();

  if (!source || hasFailed) {
    const icon = isPdf(attachment) ? "document-text" : "image-outline";
    return (
      <View style={[styles.page, styles.placeholder, containerSize]}>
        <Icon name={icon} size={72} color={colors.onPrimary} />
        {!isPdf(attachment) && (
          <AppText color={colors.onPrimary} isCentered>
            {t("attachments.loadFailed")}
          </AppText>
        )}
      </View>
    );
  }

  const size = aspectRatio ? fitContainer(aspectRatio, containerSize) : containerSize;
  return (
    <View style={[styles.page, size]}>
      {!aspectRatio && <ActivityIndicator size="large" color={colors.onPrimary} />}
      <Image
        accessible
        accessibilityLabel={label}
        source={source}
        // A bitmap scaled down to the view would blur when zoomed.
        allowDownscaling={false}
        draggable={false}
        onLoad={({ source: { width, height } }) => setAspectRatio(width / height)}
        onError={reportFailure}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: "center", justifyContent: "center" },
  placeholder: { gap: spacing.md, padding: spacing.xl },
});
