import { foregroundChanged } from "../store/connectivitySlice";
import { createSignedInPhone, MAX_BACKOFF_MS, runTimers } from "../testing/TestPhone";
import { liveEventReceived } from "./liveUpdates";

function countDashboardRequests({ api }) {
  return api.getRequests("GET /dashboard").length;
}

function getOpenLeadCount({ state }) {
  return state.summaryCache.dashboard.leads.open;
}

it("sends the token in the first message and not in the URL", async () => {
  const { api, state } = await createSignedInPhone();

  expect(api.sockets).toMatchObject([
    { url: "wss://api.test/live", sentMessages: [{ token: state.session.token }] },
  ]);
});

it("refetches once for a burst of events", async () => {
  const phone = await createSignedInPhone();
  const requestCount = countDashboardRequests(phone);

  for (let index = 0; index < 30; index += 1)
    phone.api.publishEvent("lead_changed", [phone.api.addLead().id]);
  await runTimers();

  expect(countDashboardRequests(phone)).toBe(requestCount + 1);
  expect(getOpenLeadCount(phone)).toBe(30);
});

it("keeps refetching, at a limited rate, during an unbroken stream of events", async () => {
  const phone = await createSignedInPhone();
  const requestCount = countDashboardRequests(phone);

  for (let index = 0; index < 60; index += 1) {
    phone.api.publishEvent("sale_changed");
    await runTimers(100);
  }

  expect(countDashboardRequests(phone)).toBe(requestCount + 4);
});

it("makes no request for a heartbeat or an unknown event type", async () => {
  const phone = await createSignedInPhone();
  const requestCount = countDashboardRequests(phone);

  phone.api.publishEvent("heartbeat");
  phone.api.publishEvent("future_event");
  await runTimers();

  expect(countDashboardRequests(phone)).toBe(requestCount);
});

it("repeats a failed refetch at the next heartbeat", async () => {
  const phone = await createSignedInPhone();
  phone.api.setError("GET /dashboard", "network_error");
  phone.api.publishEvent("lead_changed", [phone.api.addLead().id]);
  await runTimers();

  phone.api.setError("GET /dashboard", null);
  phone.api.publishEvent("heartbeat");
  await runTimers();

  expect(getOpenLeadCount(phone)).toBe(1);
});

it("passes each event to subscribers at once", async () => {
  const { api, runtime } = await createSignedInPhone();
  const events = [];
  runtime.startListening({
    actionCreator: liveEventReceived,
    effect: ({ payload }) => void events.push(payload),
  });

  api.publishEvent("notification_pending", ["notification-1"]);

  expect(events).toEqual([{ type: "notification_pending", ids: ["notification-1"] }]);
});

describe("reconnection", () => {
  it("backs off while the server is down", async () => {
    const { api } = await createSignedInPhone();
    api.setError("GET /live", "network_error");

    api.sockets[0].close(1006);
    await runTimers(MAX_BACKOFF_MS);

    expect(api.sockets.length).toBeGreaterThan(4);
    expect(api.sockets.length).toBeLessThan(9);
  });

  it("refetches what changed while the socket was closed", async () => {
    const phone = await createSignedInPhone();

    phone.api.sockets[0].close(1006);
    phone.api.addLead();
    await runTimers();

    expect(getOpenLeadCount(phone)).toBe(1);
    expect(phone.state.leadCache.leads).toHaveLength(1);
  });

  it("replaces a socket that receives no heartbeat", async () => {
    const { api } = await createSignedInPhone();

    await runTimers(60_000);

    expect(api.sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
  });

  it.each([
    ["offline", (phone) => phone.setOnline(false)],
    ["after sign-out", (phone) => phone.signOut()],
  ])("stops %s", async (_name, disconnectPhone) => {
    const phone = await createSignedInPhone();

    await disconnectPhone(phone);
    await runTimers(5 * MAX_BACKOFF_MS);

    expect(phone.api.sockets).toMatchObject([{ isClosed: true }]);
  });
});

it("refetches on return to the foreground when the network blocks WebSockets", async () => {
  const phone = await createSignedInPhone();
  phone.api.setError("GET /live", "network_error");
  phone.store.dispatch(foregroundChanged(false));
  phone.api.addLead();

  phone.store.dispatch(foregroundChanged(true));
  await runTimers();

  expect(getOpenLeadCount(phone)).toBe(1);
});

it("ends the session when deactivation closes the socket", async () => {
  const phone = await createSignedInPhone();
  phone.api.database.accounts.get("expert-1").status = "inactive";

  phone.api.sockets[0].close(4401);
  await runTimers(0);

  expect(phone.state.session.phase).toBe("disabled");
});
