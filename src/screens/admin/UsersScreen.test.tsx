import { act, screen } from "@testing-library/react-native";

import { pressControl } from "../../../dev/testing/actions";
import { buildPage, buildTeamLeader } from "../../../dev/testing/adminFactories";
import { renderAdminApp } from "../../../dev/testing/renderAdminApp";
import { advanceTime, openScreen } from "../../../dev/testing/renderApp";

async function renderUsers() {
  const app = await renderAdminApp();
  await openScreen("Tabs", { screen: "UsersTab" });
  return app;
}

async function selectFilter(label: string, option: string) {
  await pressControl(label);
  await pressControl(option, "radio");
}

test("sends the filters to the server", async () => {
  const { api } = await renderUsers();

  await selectFilter("Role", "Dealer");
  await selectFilter("Status", "Inactive");
  await selectFilter("Territory", "Pune West");

  expect(api.getRequests("GET /admin/users").at(-1)?.query).toEqual({
    role: "dealer",
    status: "inactive",
    territoryId: "territory-1",
  });
});

test("Clear filters restores the list after no matches", async () => {
  const { api } = await renderUsers();
  api.setResponse("GET /admin/users", buildPage());
  await selectFilter("Role", "Dealer");

  api.setResponse("GET /admin/users", buildPage(buildTeamLeader()));
  await pressControl("Clear filters");

  expect(screen.getByRole("button", { name: /Kavita Rao/ })).toBeOnTheScreen();
});

test("Add user starts with the filtered role", async () => {
  await renderUsers();

  await selectFilter("Role", "Dealer");
  await pressControl("Add user");

  expect(screen.getByRole("radio", { name: "Dealer" })).toBeChecked();
});

test("needs a connection, also when the list was already loaded", async () => {
  const { services } = await renderUsers();

  act(() => services.connectivity.setOnline(false));
  await advanceTime();

  expect(screen.getByRole("heading", { name: "Needs connection" })).toBeOnTheScreen();
});
