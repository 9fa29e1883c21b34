import type { LanguageCode } from "../api/generated";

/** Each file is evaluated on first use; imports would evaluate all 15 at start-up. */
export const LOCALE_LOADERS: Record<LanguageCode, () => object> = {
  en: () => require("./locales/en.json"),
  hi: () => require("./locales/hi.json"),
  bn: () => require("./locales/bn.json"),
  mr: () => require("./locales/mr.json"),
  te: () => require("./locales/te.json"),
  ta: () => require("./locales/ta.json"),
  gu: () => require("./locales/gu.json"),
  ur: () => require("./locales/ur.json"),
  kn: () => require("./locales/kn.json"),
  or: () => require("./locales/or.json"),
  ml: () => require("./locales/ml.json"),
  pa: () => require("./locales/pa.json"),
  as: () => require("./locales/as.json"),
  mai: () => require("./locales/mai.json"),
  ne: () => require("./locales/ne.json"),
};
