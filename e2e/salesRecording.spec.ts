import { readFile } from "node:fs/promises";

import { getTextField, getVisibleText, openTab, pressButton } from "./support/actions";
import { generateSerial } from "./support/api";
import { disconnectNetwork, reconnectNetwork } from "./support/device";
import { expect, test } from "./support/fixtures";
import type { Programme } from "./support/programme";
import { createSaleActions } from "./support/sales";

async function createApprovedSerial({ createLead, createSale, leader }: Programme) {
  const serial = generateSerial();
  const lead = await createLead({ customerName: "Om Logistics" });
  const sale = await createSale(lead.id, { quantity: 1, tyres: [{ serial }] });
  await leader.api.post(`/sales/${sale.id}/review`, { decision: "approve" });
  return serial;
}

async function fetchPendingSales({ dealer }: Programme) {
  const { items } = await dealer.api.get("/sales?status=pending");
  return Promise.all(items.map(({ id }) => dealer.api.get(`/sales/${id}`)));
}

test("acceptance check 8: 2 tyres with one serial and no photos are refused", async ({
  openApp,
  programme,
}) => {
  await programme.createLead();
  const page = await openApp(programme.dealer);
  const sales = createSaleActions(page);
  await sales.openForm();
  await sales.fillSerials([generateSerial(), ""]);
  await sales.fillInvoice();

  await sales.submitForm(100);

  await expect(page.getByRole("alert")).toHaveText(/Add a serial number or a photo/);
  await expect(sales.getSerialField(2)).toBeInViewport();
  expect(await fetchPendingSales(programme)).toEqual([]);
});

test("acceptance check 11: an error names a serial that is on an approved sale", async ({
  openApp,
  programme,
}) => {
  const serial = await createApprovedSerial(programme);
  await programme.createLead();
  const page = await openApp(programme.dealer);
  const sales = createSaleActions(page);
  await sales.openForm();
  await sales.fillSerials([serial.toLowerCase()]);
  await page.getByRole("alert").waitFor();
  await sales.fillInvoice();

  await sales.submitForm(50);

  await expect(page.getByRole("alert")).toContainText(`${serial} is already on an approved sale`);
  expect(await fetchPendingSales(programme)).toEqual([]);
});

test("a duplicate serial entered offline is named after syncing and can be fixed", async ({
  openApp,
  programme,
}) => {
  const duplicateSerial = await createApprovedSerial(programme);
  const serial = generateSerial();
  await programme.createLead();
  const page = await openApp(programme.dealer);
  const sales = createSaleActions(page);
  await sales.openForm();
  await disconnectNetwork(page);
  await sales.fillSerials([duplicateSerial]);
  await sales.fillInvoice();
  await sales.submitForm(50);

  await reconnectNetwork(page);
  await pressButton(page, "Fix");
  await expect(page.getByRole("alert")).toContainText(duplicateSerial);
  await sales.getSerialField(1).fill(serial);
  await sales.submitForm(50);

  await expect(getVisibleText(page, "Awaiting approval")).toBeVisible();
  expect(await fetchPendingSales(programme)).toMatchObject([{ tyres: [{ serial }], amount: 8400 }]);
});

test("a draft with a scanned serial and photos is submitted after a restart", async ({
  openApp,
  programme,
}) => {
  const serial = generateSerial();
  await programme.createLead();
  const page = await openApp(programme.dealer, {
    device: { barcode: { type: "code128", data: serial } },
  });
  const sales = createSaleActions(page);
  await sales.openForm();
  await pressButton(page, "One tyre more");
  await pressButton(page, "Scan the barcode of tyre 1");
  await sales.capturePhoto("Take a photo of tyre 2");
  await sales.fillInvoice();
  await pressButton(page, "Back");

  await page.reload();
  await sales.openForm();
  await sales.submitForm(100);

  await expect(getVisibleText(page, "Awaiting approval")).toBeVisible();
  const [sale] = await fetchPendingSales(programme);
  expect(sale.tyres).toEqual([
    { serial, photoUrls: [] },
    { serial: null, photoUrls: [expect.stringMatching(/\.jpg$/)] },
  ]);
});

test("a PDF invoice reaches the reviewer byte for byte", async ({ openApp, programme }) => {
  await programme.createLead();
  const page = await openApp(programme.dealer);
  const buffer = await page.pdf();
  const sales = createSaleActions(page);
  await sales.openForm();
  await sales.fillSerials([generateSerial()]);
  await sales.fillInvoice();
  await pressButton(page, "Remove: Invoice photo");
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Invoice PDF");
  await (await fileChooser).setFiles({ name: "bill.pdf", mimeType: "application/pdf", buffer });
  await page.getByRole("button", { name: "View: Invoice PDF" }).waitFor();
  await sales.submitForm(50);

  const leaderPage = await openApp(programme.leader);
  await openTab(leaderPage, "Approvals");
  await createSaleActions(leaderPage).openSale();
  await pressButton(leaderPage, "View: Invoice");
  const download = leaderPage.waitForEvent("download");
  await pressButton(leaderPage, "Open PDF");

  expect(buffer.equals(await readFile(await (await download).path()))).toBe(true);
});

test("a rejected sale is fixed and resubmitted as a new sale", async ({ openApp, programme }) => {
  const rejectedSale = await programme.createSale((await programme.createLead()).id);
  const reason = "Invoice does not match";
  await programme.leader.api.post(`/sales/${rejectedSale.id}/review`, {
    decision: "reject",
    reason,
  });
  const page = await openApp(programme.dealer);
  const sales = createSaleActions(page);
  await openTab(page, "Sales");
  await sales.openSale();
  await expect(getVisibleText(page, reason)).toBeVisible();

  await pressButton(page, "Fix and resubmit");
  await getTextField(page, "Amount").fill("17,200.50");
  await sales.submitForm(200);

  await expect(getVisibleText(page, "Awaiting approval")).toBeVisible();
  const { id: replacesSaleId, tyres, invoiceFileUrl } = rejectedSale;
  expect(await fetchPendingSales(programme)).toMatchObject([
    { replacesSaleId, tyres, invoiceFileUrl, amount: 17200.5 },
  ]);
});
