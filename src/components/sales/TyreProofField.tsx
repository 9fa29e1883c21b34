import { type ReactElement, useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { colors, sizes, spacing } from "../../constants/theme";
import { useCapturePhoto } from "../../hooks/media/useCapturePhoto";
import { useScanBarcode } from "../../hooks/media/useScanBarcode";
import type { SaleFormApi } from "../../hooks/sales/useSaleForm";
import { useSerialCheck } from "../../hooks/sales/useSerialCheck";
import { parseSerial } from "../../utils/inputParsers";
import { MAX_PHOTOS_PER_TYRE } from "../../utils/sales/saleFormValues";
import { type DuplicateSerialPredicate, getTyreError } from "../../utils/sales/saleSchema";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { TextField } from "../forms/TextField";
import { AttachmentStrip } from "../media/AttachmentStrip";

interface Props {
  form: SaleFormApi;
  index: number;
  isLast: boolean;
  isDuplicateSerial: DuplicateSerialPredicate;
}

/** One tyre's proof: a typed or scanned serial, photos, or both. */
export function TyreProofField({ form, index, isLast, isDuplicateSerial }: Props): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const capturePhoto = useCapturePhoto();
  const scanBarcode = useScanBarcode();
  const [isFocused, setIsFocused] = useState(false);
  const tyres = useWatch({ control, name: "tyres" });
  const {
    field: { ref, value: text, onChange: setText },
    fieldState: { error },
  } = useController({ control, name: `tyres.${index}.serial` });
  const { value: photos, onChange: setPhotos } = useController({
    control,
    name: `tyres.${index}.photos`,
  }).field;

  const number = index + 1;
  const serial = parseSerial(text);
  const { isChecking, isAvailable } = useSerialCheck(serial);
  const isEntered = isFocused ? serial !== null : text.trim() !== "";
  const errorMessage =
    error?.message ?? (isEntered ? getTyreError(tyres, index, isDuplicateSerial) : undefined);
  const canAddPhoto = photos.length < MAX_PHOTOS_PER_TYRE;

  async function scanSerial(): Promise<void> {
    const scannedSerial = await scanBarcode();
    if (scannedSerial) setText(scannedSerial);
  }

  async function addPhoto(): Promise<void> {
    const photo = await capturePhoto("tyre");
    if (photo) setPhotos([...photos, photo]);
  }

  function renderSerialAccessory(): ReactElement {
    if (isChecking) return <ActivityIndicator color={colors.secondaryText} style={styles.status} />;
    if (isAvailable && !errorMessage) {
      return (
        <View
          accessible
          role="img"
          aria-label={t("saleForm.serialAvailable")}
          style={styles.status}
        >
          <Icon name="checkmark-circle" size={24} tone="success" />
        </View>
      );
    }
    return (
      <IconButton
        icon="barcode-outline"
        color={colors.primary}
        label={t("saleForm.scanBarcode", { number })}
        onPress={scanSerial}
      />
    );
  }

  return (
    <View style={styles.container}>
      <TextField
        ref={ref}
        label={t("saleForm.tyreLabel", { number })}
        placeholder={t("saleForm.serial")}
        value={text}
        error={errorMessage}
        autoCapitalize="characters"
        autoComplete="off"
        enterKeyHint="next"
        isLeftToRight
        submitBehavior="submit"
        onChangeText={setText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onSubmitEditing={() =>
          form.setFocus(isLast ? "invoiceNumber" : `tyres.${index + 1}.serial`)
        }
        end={
          <View style={styles.accessories}>
            {renderSerialAccessory()}
            <IconButton
              icon="camera-outline"
              color={colors.primary}
              label={t("saleForm.takeTyrePhoto", { number })}
              isDisabled={!canAddPhoto}
              onPress={addPhoto}
            />
          </View>
        }
      />
      {photos.length > 0 && (
        <AttachmentStrip
          items={photos.map((attachment) => ({ attachment, label: t("sale.tyre", { number }) }))}
          onAdd={canAddPhoto ? addPhoto : undefined}
          onRemove={(photoIndex) => setPhotos(photos.filter((_, other) => other !== photoIndex))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  accessories: { alignItems: "center", flexDirection: "row", marginHorizontal: -spacing.sm },
  status: { alignItems: "center", width: sizes.touchTarget },
});
