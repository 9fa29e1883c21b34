import { useVerifyOtpMutation } from "../../api/generated";
import { useAppDispatch } from "../../store/hooks";
import { completeSignIn } from "../../store/sessionThunks";

/** Returns a function that verifies `code` and starts the session. It rejects with an `ApiError`. */
export function useOtpSignIn(phone: string): (code: string) => Promise<void> {
  const dispatch = useAppDispatch();
  const [verifyOtp, { data: previousResult }] = useVerifyOtpMutation();
  return async (code) => {
    // A code works once, so a retry after a failed account request reuses the token.
    const result =
      previousResult ?? (await verifyOtp({ otpVerification: { phone, code } }).unwrap());
    await dispatch(completeSignIn(result));
  };
}
