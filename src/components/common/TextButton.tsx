import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { spacing } from "../../constants/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({ label, onPress, icon, style }: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, style]}>
      {icon && <Icon name={icon} size={18} tone="primary" />}
      <AppText variant="label" tone="primary" isBold>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", flexDirection: "row", gap: spacing.xs, maxWidth: "100%" },
});
