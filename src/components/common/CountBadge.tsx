import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { AppText } from "./AppText";

const MAX_DISPLAYED_COUNT = 99;

interface Props {
  count: number;
  /** Positions the badge over its icon. */
  style: StyleProp<ViewStyle>;
}

export function CountBadge({ count, style }: Props): ReactElement | null {
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <AppText allowFontScaling={false} color={colors.onPrimary} isBold style={styles.count}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: "center",
    backgroundColor: colors.primary,
    borderColor: colors.card,
    borderRadius: radii.round,
    borderWidth: 1.5,
    minWidth: 19,
    paddingHorizontal: spacing.xs,
    position: "absolute",
  },
  count: { fontSize: 11, lineHeight: 16 },
});
