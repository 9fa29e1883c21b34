import type { Page } from "@playwright/test";

import {
  getTextField,
  getVisibleText,
  openTab,
  pressButton,
  signInThroughScreens,
  takePhoto,
} from "./support/actions";
import { openListItem, pickOption, selectFieldOption } from "./support/admin";
import { expect, test } from "./support/fixtures";
import { fillLeadForm, saveLead } from "./support/leadForm";
import { fillRegistration } from "./support/registration";

const PHONES = {
  admin: "9876500001",
  teamLeader: "9876500002",
  dealer: "9876500003",
  expert: "9876500004",
};

async function saveNewUser(page: Page, name: string, phone: string) {
  await getTextField(page, "Name").fill(name);
  await getTextField(page, "Mobile number").fill(phone);
  await selectFieldOption(page, "Territory", "Pune West");
  await pressButton(page, "Save");
}

async function completeChecklist(page: Page) {
  await pressButton(page, "Continue");
  await pressButton(page, "Add a territory");
  await getTextField(page, "Name").fill("Pune West");
  await getTextField(page, "Points per tyre").fill("50");
  await pressButton(page, "Save");

  await pressButton(page, "Add a team leader");
  await saveNewUser(page, "Kavita Rao", PHONES.teamLeader);
  await pressButton(page, "Add a dealer");
  await saveNewUser(page, "Shree Tyres", PHONES.dealer);

  await pressButton(page, "Map a dealer to a team leader");
  await pressButton(page, "Map a dealer");
  await pickOption(page, "Shree Tyres");
  await pressButton(page, "Back");

  await pressButton(page, "Choose a default dealer");
  await selectFieldOption(page, "Default dealer", "Shree Tyres");
  await pressButton(page, "Save");
}

test("an empty database becomes a programme whose first lead reaches the default dealer", async ({
  openApp,
  emptyServer,
}) => {
  test.slow();
  async function signIn(phone: string) {
    const page = await openApp(null, { device: { apiUrl: emptyServer.apiUrl } });
    await signInThroughScreens(page, phone);
    return page;
  }
  await emptyServer.runCommand("create-admin", "--phone", PHONES.admin, "--name", "Priya Nair");
  const adminPage = await signIn(PHONES.admin);
  const expertPage = await signIn(PHONES.expert);

  await test.step("the admin completes the checklist", async () => {
    await completeChecklist(adminPage);
    await expect(adminPage.getByRole("button", { name: /^Pune West/ })).toContainText(
      "Shree Tyres",
    );
    await expect(adminPage.getByRole("heading", { name: "Set up your programme" })).toHaveCount(0);
  });

  await test.step("a workshop registers and is rejected", async () => {
    await fillRegistration(expertPage);
    await pressButton(expertPage, "Submit for approval");
    await openTab(adminPage, "Registrations");
    await openListItem(adminPage, "Patil Tyre Works");
    await pressButton(adminPage, "Reject");
    await adminPage.getByRole("radio", { name: "Photo is not clear" }).click();
    await pressButton(adminPage, "Reject registration");
    await expect(getVisibleText(expertPage, "Photo is not clear")).toBeVisible();
  });

  await test.step("it resubmits and is approved", async () => {
    await pressButton(expertPage, "Edit and resubmit");
    await takePhoto(expertPage, "Retake");
    await pressButton(expertPage, "Submit for approval");
    await openListItem(adminPage, "Patil Tyre Works");
    await selectFieldOption(adminPage, "Territory", "Pune West");
    await selectFieldOption(adminPage, "Team leader", "Kavita Rao");
    await pressButton(adminPage, "Approve");
    await expect(expertPage.getByRole("tab", { name: "Home" })).toBeVisible();
  });

  await test.step("its first lead reaches the default dealer", async () => {
    const dealerPage = await signIn(PHONES.dealer);
    await openTab(dealerPage, "Allotted leads");
    await pressButton(expertPage, "New lead");
    await fillLeadForm(expertPage, { customerName: "Anita Deshmukh" });
    await saveLead(expertPage);
    await expect(getVisibleText(dealerPage, "Anita Deshmukh")).toBeVisible();
  });
});
