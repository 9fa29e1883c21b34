import { addDays, getToday } from "../../src/utils/dates";
import { openTab, pressButton } from "../support/actions";
import { disconnectNetwork, returnToApp } from "../support/device";
import { chooseRadio, getLeadCard, scrollToHeading } from "../support/leadForm";
import { getSeededUser } from "../support/programme";
import { forceRequestState, test } from "./fixtures";

const CUSTOMER_NAME = "Anita Deshmukh";

test("lead list and filters", async ({ openApp, t, captureScreen }) => {
  const page = await openApp(await getSeededUser("expert"));
  await openTab(page, t("tabs.leads"));
  await page
    .getByText(/MH \d\d/)
    .first()
    .waitFor();
  await captureScreen(page, "leads-list");

  await pressButton(page, t("common.filters"));
  await page.getByRole("checkbox", { name: t("leadStatuses.won"), exact: true }).click();
  await captureScreen(page, "leads-list-filter-sheet");
  await pressButton(page, t("common.apply"));
  await captureScreen(page, "leads-list-filtered");
  await pressButton(page, t("leadList.date"));
  await captureScreen(page, "leads-list-date-sheet");
  await chooseRadio(page, t("dates.lastSevenDays"));
  await page.getByRole("searchbox").fill("Zubin");
  await page.getByText(t("states.noMatchesTitle")).waitFor();
  await captureScreen(page, "leads-list-no-matches");

  await pressButton(page, t("common.clearFilters"));
  await disconnectNetwork(page);
  await captureScreen(page, "leads-list-offline");
});

test("lead list without data", async ({ openApp, programme, t, captureScreen }) => {
  const page = await openApp(programme.expert);
  await openTab(page, t("tabs.leads"));
  await page.getByText(t("leadList.emptyTitle")).waitFor();
  await captureScreen(page, "leads-list-empty");

  await forceRequestState(page, "/leads", "loading");
  await page.getByRole("checkbox", { name: t("categories.hot"), exact: true }).click();
  await captureScreen(page, "leads-list-loading");
  await forceRequestState(page, "/leads", "error");
  await page.getByRole("checkbox", { name: t("dashboard.closed"), exact: true }).click();
  await page.getByText(t("states.errorTitle")).waitFor();
  await captureScreen(page, "leads-list-error");
});

test("hot leads and allotment", async ({ openApp, programme, t, captureScreen }) => {
  const { admin, territory, secondDealer } = programme;
  const page = await openApp(programme.leader);
  await openTab(page, t("tabs.hotLeads"));
  await page.getByText(t("leadList.noHotTitle")).waitFor();
  await captureScreen(page, "leads-hot-empty");

  await programme.createFollowUp((await programme.createLead()).id);
  await admin.api.patch(`/admin/territories/${territory.id}`, { defaultDealerId: null });
  const customerName = "Venkatanarasimha Raju Transport Company";
  await programme.createLead({ customerName, makeModel: "Mahindra Bolero Neo" });
  await getLeadCard(page, customerName).waitFor();
  await captureScreen(page, "leads-hot");

  await chooseRadio(page, new RegExp(`^${t("leadList.needsDealer")}.+1$`));
  await captureScreen(page, "leads-hot-needs-dealer");
  await pressButton(page, t("allotment.allot"));
  await chooseRadio(page, new RegExp(secondDealer.name));
  await captureScreen(page, "leads-hot-allot");
  await pressButton(page, t("allotment.confirm", { dealer: secondDealer.name }));
  await page.getByText(t("leadList.allAllottedTitle")).waitFor();
  await captureScreen(page, "leads-hot-queue-empty");

  await chooseRadio(page, t("leadList.hotOldestFirst"));
  await getLeadCard(page, customerName).click();
  await captureScreen(page, "leads-detail-leader");
});

test("lead detail and its actions", async ({ openApp, programme, t, captureScreen }) => {
  const lead = await programme.createLead({
    tyreSize: "165/80R14",
    notes: "Wants tubeless tyres.",
  });
  await programme.createFollowUp(lead.id, { nextDate: addDays(getToday(), 1) }, programme.dealer);
  const page = await openApp(programme.expert);
  await openTab(page, t("tabs.leads"));
  await getLeadCard(page, CUSTOMER_NAME).click();
  await captureScreen(page, "leads-detail");

  const sale = await programme.createSale(lead.id);
  await programme.leader.api.post(`/sales/${sale.id}/review`, {
    decision: "reject",
    reason: "Invoice not readable",
  });
  await page
    .getByText(new RegExp(`^${t("saleStatuses.rejected")}.+Invoice not readable$`))
    .waitFor();
  await scrollToHeading(page, t("common.sales"));
  await captureScreen(page, "leads-detail-timeline");
  await scrollToHeading(page, t("tyres.title"));
  await captureScreen(page, "leads-detail-tyres");

  await pressButton(page, t("leadDetail.moreActions"));
  await captureScreen(page, "leads-detail-menu");
  await pressButton(page, t("leadDetail.changeCategory"));
  await captureScreen(page, "leads-detail-category");
  await pressButton(page, t("common.cancel"));
  await pressButton(page, t("leadDetail.moreActions"));
  await pressButton(page, t("leadDetail.edit"));
  await captureScreen(page, "leads-edit");
  await pressButton(page, t("common.back"));

  await pressButton(page, t("leadDetail.moreActions"));
  await pressButton(page, t("leadDetail.closeAsLost"));
  await chooseRadio(page, t("lostReasons.price"));
  await captureScreen(page, "leads-detail-close");
  await pressButton(page, t("leadDetail.closeAsLost"));
  await page.getByRole("button", { name: t("followUp.add") }).waitFor({ state: "hidden" });
  await page.getByText(t("lostReasons.price"), { exact: true }).first().scrollIntoViewIfNeeded();
  await captureScreen(page, "leads-detail-lost");
});

for (const state of ["loading", "error"] as const) {
  test(`lead detail: ${state}`, async ({ openApp, programme, t, captureScreen }) => {
    // The offline cache holds no closed leads, so this detail depends on its request.
    const lead = await programme.createLead();
    await programme.expert.api.post(`/leads/${lead.id}/closure`, { reason: "Price too high" });
    const page = await openApp(programme.expert);
    await forceRequestState(page, `/leads/${lead.id}`, state);
    await openTab(page, t("tabs.leads"));
    await page.getByRole("checkbox", { name: t("dashboard.closed"), exact: true }).click();
    await getLeadCard(page, CUSTOMER_NAME).click();
    await captureScreen(page, `leads-detail-${state}`);
  });
}

test("follow-up after a call", async ({ openApp, programme, t, captureScreen }) => {
  await programme.createLead();
  const page = await openApp(programme.dealer);
  await openTab(page, t("tabs.allottedLeads"));
  await pressButton(page, t("common.call", { name: CUSTOMER_NAME }));
  await returnToApp(page);
  await page.getByRole("button", { name: t("followUp.otherOutcome") }).waitFor();
  await captureScreen(page, "leads-follow-up-offer");

  await pressButton(page, t("followUp.otherOutcome"));
  await pressButton(page, t("followUp.save"));
  await captureScreen(page, "leads-follow-up-invalid");
  await chooseRadio(page, t("followUpOutcomes.askedPrice"));
  await chooseRadio(page, t("followUp.inThreeDays"));
  await captureScreen(page, "leads-follow-up");
  await pressButton(page, t("followUp.chooseDate"));
  await captureScreen(page, "leads-follow-up-calendar");
});
