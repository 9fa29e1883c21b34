import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { colors, radii, shadows, spacing } from "../../constants/theme";
import { Touchable } from "./Touchable";

interface Props {
  /** Makes the card one control. Screen readers cannot reach a control nested inside another. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ onPress, style, children }: Props): ReactElement {
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    boxShadow: shadows.card,
    gap: spacing.sm,
    padding: spacing.lg,
  },
});
