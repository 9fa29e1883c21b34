import type { Locator, Page } from "@playwright/test";

import { getTextField, pressButton, takePhoto } from "./actions";
import { generateDigits, generatePhone } from "./api";

export async function chooseRadio(scope: Page | Locator, name: string | RegExp) {
  await scope.getByRole("radio", { name, exact: true }).click();
}

export function getLeadCard(page: Page, customerName: string) {
  return page.getByRole("button").filter({ hasText: customerName });
}

export async function typeCustomer(
  page: Page,
  {
    customerName = "Anita Deshmukh",
    customerPhone = generatePhone(),
    regNumber = `MH 12 AB ${generateDigits(4)}`,
  } = {},
) {
  await getTextField(page, "Name").fill(customerName);
  await getTextField(page, "Mobile number").fill(customerPhone);
  await getTextField(page, "Vehicle number").fill(regNumber);
}

/** Fills in the open New lead form with a hot car that has one worn tyre. */
export async function fillLeadForm(page: Page, customer?: Parameters<typeof typeCustomer>[1]) {
  await typeCustomer(page, customer);
  await chooseRadio(page, "Car");
  await takePhoto(page, "Take vehicle photo");
  await chooseRadio(page, /^Rear left,/);
  await chooseRadio(page, "Worn");
  await pressButton(page, "Mark the rest good");
  await chooseRadio(page, "Hot");
}

export async function saveLead(page: Page) {
  await pressButton(page, "Save lead");
  await page.getByRole("heading", { name: "Progress" }).waitFor();
}

export async function scrollToHeading(page: Page, name: string) {
  await page.getByRole("heading", { name, exact: true }).evaluate((heading) => {
    heading.style.scrollMarginTop = "12px";
    heading.scrollIntoView();
  });
}
