import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { colors, radii, sizes, spacing, tones } from "../../constants/theme";
import { useSingleFlight } from "../../hooks/useSingleFlight";
import { AppText } from "../common/AppText";
import { Icon, type IconName } from "../common/Icon";
import { Touchable } from "../common/Touchable";

interface Props {
  label: string;
  icon: IconName;
  /** While a returned promise is pending, the tile ignores presses. */
  onPress: () => unknown;
  hasError?: boolean;
  isIconOnly?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The dashed tile that adds a photo or a PDF. */
export function AddAttachmentTile({
  label,
  icon,
  onPress,
  hasError,
  isIconOnly,
  style,
}: Props): ReactElement {
  const [runPress] = useSingleFlight(onPress);
  return (
    <Touchable
      aria-label={label}
      onPress={runPress}
      style={[styles.tile, hasError && styles.invalid, style]}
    >
      <Icon name={icon} size={isIconOnly ? 28 : 22} tone="primary" />
      {!isIconOnly && (
        <AppText variant="emphasis" tone="primary" isCentered>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    backgroundColor: colors.card,
    borderColor: colors.inputBorder,
    borderRadius: radii.card,
    borderStyle: "dashed",
    borderWidth: 1,
    flexDirection: "row",
    gap: spacing.sm,
    justifyContent: "center",
    minHeight: sizes.control,
    padding: spacing.md,
  },
  invalid: { backgroundColor: tones.primary.tint, borderColor: colors.primary },
});
