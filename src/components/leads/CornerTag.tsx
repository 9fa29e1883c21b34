import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing, tones } from "../../constants/theme";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import type { Appearance } from "./leadAppearance";

export interface CornerTagProps extends Appearance {
  label: string;
  /** The corner radius of the photo below the tag. */
  cornerRadius?: number;
}

/** Covers the top start corner of its parent. */
export function CornerTag({
  label,
  icon,
  tone,
  cornerRadius = radii.control,
}: CornerTagProps): ReactElement {
  return (
    <View
      style={[
        styles.tag,
        { backgroundColor: tones[tone].color, borderTopStartRadius: cornerRadius },
      ]}
    >
      <Icon name={icon} size={12} color={colors.onPrimary} />
      <AppText variant="small" color={colors.onPrimary} isBold maxFontSizeMultiplier={1.1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignItems: "center",
    borderBottomEndRadius: radii.control,
    columnGap: spacing.xs,
    flexDirection: "row",
    flexWrap: "wrap",
    maxWidth: "100%",
    paddingHorizontal: 6,
    paddingVertical: 2,
    pointerEvents: "none",
    position: "absolute",
    start: 0,
    top: 0,
  },
});
