import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, type Tone, tones } from "../../constants/theme";
import { getInitials } from "../../utils/text";
import { AppText } from "./AppText";

interface Props {
  name: string;
  tone?: Tone;
  size?: number;
}

export function Avatar({ name, tone = "neutral", size = 40 }: Props): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.circle, { backgroundColor: tones[tone].tint, height: size, width: size }]}
    >
      <AppText
        allowFontScaling={false}
        tone={tone}
        isBold
        style={{ fontSize: size * 0.36, lineHeight: size * 0.6 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", borderRadius: radii.round, justifyContent: "center" },
});
