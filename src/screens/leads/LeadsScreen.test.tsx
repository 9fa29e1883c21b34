import { act, screen } from "@testing-library/react-native";

import { fillField, pressControl } from "../../../dev/testing/actions";
import { renderWithLeads, settleApp } from "../../../dev/testing/leadScreens";
import { advanceTime, openScreen } from "../../../dev/testing/renderApp";
import type { LeadDetail } from "../../api/generated";
import * as photoCardModule from "../../components/leads/PhotoCard";
import { MINUTE_MS } from "../../utils/dates";

const SEARCH_LABEL = "Name, mobile or vehicle no.";
const LEADS: Partial<LeadDetail>[] = [
  { id: "lead-1", customerName: "Anita", category: "hot" },
  { id: "lead-2", customerName: "Gurpreet", category: "warm", regNumber: "PB10CX7781" },
  { id: "lead-3", customerName: "Meena", status: "won", allowedActions: [] },
];

beforeEach(() => jest.setSystemTime(Date.parse("2026-06-15T06:30:00Z")));
afterEach(() => jest.restoreAllMocks());

async function renderLeadsTab(leads = LEADS) {
  const app = await renderWithLeads(leads);
  await openScreen("Tabs", { screen: "LeadsTab" });
  await settleApp();
  return app;
}

function listCustomerNames() {
  const callButtons = screen.queryAllByRole("button", { name: /^Call / });
  return callButtons.map(({ props }) => props.accessibilityLabel.replace("Call ", "")).sort();
}

test("the tab lists open leads", async () => {
  await renderLeadsTab();
  expect(listCustomerNames()).toEqual(["Anita", "Gurpreet"]);
});

test.each([
  ["Closed", ["Meena"]],
  ["Hot", ["Anita"]],
])("the %s chip filters the list", async (chipName, expected) => {
  await renderLeadsTab();
  await pressControl(chipName, "checkbox");
  expect(listCustomerNames()).toEqual(expected);
});

test("the filter sheet applies a status", async () => {
  await renderLeadsTab();
  await pressControl("Filters");

  await pressControl("Won", "checkbox");
  await pressControl("Apply");

  expect(listCustomerNames()).toEqual(["Meena"]);
});

test("a date preset is sent as an inclusive range", async () => {
  const { api } = await renderLeadsTab();
  await pressControl("Date");

  await pressControl("Last month", "radio");

  expect(api.getRequests("GET /leads").at(-1)?.query).toMatchObject({
    from: "2026-05-01",
    to: "2026-05-31",
  });
});

test("a filter from a dashboard tile is shown as a checked chip", async () => {
  await renderWithLeads(LEADS);
  await openScreen("Leads", { filters: { followUp: "overdue" } });
  expect(screen.getByRole("checkbox", { name: "Overdue" })).toBeChecked();
});

test("search works offline", async () => {
  const { services } = await renderLeadsTab();
  act(() => services.connectivity.setOnline(false));

  await fillField(SEARCH_LABEL, "pb 10");
  await settleApp();

  expect(listCustomerNames()).toEqual(["Gurpreet"]);
});

test("a search in the tab also finds a closed lead", async () => {
  await renderLeadsTab();

  await fillField(SEARCH_LABEL, "Meena");
  await settleApp();

  expect(listCustomerNames()).toEqual(["Meena"]);
});

test("Clear filters keeps the search that a chosen filter left without matches", async () => {
  await renderLeadsTab();
  await pressControl("Hot", "checkbox");
  await fillField(SEARCH_LABEL, "Gurpreet");
  await settleApp();

  await pressControl("Clear filters");
  await settleApp();

  expect(listCustomerNames()).toEqual(["Gurpreet"]);
});

test("Clear filters clears an unfiltered search without matches", async () => {
  await renderLeadsTab();
  await fillField(SEARCH_LABEL, "Zubin");
  await settleApp();

  await pressControl("Clear filters");
  await settleApp();

  expect(listCustomerNames()).toEqual(["Anita", "Gurpreet"]);
});

test("an expert's empty list leads to New lead", async () => {
  await renderLeadsTab([]);
  await pressControl("Add your first lead");
  expect(screen.getByRole("heading", { name: "New lead" })).toBeOnTheScreen();
});

test("a failed list loads on retry", async () => {
  const { api } = await renderLeadsTab();
  api.setError("GET /leads", { status: 500, code: "internal_error" });
  await pressControl("Closed", "checkbox");
  api.setError("GET /leads", null);

  await pressControl("Try again");

  expect(listCustomerNames()).toEqual(["Meena"]);
});

test("a row's call button dials the customer", async () => {
  const { services } = await renderLeadsTab();
  await pressControl("Call Anita");
  expect(services.device.openedUrls).toEqual(["tel:+919822045671"]);
});

test("a follow-up that is due becomes overdue at midnight", async () => {
  await renderLeadsTab([{ nextFollowUpDate: "2026-06-15" }]);
  expect(screen.getByText("Due today")).toBeOnTheScreen();

  jest.setSystemTime(Date.parse("2026-06-15T18:30:00Z"));
  await advanceTime(MINUTE_MS);

  expect(screen.getByText("Overdue")).toBeOnTheScreen();
});

test("a live event re-renders only the row that changed", async () => {
  const renderCard = jest.spyOn(photoCardModule, "PhotoCard");
  const { api } = await renderLeadsTab();
  renderCard.mockClear();

  api.addLead({ ...LEADS[1], status: "in_progress", updatedAt: "2026-06-15T07:00:00Z" });
  act(() => api.publishEvent("lead_changed", ["lead-2"]));
  await settleApp();

  expect(renderCard.mock.calls.map(([{ record }]) => record.customerName)).toEqual(["Gurpreet"]);
});
