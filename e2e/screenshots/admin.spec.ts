import { openTab, pressButton } from "../support/actions";
import { openListItem, pickOption } from "../support/admin";
import { generatePhone } from "../support/api";
import { disconnectNetwork } from "../support/device";
import { getSeededUser } from "../support/programme";
import { forceRequestState, test } from "./fixtures";

const TABS = [
  { name: "registrations", labelKey: "tabs.registrations", pathname: "/admin/registrations" },
  { name: "users", labelKey: "tabs.users", pathname: "/admin/users" },
  { name: "mapping", labelKey: "tabs.dealerMapping", pathname: "/admin/users" },
  { name: "settings", labelKey: "tabs.settings", pathname: "/admin/territories" },
] as const;

test("admin tabs", async ({ openApp, t, captureScreen }) => {
  const page = await openApp(await getSeededUser("admin"));
  for (const { name, labelKey } of TABS) {
    await openTab(page, t(labelKey));
    await captureScreen(page, `admin-${name}`);
    await page.getByRole("searchbox").fill("zzzz");
    await page.getByRole("heading", { name: t("states.noMatchesTitle") }).waitFor();
    await captureScreen(page, `admin-${name}-no-matches`);
    await pressButton(page, t("common.clearFilters"));
  }
  await pressButton(page, t("auditLog.title"));
  await captureScreen(page, "admin-history");
  await disconnectNetwork(page);
  await captureScreen(page, "admin-history-offline");
  await pressButton(page, t("common.back"));
  for (const { name, labelKey } of TABS) {
    await openTab(page, t(labelKey));
    await captureScreen(page, `admin-${name}-offline`);
  }
});

for (const state of ["loading", "error"] as const) {
  test(`admin tabs: ${state}`, async ({ openApp, t, captureScreen }) => {
    const page = await openApp(await getSeededUser("admin"));
    for (const { pathname } of TABS) await forceRequestState(page, pathname, state);
    await forceRequestState(page, "/admin/audit-log", state);
    await page.reload();
    for (const { name, labelKey } of TABS) {
      await openTab(page, t(labelKey));
      await captureScreen(page, `admin-${name}-${state}`);
    }
    await pressButton(page, t("auditLog.title"));
    await captureScreen(page, `admin-history-${state}`);
  });

  test(`registration review: ${state}`, async ({ openApp, programme, captureScreen }) => {
    const { shopName, registrationId } = await programme.createRegistration();
    const page = await openApp(programme.admin);
    await forceRequestState(page, `/admin/registrations/${registrationId}`, state);
    await openListItem(page, shopName);
    await captureScreen(page, `admin-review-${state}`);
  });
}

test("empty database", async ({ openApp, emptyServer, t, captureScreen }) => {
  const phone = generatePhone();
  await emptyServer.runCommand("create-admin", "--phone", phone, "--name", "Priya Nair");
  const page = await openApp({ phone }, { device: { apiUrl: emptyServer.apiUrl } });
  for (const { name, labelKey } of TABS) {
    await openTab(page, t(labelKey));
    await captureScreen(page, `admin-${name}-empty`);
  }
  await pressButton(page, t("setup.steps.hasTerritory"));
  await pressButton(page, t("common.save"));
  await captureScreen(page, "admin-territory-errors");
  await page.getByRole("textbox").first().fill("Pune West");
  await page.getByRole("textbox").last().fill("50");
  await page.getByRole("button", { name: t("territories.defaultDealer") }).click();
  await captureScreen(page, "admin-picker-empty");
  await pressButton(page, t("common.close"));
  await pressButton(page, t("common.save"));
  await page.getByRole("button", { name: t("setup.steps.hasTeamLeader") }).waitFor();
  await captureScreen(page, "admin-settings-checklist");
});

test("registration review", async ({ openApp, programme, t, captureScreen }) => {
  const { shopName } = await programme.createRegistration();
  const page = await openApp(programme.admin);
  await openListItem(page, shopName);
  await captureScreen(page, "admin-review");
  await pressButton(page, t("common.approve"));
  await captureScreen(page, "admin-review-errors");
  await page.getByRole("button", { name: `${t("common.territory")}: ` }).click();
  await captureScreen(page, "admin-picker-territory");
  await pickOption(page, programme.territory.name);
  await page.getByRole("button", { name: `${t("roles.team_leader")}: ` }).click();
  await captureScreen(page, "admin-picker-team-leader");
  await pickOption(page, programme.leader.name);
  await pressButton(page, t("common.reject"));
  await page.getByRole("dialog").getByRole("radio").first().click();
  await captureScreen(page, "admin-review-reason");
  await pressButton(page, t("registrationReview.rejectTitle"));
  await page.getByRole("radio", { name: t("userStatuses.rejected") }).click();
  await openListItem(page, shopName);
  await captureScreen(page, "admin-review-rejected");
});

test("user form", async ({ openApp, programme, t, captureScreen }) => {
  await programme.createLead();
  const page = await openApp(programme.admin);
  await openTab(page, t("tabs.users"));
  await pressButton(page, t("users.role"));
  await captureScreen(page, "admin-users-filter");
  await pressButton(page, t("common.close"));
  await pressButton(page, t("users.add"));
  await captureScreen(page, "admin-user-new");
  await pressButton(page, t("common.save"));
  await captureScreen(page, "admin-user-errors");
  for (const [name, user] of Object.entries({
    leader: programme.leader,
    dealer: programme.dealer,
  })) {
    await pressButton(page, t("common.back"));
    await openListItem(page, user.name);
    await captureScreen(page, `admin-user-${name}`);
    await pressButton(page, t("users.deactivate"));
    await captureScreen(page, `admin-user-${name}-deactivate`);
    await pressButton(page, t("common.cancel"));
  }
  await captureScreen(page, "admin-user-links");
});

test("dealer mapping and territory form", async ({ openApp, programme, t, captureScreen }) => {
  const page = await openApp(programme.admin);
  await openTab(page, t("tabs.dealerMapping"));
  await openListItem(page, programme.leader.name);
  await captureScreen(page, "admin-dealers");
  for (const { name } of [programme.dealer, programme.secondDealer]) {
    await pressButton(page, t("dealerMapping.unmapDealer", { name }));
    await captureScreen(page, "admin-dealers-unmap");
    await pressButton(page, t("dealerMapping.unmap"));
    await page.getByRole("dialog").waitFor({ state: "detached" });
  }
  await captureScreen(page, "admin-dealers-empty");
  await pressButton(page, t("dealerMapping.map"));
  await captureScreen(page, "admin-picker-dealer");

  await page.reload();
  await openTab(page, t("tabs.settings"));
  await openListItem(page, programme.territory.name);
  await captureScreen(page, "admin-territory");
  await pressButton(page, t("common.back"));
  await captureScreen(page, "admin-settings-missing-mapping");
});
