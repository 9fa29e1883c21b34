import type { Page } from "@playwright/test";

import { getTextField, getVisibleText, openTab, pressButton, takePhoto } from "./support/actions";
import { returnToApp } from "./support/device";
import { expect, test } from "./support/fixtures";
import { chooseRadio, getLeadCard } from "./support/leadForm";

const CUSTOMER_NAME = "Anita Deshmukh";

async function openLead(page: Page, tabName = "Leads") {
  await openTab(page, tabName);
  await getLeadCard(page, CUSTOMER_NAME).click();
}

async function chooseMenuAction(page: Page, name: string) {
  await pressButton(page, "More actions");
  await pressButton(page, name);
}

test("acceptance check 7: Allot lists only the 2 dealers mapped to the team leader", async ({
  openApp,
  programme,
}) => {
  await programme.createUser({ name: "Unmapped Tyres", role: "dealer" });
  await programme.createLead();
  const page = await openApp(programme.leader);
  await openLead(page, "Hot leads");

  await pressButton(page, "Reallot");

  await expect(page.getByRole("dialog").getByRole("radio")).toHaveText([
    new RegExp(`${programme.secondDealer.name}0 open leads`),
    new RegExp(`${programme.dealer.name}Current · 1 open lead`),
  ]);
});

test("allotting a lead from the list empties the queue that needs a dealer", async ({
  openApp,
  programme,
}) => {
  const { admin, territory, secondDealer } = programme;
  await admin.api.patch(`/admin/territories/${territory.id}`, { defaultDealerId: null });
  const lead = await programme.createLead({ category: "cold" });
  const page = await openApp(programme.leader);
  await openTab(page, "Hot leads");
  await chooseRadio(page, "Needs a dealer · 1");

  await pressButton(page, "Allot");
  await chooseRadio(page, new RegExp(secondDealer.name));
  await pressButton(page, `Allot to ${secondDealer.name}`);

  await expect(getVisibleText(page, "Every lead has a dealer")).toBeVisible();
  expect((await secondDealer.api.get(`/leads/${lead.id}`)).status).toBe("allotted");
});

test("a dealer's open lead closes when it is reallotted", async ({ openApp, programme }) => {
  const lead = await programme.createLead();
  const page = await openApp(programme.dealer);
  await openLead(page, "Allotted leads");
  await expect(getVisibleText(page, "Lead created")).toBeVisible();

  await programme.leader.api.post(`/leads/${lead.id}/allotment`, {
    dealerId: programme.secondDealer.id,
  });

  await expect(getVisibleText(page, "Not available")).toBeVisible();
  await expect(getVisibleText(page, CUSTOMER_NAME)).toBeHidden();
});

test("a follow-up logged on return from a call moves the lead to In progress", async ({
  openApp,
  programme,
}) => {
  await programme.createLead();
  const page = await openApp(programme.dealer);
  await openLead(page, "Allotted leads");

  await pressButton(page, `Call ${CUSTOMER_NAME}`);
  await returnToApp(page);
  await pressButton(page, "Will visit the shop");
  await chooseRadio(page, "Tomorrow");
  await pressButton(page, "Save follow-up");

  await expect(getVisibleText(page, "In progress")).toBeVisible();
  await expect(getVisibleText(page, "Will visit the shop")).toBeVisible();
  await expect(getVisibleText(page, "Tomorrow, reminder at 9:00 am")).toBeVisible();
});

test("an edit keeps a field that someone else changed meanwhile", async ({
  openApp,
  programme,
}) => {
  const lead = await programme.createLead();
  const page = await openApp(programme.expert);
  await openLead(page);
  await chooseMenuAction(page, "Edit lead");
  await getTextField(page, "Name").fill("Anita Joshi");
  await programme.leader.api.patch(`/leads/${lead.id}`, { makeModel: "Dzire" });

  await pressButton(page, "Save lead");

  await expect(page.getByRole("heading", { name: "Anita Joshi" })).toBeVisible();
  await expect(getVisibleText(page, "Dzire")).toBeVisible();
});

test("an edit replaces the vehicle, its tyres and its photo", async ({ openApp, programme }) => {
  const lead = await programme.createLead();
  const page = await openApp(programme.leader);
  await openLead(page, "Hot leads");
  await chooseMenuAction(page, "Edit lead");
  await chooseRadio(page, "Truck");
  await takePhoto(page, "Retake");
  await pressButton(page, "Mark the rest good");

  await pressButton(page, "Save lead");

  await expect(page.getByRole("img", { name: "Axle 2 left outer, Good" })).toBeVisible();
  const { vehiclePhotoUrl } = await programme.leader.api.get(`/leads/${lead.id}`);
  expect(vehiclePhotoUrl).not.toBe(lead.vehiclePhotoUrl);
});

test("a lead changed to Hot appears in the leader's Hot leads", async ({ openApp, programme }) => {
  await programme.createLead({ category: "warm" });
  const leaderPage = await openApp(programme.leader);
  await openTab(leaderPage, "Hot leads");
  await expect(getVisibleText(leaderPage, "No hot leads now")).toBeVisible();
  const expertPage = await openApp(programme.expert);
  await openLead(expertPage);

  await chooseMenuAction(expertPage, "Change interest");
  await chooseRadio(expertPage, "Hot");
  await pressButton(expertPage, "Save");

  await expect(getLeadCard(leaderPage, CUSTOMER_NAME)).toContainText("No follow-up yet");
});

test("a team leader closes a lead as lost and reopens it", async ({ openApp, programme }) => {
  await programme.createLead();
  const page = await openApp(programme.leader);
  await openLead(page, "Hot leads");

  await chooseMenuAction(page, "Close as lost");
  await chooseRadio(page, "Bought elsewhere");
  await pressButton(page.getByRole("dialog", { name: "Close as lost" }), "Close as lost");
  await expect(getVisibleText(page, "Lost")).toBeVisible();
  await pressButton(page, "Reopen lead");

  await expect(getVisibleText(page, "Allotted")).toBeVisible();
});

test("search finds a lead by a vehicle number typed with spaces", async ({
  openApp,
  programme,
}) => {
  await programme.createLead();
  await programme.createLead({ customerName: "Gurpreet Singh", regNumber: "PB10CX7781" });
  const page = await openApp(programme.expert);
  await openTab(page, "Leads");
  await expect(getLeadCard(page, CUSTOMER_NAME)).toBeVisible();

  await page.getByRole("searchbox").fill("pb 10 cx");

  await expect(getLeadCard(page, CUSTOMER_NAME)).toBeHidden();
  await expect(getLeadCard(page, "Gurpreet Singh")).toBeVisible();
});
