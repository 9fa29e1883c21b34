import { screen } from "@testing-library/react-native";

import { buildDashboard } from "../../../dev/api/factories";
import { FakeApi } from "../../../dev/api/FakeApi";
import { pressControl } from "../../../dev/testing/actions";
import { renderApp } from "../../../dev/testing/renderApp";

const DASHBOARD = buildDashboard({
  leads: { open: 24, closed: 125000, hot: 7, warm: 11, cold: 6, needsDealer: 2 },
  followUps: { due: 3, overdue: 1 },
});

function renderDashboard(dashboard = DASHBOARD, role = "team_leader") {
  const api = new FakeApi();
  api.setResponse("GET /dashboard", dashboard);
  return renderApp({ api, account: { role } });
}

test.each([
  ["Open", "GET /leads", { isClosed: false }],
  ["Closed", "GET /leads", { isClosed: true }],
  ["Warm", "GET /leads", { isClosed: false, category: "warm" }],
  ["3 follow-ups due today", "GET /leads", { followUp: "due" }],
  ["1 follow-up overdue", "GET /leads", { followUp: "overdue" }],
  ["2 leads need a dealer", "GET /leads", { needsDealer: true }],
  ["Rejected", "GET /sales", { status: "rejected" }],
])("%s opens the list that it counts", async (label, route, expectedQuery) => {
  const { api } = await renderDashboard();
  await pressControl(label);
  expect(api.getRequests(route).at(-1).query).toMatchObject(expectedQuery);
});

test("counts use Indian digit grouping", async () => {
  await renderDashboard();
  expect(screen.getByText("1,25,000")).toBeOnTheScreen();
});

test("an expert without leads is led to New lead", async () => {
  await renderDashboard(buildDashboard(), "expert");
  await pressControl("Add your first lead");
  expect(screen.getByRole("button", { name: "Save lead" })).toBeOnTheScreen();
});
