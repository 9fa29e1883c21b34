import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";
import { controlStyles } from "./controlStyles";

interface Props {
  title: string;
  subtitle?: string | null;
  start?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

/** A full-width radio option. */
export function OptionCard({ title, subtitle, start, isSelected, onPress }: Props): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[controlStyles.option, styles.card, isSelected && controlStyles.selected]}
    >
      {start}
      <View style={styles.text}>
        <AppText variant="emphasis">{title}</AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </View>
      <Icon
        name={isSelected ? "radio-button-on" : "radio-button-off"}
        size={24}
        tone={isSelected ? "primary" : "neutral"}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
});
