import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";

import { AppText } from "../../components/common/AppText";
import { Button } from "../../components/common/Button";
import { TextButton } from "../../components/common/TextButton";
import { Wordmark } from "../../components/common/Wordmark";
import { FormScreen } from "../../components/forms/FormScreen";
import { FormTextField } from "../../components/forms/FormTextField";
import { PHONE_FIELD_PROPS } from "../../components/forms/TextField";
import { LanguageButton } from "../../components/onboarding/LanguageButton";
import { colors, spacing } from "../../constants/theme";
import { useOtpChallenge } from "../../hooks/onboarding/useOtpChallenge";
import { useSingleFlight } from "../../hooks/useSingleFlight";
import type { RootScreenProps } from "../../navigation/types";
import { getErrorMessage } from "../../utils/errorMessages";
import { phoneSchema } from "../../utils/fieldSchemas";

const signInSchema = z.object({ phone: phoneSchema });

export function SignInScreen({ navigation }: RootScreenProps<"SignIn">): ReactElement {
  const { t } = useTranslation();
  const requestChallenge = useOtpChallenge();
  const form = useForm({ resolver: zodResolver(signInSchema), defaultValues: { phone: "" } });
  const [submitPhone, isSubmitting] = useSingleFlight(
    form.handleSubmit(({ phone }) =>
      requestChallenge(phone).then(
        (challenge) => navigation.navigate("Otp", challenge),
        (error) => form.setError("phone", { message: getErrorMessage(error) }),
      ),
    ),
  );

  return (
    <FormScreen
      form={form}
      backgroundColor={colors.card}
      actions={<Button label={t("signIn.sendCode")} isBusy={isSubmitting} onPress={submitPhone} />}
    >
      <View style={styles.language}>
        <LanguageButton />
      </View>
      <View style={styles.brand}>
        <Wordmark isLarge />
        <AppText color={colors.secondaryText} isCentered>
          {t("signIn.tagline")}
        </AppText>
      </View>
      <View>
        <AppText role="heading" variant="display">
          {t("signIn.title")}
        </AppText>
        <AppText color={colors.secondaryText}>{t("signIn.subtitle")}</AppText>
      </View>
      <FormTextField
        {...PHONE_FIELD_PROPS}
        form={form}
        name="phone"
        label={t("common.mobileNumber")}
        autoComplete="tel"
        enterKeyHint="send"
        onSubmitEditing={submitPhone}
      />
      <TextButton
        icon="lock-closed-outline"
        label={t("privacy.title")}
        onPress={() => navigation.navigate("Privacy")}
        style={styles.privacy}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  language: { alignItems: "flex-end" },
  brand: { gap: spacing.xs, marginBottom: spacing.xl * 1.5, marginTop: spacing.md },
  privacy: { alignSelf: "flex-start" },
});
