import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "../../constants/theme";
import { AppText } from "../common/AppText";
import { BaseTextInput, type BaseTextInputProps } from "../common/BaseTextInput";
import { Direction, useDirection } from "../common/Direction";
import { controlStyles } from "./controlStyles";
import { Field, type FieldProps } from "./Field";

export interface TextFieldProps extends FieldProps, BaseTextInputProps {
  /** Fixed text before the value, such as a currency sign. */
  prefix?: string;
  /** A unit, status icon or buttons after the value. */
  end?: ReactNode;
  /** For numbers and codes, which keep their direction in Urdu. */
  isLeftToRight?: boolean;
}

/** There is no `maxLength` of 10, which would truncate a pasted "+91 …" number. */
export const PHONE_FIELD_PROPS = {
  inputMode: "tel",
  isLeftToRight: true,
  prefix: "+91",
} satisfies TextFieldProps;

export function TextField({
  label,
  hint,
  error,
  prefix,
  end,
  isLeftToRight,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const direction = useDirection();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <Direction
        direction={isLeftToRight ? "ltr" : direction}
        style={[
          controlStyles.input,
          isFocused && controlStyles.focused,
          Boolean(error) && controlStyles.invalid,
        ]}
      >
        {prefix ? <AppText variant="heading">{prefix}</AppText> : null}
        <BaseTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          autoCorrect={isLeftToRight ? false : undefined}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {end}
      </Direction>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: "top" },
});
