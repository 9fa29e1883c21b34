import { renderDataHook, runAction } from "../../../dev/testing/renderDataHook";
import { createSignedInPhone, SERVER_ERROR, TestPhone } from "../../../dev/testing/TestPhone";
import { useLeadList } from "./useLeadList";

/** The last of the 30 leads is not on the server's first page. */
async function createPhoneWithTwoPages() {
  const phone = new TestPhone();
  for (let index = 0; index < 29; index += 1) phone.api.addLead();
  phone.api.addLead({ customerName: "Gurpreet Singh" });
  await phone.signIn();
  return phone;
}

it("appends the next page", async () => {
  const { result } = await renderDataHook(await createPhoneWithTwoPages(), () => useLeadList({}));
  expect(result.current.data).toHaveLength(20);

  await runAction(result.current.fetchNextPage);

  expect(result.current.data).toHaveLength(30);
});

it("gives only changed and new rows a new identity after a live event", async () => {
  const phone = await createPhoneWithTwoPages();
  const { result } = await renderDataHook(phone, () => useLeadList({}));
  await runAction(result.current.fetchNextPage);
  const previousRows = result.current.data;
  const newLead = phone.api.addLead({ createdAt: "2026-07-01T00:00:00Z" });
  const changedLead = phone.api.addLead({ id: previousRows[25].id, category: "cold" });

  await runAction(() => phone.api.publishEvent("lead_changed", [newLead.id, changedLead.id]));

  const newRows = result.current.data.filter((row) => !previousRows.includes(row));
  expect(newRows.map(({ id }) => id)).toEqual([newLead.id, changedLead.id]);
});

it("repeats its failed refetch at the next heartbeat", async () => {
  const phone = await createSignedInPhone();
  const { result } = await renderDataHook(phone, () => useLeadList({ isClosed: true }));
  const lead = phone.api.addLead({ status: "won" });
  phone.api.setError("GET /leads", "network_error");
  await runAction(() => phone.api.publishEvent("lead_changed", [lead.id]));

  phone.api.setError("GET /leads", null);
  await runAction(() => phone.api.publishEvent("heartbeat"));

  expect(result.current.data).toMatchObject([{ id: lead.id }]);
});

it.each([
  ["offline", (phone) => phone.setOnline(false)],
  ["while the server fails", (phone) => phone.api.setError("*", SERVER_ERROR)],
  ["while the server does not answer", (phone) => phone.api.setError("*", "no_response")],
])("searches all cached leads %s", async (_name, disconnectPhone) => {
  const phone = await createPhoneWithTwoPages();
  disconnectPhone(phone);
  await phone.restartApp();

  const { result } = await renderDataHook(phone, () => useLeadList({ search: "gurpreet" }));

  expect(result.current.data).toMatchObject([{ customerName: "Gurpreet Singh" }]);
});

it("reports no matches offline for open leads", async () => {
  const phone = await createSignedInPhone({ isOnline: false });

  const { result } = await renderDataHook(phone, () => useLeadList({ isClosed: false }));

  expect(result.current.data).toEqual([]);
});

it("needs a connection for closed leads", async () => {
  const phone = await createSignedInPhone({ isOnline: false });

  const { result } = await renderDataHook(phone, () => useLeadList({ isClosed: true }));

  expect(result.current).toMatchObject({ data: undefined, error: { code: "network_error" } });
});

it("lists unsynced leads first, whatever the device's clock reads", async () => {
  const phone = await createPhoneWithTwoPages();
  phone.setOnline(false);
  const firstId = await phone.saveLead();
  jest.setSystemTime(new Date("1970-01-02"));
  const secondId = await phone.saveLead();

  const { result } = await renderDataHook(phone, () => useLeadList({}));

  expect(result.current.data.slice(0, 2)).toMatchObject([{ id: secondId }, { id: firstId }]);
});
