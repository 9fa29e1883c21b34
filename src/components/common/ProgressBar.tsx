import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, tones } from "../../constants/theme";

interface Props {
  label: string;
  /** From 0 to 100. */
  percent: number;
}

export function ProgressBar({ label, percent }: Props): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { backgroundColor: tones.neutral.tint, borderRadius: radii.round, overflow: "hidden" },
  fill: { backgroundColor: tones.success.color, borderRadius: radii.round, height: 6 },
});
