import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { spacing } from "../../constants/theme";
import { extractOtpDigits, OTP_LENGTH } from "../../utils/otp";
import { AppText } from "../common/AppText";
import { Direction } from "../common/Direction";
import { controlStyles } from "../forms/controlStyles";

interface Props {
  code: string;
  onChange: (code: string) => void;
}

/** Six boxes under one transparent input, so that paste and SMS autofill work. */
export function OtpInput({ code, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Direction direction="ltr" style={styles.boxes}>
      {Array.from({ length: OTP_LENGTH }, (_, index) => (
        <View
          key={index}
          aria-hidden
          style={[controlStyles.input, styles.box, index === code.length && controlStyles.focused]}
        >
          <AppText variant="headline">{code[index]}</AppText>
        </View>
      ))}
      <TextInput
        aria-label={t("otp.fieldLabel")}
        autoComplete="one-time-code"
        autoFocus
        inputMode="numeric"
        onChangeText={(text) => onChange(extractOtpDigits(text))}
        // `caretHidden` would also disable the paste menu on Android.
        selectionColor="transparent"
        style={styles.input}
        value={code}
      />
    </Direction>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: "row", gap: spacing.sm },
  box: { flex: 1, justifyContent: "center", minHeight: 58, paddingHorizontal: 0 },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: {
    color: "transparent",
    height: "100%",
    opacity: 0.02,
    position: "absolute",
    width: "100%",
  },
});
