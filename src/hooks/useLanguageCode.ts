import { useTranslation } from "react-i18next";

import type { LanguageCode } from "../api/generated";

/** Returns the language on screen, which on first launch is not saved yet. */
export function useLanguageCode(): LanguageCode {
  return useTranslation().i18n.language as LanguageCode;
}
