import { openTab, pressButton, signInThroughScreens } from "./support/actions";
import { expect, test } from "./support/fixtures";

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
  await pressButton(page, "Delete account");
  await pressButton(page, "Delete my account");
  await pressButton(page, "Delete");
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
  await expect(programme.expert.api.get("/me")).rejects.toThrow("401");
});
