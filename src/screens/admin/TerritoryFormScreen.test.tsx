import { screen } from "@testing-library/react-native";

import { fillField, pressControl } from "../../../dev/testing/actions";
import { buildTeamLeader, buildTerritory } from "../../../dev/testing/adminFactories";
import { renderAdminApp } from "../../../dev/testing/renderAdminApp";
import { openScreen } from "../../../dev/testing/renderApp";

const UPDATE_ROUTE = "PATCH /admin/territories/{id}";

async function renderTerritory(territory = buildTerritory()) {
  const { api } = await renderAdminApp({ territories: [territory] });
  await openScreen("TerritoryForm", { territoryId: territory.id });
  return api;
}

test("sends only the edited field", async () => {
  const api = await renderTerritory();

  await fillField("Points per tyre", "75");
  await pressControl("Save");

  expect(api.getRequests(UPDATE_ROUTE)[0]?.body).toEqual({ pointsPerTyre: 75 });
});

test("clears the default dealer", async () => {
  const api = await renderTerritory();

  await pressControl("Default dealer: Shree Tyres");
  await pressControl("None", "radio");
  await pressControl("Save");

  expect(api.getRequests(UPDATE_ROUTE)[0]?.body).toEqual({ defaultDealerId: null });
});

test("a duplicate name is an error on its field", async () => {
  const api = await renderTerritory();
  api.setError(UPDATE_ROUTE, {
    status: 409,
    code: "duplicate_territory_name",
    params: { field: "name" },
  });

  await fillField("Name", "Nashik");
  await pressControl("Save");

  expect(screen.getByRole("alert", { name: /already has this name/ })).toBeOnTheScreen();
});

test("creates a missing mapping of the default dealer", async () => {
  const api = await renderTerritory(buildTerritory({ unmappedTeamLeaders: [buildTeamLeader()] }));

  await pressControl("Map now");

  expect(api.getRequests("POST /admin/dealer-mappings")[0]?.body).toEqual({
    dealerId: "dealer-1",
    teamLeaderId: "leader-1",
  });
});
