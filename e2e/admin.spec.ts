import { getTextField, getVisibleText, openTab, pressButton } from "./support/actions";
import { openListItem, selectFieldOption } from "./support/admin";
import { disconnectNetwork, reconnectNetwork } from "./support/device";
import { expect, test } from "./support/fixtures";

test("a deactivated team leader's experts move to the successor", async ({
  openApp,
  programme,
}) => {
  const successor = await programme.createUser({ name: "Arjun Nair", role: "team_leader" });
  const page = await openApp(programme.admin);
  await openTab(page, "Users");
  await openListItem(page, programme.leader.name);

  await pressButton(page, "Deactivate");
  await selectFieldOption(page, "Team leader who takes over", successor.name);
  await pressButton(page.getByRole("dialog"), "Deactivate");

  await expect(
    page.getByRole("button", { name: new RegExp(`^${programme.leader.name}`) }),
  ).toContainText("Inactive");
  expect((await programme.expert.api.get("/me")).teamLeaderId).toBe(successor.id);
});

test("a confirmed role change leaves the form without asking to discard it", async ({
  openApp,
  programme,
}) => {
  const page = await openApp(programme.admin);
  await openTab(page, "Users");
  await openListItem(page, programme.secondDealer.name);

  await page.getByRole("radio", { name: "Team leader" }).click();
  await pressButton(page, "Save");
  await pressButton(page, "Confirm");

  const card = page.getByRole("button", { name: new RegExp(`^${programme.secondDealer.name}`) });
  await expect(card).toContainText("Team leader");
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a duplicate phone number is an error on its field", async ({ openApp, programme }) => {
  const page = await openApp(programme.admin);
  await openTab(page, "Users");
  await pressButton(page, "Add user");
  await page.getByRole("radio", { name: "Dealer" }).click();
  await getTextField(page, "Name").fill("Om Tyres");
  await getTextField(page, "Mobile number").fill(programme.dealer.phone);

  await pressButton(page, "Save");

  await expect(page.getByRole("alert")).toContainText("Another user already has this number.");
});

test("an unmapped dealer leaves the team leader's list", async ({ openApp, programme }) => {
  const page = await openApp(programme.admin);
  await openTab(page, "Mapping");
  await openListItem(page, programme.leader.name);

  await pressButton(page, `Unmap ${programme.secondDealer.name}`);
  await pressButton(page, "Unmap");

  await expect(getVisibleText(page, programme.secondDealer.name)).toHaveCount(0);
  expect((await programme.leader.api.get("/team/dealers")).items).toMatchObject([
    { id: programme.dealer.id },
  ]);
});

test("a new points rate appears in the change history", async ({ openApp, programme }) => {
  const page = await openApp(programme.admin);
  await openTab(page, "Settings");
  await openListItem(page, programme.territory.name);
  await getTextField(page, "Points per tyre").fill("75");
  await pressButton(page, "Save");

  await openListItem(page, programme.territory.name);
  await pressButton(page, "Change history");

  const newestEvent = getVisibleText(page, `${programme.territory.name} · Points per tyre`).first();
  await expect(newestEvent.locator("..")).toContainText(/50\D+75/);
});

test("another admin's decision replaces the open review", async ({ openApp, programme }) => {
  const { shopName, registrationId } = await programme.createRegistration();
  const page = await openApp(programme.admin);
  await openListItem(page, shopName);
  await page.getByRole("button", { name: "Approve" }).waitFor();

  await programme.admin.api.post(`/admin/registrations/${registrationId}/review`, {
    decision: "reject",
    reason: "Not a tyre workshop",
  });

  await expect(getVisibleText(page, "Not a tyre workshop")).toBeVisible();
  await expect(page.getByRole("button", { name: "Approve" })).toHaveCount(0);
});

test("a tab opened offline loads when the connection returns", async ({ openApp, programme }) => {
  const page = await openApp(programme.admin);
  await disconnectNetwork(page);
  await openTab(page, "Users");
  await page.getByRole("searchbox").fill(programme.leader.name);
  await page.getByRole("heading", { name: "Needs connection" }).waitFor();

  await reconnectNetwork(page);

  await expect(getVisibleText(page, programme.leader.name)).toBeVisible();
});
