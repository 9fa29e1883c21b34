import * as Notifications from "expo-notifications";

import { createNotifications } from "./notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TARGET = { notificationId: null, leadId: "lead-1", saleId: null };
const NOTIFICATION = { identifier: "lead-1:2027-01-09", title: "Title", body: "", target: TARGET };
const RESPONSE = { notification: { request: { content: { data: TARGET } } } };

beforeEach(() => jest.resetAllMocks());

it("presents a notification while the app is in the foreground", async () => {
  createNotifications();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it("shows a notification on the configured channel", async () => {
  const notifications = createNotifications();

  await notifications.configureChannel("Updates");
  await notifications.showNotification(NOTIFICATION);

  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({ channelId });
});

it("schedules a notification under its identifier", async () => {
  const date = new Date("2027-01-09T03:30:00Z");

  await createNotifications().scheduleNotification(NOTIFICATION, date);

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: NOTIFICATION.identifier,
    content: { data: TARGET },
    trigger: { type: "date", date },
  });
});

it("reports a tap while the app is running", () => {
  const listener = jest.fn();
  createNotifications().subscribeToTaps(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](RESPONSE);

  expect(listener).toHaveBeenCalledWith(TARGET);
});

it("reports the tap that launched the app once", () => {
  Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();

  createNotifications().subscribeToTaps(listener);
  createNotifications().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});
