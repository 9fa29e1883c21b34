import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useRequestOtpMutation } from "../../api/generated";
import { colors, sizes, spacing } from "../../constants/theme";
import { useCountdown } from "../../hooks/onboarding/useCountdown";
import { useShowSuccess } from "../../hooks/useShowSuccess";
import { useSingleFlight } from "../../hooks/useSingleFlight";
import type { OtpChallenge } from "../../navigation/routes/onboardingRoutes";
import { formatCountdown } from "../../utils/formatValues";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { TextButton } from "../common/TextButton";

interface Props {
  challenge: OtpChallenge;
  onResend: () => void;
  onError: (error: unknown) => void;
}

export function OtpResendRow({ challenge, onResend, onError }: Props): ReactElement {
  const { t } = useTranslation();
  const showSuccess = useShowSuccess();
  const [requestOtp] = useRequestOtpMutation();
  const [remainingCount, setRemainingCount] = useState(challenge.remainingResendCount);
  const [remainingSeconds, restartCountdown] = useCountdown(challenge.resendAfterSeconds);

  const [resendOtp] = useSingleFlight(async () => {
    const { data, error } = await requestOtp({ otpRequest: { phone: challenge.phone } });
    if (!data) return onError(error);
    setRemainingCount(data.remainingResendCount);
    restartCountdown(data.resendAfterSeconds);
    showSuccess(t("otp.resent"));
    onResend();
  });

  if (remainingCount === 0) return <AppText variant="caption">{t("otp.noResendsLeft")}</AppText>;
  return (
    <View style={styles.row}>
      {remainingSeconds > 0 ? (
        <View style={styles.countdown}>
          <Icon name="time-outline" size={18} color={colors.secondaryText} />
          <AppText variant="caption">
            {t("otp.resendIn", { time: formatCountdown(remainingSeconds) })}
          </AppText>
        </View>
      ) : (
        <TextButton icon="refresh" label={t("otp.resend")} onPress={resendOtp} />
      )}
      {remainingCount !== null && (
        <AppText variant="caption">{t("otp.resendsLeft", { count: remainingCount })}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    columnGap: spacing.md,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
  countdown: {
    alignItems: "center",
    flexDirection: "row",
    flexShrink: 1,
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
});
