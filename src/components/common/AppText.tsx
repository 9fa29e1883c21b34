import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { colors, type Tone, tones, typography } from "../../constants/theme";
import { useDirection } from "./Direction";

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  color?: string;
  isBold?: boolean;
  isCentered?: boolean;
}

export function AppText({
  variant = "body",
  tone,
  color = tone && tones[tone].color,
  isBold,
  isCentered,
  style,
  ...props
}: AppTextProps): ReactElement {
  const writingDirection = useDirection();
  return (
    <Text
      style={[
        styles.text,
        typography[variant],
        { writingDirection },
        color !== undefined && { color },
        isBold && styles.bold,
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { color: colors.text, flexShrink: 1, maxWidth: "100%" },
  bold: { fontWeight: "700" },
  centered: { textAlign: "center" },
});
