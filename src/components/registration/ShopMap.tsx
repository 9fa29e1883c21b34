import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { useServices } from "../../hooks/useServices";
import type { PinMapProps } from "../../services/map";
import { isAccuracyAcceptable, type ShopLocation } from "../../utils/registration/shopLocation";
import { Badge } from "../common/Badge";

interface Props extends Pick<PinMapProps, "onPinChange"> {
  location: ShopLocation | null;
  height: number;
}

function getAccuracyCircle(location: ShopLocation | null): PinMapProps["accuracyCircle"] {
  if (!location?.locationAccuracyM || location.isLocationManual) return null;
  return { center: location, radiusM: location.locationAccuracyM };
}

/** The shop's pin, with its accuracy and whether it was placed manually. */
export function ShopMap({ location, height, onPinChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { PinMap } = useServices().map;
  const accuracyM = location?.locationAccuracyM ?? null;
  const isAccurate = isAccuracyAcceptable(accuracyM);
  return (
    <View style={[styles.frame, { height }]}>
      <PinMap
        pin={location}
        pinLabel={t("shop.location")}
        accuracyCircle={getAccuracyCircle(location)}
        onPinChange={onPinChange}
      />
      <View aria-live="polite" collapsable={false} style={styles.badges}>
        {accuracyM !== null && (
          <Badge
            label={t("location.accuracy", { meters: Math.floor(accuracyM) })}
            icon={isAccurate ? "checkmark-circle" : "warning"}
            tone={isAccurate ? "success" : "warning"}
          />
        )}
        {location?.isLocationManual && (
          <Badge label={t("location.manual")} icon="hand-left" tone="info" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    backgroundColor: colors.photoPlaceholder,
    borderRadius: radii.card,
    overflow: "hidden",
  },
  // At the top, because the map provider's attribution must stay visible at the bottom.
  badges: {
    end: spacing.sm,
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.xs,
    pointerEvents: "none",
    position: "absolute",
    start: spacing.sm,
    top: spacing.sm,
  },
});
