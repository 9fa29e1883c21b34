import { buildNotification, setNotifications } from "../../dev/testing/notificationFactory";
import { createSignedInPhone, runTimers, type TestPhone } from "../../dev/testing/TestPhone";
import { applyLanguage } from "../i18n/i18n";
import { defineBackgroundSync } from "./backgroundSync";

let phone: TestPhone;

function runBackgroundTask() {
  defineBackgroundSync(phone.runtime, phone.services);
  return phone.services.backgroundTask.runTask();
}

beforeEach(async () => {
  applyLanguage("en");
  phone = await createSignedInPhone({ isOnline: false });
});

it("sends the outbox of an app that is not running", async () => {
  const leadId = await phone.saveLead();
  phone.killApp();
  phone.setOnline(true);

  await runBackgroundTask();

  expect(phone.createdIds).toEqual([leadId]);
});

it("shows the notifications of an app that is not running", async () => {
  phone.killApp();
  phone.setOnline(true);
  setNotifications(phone.api, [buildNotification()]);

  await runBackgroundTask();

  expect(phone.services.notifications.shown).toHaveLength(1);
});

it("uses a connection that returned while the app was suspended", async () => {
  const leadId = await phone.saveLead();
  phone.services.connectivity.isOnline = true;

  await runBackgroundTask();

  expect(phone.createdIds).toEqual([leadId]);
});

it("sends an entry once when the foreground processor is already sending it", async () => {
  await phone.saveLead();
  phone.setOnline(true);

  await runBackgroundTask();
  await runTimers();

  expect(phone.api.getRequests("POST /media")).toHaveLength(1);
  expect(phone.api.getRequests("POST /leads")).toHaveLength(1);
});

it("is registered only while a user is signed in", async () => {
  expect(phone.services.backgroundTask.isEnabled).toBe(true);

  await phone.signOut();

  expect(phone.services.backgroundTask.isEnabled).toBe(false);
});
