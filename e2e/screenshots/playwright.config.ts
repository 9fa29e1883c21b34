import { defineConfig } from "@playwright/test";

import baseConfig from "../../playwright.config";

const SMALL_PHONE = { width: 320, height: 640 };
const LANGUAGE_CODES = (process.env.SCREENSHOT_LANGUAGES ?? "en,ta,ml,ur").split(",");

/** One project per language: English at the default size, the others on the smallest phone. */
export default defineConfig({
  ...baseConfig,
  testDir: ".",
  testIgnore: [],
  projects: LANGUAGE_CODES.map((name) => ({
    name,
    use: name === "en" ? {} : { viewport: SMALL_PHONE },
  })),
});
