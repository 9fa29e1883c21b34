import { openTab, pressButton } from "../support/actions";
import { generateSerial } from "../support/api";
import { disconnectNetwork, reconnectNetwork } from "../support/device";
import { getSeededUser } from "../support/programme";
import { createSaleActions } from "../support/sales";
import { forceRequestState, test } from "./fixtures";

const SEEDED_APPROVED_SERIAL = "K7A2290988";

test("record sale", async ({ openApp, programme, t, captureScreen }) => {
  await programme.createLead();
  const page = await openApp(programme.dealer);
  const sales = createSaleActions(page, t);
  await sales.openForm();
  await captureScreen(page, "sales-form");
  await sales.fillSerials([generateSerial(), ""]);
  await sales.submitForm(100);
  await captureScreen(page, "sales-form-errors");
  await sales.capturePhoto(t("saleForm.takeTyrePhoto", { number: 2 }));
  await sales.fillInvoice();
  await captureScreen(page, "sales-form-filled");
  await page.getByRole("radio", { name: t("common.no"), exact: true }).click();
  await captureScreen(page, "sales-form-other-brand");
  await pressButton(page, t("saleForm.submit"));
  await page.getByText(t("sale.awaitingApproval"), { exact: true }).last().waitFor();
  await captureScreen(page, "sales-detail-pending");
});

test("a queued sale that fails", async ({ openApp, programme, t, captureScreen }) => {
  await programme.createLead();
  const page = await openApp(programme.dealer);
  const sales = createSaleActions(page, t);
  await sales.openForm();
  await disconnectNetwork(page);
  await sales.fillSerials([SEEDED_APPROVED_SERIAL]);
  await sales.fillInvoice();
  await sales.submitForm(50);
  await captureScreen(page, "sales-detail-queued");
  await reconnectNetwork(page);
  await page.getByRole("button", { name: t("outbox.fix"), exact: true }).waitFor();
  await captureScreen(page, "sales-detail-failed");
  await pressButton(page, t("outbox.fix"));
  await captureScreen(page, "sales-form-fix");
});

test("sales list and a rejected sale", async ({ openApp, t, captureScreen }) => {
  const page = await openApp(await getSeededUser("dealer"));
  const sales = createSaleActions(page, t);
  await openTab(page, t("tabs.sales"));
  await sales.getCard("₹").first().waitFor();
  await captureScreen(page, "sales-list");
  await page.getByRole("radio", { name: t("saleStatuses.rejected"), exact: true }).click();
  await sales.openSale("Rohit Agarwal");
  await captureScreen(page, "sales-detail-rejected");
  await pressButton(page, t("sale.resubmit"));
  await captureScreen(page, "sales-form-resubmit");
  await pressButton(page, t("common.back"));
  await pressButton(page, t("common.back"));
  await disconnectNetwork(page);
  await captureScreen(page, "sales-list-offline");
});

test("approvals and review", async ({ openApp, t, captureScreen }) => {
  const page = await openApp(await getSeededUser("team_leader"));
  const sales = createSaleActions(page, t);
  await openTab(page, t("tabs.approvals"));
  await sales.getCard("Pooja Chavan").waitFor();
  await captureScreen(page, "sales-approvals");
  await sales.openSale("Pooja Chavan");
  await captureScreen(page, "sales-review");
  await page.getByRole("button", { name: t("sale.viewLead") }).scrollIntoViewIfNeeded();
  await captureScreen(page, "sales-review-end");
  await pressButton(page, t("common.approve"));
  await captureScreen(page, "sales-review-approve");
  await pressButton(page, t("common.cancel"));
  await pressButton(page, t("common.reject"));
  await pressButton(page.getByRole("dialog"), t("common.reject"));
  await captureScreen(page, "sales-review-reject");
  await pressButton(page, t("common.close"));
  await disconnectNetwork(page);
  await captureScreen(page, "sales-review-offline");
  await pressButton(page, t("common.back"));
  await captureScreen(page, "sales-approvals-offline");
});

test("points and a reversed sale", async ({ openApp, t, captureScreen }) => {
  const page = await openApp(await getSeededUser("expert"));
  const sales = createSaleActions(page, t);
  await openTab(page, t("tabs.points"));
  await sales.getCard("×").first().waitFor();
  await captureScreen(page, "sales-points");
  await sales.openSale("Nitin More");
  await captureScreen(page, "sales-detail-reversed");
  await pressButton(page, t("common.back"));
  await disconnectNetwork(page);
  await captureScreen(page, "sales-points-offline");
});

test("reversal of a sale with long values", async ({ openApp, programme, t, captureScreen }) => {
  const customerName = `Sri Venkateswara Roadways and Logistics Private Limited ${programme.suffix}`;
  const lead = await programme.createLead({ customerName });
  const sale = await programme.createSale(lead.id, { quantity: 10, amount: 1225000.5 });
  await programme.leader.api.post(`/sales/${sale.id}/review`, { decision: "approve" });
  const page = await openApp(programme.admin);
  await pressButton(page, t("dashboard.title"));
  await page.getByRole("button", { name: t("points.balanceTitles.admin") }).click();
  await captureScreen(page, "sales-points-admin");
  await createSaleActions(page, t).openSale(customerName);
  await captureScreen(page, "sales-detail-approved");
  await pressButton(page, t("reversal.action"));
  await captureScreen(page, "sales-reversal");
});

test("sale detail while loading", async ({ openApp, programme, t, captureScreen }) => {
  const sale = await programme.createSale((await programme.createLead()).id);
  const page = await openApp(programme.dealer);
  await forceRequestState(page, `/sales/${sale.id}`, "loading");
  await openTab(page, t("tabs.sales"));
  await page.getByRole("radio", { name: t("saleStatuses.approved"), exact: true }).click();
  await captureScreen(page, "sales-list-no-matches");
  await pressButton(page, t("common.clearFilters"));
  await createSaleActions(page, t).getCard().click();
  await captureScreen(page, "sales-detail-loading");
});

const LISTS = [
  { name: "list", user: "dealer", tab: "tabs.sales", pathname: "/sales" },
  { name: "approvals", user: "leader", tab: "tabs.approvals", pathname: "/sales" },
  { name: "points", user: "expert", tab: "tabs.points", pathname: "/points" },
] as const;

for (const { name, user, tab, pathname } of LISTS) {
  test(`${name} without data`, async ({ openApp, programme, t, captureScreen }, { project }) => {
    const page = await openApp(null);
    // The empty response comes last, because the app caches it.
    for (const state of ["loading", "error", "empty"] as const) {
      if (state === "empty") await page.unrouteAll();
      else await forceRequestState(page, pathname, state);
      await page.goto(`/?login=${programme[user].phone.slice(-10)}&language=${project.name}`);
      await openTab(page, t(tab));
      await captureScreen(page, `sales-${name}-${state}`);
    }
  });
}
