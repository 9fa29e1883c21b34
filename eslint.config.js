const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const i18next = require("eslint-plugin-i18next");

const TEST_FILES = ["**/*.test.{ts,tsx}", "dev/testing/**", "e2e/**"];
const TEXT_PROPS = [
  "accessibilityHint",
  "accessibilityLabel",
  "aria-label",
  "hint",
  "label",
  "message",
  "placeholder",
  "subtitle",
  "title",
];

module.exports = defineConfig([
  globalIgnores([
    "server",
    "**/dist",
    "**/.expo",
    "playwright-report",
    "test-results",
    "src/api/generated.ts",
  ]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      // tsc checks these, and they parse every imported package.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "@typescript-eslint/consistent-type-imports": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["index.ts", "src/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      "i18next/no-literal-string": [
        "error",
        {
          mode: "jsx-only",
          "jsx-attributes": { include: TEXT_PROPS },
          callees: { exclude: [".*"] },
        },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "JSXElement > JSXExpressionContainer > Literal[value=' ']",
          message: "A string outside a Text component is an error on a phone.",
        },
      ],
      "no-restricted-imports": [
        "error",
        {
          paths: [
            { name: "@expo/vector-icons", message: "Import one family; the index adds 4 MB." },
          ],
          patterns: [{ group: ["**/dev/**"], message: "Production code must not import dev/." }],
        },
      ],
    },
  },
]);
