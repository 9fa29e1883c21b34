import { openTab, pressButton } from "../support/actions";
import { disconnectNetwork } from "../support/device";
import { getSeededUser } from "../support/programme";
import { forceRequestState, test } from "./fixtures";

test("reports by period", async ({ openApp, t, captureScreen }) => {
  const page = await openApp(await getSeededUser("admin"));
  const exportButton = page.getByRole("button", { name: t("reports.export") });
  await openTab(page, t("tabs.reports"));
  await exportButton.waitFor();
  await captureScreen(page, "reports");
  for (const preset of ["lastTwelveMonths", "lastMonth"] as const) {
    await page.getByRole("button", { name: /^\d/ }).first().click();
    await page.getByRole("radio", { name: t(`dates.${preset}`), exact: true }).click();
    await exportButton.waitFor();
    await captureScreen(page, `reports-${preset}`);
  }
  await page.getByRole("heading", { name: t("reports.topExperts") }).scrollIntoViewIfNeeded();
  await captureScreen(page, "reports-breakdowns");
  await exportButton.click();
  await captureScreen(page, "reports-export");
});

test("an empty report", async ({ openApp, programme, t, captureScreen }) => {
  const page = await openApp(programme.admin);
  await openTab(page, t("tabs.reports"));
  await pressButton(page, t("reports.expert"));
  await page.getByRole("dialog").getByRole("searchbox").fill(programme.expert.name);
  await page.getByRole("radio", { name: programme.expert.name }).click();
  await page.getByRole("heading", { name: t("reports.emptyTitle") }).waitFor();
  await captureScreen(page, "reports-empty");
});

for (const state of ["loading", "error", "offline"] as const) {
  test(`reports in the ${state} state`, async ({ openApp, t, captureScreen }) => {
    const page = await openApp(await getSeededUser("admin"));
    if (state === "offline") await disconnectNetwork(page);
    else await forceRequestState(page, "/reports", state);
    await openTab(page, t("tabs.reports"));
    await captureScreen(page, `reports-${state}`);
  });
}
