import { setImmediate as waitForMicrotasks } from "node:timers/promises";

import fc from "fast-check";

import { MAX_BACKOFF_MS, SERVER_ERROR, TestPhone } from "../../dev/testing/TestPhone";
import { completeSignIn } from "../store/sessionThunks";

const WRITE_ROUTES = ["POST /media", "POST /leads", "POST /leads/{id}/followups", "POST /sales"];

const stepArbitrary = fc.record({
  type: fc.constantFrom("lead", "followUp", "sale", "toggleNetwork", "restart", "advanceTime"),
  leadIndex: fc.nat(),
  /** How far the processor gets before the next step, which can thus interrupt any request. */
  microtaskCount: fc.nat(80),
});

/** The outcome of each write request in turn. The requests after them succeed. */
const failuresArbitrary = fc.array(
  fc.constantFrom(null, "lost_response", "network_error", "captive_portal", SERVER_ERROR),
  { maxLength: 12, size: "max" },
);

/** Returns, per lead, the IDs of its saved records in the order of saving. */
async function runSchedule(phone, steps) {
  const savedIdsByLead = [];
  for (const { type, leadIndex, microtaskCount } of steps) {
    const ids = savedIdsByLead[leadIndex % savedIdsByLead.length];
    if (type === "lead" || !ids) savedIdsByLead.push([await phone.saveLead()]);
    else if (type === "followUp") ids.push(await phone.saveFollowUp(ids[0]));
    else if (type === "sale") ids.push(await phone.saveSale(ids[0], { photosPerTyre: 1 }));
    else if (type === "toggleNetwork") phone.setOnline(!phone.services.connectivity.isOnline);
    else if (type === "restart") await phone.restartApp();
    else jest.advanceTimersByTime(2_000);
    for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
  }
  return savedIdsByLead;
}

async function drainOutbox(phone, maxRetryCount) {
  phone.setOnline(true);
  await waitForMicrotasks();
  for (let index = 0; index <= maxRetryCount && phone.entries.length > 0; index += 1) {
    jest.advanceTimersByTime(MAX_BACKOFF_MS);
    await waitForMicrotasks();
  }
}

it("loses, duplicates and reorders no record in 1,000 random schedules", async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 2, maxLength: 12, size: "max" });
  const property = fc.asyncProperty(stepsArbitrary, failuresArbitrary, async (steps, failures) => {
    const phone = new TestPhone();
    await phone.runtime.start();
    await phone.store.dispatch(completeSignIn(phone.api.signIn()));
    const remainingFailures = [...failures];
    WRITE_ROUTES.forEach((route) => phone.api.setError(route, () => remainingFailures.shift()));

    const savedIdsByLead = await runSchedule(phone, steps);
    await drainOutbox(phone, failures.length);

    const { createdIds } = phone;
    expect(phone.entries).toEqual([]);
    expect(createdIds).toHaveLength(savedIdsByLead.flat().length);
    for (const savedIds of savedIdsByLead) {
      expect(createdIds.filter((id) => savedIds.includes(id))).toEqual(savedIds);
    }
  });

  await fc.assert(
    property.afterEach(() => jest.clearAllTimers()),
    { numRuns: 1000, seed: 20270108 },
  );
}, 300_000);
