import { screen } from "@testing-library/react-native";

import { buildTeamLeader } from "../../testing/adminFactories";
import { renderAdminApp } from "../../testing/renderAdminApp";
import { openScreen } from "../../testing/renderApp";
import { pressButton, pressRadio, typeText } from "../../testing/userActions";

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
  await pressButton("Team leader: Choose");

  await pressButton("Show more");

  expect(screen.getAllByText(/^Leader \d+$/)).toHaveLength(40);
});

test("lists the chosen territory first, and searches all territories", async () => {
  const api = await renderForm(1);
  await pressButton("Territory: Choose");
  await pressRadio("Pune West");

  await pressButton("Team leader: Choose");
  await typeText("Name, mobile or shop", "kavita");

  expect(api.getRequests("GET /admin/users").map(({ query }) => query)).toEqual([
    { role: "team_leader", status: "active", territoryId: "territory-1" },
    { role: "team_leader", status: "active", search: "kavita" },
  ]);
});

test("retries a failed request", async () => {
  const api = await renderForm(1);
  api.setError("GET /admin/users", { status: 500, code: "internal_error" });
  await pressButton("Team leader: Choose");

  api.setError("GET /admin/users", null);
  await pressButton("Try again");

  expect(screen.getByRole("radio", { name: /Leader 0/ })).toBeOnTheScreen();
});

test("an empty picker offers to add a user of its role", async () => {
  await renderForm(0);
  await pressButton("Team leader: Choose");

  await pressButton("Add user");

  expect(screen.getByRole("radio", { name: "Team leader" })).toBeChecked();
});
