import type { Page } from "@playwright/test";

import { pressButton } from "./actions";

/** Searches the open picker sheet for `name` and chooses it. */
export async function pickOption(page: Page, name: string) {
  const sheet = page.getByRole("dialog");
  await sheet.getByRole("searchbox").fill(name);
  await sheet.getByRole("radio", { name }).click();
}

export async function selectFieldOption(page: Page, label: string, name: string) {
  await page.getByRole("button", { name: `${label}: ` }).click();
  await pickOption(page, name);
}

/** Searches the current tab's list for `name` and opens its card. */
export async function openListItem(page: Page, name: string) {
  await page.getByRole("searchbox").fill(name);
  await pressButton(page, new RegExp(`^${name}`));
}
