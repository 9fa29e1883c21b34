import type { LanguageCode } from "../constants/languages";
import english from "./locales/en";

export function loadLocale(_languageCode: LanguageCode): object {
  return english;
}
