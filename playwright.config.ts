import { defineConfig } from "@playwright/test";

import {
  API_PORT,
  API_URL,
  buildDatabaseUrl,
  findChromium,
  PREVIEW_PORT,
  PREVIEW_URL,
} from "./e2e/support/environment";
import { EXPO_ENVIRONMENT, PROJECT_DIRECTORY, SERVER_DIRECTORY } from "./scripts/tools";

const SERVER_OPTIONS = { reuseExistingServer: !process.env.CI, timeout: 600_000 };

export default defineConfig({
  testDir: "e2e",
  testIgnore: "screenshots/**",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 360, height: 780 },
    hasTouch: true,
    locale: "en-IN",
    timezoneId: "Asia/Kolkata",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      ...SERVER_OPTIONS,
      name: "API",
      command: `.venv/bin/python -m dev.serve --port ${API_PORT} --reset`,
      cwd: SERVER_DIRECTORY,
      env: { DATABASE_URL: buildDatabaseUrl(API_PORT) },
      url: `${API_URL}/health`,
    },
    {
      ...SERVER_OPTIONS,
      name: "Preview",
      command: `npx expo export dev/preview && npx expo serve dev/preview/dist --port ${PREVIEW_PORT}`,
      cwd: PROJECT_DIRECTORY,
      env: EXPO_ENVIRONMENT,
      url: PREVIEW_URL,
    },
  ],
});
