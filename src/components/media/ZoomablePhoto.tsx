import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { radii } from "../../constants/theme";
import { useOpenAttachment } from "../../hooks/media/useOpenAttachment";
import type { LabelledAttachment } from "../../types/attachment";
import type { IconName } from "../common/Icon";
import { Touchable } from "../common/Touchable";
import { AttachmentImage } from "./AttachmentImage";

interface Props extends LabelledAttachment {
  placeholderIcon?: IconName;
}

/** A full-width photo that opens the viewer. */
export function ZoomablePhoto({ attachment, label, placeholderIcon }: Props): ReactElement {
  const { t } = useTranslation();
  const openAttachment = useOpenAttachment();
  return (
    <Touchable
      aria-label={t("attachments.view", { label })}
      onPress={() => openAttachment([{ attachment, label }])}
    >
      <AttachmentImage
        attachment={attachment}
        placeholderIcon={placeholderIcon}
        style={styles.photo}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 2, borderRadius: radii.card, width: "100%" },
});
