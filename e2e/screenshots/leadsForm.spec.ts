import { VEHICLE_TYPES } from "../../src/utils/leads/leadOptions";
import { getTextField, pressButton } from "../support/actions";
import { disconnectNetwork, reconnectNetwork } from "../support/device";
import { chooseRadio, scrollToHeading } from "../support/leadForm";
import { test } from "./fixtures";

test("new lead", async ({ openApp, programme, t, captureScreen }) => {
  const existingLead = await programme.createLead();
  const page = await openApp(programme.expert);
  await pressButton(page, t("tabs.newLead"));
  await captureScreen(page, "leads-new-empty");
  await pressButton(page, t("leadForm.save"));
  await captureScreen(page, "leads-new-invalid");

  await getTextField(page, t("common.name")).fill(existingLead.customerName);
  await getTextField(page, t("common.mobileNumber")).fill(existingLead.customerPhone.slice(3));
  await chooseRadio(page, t("vehicleTypes.car"));
  await getTextField(page, t("leadForm.regNumber")).fill(existingLead.regNumber);
  await pressButton(page, t("photoSubjects.vehicle.action"));
  await pressButton(page, t("camera.shutter"));
  await page.getByText(t("leadForm.duplicateTitle")).waitFor();
  await scrollToHeading(page, t("leadForm.vehicle"));
  await captureScreen(page, "leads-new-duplicate");
  await pressButton(page, t("leadForm.save"));
  await captureScreen(page, "leads-new-tyres-unmarked");

  await chooseRadio(page, t("tyreConditions.replace_now"));
  await pressButton(page, t("tyres.markRestGood"));
  await chooseRadio(page, t("tyres.otherSize"));
  await getTextField(page, t("tyres.size")).fill("175/65R14");
  await chooseRadio(page, t("categories.hot"));
  await scrollToHeading(page, t("leadForm.interest"));
  await captureScreen(page, "leads-new-interest");

  await pressButton(page, t("common.back"));
  await pressButton(page, t("tabs.newLead"));
  await page.getByText(t("leadForm.duplicateTitle")).waitFor();
  await captureScreen(page, "leads-new-draft");
  await pressButton(page, t("leadForm.save"));
  await captureScreen(page, "leads-new-duplicate-confirmation");

  await disconnectNetwork(page);
  await pressButton(page, t("leadForm.saveAnyway"));
  await captureScreen(page, "leads-detail-unsynced");

  await page.route("**/media", (route) =>
    route.fulfill({ status: 422, json: { code: "corrupt_image", message: "", params: {} } }),
  );
  await reconnectNetwork(page);
  await page.getByText(t("outbox.phases.failed")).first().waitFor({ state: "attached" });
  await captureScreen(page, "leads-detail-refused");
  await pressButton(page, t("outbox.fix"));
  await captureScreen(page, "leads-new-fix");
});

test("tyre diagram of each vehicle", async ({ openApp, programme, t, captureScreen }) => {
  const page = await openApp(programme.expert);
  await pressButton(page, t("tabs.newLead"));
  const tyres = page.getByRole("radio").filter({ has: page.locator("svg") });

  async function captureDiagram(name: string) {
    await tyres.last().click();
    await chooseRadio(page, t("tyreConditions.worn"));
    await tyres.first().click();
    await chooseRadio(page, t("tyreConditions.replace_now"));
    await getTextField(page, t("tyres.tread")).fill("1.2");
    await scrollToHeading(page, t("tyres.title"));
    await captureScreen(page, `leads-diagram-${name}`);
  }

  for (const vehicleType of VEHICLE_TYPES) {
    await chooseRadio(page, t(`vehicleTypes.${vehicleType}`));
    await captureDiagram(vehicleType);
  }
  await chooseRadio(page, t("vehicleTypes.truck"));
  for (const wheelCount of ["14", "22"]) {
    await chooseRadio(page, wheelCount);
    await tyres.nth(2).click();
    await chooseRadio(page, t("tyreConditions.damaged"));
    await pressButton(page, t("tyres.markRestGood"));
    await captureDiagram(`truck-${wheelCount}`);
  }
});
