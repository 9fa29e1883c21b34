import { test as base, expect, type Page, type ViewportSize } from "@playwright/test";

import type { DeviceState } from "../../dev/preview/deviceState";
import { toStorageItems } from "./device";
import { type EmptyServer, startEmptyServer } from "./emptyServer";
import { API_URL, PREVIEW_PORT, PREVIEW_URL } from "./environment";
import { type PhotoRenderer, renderPhoto } from "./photos";
import { createProgramme, type Programme } from "./programme";

interface AppOptions {
  languageCode?: string;
  device?: Partial<DeviceState>;
  viewport?: ViewportSize;
}

interface TestFixtures {
  /** Opens the app on a new phone: signed in as `user`, or at its first launch for null. */
  openApp: (user: { phone: string } | null, options?: AppOptions) => Promise<Page>;
  programme: Programme;
  emptyServer: EmptyServer;
}

const DEFAULT_DEVICE: Partial<DeviceState> = {
  apiUrl: API_URL,
  areBannersEnabled: false,
  cameraPermission: "granted",
  locationPermission: "granted",
  notificationPermission: "granted",
};

export const test = base.extend<TestFixtures, { photoRenderer: PhotoRenderer }>({
  async openApp({ browser }, provideFixture) {
    const pages: Page[] = [];
    const uncaughtErrors: Error[] = [];

    await provideFixture(async (user, { languageCode = "en", device, ...contextOptions } = {}) => {
      const localStorage = toStorageItems({ ...DEFAULT_DEVICE, ...device });
      const page = await browser.newPage({
        ...contextOptions,
        storageState: { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] },
      });
      pages.push(page);
      page.on("pageerror", (error) => uncaughtErrors.push(error));
      await page.goto(user ? `/?login=${user.phone.slice(-10)}&language=${languageCode}` : "/");
      await page.getByRole("heading").first().waitFor();
      return page;
    });

    for (const page of pages) {
      await page.unrouteAll({ behavior: "ignoreErrors" });
      await page.close();
    }
    expect(uncaughtErrors).toEqual([]);
  },

  photoRenderer: [
    async ({ browser }, provideFixture) => {
      const page = await browser.newPage();
      await provideFixture((subject) => renderPhoto(page, subject));
      await page.close();
    },
    { scope: "worker" },
  ],

  async programme({ photoRenderer }, provideFixture) {
    await provideFixture(await createProgramme(photoRenderer));
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async emptyServer({}, provideFixture, { parallelIndex }) {
    const server = await startEmptyServer(PREVIEW_PORT + 1 + parallelIndex);
    await provideFixture(server);
    await server.stopServer();
  },
});

export { expect };
