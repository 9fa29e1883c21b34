import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { colors, spacing } from "../../constants/theme";
import { AppText } from "../common/AppText";
import { Icon, type IconName } from "../common/Icon";
import { Touchable } from "../common/Touchable";
import { controlStyles } from "./controlStyles";
import { Field, type FieldProps } from "./Field";

interface Props extends FieldProps {
  label: string;
  /** The chosen value's text. */
  value: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet. */
export function SelectField({ value, placeholder, icon, onPress, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const text = value ?? placeholder ?? t("common.choose");
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${text}`}
        onPress={onPress}
        style={[controlStyles.input, Boolean(field.error) && controlStyles.invalid]}
      >
        {icon && <Icon name={icon} size={20} color={colors.secondaryText} />}
        <AppText color={value ? colors.text : colors.secondaryText} style={styles.value}>
          {text}
        </AppText>
        {!icon && <Icon name="chevron-down" size={20} />}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1, paddingVertical: spacing.sm },
});
