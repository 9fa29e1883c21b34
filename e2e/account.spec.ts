import type { Page } from "@playwright/test";

import { openTab, pressButton, signInThroughScreens } from "./support/actions";
import { expect, test } from "./support/fixtures";

async function deleteAccount(page: Page) {
  await pressButton(page, "Delete account");
  await pressButton(page, "Delete my account");
  await pressButton(page, "Delete");
  await page.getByRole("heading", { name: "Sign in" }).waitFor();
}

test("a session survives a restart of the app", async ({ openApp, programme }) => {
  const page = await openApp(null);
  await signInThroughScreens(page, programme.dealer.phone);
  await page.getByRole("heading", { name: "Sales" }).waitFor();
  await page.reload();
  await expect(page.getByRole("tab", { name: "Allotted leads" })).toBeVisible();
});

test("a deactivated user sees Account disabled", async ({ openApp, programme }) => {
  const page = await openApp(programme.expert);
  await programme.admin.api.patch(`/admin/users/${programme.expert.id}`, { status: "inactive" });
  await expect(page.getByRole("heading", { name: "Account disabled" })).toBeVisible();
});

test("deleting an account signs it out on every phone", async ({ openApp, programme }) => {
  const page = await openApp(programme.expert);
  await openTab(page, "Profile");
  await deleteAccount(page);
  await expect(programme.expert.api.get("/me")).rejects.toThrow("401");
});

test("a user deactivated during a session can delete their account", async ({
  openApp,
  programme: { admin, expert },
}) => {
  const page = await openApp(expert);
  await admin.api.patch(`/admin/users/${expert.id}`, { status: "inactive" });
  await deleteAccount(page);
  await expect(admin.api.get(`/admin/users/${expert.id}`)).rejects.toThrow("404");
});

test("a deactivated user can delete their account after the passcode", async ({
  openApp,
  programme: { admin, expert },
}) => {
  await admin.api.patch(`/admin/users/${expert.id}`, { status: "inactive" });
  const page = await openApp(null);
  await signInThroughScreens(page, expert.phone);
  await deleteAccount(page);
  await expect(admin.api.get(`/admin/users/${expert.id}`)).rejects.toThrow("404");
});
