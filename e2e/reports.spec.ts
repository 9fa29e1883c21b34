import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { getMonth, getToday } from "../src/utils/dates";
import { getVisibleText, openTab, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";
import type { Programme } from "./support/programme";

const BYTE_ORDER_MARK = [0xef, 0xbb, 0xbf];

/** Creates 5 leads: 3 won, 1 lost and 1 open. Two sales earn 200 points; a third is reversed. */
async function createHistory({ createLead, createSale, admin, leader }: Programme) {
  const saleIds = [];
  for (const customerName of ["முருகன்", "=2+3", "@Tyres"]) {
    const sale = await createSale((await createLead({ customerName })).id);
    await leader.api.post(`/sales/${sale.id}/review`, { decision: "approve" });
    saleIds.push(sale.id);
  }
  await admin.api.post(`/sales/${saleIds[2]}/reversal`, { reason: "Tyres returned" });
  await leader.api.post(`/leads/${(await createLead()).id}/closure`, { reason: "Too costly" });
  await createLead();
}

async function filterByExpert(page: Page, name: string) {
  await openTab(page, "Reports");
  await pressButton(page, "Expert");
  await page.getByRole("dialog").getByRole("searchbox").fill(name);
  await page.getByRole("radio", { name }).click();
}

async function exportCsv(page: Page, itemName: string) {
  await pressButton(page, "Export CSV");
  const pendingDownload = page.waitForEvent("download");
  await pressButton(page, itemName);
  const download = await pendingDownload;
  const bytes = await readFile(await download.path());
  return {
    fileName: download.suggestedFilename(),
    prefix: [...bytes.subarray(0, 3)],
    text: bytes.subarray(3).toString("utf8"),
  };
}

test.beforeEach(({ programme }) => createHistory(programme));

test("a territory's report counts its leads, conversion and points", async ({
  openApp,
  programme,
}) => {
  const page = await openApp(programme.admin);
  await openTab(page, "Reports");

  await pressButton(page, "Territory");
  await page.getByRole("dialog").getByRole("searchbox").fill(programme.territory.name);
  await page.getByRole("radio", { name: programme.territory.name }).click();

  const expectedTiles = { Won: "3", Lost: "1", Conversion: "75%", Points: "400" };
  for (const [label, value] of Object.entries(expectedTiles)) {
    const tile = getVisibleText(page, label).first().locator("..");
    await expect(getVisibleText(tile, value)).toBeVisible();
  }
  await expect(page.getByRole("button", { name: programme.expert.name })).toContainText(
    "Leads 5 · Won 3 · Lost 1",
  );
});

test("the expert CSV has one byte order mark and one row for the expert", async ({
  openApp,
  programme,
}) => {
  const { expert, territory } = programme;
  const page = await openApp(programme.admin);
  await filterByExpert(page, expert.name);

  const file = await exportCsv(page, "One row per expert");

  const phone = `${expert.phone.slice(3, 8)} ${expert.phone.slice(8)}`;
  expect(file).toEqual({
    fileName: `tyresetu-experts-${getMonth(getToday())}-01-to-${getToday()}.csv`,
    prefix: BYTE_ORDER_MARK,
    text:
      "Expert,Mobile,Shop,Territory,Leads,Won,Lost,Conversion %,Points,Expert ID\r\n" +
      `${expert.name},${phone},,${territory.name},5,3,1,75.0,400,${expert.id}\r\n`,
  });
});

test("the ledger CSV keeps Tamil text and negative numbers, and escapes formulas", async ({
  openApp,
  programme,
}) => {
  const page = await openApp(programme.admin);
  await filterByExpert(page, programme.expert.name);

  const { prefix, text } = await exportCsv(page, "One row per points entry");

  const [header, ...rows] = text
    .trimEnd()
    .split("\r\n")
    .map((line) => line.split(","));
  const columnIndexes = ["Date", "Entry", "Customer", "Points"].map((name) => header.indexOf(name));
  expect(prefix).toEqual(BYTE_ORDER_MARK);
  expect(rows.map((row) => columnIndexes.map((index) => row[index]))).toEqual([
    [getToday(), "Sale approved", "முருகன்", "200"],
    [getToday(), "Sale approved", "'=2+3", "200"],
    [getToday(), "Sale approved", "'@Tyres", "200"],
    [getToday(), "Reversal", "'@Tyres", "-200"],
  ]);
});
