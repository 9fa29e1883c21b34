import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, type Tone, tones } from "../../constants/theme";
import { Icon, type IconName } from "./Icon";

interface Props {
  icon: IconName;
  tone: Tone;
  size?: number;
}

export function IconCircle({ icon, tone, size = 40 }: Props): ReactElement {
  return (
    <View style={[styles.circle, { backgroundColor: tones[tone].tint, height: size, width: size }]}>
      <Icon name={icon} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", borderRadius: radii.round, justifyContent: "center" },
});
