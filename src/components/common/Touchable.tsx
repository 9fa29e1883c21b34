import type { ReactElement } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { sizes } from "../../constants/theme";

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a 48 dp target and a pressed state. */
export function Touchable({ style, role = "button", ...props }: Props): ReactElement {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: 0.65 },
});
