import type { Page } from "@playwright/test";

import { DEVICE_STATE_PREFIX, type DeviceState } from "../../dev/preview/deviceState";
import { PREVIEW_URL } from "./environment";

export function toStorageItems(state: Partial<DeviceState>) {
  return Object.entries(state).map(([key, value]) => ({
    name: DEVICE_STATE_PREFIX + key,
    value: JSON.stringify(value),
  }));
}

/** Changes the simulated phone, for example a permission or the GPS accuracy. */
export async function setDeviceState(page: Page, state: Partial<DeviceState>) {
  await page.evaluate((items) => {
    items.forEach(({ name, value }) => localStorage.setItem(name, value));
    window.dispatchEvent(new StorageEvent("storage"));
  }, toStorageItems(state));
}

/** Returns null for a value that was never set. */
export function getDeviceValue<Key extends keyof DeviceState>(
  page: Page,
  key: Key,
): Promise<DeviceState[Key] | null> {
  return page.evaluate(
    (name) => JSON.parse(localStorage.getItem(name) ?? "null"),
    DEVICE_STATE_PREFIX + key,
  );
}

/** Disconnects the browser. The preview's own files still load, as an installed app's would. */
export async function disconnectNetwork(page: Page) {
  // Chromium treats a document that Playwright fulfils as public, and asks before it calls loopback.
  await page.context().grantPermissions(["local-network-access"], { origin: PREVIEW_URL });
  await page.route(`${PREVIEW_URL}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  // navigator.onLine does not reliably keep its emulated value across a reload.
  await setDeviceState(page, { isOnline: false });
  await page.context().setOffline(true);
}

export async function reconnectNetwork(page: Page) {
  await page.context().setOffline(false);
  await setDeviceState(page, { isOnline: true });
}

/** Leaves the simulated dialer, SMS composer or Settings. */
export async function returnToApp(page: Page) {
  await page.getByRole("button", { name: "Return to TyreSetu" }).click();
}

/** Unloads the app but stays on its origin, where the device state can still be changed. */
export async function closeApp(page: Page) {
  await page.goto("/preview.css");
}
