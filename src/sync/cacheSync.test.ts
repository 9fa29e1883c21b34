import { setImmediate as waitForMicrotasks } from "node:timers/promises";

import { runTimers, TestPhone } from "../../dev/testing/TestPhone";

async function createPhoneWithLeads(leadCount) {
  const phone = new TestPhone();
  const leads = Array.from({ length: leadCount }, () => phone.api.addLead());
  await phone.signIn();
  return { phone, leads };
}

function getRequestedIds({ api }) {
  return api.getRequests("GET /leads/details").map(({ query }) => query.id);
}

it("restores 500 leads with details, the dashboard and the ledger on an offline start", async () => {
  const { phone, leads } = await createPhoneWithLeads(500);
  phone.setOnline(false);

  await phone.restartApp();
  await runTimers();

  expect(phone.state.leadCache.leads).toEqual(leads);
  expect(phone.state.summaryCache).toMatchObject({
    dashboard: { leads: { open: 500 } },
    firstLedgerPage: { balance: 0 },
  });
});

it("fetches only the leads whose version changed", async () => {
  const { phone, leads } = await createPhoneWithLeads(3);
  phone.api.addLead({ ...leads[1], category: "cold", updatedAt: "2026-07-01T00:00:00Z" });

  await phone.restartApp();
  await runTimers();

  expect(getRequestedIds(phone).slice(1)).toEqual([[leads[1].id]]);
});

it("removes a lead that closed while the phone was offline, and keeps the photos", async () => {
  const { phone, leads } = await createPhoneWithLeads(2);
  phone.setOnline(false);
  phone.api.addLead({ ...leads[0], status: "won" });

  phone.setOnline(true);
  await runTimers();

  expect(phone.state.leadCache.leads).toEqual([leads[1]]);
  expect(phone.services.imageCache.clearCount).toBe(0);
});

it("removes a reallotted lead and the cached photos", async () => {
  const { phone, leads } = await createPhoneWithLeads(1);
  phone.api.database.leads.clear();

  phone.api.publishEvent("lead_removed", [leads[0].id]);
  await runTimers();

  expect(phone.state.leadCache.leads).toEqual([]);
  expect(phone.services.imageCache.clearCount).toBe(1);
});

it("clears the cached photos after a reallotment that happened offline", async () => {
  const { phone } = await createPhoneWithLeads(1);
  phone.setOnline(false);
  phone.api.database.leads.clear();

  phone.setOnline(true);
  await runTimers();

  expect(phone.services.imageCache.clearCount).toBe(1);
});

it("resumes an interrupted refresh after its last stored batch", async () => {
  const { phone } = await createPhoneWithLeads(0);
  for (let index = 0; index < 70; index += 1) phone.api.addLead();
  phone.api.setError("GET /leads/details", () =>
    getRequestedIds(phone).length === 2 ? "network_error" : null,
  );
  phone.api.publishEvent("resync");
  await runTimers();

  phone.api.publishEvent("heartbeat");
  await runTimers();

  expect(getRequestedIds(phone).map((ids) => ids.length)).toEqual([50, 20, 20]);
  expect(phone.state.leadCache.leads).toHaveLength(70);
});

it("keeps a confirmed follow-up when its lead cannot be refetched", async () => {
  const { phone, leads } = await createPhoneWithLeads(1);
  phone.api.setError("GET /leads/details", "network_error");

  const followUpId = await phone.saveFollowUp(leads[0].id);
  await runTimers();
  await phone.restartApp();

  expect(phone.state.leadCache.leads[0].followUps).toMatchObject([{ id: followUpId }]);
});

it("stores a confirmed lead while timers are stopped, as in Android's background", async () => {
  const { phone } = await createPhoneWithLeads(0);
  const leadId = await phone.saveLead();
  await waitForMicrotasks();
  phone.setOnline(false);

  await phone.restartApp();

  expect(phone.entries).toEqual([]);
  expect(phone.state.leadCache.leads).toMatchObject([{ id: leadId }]);
});

it("fetches the dashboard again after a role change has cleared it", async () => {
  const { phone } = await createPhoneWithLeads(0);
  const account = { ...phone.state.session.account, role: "dealer" };
  phone.api.setResponse(
    "GET /me",
    () => new Promise((resolve) => setTimeout(resolve, 500, account)),
  );
  phone.api.setError("GET /live", "network_error");

  phone.api.publishEvent("account_changed");
  await runTimers();

  expect(phone.state.session.account.role).toBe("dealer");
  expect(phone.state.summaryCache.dashboard).not.toBeNull();
});

it("clears the cached leads when the user's role changes", async () => {
  const { phone } = await createPhoneWithLeads(1);
  phone.api.database.accounts.get("expert-1").role = "admin";

  phone.api.publishEvent("account_changed");
  await runTimers();

  expect(phone.state.leadCache.leads).toEqual([]);
});
