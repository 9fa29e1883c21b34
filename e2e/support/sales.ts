import type { Page } from "@playwright/test";

import { getTextField, openTab, pressButton } from "./actions";
import { createTranslator } from "./translations";

/** Steps through the sale screens of `page`, whose language is that of `t`. */
export function createSaleActions(page: Page, t = createTranslator("en")) {
  function getCard(customerName = "Anita Deshmukh") {
    return page.getByRole("button").filter({ hasText: customerName });
  }

  function getSerialField(number: number) {
    return getTextField(page, t("saleForm.tyreLabel", { number }));
  }

  async function capturePhoto(buttonName: string) {
    await pressButton(page, buttonName);
    await pressButton(page, t("camera.shutter"));
    await page.getByRole("switch", { name: t("camera.torch") }).waitFor({ state: "detached" });
  }

  async function openSale(customerName?: string) {
    await getCard(customerName).first().click();
    await page.getByRole("heading", { name: t("sale.proof") }).waitFor();
  }

  /** Requires a dealer with one allotted lead. */
  async function openForm() {
    await openTab(page, t("tabs.allottedLeads"));
    await getCard().click();
    await pressButton(page, t("saleForm.title"));
  }

  /** Raises the quantity from 1 to the length of `serials`. */
  async function fillSerials(serials: string[]) {
    for (const [index, serial] of serials.entries()) {
      if (index > 0) await pressButton(page, t("saleForm.increaseQuantity"));
      await getSerialField(index + 1).fill(serial);
    }
  }

  async function fillInvoice() {
    await getTextField(page, t("sale.invoiceNumber")).fill("ST/26-27/0412");
    await getTextField(page, t("sale.amount")).fill("8,400");
    await capturePhoto(t("photoSubjects.invoice.title"));
  }

  async function submitForm(expectedPoints: number) {
    await pressButton(page, t("saleForm.submitWithPoints", { count: expectedPoints }));
  }

  return {
    getCard,
    getSerialField,
    capturePhoto,
    openSale,
    openForm,
    fillSerials,
    fillInvoice,
    submitForm,
  };
}
