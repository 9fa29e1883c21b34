import { getTextField, getVisibleText, openTab, pressButton } from "./support/actions";
import { generateSerial } from "./support/api";
import { disconnectNetwork, getDeviceValue, reconnectNetwork } from "./support/device";
import { API_URL } from "./support/environment";
import { expect, test } from "./support/fixtures";
import { getLeadCard } from "./support/leadForm";
import { addFollowUp, addLead, addSale } from "./support/offlineWork";
import { createTranslator } from "./support/translations";

const t = createTranslator("en");

async function waitForStoredText(page, sliceName, text) {
  const readSlice = () =>
    page.evaluate((key) => localStorage.getItem(key) ?? "", `persist:${sliceName}`);
  await expect.poll(readSlice).toContain(text);
}

test("check 6: a lead saved offline survives a reload and syncs on reconnect", async ({
  openApp,
  programme,
}) => {
  const page = await openApp(programme.expert);
  await disconnectNetwork(page);
  await addLead(page, t, "Salim Shaikh");
  await expect(getVisibleText(page, "Waiting to sync")).toBeVisible();

  await page.reload();
  await openTab(page, "Leads");
  await expect(getLeadCard(page, "Salim Shaikh")).toContainText("Waiting to sync");

  await reconnectNetwork(page);
  await expect(getLeadCard(page, "Salim Shaikh")).toContainText("Allotted");
  await expect(getVisibleText(page, "Waiting to sync")).toHaveCount(0);
  const { items } = await programme.dealer.api.get("/leads");
  expect(items).toMatchObject([{ customerName: "Salim Shaikh" }]);
});

test("an offline cold start shows the dashboard, points and leads never opened", async ({
  openApp,
  programme,
}) => {
  const sale = await programme.createSale((await programme.createLead()).id);
  await programme.leader.api.post(`/sales/${sale.id}/review`, { decision: "approve" });
  await programme.createLead({ customerName: "Meena Iyer" });
  const lead = await programme.createLead({ customerName: "Gurpreet Singh" });
  await programme.createFollowUp(lead.id, { note: "Wants a quote for four" });
  const page = await openApp(programme.expert);
  await waitForStoredText(page, "leadCache", lead.id);
  await waitForStoredText(page, "summaryCache", sale.id);

  await disconnectNetwork(page);
  await page.reload();

  await expect(getVisibleText(page, /^Last updated: Today/)).toBeVisible();
  await expect(getVisibleText(page, "200")).toBeVisible();
  await openTab(page, "Points");
  await expect(getLeadCard(page, "Anita Deshmukh")).toContainText("+200");
  await openTab(page, "Leads");
  await page.getByPlaceholder(t("leadList.search")).fill("gurpreet");
  await expect(getLeadCard(page, "Meena Iyer")).toHaveCount(0);
  await getLeadCard(page, "Gurpreet Singh").click();
  await expect(getVisibleText(page, "Wants a quote for four")).toBeVisible();
  await pressButton(page, "Call Gurpreet Singh");
  await expect.poll(() => getDeviceValue(page, "externalUrl")).toBe(`tel:${lead.customerPhone}`);
});

test("a lead, follow-up and sale saved offline reach the server once, though each first response is lost", async ({
  openApp,
  programme,
}) => {
  const serial = generateSerial();
  const page = await openApp(programme.expert);
  await disconnectNetwork(page);
  await addLead(page, t, "Salim Shaikh");
  await addFollowUp(page, t);
  await addSale(page, t, serial);
  await page.reload();
  await pressButton(page, /3 items waiting to sync/);

  const interruptedUrls = new Set();
  await page.route(new RegExp(`^${API_URL}/(leads|sales|.*followups)$`), async (route, request) => {
    if (request.method() !== "POST" || interruptedUrls.has(request.url())) return route.continue();
    interruptedUrls.add(request.url());
    await route.fetch();
    await route.abort();
  });
  await reconnectNetwork(page);

  await expect(getVisibleText(page, "Everything is synced")).toBeVisible();
  expect(interruptedUrls.size).toBe(3);
  const { api } = programme.leader;
  const { items } = await api.get("/leads");
  expect(items).toHaveLength(1);
  const lead = await api.get(`/leads/${items[0].id}`);
  expect(lead.events.map(({ type }) => type)).toEqual([
    "created",
    "allotted",
    "follow_up_started",
    "sale_submitted",
  ]);
  expect(lead).toMatchObject({
    followUps: [{ note: "Will visit the shop" }],
    sales: [{ amount: 8400 }],
  });
});

test("a sale saved offline with a used serial is fixed from the sync queue", async ({
  openApp,
  programme,
}) => {
  const approvedSale = await programme.createSale((await programme.createLead()).id);
  await programme.leader.api.post(`/sales/${approvedSale.id}/review`, { decision: "approve" });
  const page = await openApp(programme.expert);
  await disconnectNetwork(page);
  await addLead(page, t, "Salim Shaikh");
  await addSale(page, t, approvedSale.tyres[0].serial);
  await reconnectNetwork(page);

  await pressButton(page, /1 item was not sent/);
  await pressButton(page, "Fix");
  await getTextField(page, "Tyre 1: serial number or photo").fill(generateSerial());
  await pressButton(page, /^Submit/);

  await expect(getVisibleText(page, "Awaiting approval")).toBeVisible();
  const { items } = await programme.leader.api.get("/sales?status=pending");
  expect(items).toMatchObject([{ customerName: "Salim Shaikh", amount: 8400 }]);
});

test("a queued sale whose lead was reallotted is explained and keeps its data", async ({
  openApp,
  programme,
}) => {
  const lead = await programme.createLead();
  const page = await openApp(programme.dealer);
  await waitForStoredText(page, "leadCache", lead.id);
  await disconnectNetwork(page);
  await openTab(page, "Allotted leads");
  await getLeadCard(page, lead.customerName).click();
  await addSale(page, t, generateSerial());

  await programme.leader.api.post(`/leads/${lead.id}/allotment`, {
    dealerId: programme.secondDealer.id,
  });
  await reconnectNetwork(page);

  await expect(
    getVisibleText(page, "This lead was given to another dealer.").first(),
  ).toBeVisible();
  await expect(getVisibleText(page, /₹8,400/).first()).toBeVisible();
});
