import type { Page } from "@playwright/test";

import { getTextField, getVisibleText, pressButton, takePhoto } from "./actions";

/** Fills in everything but the location. */
export async function fillShopDetails(page: Page) {
  await getTextField(page, "Shop name").fill("Patil Tyre Works");
  await getTextField(page, "Owner name").fill("Ramesh Patil");
  await getTextField(page, "Shop address").fill("Old Highway, Chinchwad");
  await getTextField(page, "Pincode").fill("411 019");
  await takePhoto(page, "Take shop photo");
}

export async function fillRegistration(page: Page) {
  await fillShopDetails(page);
  await pressButton(page, "Use my location");
  await getVisibleText(page, "Accurate to 12 m").waitFor();
}
