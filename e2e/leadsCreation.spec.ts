import { VEHICLE_TYPES } from "../src/utils/leads/leadOptions";
import { getTyreLayout, getWheelCounts } from "../src/utils/leads/tyreLayouts";
import { getTextField, getVisibleText, openTab, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { chooseRadio, fillLeadForm, getLeadCard, saveLead, typeCustomer } from "./support/leadForm";

test("acceptance check 4: a lead without a vehicle photo is blocked and the field is marked", async ({
  openApp,
  programme,
}) => {
  const page = await openApp(programme.expert);
  await pressButton(page, "New lead");
  await typeCustomer(page);
  await chooseRadio(page, "Car");
  await pressButton(page, "Mark the rest good");
  await chooseRadio(page, "Hot");

  await pressButton(page, "Save lead");

  await expect(page.getByRole("alert")).toHaveText(/Add a photo of the vehicle\./);
  await expect(page.getByRole("button", { name: "Take vehicle photo" })).toBeInViewport();
  expect((await programme.expert.api.get("/leads")).items).toEqual([]);
});

test("acceptance check 5: a hot lead is allotted to the default dealer and listed there within 5 s", async ({
  openApp,
  programme,
}) => {
  const dealerPage = await openApp(programme.dealer);
  await openTab(dealerPage, "Allotted leads");
  await expect(getVisibleText(dealerPage, "No leads yet")).toBeVisible();
  const expertPage = await openApp(programme.expert);
  await pressButton(expertPage, "New lead");
  await fillLeadForm(expertPage, { customerName: "Farida Khan" });

  await pressButton(expertPage, "Save lead");

  await expect(getLeadCard(dealerPage, "Farida Khan")).toBeVisible({ timeout: 5000 });
  await expect(getVisibleText(expertPage, `Allotted to ${programme.dealer.name}`)).toBeVisible();
});

test("a car with one worn tyre takes 9 of the 10 allowed taps from Home", async ({
  openApp,
  programme,
}) => {
  const page = await openApp(programme.expert);
  // Playwright's fill() sends no pointer event, so typing is not counted.
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    window.addEventListener("pointerdown", () => (counter.count += 1), { capture: true });
    return counter;
  });

  await pressButton(page, "New lead");
  await fillLeadForm(page);
  await saveLead(page);

  await expect(page.getByRole("img", { name: "Rear left, Worn" })).toBeVisible();
  expect(await taps.jsonValue()).toEqual({ count: 9 });
});

test("a half-filled lead and its photo survive a restart", async ({ openApp, programme }) => {
  const page = await openApp(programme.expert);
  await pressButton(page, "New lead");
  await fillLeadForm(page, { customerName: "Farida Khan" });
  await page.waitForFunction(() =>
    Object.values(localStorage).some((item) => /"hot\\*"/.test(item)),
  );

  await page.reload();
  await pressButton(page, "New lead");
  await expect(getTextField(page, "Name")).toHaveValue("Farida Khan");
  await saveLead(page);

  await expect(getVisibleText(page, "Allotted")).toBeVisible();
});

test("another expert's open lead gives a duplicate warning, and the lead can still be saved", async ({
  openApp,
  programme,
}) => {
  const otherExpert = await programme.createUser({
    name: "Imran Ansari",
    role: "expert",
    territoryId: programme.territory.id,
    teamLeaderId: programme.leader.id,
  });
  const { customerPhone, regNumber } = await programme.createLead({}, otherExpert);
  const page = await openApp(programme.expert);
  await pressButton(page, "New lead");
  await fillLeadForm(page, { customerPhone, regNumber: regNumber.toLowerCase() });
  await expect(getVisibleText(page, "This lead may already exist")).toBeVisible();

  await pressButton(page, "Save lead");
  await pressButton(page, "Save anyway");

  await expect(getVisibleText(page, "Allotted")).toBeVisible();
});

test("each tyre of a 22-wheel truck has its own 48 px target at 320 px", async ({
  openApp,
  programme,
}) => {
  const page = await openApp(programme.expert, { viewport: { width: 320, height: 640 } });
  await pressButton(page, "New lead");
  await chooseRadio(page, "Truck");
  await chooseRadio(page, "22");
  const tyres = page.getByRole("radio", { name: "Not marked" });
  await expect(tyres).toHaveCount(22);

  for (const tyre of await tyres.all()) {
    // A click fails when another element covers the point or the target does not reach it.
    await tyre.click({ position: { x: 1, y: 1 }, trial: true });
    await tyre.click({ position: { x: 47, y: 47 } });
    await expect(tyre).toBeChecked();
  }
});

test("the error for a truck's unmarked tyres scrolls to Mark the rest good", async ({
  openApp,
  programme,
}) => {
  const page = await openApp(programme.expert);
  await pressButton(page, "New lead");
  await fillLeadForm(page);
  await chooseRadio(page, "Truck");
  await chooseRadio(page, "22");
  await chooseRadio(page, "Warm");

  await pressButton(page, "Save lead");

  await expect(page.getByRole("button", { name: "Mark the rest good" })).toBeInViewport();
});

test("the server accepts every tyre layout that the app offers", async ({ programme }) => {
  for (const vehicleType of VEHICLE_TYPES) {
    for (const wheelCount of getWheelCounts(vehicleType)) {
      const tyreConditions = getTyreLayout(vehicleType, wheelCount)
        .flat()
        .map(({ position }) => ({ position, condition: "worn" as const }));
      const lead = await programme.createLead({ vehicleType, tyreConditions });
      expect(lead.tyreConditionCounts.worn).toBe(wheelCount);
    }
  }
});
