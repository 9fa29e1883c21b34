import { screen } from "@testing-library/react-native";

import { pressControl } from "../../../dev/testing/actions";
import { renderAdminApp } from "../../../dev/testing/renderAdminApp";
import { openScreen } from "../../../dev/testing/renderApp";

test("marks a team leader who has no dealers", async () => {
  await renderAdminApp();

  await openScreen("Tabs", { screen: "DealerMappingTab" });

  expect(screen.getByRole("button", { name: /Kavita Rao/ })).toHaveTextContent(/No dealers mapped/);
});

test("offers to add the first team leader", async () => {
  await renderAdminApp({ users: [] });
  await openScreen("Tabs", { screen: "DealerMappingTab" });

  await pressControl("Add a team leader");

  expect(screen.getByRole("radio", { name: "Team leader" })).toBeChecked();
});
