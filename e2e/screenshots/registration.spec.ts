import { type LanguageCode, LANGUAGES } from "../../src/constants/languages";
import { getTextField, getVisibleText, openTab, pressButton } from "../support/actions";
import { fetchOtp, generatePhone } from "../support/api";
import { disconnectNetwork, setDeviceState } from "../support/device";
import { test } from "./fixtures";

test("registration form", async ({ openApp, t, captureScreen }, { project }) => {
  const page = await openApp(null, { device: { isLocationEnabled: false } });
  const phone = generatePhone();
  await page
    .getByRole("radio", { name: LANGUAGES[project.name as LanguageCode].nativeName })
    .click();
  await pressButton(page, t("common.continue"));
  await getTextField(page, t("common.mobileNumber")).fill(phone);
  await pressButton(page, t("signIn.sendCode"));
  await getTextField(page, t("otp.fieldLabel")).waitFor();
  await getTextField(page, t("otp.fieldLabel")).fill(await fetchOtp(phone));
  await getTextField(page, t("shop.name")).waitFor();
  await captureScreen(page, "registration-empty");

  await pressButton(page, t("registration.submit"));
  await captureScreen(page, "registration-errors");

  async function captureFormEnd(name: string) {
    await page.mouse.move(8, 300);
    await page.mouse.wheel(0, 2000);
    await captureScreen(page, name);
  }

  await pressButton(page, t("location.capture"));
  await getVisibleText(page, t("location.disabled")).waitFor();
  await captureFormEnd("registration-location-off");

  await setDeviceState(page, { isLocationEnabled: true, locationPermission: "blocked" });
  await pressButton(page, t("location.capture"));
  await getVisibleText(page, t("location.denied")).waitFor();
  await captureFormEnd("registration-location-denied");

  await setDeviceState(page, { locationPermission: "granted", locationAccuracyM: 240 });
  await pressButton(page, t("location.capture"));
  await getVisibleText(page, t("location.inaccurate")).waitFor();
  await captureFormEnd("registration-location-inaccurate");

  await setDeviceState(page, { locationAccuracyM: 12 });
  await pressButton(page, t("photoSubjects.shop.action"));
  await pressButton(page, t("camera.shutter"));
  await page.getByRole("button", { name: t("attachments.retake") }).waitFor();
  await getVisibleText(page, t("location.dragHint")).waitFor();
  await captureFormEnd("registration-complete");

  await page.getByTestId("map").click({ position: { x: 80, y: 160 } });
  await captureScreen(page, "registration-location-manual");

  await pressButton(page, t("common.back"));
  await captureScreen(page, "registration-back");
});

test("registration status", async ({ openApp, programme, t, captureScreen }) => {
  const expert = await programme.createRegistration({ secondaryPhone: generatePhone() });
  const page = await openApp(expert, { device: { notificationPermission: "undetermined" } });
  await captureScreen(page, "registration-status-pending");

  await pressButton(page, t("shop.title"));
  await captureScreen(page, "registration-shop");
  await page.reload();

  const reason = "The signboard is not in the photo. Take it again from across the road.";
  await programme.admin.api.post(`/admin/registrations/${expert.registrationId}/review`, {
    decision: "reject",
    reason,
  });
  await getVisibleText(page, reason).waitFor();
  await captureScreen(page, "registration-status-rejected");

  await disconnectNetwork(page);
  await captureScreen(page, "registration-status-offline");
  await pressButton(page, t("registration.edit"));
  await captureScreen(page, "registration-resubmit-offline");
});

test("expert without a shop", async ({ openApp, programme, t, captureScreen }) => {
  const page = await openApp(programme.expert);
  await openTab(page, t("tabs.profile"));
  await pressButton(page, t("shop.title"));
  await captureScreen(page, "registration-shop-empty");
});
