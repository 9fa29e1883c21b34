import i18next from "i18next";

import { buildNotification, setNotifications } from "../../dev/testing/notificationFactory";
import {
  createSignedInPhone,
  runTimers,
  SERVER_ERROR,
  type TestPhone,
} from "../../dev/testing/TestPhone";
import { applyLanguage } from "../i18n/i18n";
import { foregroundChanged } from "../store/connectivitySlice";

const ACKNOWLEDGEMENT_ROUTE = "POST /notifications/acknowledgements";

let phone: TestPhone;

async function sendNotifications(...items) {
  setNotifications(phone.api, items);
  phone.api.publishEvent("notification_pending");
  await runTimers();
}

function getAcknowledgedIds() {
  return phone.api.getRequests(ACKNOWLEDGEMENT_ROUTE).flatMap(({ body }) => body.ids);
}

function getShownIds() {
  return phone.services.notifications.shown.map(({ identifier }) => identifier);
}

beforeEach(async () => {
  applyLanguage("en");
  phone = await createSignedInPhone();
});

it("shows a notification that the WebSocket announces", async () => {
  const item = buildNotification({ type: "sale_approved", saleId: "s1", params: { points: 1200 } });

  await sendNotifications(item);

  expect(phone.services.notifications.shown).toEqual([
    {
      identifier: item.id,
      title: "Sale approved",
      body: "The sale to Anita is approved. Points: 1,200",
      target: { notificationId: item.id, leadId: null, saleId: "s1" },
    },
  ]);
});

it("shows a notification in the user's language", async () => {
  applyLanguage("ta");
  i18next.addResource("ta", "translation", "notificationTypes.sale_submitted.title", "விற்பனை");

  await sendNotifications(buildNotification({ type: "sale_submitted" }));

  expect(phone.services.notifications.shown[0].title).toBe("விற்பனை");
});

it("shows a generic title for a type from a newer server", async () => {
  await sendNotifications(buildNotification({ type: "bonus_granted" }));

  expect(phone.services.notifications.shown).toMatchObject([
    { title: "Updates and reminders", body: "" },
  ]);
});

it("acknowledges without an alert when permission is denied", async () => {
  phone.services.notifications.permission.status = "blocked";
  const item = buildNotification();

  await sendNotifications(item);

  expect([getShownIds(), getAcknowledgedIds()]).toEqual([[], [item.id]]);
});

it("does not acknowledge a notification that could not be shown", async () => {
  jest.spyOn(phone.services.notifications, "showNotification").mockRejectedValue(new Error());

  await sendNotifications(buildNotification());

  expect(getAcknowledgedIds()).toEqual([]);
});

it("alerts once when the acknowledgement fails and the app restarts", async () => {
  phone.api.setError(ACKNOWLEDGEMENT_ROUTE, SERVER_ERROR);
  const item = buildNotification();
  await sendNotifications(item);

  await phone.restartApp();
  await runTimers();

  expect(getShownIds()).toEqual([item.id]);
});

it("alerts for the newest five of a backlog, newest last", async () => {
  const items = Array.from({ length: 8 }, () => buildNotification());

  await sendNotifications(...items);

  expect(getShownIds().reverse()).toEqual(items.slice(0, 5).map(({ id }) => id));
});

it("acknowledges every page of a backlog", async () => {
  const [newer, older] = [buildNotification(), buildNotification()];
  const pages = [
    { items: [newer], nextCursor: "cursor" },
    { items: [older], nextCursor: null },
  ];
  phone.api.setResponse("GET /notifications", () => pages.shift());

  await phone.runtime.syncNotifications();

  expect(getAcknowledgedIds()).toEqual([newer.id, older.id]);
});

it("fetches notifications on return to the foreground", async () => {
  const item = buildNotification();
  phone.store.dispatch(foregroundChanged(false));
  setNotifications(phone.api, [item]);

  phone.store.dispatch(foregroundChanged(true));
  await runTimers();

  expect(getShownIds()).toEqual([item.id]);
});

it("removes the user's notifications from the tray at sign-out", async () => {
  await sendNotifications(buildNotification());

  await phone.signOut();

  expect(getShownIds()).toEqual([]);
});

it("creates the Android channel", () => {
  expect(phone.services.notifications.channelName).toBe("Updates and reminders");
});

it("registers the same installation ID once for each user of the phone", async () => {
  await phone.signOut();

  await phone.signIn({ id: "second-user" });

  const [first, ...others] = phone.api.getRequests("POST /devices").map(({ body }) => body);
  expect(others).toEqual([first]);
});
