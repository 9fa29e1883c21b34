import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { colors, radii, sizes, spacing, type Tone, tones } from "../../constants/theme";
import { useSingleFlight } from "../../hooks/useSingleFlight";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button is busy and ignores presses. */
  onPress: () => unknown;
  variant?: "filled" | "outlined";
  tone?: Tone;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "filled",
  tone = "primary",
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const [runPress, isPressPending] = useSingleFlight(onPress);
  const hasSpinner = isBusy || isPressPending;
  const toneColor = tones[tone].color;
  const [color, backgroundColor] =
    variant === "filled" ? [colors.onPrimary, toneColor] : [toneColor, colors.card];
  return (
    <Touchable
      aria-label={label}
      aria-busy={hasSpinner}
      disabled={isDisabled || hasSpinner}
      onPress={runPress}
      style={[
        styles.button,
        { backgroundColor, borderColor: toneColor },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {hasSpinner && <ActivityIndicator color={color} />}
      {icon && !hasSpinner && <Icon name={icon} size={20} color={color} />}
      <AppText variant="heading" color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderRadius: radii.control,
    borderWidth: 1,
    flexDirection: "row",
    gap: spacing.sm,
    justifyContent: "center",
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  disabled: { opacity: 0.45 },
});
