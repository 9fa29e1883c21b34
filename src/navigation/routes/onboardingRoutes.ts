import { DeleteAccountScreen } from "../../screens/account/DeleteAccountScreen";
import { PrivacyScreen } from "../../screens/account/PrivacyScreen";
import { AccountDisabledScreen } from "../../screens/onboarding/AccountDisabledScreen";
import { ChangeLanguageScreen } from "../../screens/onboarding/ChangeLanguageScreen";
import { LanguageScreen } from "../../screens/onboarding/LanguageScreen";
import { OtpScreen } from "../../screens/onboarding/OtpScreen";
import { SignInScreen } from "../../screens/onboarding/SignInScreen";

export interface OtpChallenge {
  phone: string;
  resendAfterSeconds: number;
  /** Null when an earlier code is still valid and the server sent no new one. */
  remainingResendCount: number | null;
}

export type OnboardingParamList = {
  Language: undefined;
  ChangeLanguage: undefined;
  Privacy: undefined;
  SignIn: undefined;
  Otp: OtpChallenge;
  AccountDisabled: undefined;
};

export const firstLaunchScreens = { Language: LanguageScreen };
export const signInScreens = { SignIn: SignInScreen, Otp: OtpScreen };
export const disabledScreens = {
  AccountDisabled: AccountDisabledScreen,
  DeleteAccount: DeleteAccountScreen,
};
export const publicScreens = { ChangeLanguage: ChangeLanguageScreen, Privacy: PrivacyScreen };
