import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { buildFollowUp, buildSale } from "../../../dev/api/factories";
import { pressControl } from "../../../dev/testing/actions";
import { LEADER_ACTIONS, renderLeadDetail } from "../../../dev/testing/leadScreens";
import { openScreen, renderApp } from "../../../dev/testing/renderApp";
import { navigationRef } from "../../navigation/navigationRef";

const ACTION_LABELS = ["Add follow-up", "Record sale", "Reallot", "Reopen lead", "More actions"];

async function chooseMenuAction(name: string) {
  await pressControl("More actions");
  await pressControl(name);
}

test.each([
  [[], []],
  [
    ["add_follow_up", "record_sale"],
    ["Add follow-up", "Record sale"],
  ],
  [LEADER_ACTIONS, ["Add follow-up", "Reallot"]],
  [["change_category"], ["More actions"]],
  [["reopen"], ["Reopen lead"]],
] as const)("the allowed actions %j give the buttons %j", async (actions, expected) => {
  await renderLeadDetail({ allowedActions: [...actions] });
  expect(ACTION_LABELS.filter((name) => screen.queryByRole("button", { name }))).toEqual(expected);
});

test("the menu omits an action that is not allowed", async () => {
  await renderLeadDetail({ allowedActions: ["close_as_lost"] }, "dealer");
  await pressControl("More actions");
  expect(screen.queryByRole("button", { name: "Edit lead" })).toBeNull();
});

test("the SMS button opens a message to the customer", async () => {
  const { services } = await renderLeadDetail();
  await pressControl("Send SMS to Anita Deshmukh");
  expect(services.device.openedUrls).toEqual(["sms:+919822045671"]);
});

test("a dealer can call the workshop expert", async () => {
  const { services } = await renderLeadDetail(
    { expertName: "Imran Ansari", expertPhone: "+919876500009" },
    "dealer",
  );
  await pressControl("Call Imran Ansari");
  expect(services.device.openedUrls).toEqual(["tel:+919876500009"]);
});

test("an erased customer cannot be contacted", async () => {
  await renderLeadDetail({ customerPhone: "" });
  expect(screen.queryByRole("button", { name: /Anita Deshmukh/ })).toBeNull();
});

test("the photo opens the viewer", async () => {
  await renderLeadDetail();
  await pressControl("View: Vehicle photo");
  expect(navigationRef.getCurrentRoute()?.name).toBe("PhotoViewer");
});

test("the diagram names a tyre's condition and tread depth", async () => {
  await renderLeadDetail();
  expect(screen.getByRole("img", { name: "Front left, Worn, 3 mm" })).toBeOnTheScreen();
});

test("View all shows the oldest follow-up of a long log", async () => {
  const followUps = [1, 2, 3, 4, 5, 6].map((number) => buildFollowUp({ note: `Note ${number}` }));
  await renderLeadDetail({ followUps });
  expect(screen.queryByText("Note 1")).toBeNull();

  await pressControl("View all");

  expect(screen.getByText("Note 1")).toBeOnTheScreen();
});

test("a sale's row opens that sale", async () => {
  await renderLeadDetail({ sales: [buildSale({ id: "sale-1" })] });
  await pressControl(/1 tyre · ₹8,400/);
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: "SaleDetail",
    params: { saleId: "sale-1" },
  });
});

test("a lead outside the user's scope is not available", async () => {
  await renderApp();
  await openScreen("LeadDetail", { leadId: "unknown" });
  expect(screen.getByRole("heading", { name: "Not available" })).toBeOnTheScreen();
});

test("changing the interest sends the category only", async () => {
  const { api } = await renderLeadDetail();
  await chooseMenuAction("Change interest");

  await pressControl("Cold", "radio");
  await pressControl("Save");

  expect(api.getRequests("PATCH /leads/{id}")[0]?.body).toEqual({ category: "cold" });
});

test("changing the interest offline says that it needs a connection", async () => {
  const { services } = await renderLeadDetail();
  act(() => services.connectivity.setOnline(false));
  await chooseMenuAction("Change interest");

  await pressControl("Cold", "radio");
  await pressControl("Save");

  expect(screen.getByRole("alert", { name: /This needs a connection/ })).toBeOnTheScreen();
});

test("a lead closed as lost shows its reason", async () => {
  await renderLeadDetail();
  await chooseMenuAction("Close as lost");

  await pressControl("Price too high", "radio");
  await pressControl("Close as lost");

  expect(screen.getByText("Lost")).toBeOnTheScreen();
  expect(screen.getByText("Price too high")).toBeOnTheScreen();
});

test("a team leader reopens a lost lead", async () => {
  const { api } = await renderLeadDetail(
    { status: "lost", allowedActions: ["reopen"] },
    "team_leader",
  );
  await pressControl("Reopen lead");
  expect(api.database.leads.get("lead-1")?.status).toBe("open");
});

describe("after a call", () => {
  const OFFER_TITLE = "How was the call with Anita Deshmukh?";

  async function callAndReturn() {
    const addListener = jest.mocked(AppState.addEventListener).mockClear();
    await pressControl("Call Anita Deshmukh");
    act(() => addListener.mock.calls.forEach(([, listener]) => listener("active")));
  }

  test("nothing is offered before the user returns", async () => {
    await renderLeadDetail();
    await pressControl("Call Anita Deshmukh");
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test("a chosen outcome prefills the follow-up", async () => {
    await renderLeadDetail();
    await callAndReturn();

    await pressControl("No answer");

    expect(screen.getByLabelText("What happened?")).toHaveDisplayValue("No answer");
  });

  test("nothing is offered to a user who may not add a follow-up", async () => {
    await renderLeadDetail({ allowedActions: [] }, "admin");
    await callAndReturn();
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});
