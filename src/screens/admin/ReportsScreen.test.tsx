import { act, screen } from "@testing-library/react-native";

import { pressControl } from "../../../dev/testing/actions";
import { buildTerritory } from "../../../dev/testing/adminFactories";
import { renderAdminApp } from "../../../dev/testing/renderAdminApp";
import { openScreen } from "../../../dev/testing/renderApp";
import type { Metrics, Report } from "../../api/generated";

const MONTH_TO_DATE = { from: "2026-06-01", to: "2026-06-15" };

function buildMetrics(leadCount: number): Metrics {
  return { leadCount, wonCount: 3, lostCount: 1, conversionPercent: 75, points: 600 };
}

const REPORT: Report = {
  totals: { leadCount: 1284, wonCount: 412, lostCount: 298, conversionPercent: 58, points: 161800 },
  trendInterval: "week",
  trend: [
    { startDate: "2026-06-01", endDate: "2026-06-07", ...buildMetrics(11) },
    { startDate: "2026-06-08", endDate: "2026-06-14", ...buildMetrics(12) },
  ],
  territories: [{ id: "territory-1", name: "Pune West", ...buildMetrics(702) }],
  topExperts: [1, 2, 3, 4, 5, 6].map((rank) => ({
    id: `expert-${rank}`,
    name: `Expert ${rank}`,
    shopName: null,
    ...buildMetrics(20),
  })),
};

function openReports() {
  return openScreen("Tabs", { screen: "ReportsTab" });
}

async function renderReports(overrides: Partial<Report> = {}) {
  const app = await renderAdminApp({
    territories: [buildTerritory({ id: "territory-2", name: "Nashik" })],
  });
  app.api.setResponse("GET /reports", { ...REPORT, ...overrides });
  await openReports();
  const getLastQuery = (route = "GET /reports") => app.api.getRequests(route).at(-1)?.query;
  return { ...app, getLastQuery };
}

beforeEach(() => jest.setSystemTime(Date.parse("2026-06-15T06:30:00Z")));

test("the tiles show the totals with Indian grouping", async () => {
  await renderReports();

  for (const value of ["1,284", "412", "298", "58%", "1,61,800"]) {
    expect(screen.getByText(value)).toBeOnTheScreen();
  }
});

test("conversion is a dash when no lead was closed", async () => {
  await renderReports({ totals: { ...REPORT.totals, conversionPercent: null } });

  expect(screen.getByText("–")).toBeOnTheScreen();
});

test("the trend steps back from its latest period", async () => {
  await renderReports();
  expect(screen.getByText("Leads 12 · Won 3 · Lost 1")).toBeOnTheScreen();

  await pressControl("Earlier");

  expect(screen.getByText("1 Jun – 7 Jun")).toBeOnTheScreen();
  expect(screen.getByText("Leads 11 · Won 3 · Lost 1")).toBeOnTheScreen();
});

test("a breakdown shows five rows until it is expanded", async () => {
  await renderReports();
  expect(screen.queryByText("Expert 6")).toBeNull();

  await pressControl("View all");

  expect(screen.getByText("Expert 6")).toBeOnTheScreen();
});

test("returning to the tab shows current figures", async () => {
  const { api } = await renderReports();
  await openScreen("Tabs", { screen: "RegistrationsTab" });
  api.setResponse("GET /reports", { ...REPORT, totals: buildMetrics(1285) });
  await openReports();

  expect(screen.getByText("1,285")).toBeOnTheScreen();
  expect(api.getRequests("GET /reports")).toHaveLength(2);
});

test("the report needs a connection", async () => {
  const { services } = await renderAdminApp();
  act(() => services.connectivity.setOnline(false));
  await openReports();

  expect(screen.getByRole("heading", { name: "Needs connection" })).toBeOnTheScreen();
});

describe("filtering", () => {
  test("by a preset range", async () => {
    const { getLastQuery } = await renderReports();
    await pressControl("1 Jun – 15 Jun");
    await pressControl("Last month", "radio");

    expect(getLastQuery()).toEqual({ from: "2026-05-01", to: "2026-05-31" });
  });

  test("by a territory from the picker", async () => {
    const { getLastQuery } = await renderReports();
    await pressControl("Territory");
    await pressControl(/Nashik/, "radio");

    expect(getLastQuery()).toEqual({ ...MONTH_TO_DATE, territory: "territory-2" });
  });

  test("by an expert from the breakdown", async () => {
    const { getLastQuery } = await renderReports();
    await pressControl(/Expert 2/);

    expect(getLastQuery()).toEqual({ ...MONTH_TO_DATE, expert: "expert-2" });
  });

  test("to an empty report offers to clear the filters", async () => {
    const { api } = await renderReports();
    api.setResponse("GET /reports", { ...REPORT, territories: [] });
    await pressControl(/Expert 2/);
    api.setResponse("GET /reports", REPORT);
    await pressControl("Clear filters");

    expect(screen.getByText("1,284")).toBeOnTheScreen();
  });
});

describe("a CSV export", () => {
  test.each([
    { name: "experts", label: /per expert/, route: "GET /reports", params: { format: "csv" } },
    { name: "ledger", label: /per points entry/, route: "GET /reports/ledger", params: {} },
  ])("of the $name is shared with the active filters", async ({ name, label, route, params }) => {
    const { api, services, getLastQuery } = await renderReports();
    await pressControl(/Pune West/);
    api.setResponse(route, "\uFEFFExpert\r\n");
    await pressControl("Export CSV");
    await pressControl(label);

    expect(getLastQuery(route)).toEqual({ ...MONTH_TO_DATE, territory: "territory-1", ...params });
    expect([...services.fileSharing.sharedFiles.keys()]).toEqual([
      `tyresetu-${name}-2026-06-01-to-2026-06-15.csv`,
    ]);
  });

  test("that fails shows the reason and shares nothing", async () => {
    const { api, services } = await renderReports();
    api.setError("GET /reports/ledger", "network_error");
    await pressControl("Export CSV");
    await pressControl(/per points entry/);

    expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
    expect(services.fileSharing.sharedFiles.size).toBe(0);
  });
});
