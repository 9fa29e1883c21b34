import { openTab, pressButton, signInThroughScreens } from "./support/actions";
import { generateSerial } from "./support/api";
import { expect, test } from "./support/fixtures";
import { fillLeadForm, saveLead } from "./support/leadForm";
import { createSaleActions } from "./support/sales";

test("an expert's new lead becomes an approved sale of 4 tyres and 200 points", async ({
  openApp,
  programme,
}) => {
  async function signIn({ phone }) {
    const page = await openApp(null);
    await signInThroughScreens(page, phone);
    return page;
  }

  const expertPage = await signIn(programme.expert);
  await pressButton(expertPage, "New lead");
  await fillLeadForm(expertPage);
  await saveLead(expertPage);
  await pressButton(expertPage, "Back");

  const dealerActions = createSaleActions(await signIn(programme.dealer));
  await dealerActions.openForm();
  await dealerActions.fillSerials(Array.from({ length: 4 }, generateSerial));
  await dealerActions.fillInvoice();
  await dealerActions.submitForm(200);

  const leaderPage = await signIn(programme.leader);
  await openTab(leaderPage, "Approvals");
  await createSaleActions(leaderPage).openSale();
  await pressButton(leaderPage, "Approve");
  await pressButton(leaderPage.getByRole("dialog"), "Approve");

  await expect(expertPage.getByRole("button", { name: /^Your points 200 / })).toBeVisible();
});
