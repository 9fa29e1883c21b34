import {
  createSignedInPhone,
  MAX_BACKOFF_MS,
  runTimers,
  TestPhone,
} from "../../dev/testing/TestPhone";
import { generatedApi } from "../api/generated";
import { foregroundChanged } from "../store/connectivitySlice";
import { selectIsServerUnreachable } from "../store/summaryCacheSlice";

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

describe.each([
  ["admin", "getDashboard", "GET /dashboard"],
  ["team_leader", "listTeamExperts", "GET /team/experts"],
])("the %s's query %s", (role, endpointName, route) => {
  async function subscribeToQuery() {
    const phone = new TestPhone();
    await phone.signIn({ role });
    await phone.store.dispatch(generatedApi.endpoints[endpointName].initiate({}));
    return phone;
  }

  /** Publishes an event every 2 s, and returns the number of requests that they cause. */
  async function countRefetches({ api }, eventCount, type = "lead_changed") {
    const requestCount = api.getRequests(route).length;
    for (let index = 0; index < eventCount; index += 1) {
      api.publishEvent(type);
      await runTimers(2_000);
    }
    return api.getRequests(route).length - requestCount;
  }

  it("is refetched after each of a few events", async () => {
    expect(await countRefetches(await subscribeToQuery(), 10)).toBe(10);
  });

  it("is refetched twice a minute during a lasting stream of events", async () => {
    const phone = await subscribeToQuery();
    await countRefetches(phone, 20);

    expect(await countRefetches(phone, 60)).toBe(4);
  });

  it("is refetched at once for a resync during that stream", async () => {
    const phone = await subscribeToQuery();
    await countRefetches(phone, 20);

    expect(await countRefetches(phone, 1, "resync")).toBe(1);
  });
});

it("keeps reporting an unreachable server while the next request is pending", async () => {
  const phone = await createSignedInPhone();
  phone.api.setError("GET /dashboard", "network_error");
  phone.api.publishEvent("resync");
  await runTimers();

  phone.api.setError("GET /dashboard", "no_response");
  phone.api.publishEvent("resync");
  await runTimers();

  expect(selectIsServerUnreachable(phone.state)).toBe(true);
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

it("refetches once on return to the foreground when the socket takes 2 s to open", async () => {
  const phone = await createSignedInPhone();
  const requestCount = countDashboardRequests(phone);
  phone.api.socketHandshakeMs = 2_000;
  phone.store.dispatch(foregroundChanged(false));

  phone.store.dispatch(foregroundChanged(true));
  await runTimers(20_000);

  expect(countDashboardRequests(phone)).toBe(requestCount + 1);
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
