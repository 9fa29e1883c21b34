import type { Page } from "@playwright/test";

import { getVisibleText, openTab, pressButton } from "./support/actions";
import { generateSerial } from "./support/api";
import { expect, test } from "./support/fixtures";
import { createSaleActions } from "./support/sales";

async function openReview(page: Page) {
  await openTab(page, "Approvals");
  await createSaleActions(page).openSale();
}

async function approveSale(page: Page) {
  await pressButton(page, "Approve");
  await pressButton(page.getByRole("dialog"), "Approve");
}

test("acceptance check 9: approving 4 brand tyres credits 200 points and wins the lead", async ({
  openApp,
  programme,
}) => {
  const lead = await programme.createLead();
  await programme.createSale(lead.id, { quantity: 4 });
  const expertPage = await openApp(programme.expert);
  await openTab(expertPage, "Points");
  await expect(expertPage.getByRole("heading", { name: "No points yet" })).toBeVisible();
  const leaderPage = await openApp(programme.leader);
  await openReview(leaderPage);

  await approveSale(leaderPage);

  await expect(createSaleActions(expertPage).getCard()).toHaveText(/4 tyres × 50.*\+200/);
  await openTab(expertPage, "Home");
  await expect(expertPage.getByRole("button", { name: /^Your points 200 / })).toBeVisible();
  expect((await programme.expert.api.get(`/leads/${lead.id}`)).status).toBe("won");
});

test("acceptance check 10: a rejection needs a reason and returns the lead to in progress", async ({
  openApp,
  programme,
}) => {
  const { api } = programme.leader;
  const lead = await programme.createLead();
  const sale = await programme.createSale(lead.id);
  const page = await openApp(programme.leader);
  const sheet = page.getByRole("dialog");
  await openReview(page);
  await pressButton(page, "Reject");

  await pressButton(sheet, "Reject");
  await expect(sheet.getByRole("alert")).toHaveText(/Choose or type a reason/);
  expect((await api.get(`/sales/${sale.id}`)).status).toBe("pending");

  await sheet.getByRole("radio", { name: "Invoice not readable" }).click();
  await pressButton(sheet, "Reject");
  await expect(page.getByRole("heading", { name: "No sales to review" })).toBeVisible();
  expect(await api.get(`/sales/${sale.id}`)).toMatchObject({
    status: "rejected",
    rejectReason: "Invoice not readable",
  });
  expect((await api.get(`/leads/${lead.id}`)).status).toBe("in_progress");
});

test("of two pending sales with one serial, the second opens next and cannot be approved", async ({
  openApp,
  programme,
}) => {
  const serial = generateSerial();
  for (const customerName of ["Anita Deshmukh", "Om Logistics"]) {
    const lead = await programme.createLead({ customerName });
    await programme.createSale(lead.id, { quantity: 1, tyres: [{ serial }] });
  }
  const page = await openApp(programme.leader);
  await openReview(page);
  await expect(page.getByText(`${serial} is on another pending sale`)).toBeVisible();

  await approveSale(page);
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await expect(getVisibleText(page, "1 of 1")).toBeVisible();
  await approveSale(page);

  await expect(getVisibleText(page, "Om Logistics")).toBeVisible();
  await expect(page.getByRole("alert")).toContainText(`${serial} is already on an approved sale`);
});

test("an admin's reversal appears in the expert's ledger", async ({ openApp, programme }) => {
  const customerName = `Nitin More ${programme.suffix}`;
  const sale = await programme.createSale((await programme.createLead({ customerName })).id);
  await programme.leader.api.post(`/sales/${sale.id}/review`, { decision: "approve" });
  const page = await openApp(programme.admin);
  await pressButton(page, "Dashboard");
  await pressButton(page, /^Points of all workshops/);
  await createSaleActions(page).openSale(customerName);

  await pressButton(page, "Reverse points");
  await page.getByRole("radio", { name: "Tyres returned" }).click();
  await pressButton(page.getByRole("dialog"), "Reverse points");

  await expect(page.getByRole("button", { name: "Reverse points" })).toHaveCount(0);
  const expertPage = await openApp(programme.expert);
  await openTab(expertPage, "Points");
  const entries = createSaleActions(expertPage).getCard(customerName);
  await expect(entries).toHaveCount(2);
  await expect(entries.filter({ hasText: "Tyres returned" })).toContainText("−200");
  expect((await programme.expert.api.get("/points")).balance).toBe(0);
});
