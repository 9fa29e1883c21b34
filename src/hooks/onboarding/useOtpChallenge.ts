import { toApiError } from "../../api/apiError";
import { useRequestOtpMutation } from "../../api/generated";
import type { OtpChallenge } from "../../navigation/routes/onboardingRoutes";

/** Returns a function that requests a code for `phone`. It rejects with an `ApiError`. */
export function useOtpChallenge(): (phone: string) => Promise<OtpChallenge> {
  const [requestOtp] = useRequestOtpMutation();
  return async (phone) => {
    const { data, error } = await requestOtp({ otpRequest: { phone } });
    if (data) return { phone, ...data };
    const { code, params } = toApiError(error);
    if (code !== "otp_resend_too_soon") throw error;
    // An earlier request sent a code, although its response may have been lost.
    const resendAfterSeconds = Number(params.retryAfterSeconds);
    return { phone, resendAfterSeconds, remainingResendCount: null };
  };
}
