import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { radii, sizes, spacing, type Tone, tones } from "../../constants/theme";
import { CountBadge } from "./CountBadge";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Draws a tinted circle behind the icon. */
  tone?: Tone;
  color?: string;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  color,
  badgeCount = 0,
  isDisabled,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        tone && { backgroundColor: tones[tone].tint },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={24} tone={tone} color={color} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderRadius: radii.round,
    height: sizes.touchTarget,
    justifyContent: "center",
    width: sizes.touchTarget,
  },
  disabled: { opacity: 0.45 },
  badge: { end: spacing.xs, top: spacing.xs },
});
