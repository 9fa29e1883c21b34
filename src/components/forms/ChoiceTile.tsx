import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { spacing, type Tone } from "../../constants/theme";
import { AppText } from "../common/AppText";
import { Icon, type IconName } from "../common/Icon";
import { Touchable } from "../common/Touchable";
import { controlStyles } from "./controlStyles";

interface Props {
  label: string;
  icon: IconName;
  iconTone?: Tone;
  /** Puts the icon beside the label instead of above it. */
  isInline?: boolean;
  isSelected: boolean;
  onPress: () => void;
}

/** One of several exclusive choices in a WrapRow. */
export function ChoiceTile({
  label,
  icon,
  iconTone,
  isInline,
  isSelected,
  onPress,
}: Props): ReactElement {
  const tone = isSelected ? "primary" : undefined;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        controlStyles.option,
        styles.tile,
        isInline && styles.inline,
        isSelected && controlStyles.selected,
      ]}
    >
      <Icon name={icon} size={isInline ? 18 : 28} tone={iconTone ?? tone} />
      <AppText variant="label" tone={tone} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: "center", padding: spacing.sm },
  inline: { flexDirection: "row", gap: 6 },
});
