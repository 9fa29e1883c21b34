import { pressButton } from "../support/actions";
import { getSeededUser } from "../support/programme";
import { forceRequestState, test } from "./fixtures";

for (const role of ["expert", "dealer", "team_leader", "admin"]) {
  test(`dashboard of the role ${role}`, async ({ openApp, t, captureScreen }) => {
    const page = await openApp(await getSeededUser(role));
    if (role === "admin") await pressButton(page, t("dashboard.title"));
    await page.getByRole("heading", { name: t("common.sales") }).waitFor();
    await captureScreen(page, `dashboard-${role}`);
  });
}

test("dashboard of a new expert", async ({ openApp, programme, t, captureScreen }) => {
  const page = await openApp(programme.expert);
  await page.getByText(t("dashboard.firstLeadTitle")).waitFor();
  await captureScreen(page, "dashboard-empty");
});

for (const state of ["loading", "error"] as const) {
  test(`dashboard in the ${state} state`, async ({ openApp, captureScreen }, { project }) => {
    const { phone } = await getSeededUser("expert");
    const page = await openApp(null);
    await forceRequestState(page, "/dashboard", state);
    await page.goto(`/?login=${phone.slice(-10)}&language=${project.name}`);
    await page.getByRole("tablist").waitFor();
    await captureScreen(page, `dashboard-${state}`);
  });
}
