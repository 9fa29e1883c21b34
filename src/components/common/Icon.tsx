import Ionicons from "@expo/vector-icons/Ionicons";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { colors, type Tone, tones } from "../../constants/theme";
import { useDirection } from "./Direction";

/** Ionicons has no glyphs for these. */
const VEHICLE_GLYPHS = {
  tyre: "tire",
  "vehicle-two_wheeler": "motorbike",
  "vehicle-three_wheeler": "rickshaw",
  "vehicle-car": "car-side",
  "vehicle-lcv": "car-pickup",
  "vehicle-truck": "truck",
  "vehicle-tractor": "tractor-variant",
} as const;

const MIRRORED_ICON_PATTERN = /^(arrow|chevron)-(back|forward)|^log-out/;

type VehicleIconName = keyof typeof VEHICLE_GLYPHS;
export type IconName = keyof typeof Ionicons.glyphMap | VehicleIconName;

function isVehicleIcon(name: IconName): name is VehicleIconName {
  return name in VEHICLE_GLYPHS;
}

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** A decorative icon: the control or text beside it carries the label. */
export function Icon({
  name,
  size = 22,
  tone,
  color = tone ? tones[tone].color : colors.text,
}: Props): ReactElement {
  const isMirrored = useDirection() === "rtl" && MIRRORED_ICON_PATTERN.test(name);
  const props = { size, color, "aria-hidden": true, style: isMirrored && styles.mirrored };
  return isVehicleIcon(name) ? (
    <MaterialCommunityIcons name={VEHICLE_GLYPHS[name]} {...props} />
  ) : (
    <Ionicons name={name} {...props} />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
