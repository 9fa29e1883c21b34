import { screen } from "@testing-library/react-native";

import { buildDashboard } from "../../dev/api/factories";
import { pressControl } from "../../dev/testing/actions";
import { advanceTime, renderApp } from "../../dev/testing/renderApp";

test.each([
  ["expert", ["Home", "Leads", "Points", "Profile"]],
  ["team_leader", ["Home", "Hot leads", "Approvals", "Experts", "Profile"]],
  ["dealer", ["Home", "Allotted leads", "Sales", "Profile"]],
  ["admin", ["Registrations", "Users", "Mapping", "Settings", "Reports"]],
])("the role %s has the tabs %j", async (role, expectedLabels) => {
  await renderApp({ account: { role } });
  expect(screen.getAllByRole("tab").map((tab) => tab.props.accessibilityLabel)).toEqual(
    expectedLabels,
  );
});

test("a live event updates the Approvals badge", async () => {
  const { api } = await renderApp({ account: { role: "team_leader" } });
  await advanceTime(2000);
  api.setResponse(
    "GET /dashboard",
    buildDashboard({ sales: { pending: 2, approved: 0, rejected: 0 } }),
  );
  api.publishEvent("sale_changed", ["sale-1"]);
  await advanceTime(2000);
  expect(screen.getByRole("tab", { name: "Approvals, 2" })).toBeOnTheScreen();
});

test("an admin's header opens Profile", async () => {
  await renderApp({ account: { role: "admin" } });
  await pressControl("Profile");
  expect(screen.getByRole("button", { name: "Sign out" })).toBeOnTheScreen();
});
