import type { Locator, Page } from "@playwright/test";

import { fetchOtp } from "./api";
import { getDeviceValue } from "./device";

/** Ignores the screens below the current one, which stay in the document. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getTextField(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole("textbox", { name, exact: true });
}

export async function pressButton(scope: Page | Locator, name: string | RegExp) {
  await scope.getByRole("button", { name, exact: true }).click();
}

/** A tab's label ends in its badge count when it has one. */
export async function openTab(page: Page, name: string) {
  await page.getByRole("tab", { name: new RegExp(`^${name}(, \\d+)?$`) }).click();
}

/** Presses the tile named `tileName`, then the shutter. */
export async function takePhoto(page: Page, tileName: string | RegExp) {
  await pressButton(page, tileName);
  await pressButton(page, "Take photo");
  await page.getByRole("switch", { name: "Torch" }).waitFor({ state: "detached" });
}

/** Goes from the first-launch language picker through Sign-in and the passcode. */
export async function signInThroughScreens(page: Page, phone: string) {
  await pressButton(page, "Continue");
  await getTextField(page, "Mobile number").fill(phone);
  await pressButton(page, "Send code");
  const codeField = getTextField(page, "6-digit code");
  await codeField.waitFor();
  await codeField.fill(await fetchOtp(phone, await getDeviceValue(page, "apiUrl")));
}
