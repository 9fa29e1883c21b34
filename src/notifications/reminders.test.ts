import { buildNotification, setNotifications } from "../../dev/testing/notificationFactory";
import { createSignedInPhone, runTimers, type TestPhone } from "../../dev/testing/TestPhone";
import { applyLanguage } from "../i18n/i18n";
import { entriesRemoved } from "../store/outboxSlice";
import { addDays } from "../utils/dates";
import { notificationPermissionGranted } from "./notificationsSlice";

const DUE_DATE = "2027-01-09";
const NINE_IN_INDIA = new Date("2027-01-09T03:30:00Z");

let phone: TestPhone;
let leadId: string;

function getScheduledIdentifiers() {
  return [...phone.services.notifications.scheduled.keys()];
}

function setServerReminders(...items) {
  phone.api.setResponse("GET /reminders", { items, nextCursor: null });
}

async function receiveReminder(overrides = {}) {
  setServerReminders({ leadId, dueDate: DUE_DATE, customerName: "Anita", ...overrides });
  await phone.runtime.syncNotifications();
  await runTimers();
}

async function receiveServerCopy() {
  const params = { dueDate: DUE_DATE };
  setNotifications(phone.api, [buildNotification({ type: "follow_up_due", leadId, params })]);
  setServerReminders();
  await phone.runtime.syncNotifications();
}

async function saveFollowUpOffline(nextDate) {
  phone.setOnline(false);
  await phone.saveFollowUp(leadId, { nextDate });
  await runTimers();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2027-01-08T06:00:00Z") });
  applyLanguage("en");
  phone = await createSignedInPhone();
  leadId = phone.api.addLead().id;
});

describe("a reminder from the server", () => {
  it("is scheduled for 9:00 in India on the due date", async () => {
    await receiveReminder();

    expect(phone.services.notifications.scheduled.get(`${leadId}:${DUE_DATE}`)).toMatchObject({
      date: NINE_IN_INDIA,
      body: "Time to follow up with Anita.",
      target: { leadId },
    });
  });

  it("is not scheduled once 9:00 has passed", async () => {
    await receiveReminder({ dueDate: "2027-01-08" });

    expect(getScheduledIdentifiers()).toEqual([]);
  });

  it("stays scheduled after a restart offline", async () => {
    await receiveReminder();
    phone.setOnline(false);

    await phone.restartApp();
    await runTimers();

    expect(getScheduledIdentifiers()).toEqual([`${leadId}:${DUE_DATE}`]);
  });

  it("is rescheduled when its text changes", async () => {
    await receiveReminder();

    await receiveReminder({ customerName: "Sunita" });

    const [reminder] = phone.services.notifications.scheduled.values();
    expect(reminder.body).toBe("Time to follow up with Sunita.");
  });

  it.each(["lead_changed", "lead_removed"])("is cancelled after %s removed it", async (type) => {
    await receiveReminder();
    setServerReminders();

    phone.api.publishEvent(type, [leadId]);
    await runTimers();

    expect(getScheduledIdentifiers()).toEqual([]);
  });

  it("is cancelled at sign-out", async () => {
    await receiveReminder();

    await phone.signOut();

    expect(getScheduledIdentifiers()).toEqual([]);
  });

  it("is scheduled as soon as permission is granted", async () => {
    const { permission } = phone.services.notifications;
    permission.status = "undetermined";
    await receiveReminder();

    await permission.requestAccess();
    phone.store.dispatch(notificationPermissionGranted());
    await runTimers();

    expect(getScheduledIdentifiers()).toHaveLength(1);
  });

  it("is one of at most 60, the nearest ones", async () => {
    const reminders = Array.from({ length: 70 }, (_, index) => ({
      leadId: `lead-${index}`,
      dueDate: addDays(DUE_DATE, index),
      customerName: "Anita",
    }));
    setServerReminders(...[...reminders].reverse());

    await phone.runtime.syncNotifications();

    expect(getScheduledIdentifiers()).toEqual(
      reminders.slice(0, 60).map((reminder) => `${reminder.leadId}:${reminder.dueDate}`),
    );
  });
});

describe("an unsynced follow-up", () => {
  beforeEach(() => receiveReminder());

  it("moves the lead's reminder", async () => {
    await saveFollowUpOffline("2027-01-12");

    expect(getScheduledIdentifiers()).toEqual([`${leadId}:2027-01-12`]);
  });

  it("cancels the lead's reminder when it has no next date", async () => {
    await saveFollowUpOffline(null);

    expect(getScheduledIdentifiers()).toEqual([]);
  });

  it("restores the earlier reminder when it is discarded", async () => {
    await saveFollowUpOffline("2027-01-12");

    phone.store.dispatch(entriesRemoved([phone.entries[0].id]));
    await runTimers();

    expect(getScheduledIdentifiers()).toEqual([`${leadId}:${DUE_DATE}`]);
  });

  it("keeps its reminder when the network drops right after it syncs", async () => {
    await saveFollowUpOffline("2027-01-12");
    phone.api.setError("GET /reminders", "network_error");

    phone.setOnline(true);
    await runTimers();

    expect(phone.entries).toEqual([]);
    expect(getScheduledIdentifiers()).toEqual([`${leadId}:2027-01-12`]);
  });
});

describe("the server's copy of a due reminder", () => {
  it("does not alert after the phone's own reminder fired", async () => {
    await receiveReminder();
    phone.killApp();
    jest.setSystemTime(NINE_IN_INDIA);
    phone.services.notifications.scheduled.clear();
    await phone.runtime.start();

    await receiveServerCopy();

    expect(phone.services.notifications.shown).toEqual([]);
  });

  it("alerts when the phone never scheduled it", async () => {
    await receiveServerCopy();

    expect(phone.services.notifications.shown).toHaveLength(1);
  });

  it.each([
    ["its alarm is late", 60_000],
    ["its clock is slow", -60_000],
  ])("replaces the phone's reminder when %s", async (_cause, offsetMs) => {
    await receiveReminder();
    jest.setSystemTime(NINE_IN_INDIA.getTime() + offsetMs);

    await receiveServerCopy();

    expect(phone.services.notifications.shown).toHaveLength(1);
    expect(getScheduledIdentifiers()).toEqual([]);
  });
});
