import { pressButton } from "../support/actions";
import { disconnectNetwork } from "../support/device";
import { getSeededUser } from "../support/programme";
import { forceRequestState, test } from "./fixtures";

test("list", async ({ openApp, programme, t, captureScreen }) => {
  const { admin, leader } = programme;
  const lead = await programme.createLead();
  const rejectedSale = await programme.createSale(lead.id);
  await leader.api.post(`/sales/${rejectedSale.id}/review`, {
    decision: "reject",
    reason: "Invoice is not readable",
  });
  const sale = await programme.createSale(lead.id);
  await leader.api.post(`/sales/${sale.id}/review`, { decision: "approve" });
  await programme.expert.api.post("/notifications/reads", {});
  await admin.api.post(`/sales/${sale.id}/reversal`, { reason: "Tyres returned" });

  const page = await openApp(programme.expert);
  await pressButton(page, t("notifications.bellUnread", { unreadCount: 1 }));
  await page.getByRole("button", { name: t("notifications.markAllRead") }).waitFor();
  await captureScreen(page, "notifications-list");
});

test("permission card on Home", async ({ openApp, t, captureScreen }) => {
  const page = await openApp(await getSeededUser("expert"), {
    device: { notificationPermission: "undetermined" },
  });
  await page.getByRole("button", { name: t("notifications.notNow") }).scrollIntoViewIfNeeded();
  await captureScreen(page, "notifications-permission");
});

test("empty, with permission denied", async ({ openApp, programme, t, captureScreen }) => {
  const page = await openApp(programme.expert, { device: { notificationPermission: "blocked" } });
  await pressButton(page, t("profile.notifications"));
  await page.getByRole("heading", { name: t("notifications.emptyTitle") }).waitFor();
  await captureScreen(page, "notifications-empty");
});

for (const state of ["loading", "error", "offline"] as const) {
  test(state, async ({ openApp, programme, t, captureScreen }) => {
    const page = await openApp(programme.expert);
    if (state === "offline") await disconnectNetwork(page);
    else await forceRequestState(page, "/notifications", state);
    await pressButton(page, t("profile.notifications"));
    await captureScreen(page, `notifications-${state}`);
  });
}
