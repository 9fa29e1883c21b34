import type { ReactElement } from "react";
import {
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  useController,
  type UseFormReturn,
} from "react-hook-form";

import { TextField, type TextFieldProps } from "./TextField";

interface Props<Values extends FieldValues, Output> extends TextFieldProps {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** The field that the keyboard's return key moves to. */
  nextName?: FieldPath<Values>;
}

/** A TextField bound to one form value. A keystroke re-renders this field only. */
export function FormTextField<Values extends FieldValues, Output>({
  form,
  name,
  nextName,
  ...props
}: Props<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const returnKeyProps: TextFieldProps = nextName
    ? {
        enterKeyHint: "next",
        submitBehavior: "submit",
        onSubmitEditing: () => form.setFocus(nextName),
      }
    : {};
  return (
    <TextField
      ref={ref}
      value={value}
      error={error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...returnKeyProps}
      {...props}
    />
  );
}
