import { type ReactElement, type ReactNode, useContext, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { AppText } from "../common/AppText";
import { FieldError } from "./FieldError";
import { InvalidFieldsContext } from "./invalidFields";

export interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
}

/** The label, hint and error around any form control. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const viewRef = useRef<View>(null);
  const invalidFields = useContext(InvalidFieldsContext);

  useEffect(() => {
    const view = viewRef.current;
    if (!error || !view) return;
    invalidFields?.add(view);
    return () => void invalidFields?.delete(view);
  }, [error, invalidFields]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      {label ? <AppText variant="label">{label}</AppText> : null}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <AppText variant="small">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
