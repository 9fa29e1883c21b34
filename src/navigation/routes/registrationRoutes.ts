import { RegistrationScreen } from "../../screens/onboarding/RegistrationScreen";
import { RegistrationStatusScreen } from "../../screens/onboarding/RegistrationStatusScreen";

export type RegistrationParamList = {
  Registration: undefined;
  RegistrationStatus: undefined;
};

export const unregisteredScreens = { Registration: RegistrationScreen };
export const unapprovedScreens = {
  RegistrationStatus: RegistrationStatusScreen,
  Registration: RegistrationScreen,
};
