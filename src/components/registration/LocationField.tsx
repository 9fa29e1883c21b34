import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import {
  type LocationCapture,
  useLocationCapture,
} from "../../hooks/registration/useLocationCapture";
import { useServices } from "../../hooks/useServices";
import type { Coordinates } from "../../services/location";
import {
  type ShopLocation,
  toManualLocation,
  toMeasuredLocation,
} from "../../utils/registration/shopLocation";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Notice } from "../feedback/Notice";
import { Field } from "../forms/Field";
import { ShopMap } from "./ShopMap";

const MAP_HEIGHT = 220;

interface Props {
  value: ShopLocation | null;
  error?: string;
  /** Never called with an inaccurate fix. */
  onChange: (location: ShopLocation) => void;
}

export function LocationField({ value, error, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const capture = useLocationCapture((fix) => onChange(toMeasuredLocation(fix)));
  const isLocating = capture.status === "locating";
  const displayedLocation = value ?? (capture.fix && toMeasuredLocation(capture.fix));
  // With the permission granted, moving the pin cannot replace an accurate fix.
  const isPinMovable = value !== null || capture.status === "denied";

  function movePin(pin: Coordinates): void {
    capture.stopCapture();
    onChange(toManualLocation(pin, value));
  }

  return (
    <Field error={error}>
      <View style={styles.content}>
        {(displayedLocation || isPinMovable) && (
          <ShopMap
            location={displayedLocation}
            height={MAP_HEIGHT}
            onPinChange={isPinMovable ? movePin : undefined}
          />
        )}
        <LocationMessage capture={capture} hasLocation={value !== null} />
        <Button
          label={isLocating ? t("location.locating") : t("location.capture")}
          icon="locate"
          variant="outlined"
          isBusy={isLocating}
          onPress={capture.startCapture}
        />
      </View>
    </Field>
  );
}

interface LocationMessageProps {
  capture: LocationCapture;
  hasLocation: boolean;
}

function LocationMessage({
  capture: { status, fix },
  hasLocation,
}: LocationMessageProps): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  if (status === "denied") {
    const action = { label: t("permissions.openSettings"), onPress: () => device.openSettings() };
    return (
      <Notice tone="warning" icon="hand-left" message={t("location.denied")} action={action} />
    );
  }
  if (status === "disabled" || status === "failed") {
    return <Notice tone="warning" icon="warning" message={t(`location.${status}`)} />;
  }
  if (status === "locating" && fix) {
    return <Notice tone="warning" icon="walk" message={t("location.inaccurate")} />;
  }
  if (hasLocation) return <AppText variant="caption">{t("location.dragHint")}</AppText>;
  return <Notice tone="info" icon="location" message={t("location.reason")} />;
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
