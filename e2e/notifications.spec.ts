import type { Page } from "@playwright/test";

import { addDays, getToday } from "../src/utils/dates";
import { getVisibleText, pressButton } from "./support/actions";
import { closeApp, disconnectNetwork, getDeviceValue, setDeviceState } from "./support/device";
import { expect, test } from "./support/fixtures";
import type { Programme } from "./support/programme";

async function expectShownTitles(page: Page, expectedTitles: string[]) {
  await expect
    .poll(async () => (await getDeviceValue(page, "shownNotifications")).map(({ title }) => title))
    .toEqual(expectedTitles);
}

async function expectScheduledCount(page: Page, expectedCount: number) {
  await expect
    .poll(() => getDeviceValue(page, "scheduledNotifications"))
    .toHaveLength(expectedCount);
}

function approveRegistration({ admin, territory, leader }: Programme, registrationId: string) {
  return admin.api.post(`/admin/registrations/${registrationId}/review`, {
    decision: "approve",
    territoryId: territory.id,
    teamLeaderId: leader.id,
  });
}

test.describe("acceptance check 3: registration approval", () => {
  test("an open app receives a push and shows Home", async ({ openApp, programme }) => {
    const expert = await programme.createRegistration();
    const page = await openApp(expert);
    await expect(getVisibleText(page, "Awaiting approval")).toBeVisible();

    await approveRegistration(programme, expert.registrationId);

    await expectShownTitles(page, ["Your shop is approved"]);
    await expect(page.getByRole("tab", { name: "Home", selected: true })).toBeVisible();
  });

  test("a closed app receives the push and shows Home on next open", async ({
    openApp,
    programme,
  }) => {
    const expert = await programme.createRegistration();
    const page = await openApp(expert);
    await closeApp(page);

    await approveRegistration(programme, expert.registrationId);
    await page.goto("/");

    await expectShownTitles(page, ["Your shop is approved"]);
    await expect(page.getByRole("tab", { name: "Home", selected: true })).toBeVisible();
  });
});

test("the app acknowledges a push, so the server stops retrying", async ({
  openApp,
  programme,
}) => {
  await programme.createLead();

  await openApp(programme.dealer);

  await expect
    .poll(async () => (await programme.dealer.api.get("/notifications?isAcknowledged=true")).items)
    .toHaveLength(1);
});

test("a tap on an allotment push opens the lead and marks it read", async ({
  openApp,
  programme,
}) => {
  const page = await openApp(programme.dealer, { device: { areBannersEnabled: true } });
  await programme.createLead({ customerName: "Farida Khan" });

  await pressButton(page, /New lead for you/);

  await expect(getVisibleText(page, "Farida Khan")).toBeVisible();
  await pressButton(page, "Back");
  await expect(page.getByRole("button", { name: "Notifications", exact: true })).toBeVisible();
});

test("a tap opens the lead from a cold start", async ({ openApp, programme }) => {
  const lead = await programme.createLead({ customerName: "Farida Khan" });
  const page = await openApp(programme.expert);
  await closeApp(page);
  await setDeviceState(page, {
    tappedTarget: { notificationId: null, leadId: lead.id, saleId: null },
  });

  await page.goto("/");

  await expect(getVisibleText(page, "Farida Khan")).toBeVisible();
});

test("a reminder fires offline at 9:00 on its due date", async ({ openApp, programme }) => {
  const nextDate = addDays(getToday(), 1);
  await programme.createFollowUp((await programme.createLead()).id, { nextDate });
  const page = await openApp(programme.expert);
  await expectScheduledCount(page, 1);
  await disconnectNetwork(page);

  await page.clock.setFixedTime(`${nextDate}T09:00:00+05:30`);

  await expectShownTitles(page, ["Follow-up due"]);
});

test("a reminder is cancelled when another user closes the lead", async ({
  openApp,
  programme,
}) => {
  const lead = await programme.createLead();
  await programme.createFollowUp(lead.id, { nextDate: addDays(getToday(), 1) });
  const page = await openApp(programme.expert);
  await expectScheduledCount(page, 1);

  await programme.dealer.api.post(`/leads/${lead.id}/closure`, { reason: "Bought elsewhere" });

  await expectScheduledCount(page, 0);
});
