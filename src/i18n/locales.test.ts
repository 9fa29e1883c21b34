import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import openApi from "../../server/openapi.json";
import { LOCALE_LOADERS } from "./localeLoaders";

const SCRIPTS = {
  hi: "Devanagari",
  bn: "Bengali",
  mr: "Devanagari",
  te: "Telugu",
  ta: "Tamil",
  gu: "Gujarati",
  ur: "Arabic",
  kn: "Kannada",
  or: "Oriya",
  ml: "Malayalam",
  pa: "Gurmukhi",
  as: "Bengali",
  mai: "Devanagari",
  ne: "Devanagari",
};
const PLACEHOLDER_PATTERN = /{{.*?}}/g;
const UNTRANSLATED_NAME_PATTERN = /\b(TyreSetu|Firebase|Crashlytics|PDF|CSV|SMS|DOT|LCV|MB)\b/g;

function flattenTexts(node, prefix = "") {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === "string" ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

function getPlaceholdersByKey(texts) {
  return Object.fromEntries(
    texts.map(([key, text]) => [key, text.match(PLACEHOLDER_PATTERN)?.sort()]),
  );
}

function getTranslatablePart(text) {
  return text.replace(PLACEHOLDER_PATTERN, "").replace(UNTRANSLATED_NAME_PATTERN, "");
}

/** Returns a pattern for each key in the source. `${…}` in a template matches one segment. */
function findKeyPatterns() {
  const sourceDirectory = path.join(__dirname, "..");
  const source = readdirSync(sourceDirectory, { recursive: true })
    .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
    .map((name) => readFileSync(path.join(sourceDirectory, name), "utf8"))
    .join("\n");
  return [...source.matchAll(/["`]([a-z]\w*\.(?:[\w.]|\$\{[^}]*\})+)["`]/g)].map(([, key]) => {
    const pattern = key.replace(/\$\{[^}]*\}/g, "\\w+").replaceAll(".", "\\.");
    return new RegExp(`^${pattern}(_one|_other|\\.\\w+)?$`);
  });
}

const englishTexts = flattenTexts(LOCALE_LOADERS.en());
const englishKeys = englishTexts.map(([key]) => key);

test("every key is used by the source", () => {
  const patterns = findKeyPatterns();
  expect(englishKeys.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});

test("every error code of the server has a text", () => {
  const errorCodes = openApi.components.schemas.ErrorCode.enum;
  expect(errorCodes.filter((code) => !englishKeys.includes(`errors.${code}`))).toEqual([]);
});

describe.each(Object.keys(LOCALE_LOADERS).filter((code) => code !== "en"))("%s", (languageCode) => {
  const texts = flattenTexts(LOCALE_LOADERS[languageCode]());

  test("has exactly the English keys", () => {
    expect(texts.map(([key]) => key).sort()).toEqual([...englishKeys].sort());
  });

  test("has no empty text", () => {
    expect(texts.filter(([, text]) => text.trim() === "")).toEqual([]);
  });

  test("keeps every placeholder", () => {
    expect(getPlaceholdersByKey(texts)).toEqual(getPlaceholdersByKey(englishTexts));
  });

  test("has no letter of English or another script", () => {
    const foreignLetter = new RegExp(`(?!\\p{scx=${SCRIPTS[languageCode]}})[\\p{L}\\p{M}]`, "u");
    expect(texts.filter(([, text]) => foreignLetter.test(getTranslatablePart(text)))).toEqual([]);
  });

  test("uses Latin digits", () => {
    expect(texts.filter(([, text]) => /(?![0-9])\p{Nd}/u.test(text))).toEqual([]);
  });
});
