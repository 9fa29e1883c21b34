import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** "button" for a chip that opens a sheet, "radio" for one of several exclusive choices. */
  role?: "checkbox" | "radio" | "button";
  icon?: IconName;
  iconColor?: string;
  endIcon?: IconName;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = "checkbox",
  icon,
  iconColor,
  endIcon,
}: Props): ReactElement {
  const color = isSelected ? colors.onPrimary : colors.text;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={isSelected ? color : iconColor} />}
        <AppText variant="label" color={color}>
          {label}
        </AppText>
        {endIcon && <Icon name={endIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center", maxWidth: "100%", paddingVertical: spacing.xs },
  chip: {
    alignItems: "center",
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderRadius: radii.sheet,
    borderWidth: 1,
    flexDirection: "row",
    gap: 6,
    justifyContent: "center",
    minHeight: 38,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});
