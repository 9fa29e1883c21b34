import type { LanguageCode } from "../api/generated";
import english from "./locales/en";

export function loadLocale(_languageCode: LanguageCode): object {
  return english;
}
