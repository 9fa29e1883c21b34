import { type ReactElement, type Ref, useContext } from "react";
import { Platform, StyleSheet, TextInput, type TextInputProps } from "react-native";

import { colors, sizes, typography } from "../../constants/theme";
import { useServices } from "../../hooks/useServices";
import { useDirection } from "./Direction";
import { InSheetContext } from "./Sheet";

// On Android, false also removes the suggestions through which Indic keyboards transliterate.
const DEFAULT_AUTO_CORRECT = Platform.OS === "android" ? undefined : false;

export interface BaseTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** An unframed input that follows the layout direction and, in a sheet, lifts it above the keyboard. */
export function BaseTextInput({
  autoCorrect = DEFAULT_AUTO_CORRECT,
  style,
  ...props
}: BaseTextInputProps): ReactElement {
  const { SheetTextInput } = useServices().ui;
  const Input = useContext(InSheetContext) ? SheetTextInput : TextInput;
  const textAlign = useDirection() === "rtl" ? "right" : "left";
  return (
    <Input
      autoCorrect={autoCorrect}
      placeholderTextColor={colors.secondaryText}
      style={[styles.input, { textAlign }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    color: colors.text,
    flexGrow: 1,
    fontSize: typography.body.fontSize,
    minHeight: sizes.touchTarget,
    // The surrounding frame shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
    padding: 0,
    // A zero base width stops typed text from resizing the row.
    width: 0,
  },
});
