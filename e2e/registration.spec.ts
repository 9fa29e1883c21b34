import type { Page } from "@playwright/test";

import { getTextField, getVisibleText, pressButton, signInThroughScreens } from "./support/actions";
import { ApiClient, generatePhone } from "./support/api";
import { disconnectNetwork, getDeviceValue, reconnectNetwork } from "./support/device";
import { expect, test } from "./support/fixtures";
import { fillRegistration, fillShopDetails } from "./support/registration";

/** Returns the shop as the server stored it. */
async function submitRegistration(page: Page) {
  await pressButton(page, "Submit for approval");
  await page.getByRole("heading", { name: "Awaiting approval" }).waitFor();
  await expect.poll(() => getDeviceValue(page, "token")).not.toBeNull();
  return (await new ApiClient(await getDeviceValue(page, "token")).get("/me")).shop;
}

test("acceptance check 1: an unregistered number opens Registration", async ({ openApp }) => {
  const page = await openApp(null);

  await signInThroughScreens(page, generatePhone());

  await expect(page.getByRole("heading", { name: "Register your shop" })).toBeVisible();
});

test("acceptance check 2: a pending expert sees only Awaiting approval", async ({
  openApp,
  programme,
}) => {
  const expert = await programme.createRegistration();
  const page = await openApp(null);

  await signInThroughScreens(page, expert.phone);

  await expect(page.getByRole("heading", { name: "Awaiting approval" })).toBeVisible();
  await expect(page.getByRole("tab")).toHaveCount(0);
  await expect(page.getByRole("button", { name: /^(Back|New lead)$/ })).toHaveCount(0);
});

test("dragging the pin moves the stored location", async ({ openApp }) => {
  const page = await openApp(null);
  await signInThroughScreens(page, generatePhone());
  await fillRegistration(page);

  const pin = page.getByRole("img", { name: "Shop location" });
  await pin.dragTo(page.getByTestId("map"), { targetPosition: { x: 280, y: 180 } });
  const shop = await submitRegistration(page);

  expect(shop).toMatchObject({ isLocationManual: true, locationAccuracyM: 12 });
  expect(shop.lat).toBeLessThan(18.6298);
  expect(shop.lng).toBeGreaterThan(73.7997);
});

test("a shop registers with a manual pin when location is denied", async ({ openApp }) => {
  const page = await openApp(null, {
    device: { locationPermission: "undetermined", promptResult: "denied" },
  });
  await signInThroughScreens(page, generatePhone());
  await fillShopDetails(page);

  await pressButton(page, "Use my location");
  await page.getByTestId("map").click();

  expect(await submitRegistration(page)).toMatchObject({
    isLocationManual: true,
    locationAccuracyM: null,
  });
});

test("a registration survives a failed submission and a restart", async ({ openApp }) => {
  const page = await openApp(null);
  await signInThroughScreens(page, generatePhone());
  await fillRegistration(page);
  await disconnectNetwork(page);
  await pressButton(page, "Submit for approval");
  await getVisibleText(page, /^This needs a connection/).waitFor();
  await getVisibleText(page, "Draft saved").waitFor();

  await page.reload();
  await reconnectNetwork(page);

  expect(await submitRegistration(page)).toMatchObject({
    shopName: "Patil Tyre Works",
    pincode: "411019",
    locationAccuracyM: 12,
    photoUrl: expect.stringMatching(/\.jpg$/),
  });
});

test("a rejection appears live, and the corrected shop is pending again", async ({
  openApp,
  programme,
}) => {
  const expert = await programme.createRegistration();
  const page = await openApp(expert);

  await programme.admin.api.post(`/admin/registrations/${expert.registrationId}/review`, {
    decision: "reject",
    reason: "Address is incomplete",
  });
  await getVisibleText(page, "Address is incomplete").waitFor();
  await pressButton(page, "Edit and resubmit");
  await getTextField(page, "Shop address").fill("Shop 4, Old Highway, Satara");

  expect(await submitRegistration(page)).toMatchObject({
    address: "Shop 4, Old Highway, Satara",
    rejectionReason: null,
  });
});
