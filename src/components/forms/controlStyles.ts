import { StyleSheet } from "react-native";

import { colors, radii, sizes, spacing, tones } from "../../constants/theme";

/** An inset shadow thickens a border without moving the content. */
export const controlStyles = StyleSheet.create({
  input: {
    alignItems: "center",
    backgroundColor: colors.card,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    borderWidth: 1,
    flexDirection: "row",
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
  },
  focused: { borderColor: colors.text, boxShadow: `inset 0 0 0 1px ${colors.text}` },
  invalid: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  option: {
    alignItems: "center",
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  selected: {
    backgroundColor: tones.primary.tint,
    borderColor: colors.primary,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
});
