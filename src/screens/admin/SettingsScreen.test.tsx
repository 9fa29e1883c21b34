import { screen } from "@testing-library/react-native";

import { pressControl } from "../../../dev/testing/actions";
import {
  buildDealer,
  buildDealerMapping,
  buildTeamLeader,
  buildTerritory,
} from "../../../dev/testing/adminFactories";
import { renderAdminApp } from "../../../dev/testing/renderAdminApp";
import { openScreen } from "../../../dev/testing/renderApp";

const users = [buildTeamLeader(), buildDealer()];
const dealerMappings = [buildDealerMapping()];
const territories = [buildTerritory({ defaultDealerId: null, defaultDealerName: null })];

async function renderSettings(records: Parameters<typeof renderAdminApp>[0]) {
  await renderAdminApp(records);
  await openScreen("Tabs", { screen: "SettingsTab" });
}

test.each([
  ["Add a territory", "New territory", { users: [], territories: [] }],
  ["Add a team leader", "Add user", { users: [], territories }],
  ["Add a dealer", "Add user", { territories }],
  ["Map a dealer to a team leader", "Kavita Rao", { users, territories }],
  ["Choose a default dealer", "Edit territory", { users, territories, dealerMappings }],
])("the checklist step %j opens %j", async (step, expectedTitle, records) => {
  await renderSettings(records);

  await pressControl(step);

  expect(screen.getByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
});

test("a complete programme shows its territories without the checklist", async () => {
  await renderSettings({ users, dealerMappings });

  expect(screen.getByRole("button", { name: /Pune West/ })).toHaveTextContent(/Shree Tyres.*50/);
  expect(screen.queryByRole("heading", { name: "Set up your programme" })).toBeNull();
});

test("points out a default dealer who is not mapped to a team leader", async () => {
  await renderSettings({
    territories: [buildTerritory({ unmappedTeamLeaders: [buildTeamLeader()] })],
  });

  expect(screen.getByText("Shree Tyres is not mapped to Kavita Rao.")).toBeOnTheScreen();
});
