import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Notice } from "../../components/feedback/Notice";
import { CameraFrame } from "../../components/media/CameraFrame";
import { colors, radii, spacing } from "../../constants/theme";
import { useScreenResult } from "../../hooks/media/useScreenResult";
import { useServices } from "../../hooks/useServices";
import type { RootScreenProps } from "../../navigation/types";
import type { Barcode } from "../../services/camera";
import { parseBarcodeSerial } from "../../utils/barcodes";

export function BarcodeScannerScreen({ route }: RootScreenProps<"BarcodeScanner">): ReactElement {
  const { t } = useTranslation();
  const { camera, device } = useServices();
  const closeWithSerial = useScreenResult<string>(route.params.requestId);
  const [hasIgnoredBarcode, setHasIgnoredBarcode] = useState(false);

  function handleScan(barcode: Barcode): void {
    const serial = parseBarcodeSerial(barcode);
    if (serial === null) return setHasIgnoredBarcode(true);
    device.playSuccessHaptic();
    closeWithSerial(serial);
  }

  return (
    <CameraFrame
      title={t("scanner.title")}
      hint={t("scanner.hint")}
      renderViewfinder={(props) => (
        <>
          <camera.BarcodeViewfinder {...props} onScan={handleScan} />
          <View style={styles.target} />
          <View aria-live="polite" collapsable={false} style={styles.notice}>
            {hasIgnoredBarcode && (
              <Notice tone="warning" icon="warning" message={t("scanner.notSerial")} />
            )}
          </View>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    aspectRatio: 2,
    borderColor: colors.onPrimary,
    borderRadius: radii.card,
    borderWidth: 3,
    // Dims the viewfinder around the target.
    boxShadow: `0 0 0 400px ${colors.backdrop}`,
    width: "78%",
  },
  notice: { bottom: spacing.md, end: spacing.lg, position: "absolute", start: spacing.lg },
});
