import { openTab, pressButton } from "../support/actions";
import { getSeededUser } from "../support/programme";
import { test } from "./fixtures";

test("profile, privacy and account deletion", async ({ openApp, t, captureScreen }) => {
  const page = await openApp(await getSeededUser("expert"));
  await openTab(page, t("tabs.profile"));
  await captureScreen(page, "account-profile");
  await pressButton(page, t("signOut.action"));
  await captureScreen(page, "account-sign-out");
  await pressButton(page, t("common.cancel"));
  await pressButton(page, t("privacy.title"));
  await captureScreen(page, "account-privacy");
  await pressButton(page, t("common.back"));
  await pressButton(page, t("deleteAccount.title"));
  await captureScreen(page, "account-delete");
  await pressButton(page, t("deleteAccount.action"));
  await captureScreen(page, "account-delete-confirmation");
});
