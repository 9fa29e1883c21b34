import { createInstance } from "i18next";

import { LOCALE_LOADERS } from "../../src/i18n/localeLoaders";
import { formatNumber } from "../../src/utils/formatValues";

/** Returns the app's `t` function for `languageCode`. */
export function createTranslator(languageCode: string) {
  const i18n = createInstance();
  void i18n.init({
    lng: languageCode,
    initAsync: false,
    interpolation: { escapeValue: false },
    resources: { [languageCode]: { translation: LOCALE_LOADERS[languageCode]() } },
  });
  i18n.services.formatter?.add("number", formatNumber);
  return i18n.t;
}
