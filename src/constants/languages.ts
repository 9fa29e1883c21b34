import type { LanguageCode } from "../api/generated";

export const LANGUAGES: Record<LanguageCode, { nativeName: string; englishName: string }> = {
  en: { nativeName: "English", englishName: "English" },
  hi: { nativeName: "हिन्दी", englishName: "Hindi" },
  bn: { nativeName: "বাংলা", englishName: "Bengali" },
  mr: { nativeName: "मराठी", englishName: "Marathi" },
  te: { nativeName: "తెలుగు", englishName: "Telugu" },
  ta: { nativeName: "தமிழ்", englishName: "Tamil" },
  gu: { nativeName: "ગુજરાતી", englishName: "Gujarati" },
  ur: { nativeName: "اردو", englishName: "Urdu" },
  kn: { nativeName: "ಕನ್ನಡ", englishName: "Kannada" },
  or: { nativeName: "ଓଡ଼ିଆ", englishName: "Odia" },
  ml: { nativeName: "മലയാളം", englishName: "Malayalam" },
  pa: { nativeName: "ਪੰਜਾਬੀ", englishName: "Punjabi" },
  as: { nativeName: "অসমীয়া", englishName: "Assamese" },
  mai: { nativeName: "मैथिली", englishName: "Maithili" },
  ne: { nativeName: "नेपाली", englishName: "Nepali" },
};

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as LanguageCode[];
