// Hermes has no Intl.PluralRules; without it, i18next applies English rules to every language.
import "intl-pluralrules";

import i18next from "i18next";
import { initReactI18next } from "react-i18next";

import type { LanguageCode } from "../api/generated";
import { LANGUAGES } from "../constants/languages";
import type { Device } from "../services/device";
import { selectLanguageCode } from "../store/preferencesSlice";
import { selectSessionPhase } from "../store/sessionSlice";
import type { AppStore } from "../store/store";
import { formatNumber } from "../utils/formatValues";
import { LOCALE_LOADERS } from "./localeLoaders";

void i18next.use(initReactI18next).init({
  lng: "en",
  // Tests keep every locale complete, so start-up evaluates no fallback language.
  fallbackLng: false,
  initAsync: false,
  interpolation: { escapeValue: false },
  resources: {},
});
// The built-in format would use the language's own digits.
i18next.services.formatter?.add("number", formatNumber);

/** Loads `languageCode` on first use and re-renders every translated component. */
export function applyLanguage(languageCode: LanguageCode): void {
  if (!i18next.hasResourceBundle(languageCode, "translation")) {
    i18next.addResourceBundle(languageCode, "translation", LOCALE_LOADERS[languageCode]());
  }
  void i18next.changeLanguage(languageCode);
}

function getDeviceLanguageCode(device: Device): LanguageCode {
  return device.getLanguageCodes().find((code): code is LanguageCode => code in LANGUAGES) ?? "en";
}

/** Applies the saved language, or the device's until one is chosen, whenever it changes. */
export function subscribeToLanguage(store: AppStore, device: Device): void {
  let appliedCode: LanguageCode | null | undefined;
  store.subscribe(() => {
    const state = store.getState();
    const savedCode = selectLanguageCode(state);
    if (selectSessionPhase(state) === "restoring" || savedCode === appliedCode) return;
    appliedCode = savedCode;
    applyLanguage(savedCode ?? getDeviceLanguageCode(device));
  });
}
