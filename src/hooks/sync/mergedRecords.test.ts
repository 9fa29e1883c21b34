import { renderDataHook, runAction } from "../../../dev/testing/renderDataHook";
import { createSignedInPhone, TestPhone } from "../../../dev/testing/TestPhone";
import { addDays, DAY_MS, getToday } from "../../utils/dates";
import { useDashboard } from "./useDashboard";
import { useLeadDetail } from "./useLeadDetail";
import { useLeadList } from "./useLeadList";
import { useSaleDetail } from "./useSaleDetail";
import { useSaleList } from "./useSaleList";

async function queueLeadWithFollowUpAndSale() {
  const phone = await createSignedInPhone({ isOnline: false });
  const leadId = await phone.saveLead();
  await phone.saveFollowUp(leadId, { nextDate: getToday() });
  return { phone, leadId, saleId: await phone.saveSale(leadId) };
}

/** Each response describes the server's state of half a second earlier. */
function delayResponses({ api }, routes) {
  for (const route of routes) {
    const handleRoute = api.routes[route];
    api.setResponse(
      route,
      (request) => new Promise((resolve) => setTimeout(resolve, 500, handleRoute(request))),
    );
  }
}

function loseFirstResponses({ api }) {
  api.setError("*", ({ route }) =>
    route.startsWith("POST") && api.getRequests(route).length === 1 ? "lost_response" : null,
  );
}

describe.each([
  ["slow list responses", (phone) => delayResponses(phone, ["GET /leads", "GET /sales"])],
  ["lost responses", loseFirstResponses],
])("with %s, every render has exactly one", (_condition, scriptServer) => {
  it.each([
    ["lead in the list", () => useLeadList({}).data],
    ["lead in its detail", ({ leadId }) => [useLeadDetail(leadId).data]],
    ["follow-up on the lead", ({ leadId }) => useLeadDetail(leadId).data.followUps],
    ["sale on the lead", ({ leadId }) => useLeadDetail(leadId).data.sales],
    ["sale in the list", () => useSaleList({}).data],
    ["sale in its detail", ({ saleId }) => [useSaleDetail(saleId).data]],
  ])("%s while it syncs", async (_name, useRecords) => {
    const { phone, ...ids } = await queueLeadWithFollowUpAndSale();
    const { values, result } = await renderDataHook(phone, () => ({
      records: useRecords(ids),
      lists: [useLeadList({}), useSaleList({})],
    }));
    scriptServer(phone);

    await runAction(() => {
      phone.setOnline(true);
      result.current.lists.forEach(({ refetch }) => refetch());
    });
    await runAction(() => undefined);

    const renderedStates = values.map(({ records }) =>
      records.map(({ syncState }) => syncState).join(),
    );
    expect([...new Set(renderedStates)]).toEqual(["waiting", "synced"]);
  });
});

describe("useLeadDetail", () => {
  it("offers follow-up and sale only on an unsynced lead", async () => {
    const phone = await createSignedInPhone({ isOnline: false });
    const leadId = await phone.saveLead();

    const { result } = await renderDataHook(phone, () => useLeadDetail(leadId));

    expect(result.current.data.allowedActions).toEqual(["add_follow_up", "record_sale"]);
  });

  it("offers no second sale while one is queued", async () => {
    const { phone, leadId } = await queueLeadWithFollowUpAndSale();

    const { result } = await renderDataHook(phone, () => useLeadDetail(leadId));

    expect(result.current.data.allowedActions).toEqual(["add_follow_up"]);
  });

  it("drops a cached lead for which the server answers 404", async () => {
    const phone = new TestPhone();
    const lead = phone.api.addLead();
    await phone.signIn();
    phone.api.database.leads.clear();

    const { result } = await renderDataHook(phone, () => useLeadDetail(lead.id));

    expect(result.current).toMatchObject({ data: undefined, error: { status: 404 } });
  });
});

it("does not reopen an approved sale in the pending state that it was confirmed with", async () => {
  const phone = await createSignedInPhone();
  const saleId = await runAction(() => phone.saveSale(phone.api.addLead().id));
  phone.api.addSale({ id: saleId, status: "approved" });

  const { values } = await renderDataHook(phone, () => useSaleDetail(saleId).data?.status);

  expect([...new Set(values)]).toEqual([undefined, "approved"]);
});

describe("useDashboard", () => {
  async function createOfflinePhoneWithDueLead() {
    const phone = new TestPhone();
    const lead = phone.api.addLead({ nextFollowUpDate: getToday() });
    await phone.signIn();
    phone.setOnline(false);
    return { phone, lead };
  }

  it("counts each record once in every render while it syncs", async () => {
    const { phone } = await queueLeadWithFollowUpAndSale();
    const { values } = await renderDataHook(phone, useDashboard);

    await runAction(() => phone.setOnline(true));

    const counts = values.map(({ data }) =>
      [data.leads.open, data.leads.hot, data.sales.pending].join(),
    );
    expect([...new Set(counts)]).toEqual(["1,1,1"]);
  });

  it("stops counting a due follow-up that an unsynced one has moved", async () => {
    const { phone, lead } = await createOfflinePhoneWithDueLead();
    await phone.saveFollowUp(lead.id, { nextDate: addDays(getToday(), 3) });

    const { result } = await renderDataHook(phone, useDashboard);

    expect(result.current.data.followUps).toEqual({ due: 0, overdue: 0 });
  });

  it("keeps that count when the follow-up syncs and the refetch fails", async () => {
    const { phone, lead } = await createOfflinePhoneWithDueLead();
    await phone.saveFollowUp(lead.id, { nextDate: addDays(getToday(), 3) });
    const { result } = await renderDataHook(phone, useDashboard);
    phone.api.setError("GET /dashboard", "network_error");

    await runAction(() => phone.setOnline(true));

    expect(result.current.data.followUps).toEqual({ due: 0, overdue: 0 });
  });

  it.each([
    ["POST /leads", (phone) => phone.saveLead(), "2,0"],
    ["POST /sales", (phone, lead) => phone.saveSale(lead.id), "1,1"],
  ])(
    "counts a record once when its event precedes the response of %s",
    async (route, saveRecord, expectedCounts) => {
      const { phone, lead } = await createOfflinePhoneWithDueLead();
      await saveRecord(phone, lead);
      const { values } = await renderDataHook(phone, useDashboard);
      phone.api.setError(route, "lost_response");
      await runAction(() => phone.setOnline(true));

      phone.api.setError(route, null);
      await runAction(phone.runtime.drainOutbox);

      const counts = values.map(({ data }) => [data.leads.open, data.sales.pending].join());
      expect([...new Set(counts)]).toEqual([expectedCounts]);
    },
  );

  it("counts yesterday's due follow-up as overdue offline", async () => {
    const { phone } = await createOfflinePhoneWithDueLead();
    jest.setSystemTime(Date.now() + DAY_MS);

    const { result } = await renderDataHook(phone, useDashboard);

    expect(result.current.data.followUps).toEqual({ due: 0, overdue: 1 });
  });
});
