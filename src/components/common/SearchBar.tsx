import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_NAME_LENGTH } from "../../constants/limits";
import { colors, radii, shadows, spacing } from "../../constants/theme";
import { BaseTextInput } from "./BaseTextInput";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

interface Props {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  /** A filter button. */
  end?: ReactNode;
}

export function SearchBar({ value, onChangeText, placeholder, end }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <Icon name="search-outline" size={20} color={colors.secondaryText} />
      <BaseTextInput
        role="searchbox"
        aria-label={placeholder}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={MAX_NAME_LENGTH}
        onChangeText={onChangeText}
        placeholder={placeholder}
        style={styles.input}
        value={value}
      />
      {value !== "" && (
        <IconButton
          icon="close-circle"
          label={t("common.clearSearch")}
          color={colors.secondaryText}
          onPress={() => onChangeText("")}
        />
      )}
      {end}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: "center",
    backgroundColor: colors.card,
    borderRadius: radii.card,
    boxShadow: shadows.card,
    flexDirection: "row",
    paddingStart: spacing.md,
  },
  input: { fontSize: 15, paddingStart: spacing.sm },
});
