import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { getLocales } from "expo-localization";
import { Linking } from "react-native";

import type { Device } from "../device";

export const device: Device = {
  appVersion: Constants.expoConfig?.version ?? "",
  getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
  generateId: randomUUID,
  // The call is rejected on a phone without a vibrator.
  playSuccessHaptic: () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined),
  openSettings: () => Linking.openSettings(),
  openDialer: (phone) => Linking.openURL(`tel:${phone}`),
  openSmsComposer: (phone) => Linking.openURL(`sms:${phone}`),
};
