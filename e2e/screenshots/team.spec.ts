import { openTab, pressButton } from "../support/actions";
import { getSeededUser } from "../support/programme";
import { forceRequestState, test } from "./fixtures";

test("experts and an expert's detail", async ({ openApp, t, captureScreen }) => {
  const page = await openApp(await getSeededUser("team_leader"));
  await openTab(page, t("tabs.experts"));
  const expertCard = page.getByRole("button", { name: "Ramesh Patil" });
  await expertCard.waitFor();
  await captureScreen(page, "team-experts");
  await pressButton(page, t("team.sorts.points"));
  await captureScreen(page, "team-sort");
  await pressButton(page, t("common.close"));
  await page.getByRole("searchbox").fill("xyz");
  await page.getByRole("heading", { name: t("states.noMatchesTitle") }).waitFor();
  await captureScreen(page, "team-no-matches");
  await pressButton(page, t("common.clearFilters"));
  await expertCard.click();
  await page.getByText(t("team.balance")).waitFor();
  await captureScreen(page, "team-expert-detail");
});

test("no experts", async ({ openApp, programme, t, captureScreen }) => {
  const territoryId = programme.territory.id;
  const page = await openApp(
    await programme.createUser({ name: "Asha More", role: "team_leader", territoryId }),
  );
  await openTab(page, t("tabs.experts"));
  await page.getByRole("heading", { name: t("team.emptyTitle") }).waitFor();
  await captureScreen(page, "team-empty");
});

test("experts while loading", async ({ openApp, t, captureScreen }) => {
  const page = await openApp(await getSeededUser("team_leader"));
  await forceRequestState(page, "/team/experts", "loading");
  await openTab(page, t("tabs.experts"));
  await captureScreen(page, "team-loading");
});
