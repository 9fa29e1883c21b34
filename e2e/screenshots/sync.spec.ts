import { openTab, pressButton } from "../support/actions";
import { disconnectNetwork, reconnectNetwork } from "../support/device";
import { addFollowUp, addLead, addSale } from "../support/offlineWork";
import { forceRequestState, test } from "./fixtures";

test("sync queue", async ({ openApp, programme, t, captureScreen }) => {
  const approvedSale = await programme.createSale((await programme.createLead()).id);
  await programme.leader.api.post(`/sales/${approvedSale.id}/review`, { decision: "approve" });
  await programme.createLead({ customerName: "Gurpreet Singh" });
  const page = await openApp(programme.expert);
  const getText = (text) => page.getByText(text).filter({ visible: true }).last();

  await openTab(page, t("common.leads"));
  await getText("Gurpreet Singh").waitFor();
  await disconnectNetwork(page);
  await captureScreen(page, "sync-banner-offline");

  await addLead(page, t, "Om Logistics");
  await addSale(page, t, approvedSale.tyres[0].serial);
  await page.reload();
  await openTab(page, t("common.leads"));
  await captureScreen(page, "sync-banner-waiting");
  await getText(t("syncBanner.offlineWaiting", { count: 2 })).click();
  await captureScreen(page, "sync-queue-offline");

  await pressButton(page, t("common.back"));
  await reconnectNetwork(page);
  const failureBanner = getText(t("syncBanner.failed", { count: 1 }));
  await failureBanner.waitFor();
  await captureScreen(page, "sync-banner-failed");

  await forceRequestState(page, "/media", "loading");
  await addLead(page, t, "Anita Deshmukh");
  await addFollowUp(page, t);
  await getText(t("followUp.saved")).waitFor();
  await page.reload();
  await failureBanner.click();
  await captureScreen(page, "sync-queue-failed");

  await pressButton(page, t("common.discard"));
  await page.getByRole("button", { name: t("common.cancel") }).waitFor();
  await captureScreen(page, "sync-discard");
  await page
    .getByRole("button", { name: t("common.discard"), exact: true })
    .last()
    .click();
  await getText("Om Logistics").waitFor({ state: "hidden" });
  await forceRequestState(page, "/media", "error");
  await page.reload();
  await getText(t("syncBanner.waiting", { count: 2 })).click();
  await captureScreen(page, "sync-queue-retrying");

  await page.unrouteAll({ behavior: "ignoreErrors" });
  await getText(t("outbox.emptyTitle")).waitFor();
  await captureScreen(page, "sync-queue-empty");
});
