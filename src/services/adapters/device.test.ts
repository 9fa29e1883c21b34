import { Linking } from "react-native";

import { device } from "./device";

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "ta" }, { languageCode: null }, { languageCode: "en" }],
}));

it("lists the known language codes in order of preference", () => {
  expect(device.getLanguageCodes()).toEqual(["ta", "en"]);
});

it.each([
  ["openDialer", "tel:+919876500011"],
  ["openSmsComposer", "sms:+919876500011"],
])("%s opens %s", async (method, expectedUrl) => {
  await device[method]("+919876500011");

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
