import { addMonths, getMonth, getToday } from "../src/utils/dates";
import { getVisibleText, openTab, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

function getMonthLabel(monthOffset: number) {
  const month = addMonths(getMonth(getToday()), monthOffset);
  return new Date(`${month}-15`).toLocaleDateString("en", { month: "long", year: "numeric" });
}

test.beforeEach(async ({ programme: { createLead, createSale, leader } }) => {
  const sale = await createSale((await createLead()).id);
  await leader.api.post(`/sales/${sale.id}/review`, { decision: "approve" });
  const lostLead = await createLead({ customerName: "Salim Shaikh" });
  await leader.api.post(`/leads/${lostLead.id}/closure`, { reason: "Price too high" });
});

test("Experts shows each expert's figures for the chosen month", async ({ openApp, programme }) => {
  const page = await openApp(programme.leader);
  await openTab(page, "Experts");
  const card = page.getByRole("button", { name: programme.expert.name });
  await expect(card).toContainText("2Leads50%Conversion200Points");
  await pressButton(page, getMonthLabel(0));
  await page.getByRole("radio", { name: getMonthLabel(-1) }).click();
  await expect(card).toContainText("0Leads–Conversion0Points");
});

test("an expert's detail lists their leads", async ({ openApp, programme }) => {
  const page = await openApp(programme.leader);
  await openTab(page, "Experts");
  await page.getByRole("button", { name: programme.expert.name }).click();
  await expect(getVisibleText(page, "Salim Shaikh")).toBeVisible();
});
