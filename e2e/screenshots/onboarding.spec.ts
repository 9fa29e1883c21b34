import { getTextField, pressButton } from "../support/actions";
import { generatePhone } from "../support/api";
import { LANGUAGES } from "../../src/constants/languages";
import { test } from "./fixtures";

test("language picker, sign-in and passcode", async ({ openApp, t, captureScreen }, {
  project,
}) => {
  const page = await openApp(null);
  await page.getByRole("radio", { name: LANGUAGES[project.name].englishName }).click();
  await captureScreen(page, "onboarding-language");
  await pressButton(page, t("common.continue"));
  await captureScreen(page, "onboarding-sign-in");
  await pressButton(page, t("signIn.sendCode"));
  await captureScreen(page, "onboarding-sign-in-error");
  await getTextField(page, t("common.mobileNumber")).fill(generatePhone());
  await pressButton(page, t("signIn.sendCode"));
  await getTextField(page, t("otp.fieldLabel")).fill("000000");
  await page.getByRole("alert").waitFor();
  await getTextField(page, t("otp.fieldLabel")).fill("481");
  await captureScreen(page, "onboarding-passcode");
});

test("account disabled", async ({ openApp, programme, t, captureScreen }) => {
  const page = await openApp(programme.expert);
  await programme.admin.api.patch(`/admin/users/${programme.expert.id}`, { status: "inactive" });
  await page.getByRole("heading", { name: t("accountDisabled.title") }).waitFor();
  await captureScreen(page, "onboarding-account-disabled");
});
