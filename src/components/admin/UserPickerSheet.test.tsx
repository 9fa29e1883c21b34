import { screen } from "@testing-library/react-native";

import { fillField, pressControl } from "../../../dev/testing/actions";
import { buildTeamLeader } from "../../../dev/testing/adminFactories";
import { renderAdminApp } from "../../../dev/testing/renderAdminApp";
import { advanceTime, openScreen } from "../../../dev/testing/renderApp";

async function renderForm(teamLeaderCount: number) {
  const users = Array.from({ length: teamLeaderCount }, (_, index) =>
    buildTeamLeader({ id: `leader-${index}`, name: `Leader ${index}` }),
  );
  const { api } = await renderAdminApp({ users });
  await openScreen("NewUser", { role: "expert" });
  return api;
}

test("loads 5,000 users one page at a time", async () => {
  await renderForm(5000);
  await pressControl("Team leader: Choose");

  await pressControl("Show more");

  expect(screen.getAllByText(/^Leader \d+$/)).toHaveLength(40);
});

test("lists the chosen territory first, and searches all territories", async () => {
  const api = await renderForm(2);
  await pressControl("Territory: Choose");
  await pressControl("Pune West", "radio");

  await pressControl("Team leader: Choose");
  await fillField("Name, mobile or shop", "kavita");
  await advanceTime(500);

  const pickerRequests = api.getRequests("GET /admin/users").slice(-2);
  expect(pickerRequests.map(({ query }) => query)).toEqual([
    { role: "team_leader", status: "active", territoryId: "territory-1" },
    { role: "team_leader", status: "active", search: "kavita" },
  ]);
});

test("retries a failed request", async () => {
  const api = await renderForm(1);
  api.setError("GET /admin/users", { status: 500, code: "internal_error" });
  await pressControl("Team leader: Choose");

  api.setError("GET /admin/users", null);
  await pressControl("Try again");

  expect(screen.getByRole("radio", { name: /Leader 0/ })).toBeOnTheScreen();
});

test("an empty picker offers to add a user of its role", async () => {
  await renderForm(0);
  await pressControl("Team leader: Choose");

  await pressControl("Add user");

  expect(screen.getByRole("radio", { name: "Team leader" })).toBeChecked();
});
