import { act, screen } from "@testing-library/react-native";

import { buildFollowUpContent } from "../../../dev/api/inputFactories";
import { fillField, pressControl } from "../../../dev/testing/actions";
import { renderLeadDetail, settleApp } from "../../../dev/testing/leadScreens";
import { openScreen } from "../../../dev/testing/renderApp";
import type { LeadDetail } from "../../api/generated";
import { saveEntry } from "../../store/outboxThunks";

const FOLLOW_UP_ROUTE = "POST /leads/{id}/followups";

beforeEach(() => jest.setSystemTime(Date.parse("2026-06-15T06:30:00Z")));

async function renderFollowUp(lead: Partial<LeadDetail> = {}) {
  const app = await renderLeadDetail(lead);
  await pressControl("Add follow-up");
  return app;
}

async function saveOutcome() {
  await pressControl("Asked for the price", "radio");
  await pressControl("Save follow-up");
}

test("sends the mode, outcome and quick date", async () => {
  const { api } = await renderFollowUp();
  await pressControl("Visit", "radio");
  await pressControl("In 3 days", "radio");

  await saveOutcome();

  expect(api.getRequests(FOLLOW_UP_ROUTE)[0]?.body).toMatchObject({
    mode: "visit",
    note: "Asked for the price",
    nextDate: "2026-06-18",
  });
});

test("a calendar date shows when the reminder comes", async () => {
  await renderFollowUp();
  await pressControl("Choose date");

  await pressControl("29 Jun 2026");

  expect(screen.getByText("29 Jun, reminder at 9:00 am")).toBeOnTheScreen();
});

test.each([
  ["2026-06-20", "2026-06-20"],
  ["2026-06-15", null],
])(
  "on 15 June the due date %s gives the default next date %p",
  async (nextFollowUpDate, nextDate) => {
    const { api } = await renderFollowUp({ nextFollowUpDate });
    await saveOutcome();
    expect(api.getRequests(FOLLOW_UP_ROUTE)[0]?.body).toMatchObject({ nextDate });
  },
);

test.each(["Call back later", "No answer"])("%s suggests a reminder tomorrow", async (outcome) => {
  await renderFollowUp({ nextFollowUpDate: "2026-06-15" });
  await pressControl(outcome, "radio");
  expect(screen.getByRole("radio", { name: "Tomorrow" })).toBeChecked();
});

test("an unanswered call opens the form with a reminder tomorrow", async () => {
  await renderLeadDetail();
  await openScreen("FollowUp", { leadId: "lead-1", note: "No answer" });
  expect(screen.getByRole("radio", { name: "Tomorrow" })).toBeChecked();
});

test.each(["No reminder", "In a week"])("an outcome keeps the choice of %s", async (name) => {
  await renderFollowUp();
  await pressControl(name, "radio");

  await pressControl("No answer", "radio");

  expect(screen.getByRole("radio", { name })).toBeChecked();
});

test("an outcome is required", async () => {
  await renderFollowUp();
  await pressControl("Save follow-up");
  expect(screen.getByRole("alert", { name: /Choose or type what happened/ })).toBeOnTheScreen();
});

test("a follow-up saved offline appears in the lead's log", async () => {
  const { services } = await renderFollowUp();
  act(() => services.connectivity.setOnline(false));

  await saveOutcome();

  expect(screen.getByRole("heading", { name: "Progress" })).toBeOnTheScreen();
  expect(screen.getByText("Asked for the price")).toBeOnTheScreen();
});

test("typed text stays when the lead leaves the user's scope", async () => {
  const { api } = await renderFollowUp();
  await fillField("What happened?", "Wants a quote");

  api.database.leads.clear();
  act(() => api.publishEvent("lead_removed", ["lead-1"]));
  await settleApp();

  expect(screen.getByLabelText("What happened?")).toHaveDisplayValue("Wants a quote");
});

test("fixing a refused follow-up marks its field", async () => {
  const { api, store } = await renderLeadDetail();
  api.setError(FOLLOW_UP_ROUTE, { status: 422, code: "invalid_text", params: { field: "note" } });
  const entryId = await act(() => store.dispatch(saveEntry(buildFollowUpContent("lead-1"))));
  await settleApp();

  await openScreen("FollowUp", { leadId: "lead-1", entryId });

  expect(screen.getByRole("alert", { name: /cannot be saved/ })).toBeOnTheScreen();
});
