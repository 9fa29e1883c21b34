import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, shadows, spacing } from "../../constants/theme";
import { useCapturePhoto } from "../../hooks/media/useCapturePhoto";
import type { Attachment } from "../../types/attachment";
import { TextButton } from "../common/TextButton";
import { Field, type FieldProps } from "../forms/Field";
import { AddAttachmentTile } from "./AddAttachmentTile";
import { ZoomablePhoto } from "./ZoomablePhoto";

interface Props extends FieldProps {
  subject: "vehicle" | "shop";
  value: Attachment | null;
  onChange: (photo: Attachment) => void;
}

/** A form's one photo: a tile that opens the camera, then the photo to review, with Retake. */
export function PhotoField({ subject, value, onChange, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const capturePhoto = useCapturePhoto();

  async function takePhoto(): Promise<void> {
    const photo = await capturePhoto(subject);
    if (photo) onChange(photo);
  }

  return (
    <Field {...field}>
      {value ? (
        <View>
          <ZoomablePhoto attachment={value} label={t(`photoSubjects.${subject}.title`)} />
          <TextButton
            label={t("attachments.retake")}
            icon="camera"
            onPress={takePhoto}
            style={styles.retake}
          />
        </View>
      ) : (
        <AddAttachmentTile
          label={t(`photoSubjects.${subject}.action`)}
          icon="camera"
          hasError={Boolean(field.error)}
          onPress={takePhoto}
          style={styles.tile}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: { paddingVertical: spacing.xl },
  retake: {
    backgroundColor: colors.card,
    borderRadius: radii.round,
    bottom: spacing.sm,
    boxShadow: shadows.card,
    end: spacing.sm,
    paddingHorizontal: spacing.lg,
    position: "absolute",
  },
});
