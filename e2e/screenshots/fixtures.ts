import path from "node:path";

import type { Page, Route } from "@playwright/test";
import type { TFunction } from "i18next";

import { API_URL } from "../support/environment";
import { expect, test as base } from "../support/fixtures";
import { findLayoutProblems } from "../support/layoutAudit";
import { createTranslator } from "../support/translations";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
/** Sheets, smooth scrolling and image fades are driven by script, which Playwright cannot finish. */
const ANIMATION_DURATION_MS = 600;

interface ScreenshotFixtures {
  t: TFunction;
  /** Writes `screenshots/<language>/<name>.png` and checks the layout. */
  captureScreen: (page: Page, name: string) => Promise<void>;
}

export const test = base.extend<ScreenshotFixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async t({}, provideFixture, { project }) {
    await provideFixture(createTranslator(project.name));
  },

  async openApp({ openApp }, provideFixture, { project }) {
    await provideFixture((user, options) =>
      openApp(user, { languageCode: project.name, ...options }),
    );
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async captureScreen({}, provideFixture, { project }) {
    await provideFixture(async (page, name) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
      expect.soft(await findLayoutProblems(page), name).toEqual([]);
    });
  },
});

const ROUTE_HANDLERS = {
  loading: () => undefined,
  error: (route: Route) =>
    route.fulfill({ status: 500, json: { code: "internal_error", message: "", params: {} } }),
};

/** Makes API requests for `pathname` stay pending or fail with status 500. */
export async function forceRequestState(
  page: Page,
  pathname: string,
  state: keyof typeof ROUTE_HANDLERS,
) {
  await page.route(
    (url) => url.origin === API_URL && url.pathname === pathname,
    ROUTE_HANDLERS[state],
  );
}
