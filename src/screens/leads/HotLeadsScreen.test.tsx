import { act, screen } from "@testing-library/react-native";

import { pressControl } from "../../../dev/testing/actions";
import { LEADER_ACTIONS, renderWithLeads } from "../../../dev/testing/leadScreens";
import { openScreen } from "../../../dev/testing/renderApp";
import type { LeadDetail } from "../../api/generated";

const DEALERS = [
  { id: "dealer-1", name: "Shree Tyres", phone: "+919876500003", openLeadCount: 18 },
  { id: "dealer-2", name: "Highway Wheels", phone: "+919876500004", openLeadCount: 1 },
];

async function renderHotLeads(lead: Partial<LeadDetail> = {}) {
  const app = await renderWithLeads(
    [{ id: "lead-1", allowedActions: LEADER_ACTIONS, ...lead }],
    "team_leader",
  );
  app.api.setResponse("GET /team/dealers", { items: DEALERS });
  await openScreen("Tabs", { screen: "HotLeadsTab" });
  return app;
}

async function reallotLead() {
  await pressControl("Reallot");
  await pressControl(/Highway Wheels/, "radio");
  await pressControl("Allot to Highway Wheels");
}

test("requests open hot leads, oldest first", async () => {
  const { api } = await renderHotLeads();
  expect(api.getRequests("GET /leads")[0]?.query).toEqual({
    category: "hot",
    isClosed: false,
    sort: "oldest",
  });
});

test("marks a lead without a follow-up", async () => {
  await renderHotLeads({ followUpCount: 0 });
  expect(screen.getByText("No follow-up yet")).toBeOnTheScreen();
});

test("the queue lists a cold lead that has no dealer", async () => {
  await renderHotLeads({ category: "cold", status: "open", dealerId: null, dealerName: null });
  await pressControl(/^Needs a dealer/, "radio");
  expect(screen.getByRole("button", { name: "Allot" })).toBeOnTheScreen();
});

test("a lead that the server does not allow to be allotted has no Reallot button", async () => {
  await renderHotLeads({ status: "sale_submitted", allowedActions: ["add_follow_up"] });
  expect(screen.getByText("Sale submitted")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Reallot" })).toBeNull();
});

describe("the Allot sheet", () => {
  test("marks the current dealer with their open lead count", async () => {
    await renderHotLeads();
    await pressControl("Reallot");
    expect(screen.getByRole("radio", { name: /Current · 18 open leads/ })).toBeChecked();
  });

  test("cannot be confirmed for the current dealer", async () => {
    await renderHotLeads();
    await pressControl("Reallot");
    expect(screen.getByRole("button", { name: "Choose a dealer" })).toBeDisabled();
  });

  test("allots the lead to the chosen dealer", async () => {
    const { api } = await renderHotLeads();
    await reallotLead();
    expect(api.database.leads.get("lead-1")?.dealerId).toBe("dealer-2");
  });

  test("stays open with the server's reason for a refusal", async () => {
    const { api } = await renderHotLeads();
    api.setError("POST /leads/{id}/allotment", { status: 409, code: "lead_closed" });

    await reallotLead();

    expect(screen.getByRole("alert", { name: /This lead is already closed/ })).toBeOnTheScreen();
  });

  test("says whom to ask when no dealer is mapped", async () => {
    const { api } = await renderHotLeads();
    api.setResponse("GET /team/dealers", { items: [] });

    await pressControl("Reallot");

    expect(screen.getByText("Ask an admin to map a dealer to you.")).toBeOnTheScreen();
  });

  test("needs a connection", async () => {
    const { services } = await renderHotLeads();
    act(() => services.connectivity.setOnline(false));

    await pressControl("Reallot");

    expect(screen.getByRole("heading", { name: "Needs connection" })).toBeOnTheScreen();
  });
});
