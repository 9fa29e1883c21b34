const { PluralRules } = Intl;

/** Loads the module afresh in an engine that, like Hermes, has no Intl.PluralRules. */
function loadI18n() {
  jest.resetModules();
  delete Intl.PluralRules;
  return { ...jest.requireActual("./i18n"), i18next: jest.requireActual("i18next") };
}

afterEach(() => {
  Intl.PluralRules = PluralRules;
});

test.each([
  ["hi", 0, "one"],
  ["as", 0, "one"],
  ["ta", 0, "other"],
  ["ta", 1, "one"],
  ["mai", 1, "one"],
  ["mai", 2, "other"],
])("%s selects for the count %d the plural form %s", (languageCode, count, expectedForm) => {
  const { applyLanguage, i18next } = loadI18n();
  applyLanguage(languageCode);
  const { exactUsedKey } = i18next.t("sale.tyreCount", { count, returnDetails: true });
  expect(exactUsedKey).toBe(`sale.tyreCount_${expectedForm}`);
});

test("a number in a Bengali text has Latin digits and Indian grouping", () => {
  const { applyLanguage, i18next } = loadI18n();
  applyLanguage("bn");
  expect(i18next.t("points.amount", { count: 125000 })).toContain("1,25,000");
});

test("applying Tamil does not evaluate the English file", () => {
  const evaluateEnglish = jest.fn(() => ({}));
  jest.doMock("./locales/en.json", evaluateEnglish);
  loadI18n().applyLanguage("ta");
  expect(evaluateEnglish).not.toHaveBeenCalled();
});
