import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { getTextField, pressButton } from "./actions";
import { generateDigits, generatePhone } from "./api";
import { chooseRadio } from "./leadForm";
import { createSaleActions } from "./sales";

/** Starts on a tab and ends on the new lead's detail screen. */
export async function addLead(page: Page, t: TFunction, customerName: string) {
  await pressButton(page, t("tabs.newLead"));
  await getTextField(page, t("common.name")).fill(customerName);
  await getTextField(page, t("common.mobileNumber")).fill(generatePhone());
  await getTextField(page, t("leadForm.regNumber")).fill(`MH12AB${generateDigits(4)}`);
  await chooseRadio(page, t("vehicleTypes.car"));
  await createSaleActions(page, t).capturePhoto(t("photoSubjects.vehicle.action"));
  await pressButton(page, t("tyres.markRestGood"));
  await chooseRadio(page, t("categories.hot"));
  await pressButton(page, t("leadForm.save"));
  await page.getByRole("heading", { name: t("leadDetail.progress") }).waitFor();
}

/** Starts and ends on a lead's detail screen. */
export async function addFollowUp(page: Page, t: TFunction) {
  await pressButton(page, t("followUp.add"));
  await chooseRadio(page, t("followUpOutcomes.willVisit"));
  await pressButton(page, t("followUp.save"));
}

/** Starts on a lead's detail screen and ends on that of the new sale, which is of one tyre. */
export async function addSale(page: Page, t: TFunction, serial: string) {
  const sales = createSaleActions(page, t);
  await pressButton(page, t("saleForm.title"));
  await sales.fillSerials([serial]);
  await sales.fillInvoice();
  await sales.submitForm(50);
  await page.getByRole("heading", { name: t("sale.proof") }).waitFor();
}
