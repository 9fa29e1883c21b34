import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { radii, spacing, type Tone, tones } from "../../constants/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface Props {
  label: string;
  tone: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone, icon, style }: Props): ReactElement {
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
        {icon && <Icon name={icon} size={13} tone={tone} />}
        <AppText variant="small" tone={tone} isBold>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill at its content width in both row and column parents.
  container: { alignItems: "center", flexDirection: "row", flexShrink: 1 },
  badge: {
    alignItems: "center",
    borderRadius: radii.card,
    flexDirection: "row",
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
});
