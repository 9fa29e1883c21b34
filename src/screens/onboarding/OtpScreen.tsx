import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { toApiError } from "../../api/apiError";
import { AppText } from "../../components/common/AppText";
import { Button } from "../../components/common/Button";
import { TextButton } from "../../components/common/TextButton";
import { Field } from "../../components/forms/Field";
import { FormScreen } from "../../components/forms/FormScreen";
import { OtpInput } from "../../components/onboarding/OtpInput";
import { OtpResendRow } from "../../components/onboarding/OtpResendRow";
import { colors, spacing } from "../../constants/theme";
import { useOtpSignIn } from "../../hooks/onboarding/useOtpSignIn";
import { useSingleFlight } from "../../hooks/useSingleFlight";
import type { RootScreenProps } from "../../navigation/types";
import { getErrorMessage } from "../../utils/errorMessages";
import { formatPhone } from "../../utils/formatValues";
import { OTP_LENGTH } from "../../utils/otp";

export function OtpScreen({ navigation, route }: RootScreenProps<"Otp">): ReactElement {
  const { t } = useTranslation();
  const { phone } = route.params;
  const signIn = useOtpSignIn(phone);
  const form = useForm({ defaultValues: { code: "" }, reValidateMode: "onSubmit" });
  const { field, fieldState } = useController({
    control: form.control,
    name: "code",
    rules: { validate: (code) => code.length === OTP_LENGTH || t("errors.invalid_otp") },
  });

  function showError(error: unknown): void {
    if (toApiError(error).code === "otp_incorrect") form.setValue("code", "");
    form.setError("code", { message: getErrorMessage(error) });
  }

  const [submitCode, isSubmitting] = useSingleFlight(
    form.handleSubmit(({ code }) => signIn(code).catch(showError)),
  );

  function changeCode(code: string): void {
    if (code === field.value) return;
    field.onChange(code);
    if (code.length === OTP_LENGTH) submitCode();
  }

  return (
    <FormScreen
      form={form}
      backgroundColor={colors.card}
      actions={<Button label={t("otp.verify")} isBusy={isSubmitting} onPress={submitCode} />}
    >
      <View>
        <AppText role="heading" variant="display">
          {t("otp.title")}
        </AppText>
        <View style={styles.recipient}>
          <AppText color={colors.secondaryText}>
            {t("otp.sentTo", { phone: formatPhone(phone) })}
          </AppText>
          <TextButton label={t("common.change")} onPress={navigation.goBack} />
        </View>
      </View>
      <Field error={fieldState.error?.message}>
        <OtpInput code={field.value} onChange={changeCode} />
      </Field>
      <OtpResendRow challenge={route.params} onResend={() => form.reset()} onError={showError} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  recipient: {
    alignItems: "center",
    columnGap: spacing.sm,
    flexDirection: "row",
    flexWrap: "wrap",
  },
});
