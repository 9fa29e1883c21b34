import { createInstance } from "i18next";

import english from "../../src/i18n/locales/en";
import { formatNumber } from "../../src/utils/formatValues";

/** Returns the app's `t` function for `languageCode`. */
export function createTranslator(languageCode: string) {
  const i18n = createInstance();
  void i18n.init({
    lng: languageCode,
    initAsync: false,
    interpolation: { escapeValue: false },
    resources: { [languageCode]: { translation: english } },
  });
  i18n.services.formatter?.add("number", formatNumber);
  return i18n.t;
}
