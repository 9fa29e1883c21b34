import { act, screen } from "@testing-library/react-native";

import { pressControl } from "../../../dev/testing/actions";
import {
  buildRegistration,
  buildTeamLeader,
  buildTerritory,
} from "../../../dev/testing/adminFactories";
import { renderAdminApp } from "../../../dev/testing/renderAdminApp";
import { advanceTime, openScreen } from "../../../dev/testing/renderApp";
import type { Registration } from "../../api/generated";

const REVIEW_ROUTE = "POST /admin/registrations/{id}/review";

async function renderReview(overrides: Partial<Registration> = {}, users = [buildTeamLeader()]) {
  const app = await renderAdminApp({
    users,
    territories: [buildTerritory(), buildTerritory({ id: "territory-2", name: "Nashik" })],
    registrations: [buildRegistration(overrides)],
  });
  await openScreen("RegistrationReview", { registrationId: "shop-1" });
  return app;
}

async function selectTeamLeader() {
  await pressControl("Team leader: Choose");
  await pressControl(/Kavita Rao/, "radio");
}

test("shows the accuracy and that the pin was placed manually", async () => {
  await renderReview({ locationAccuracyM: 45, isLocationManual: true });

  expect(screen.getByText("Accurate to 45 m")).toBeOnTheScreen();
  expect(screen.getByText("Pin placed by hand")).toBeOnTheScreen();
});

test("an approval requires a territory and a team leader", async () => {
  await renderReview();

  await pressControl("Approve");

  expect(screen.getByRole("alert", { name: "Choose a territory." })).toBeOnTheScreen();
  expect(screen.getByRole("alert", { name: "Choose an active team leader." })).toBeOnTheScreen();
});

test("an approval defaults to the chosen team leader's territory", async () => {
  const { api } = await renderReview();

  await selectTeamLeader();
  await pressControl("Approve");

  expect(api.getRequests(REVIEW_ROUTE)[0]?.body).toEqual({
    decision: "approve",
    territoryId: "territory-1",
    teamLeaderId: "leader-1",
  });
});

test.each([
  [["Kavita Rao"], "Kavita Rao"],
  [["Kavita Rao", "Sanjay Kulkarni"], "Choose"],
])("a territory with the team leaders %p sets that field to %p", async (names, expected) => {
  await renderReview(
    {},
    names.map((name) => buildTeamLeader({ id: name, name })),
  );

  await pressControl("Territory: Choose");
  await pressControl(/Pune West/, "radio");

  expect(screen.getByRole("button", { name: `Team leader: ${expected}` })).toBeOnTheScreen();
});

test("another territory removes the suggested team leader", async () => {
  await renderReview();
  await pressControl("Territory: Choose");
  await pressControl(/Pune West/, "radio");

  await pressControl("Territory: Pune West");
  await pressControl(/Nashik/, "radio");

  expect(screen.getByRole("button", { name: "Team leader: Choose" })).toBeOnTheScreen();
});

test("a team leader who was deactivated meanwhile is an error on that field", async () => {
  const { api } = await renderReview();
  api.setError(REVIEW_ROUTE, {
    status: 422,
    code: "invalid_team_leader",
    params: { field: "teamLeaderId" },
  });

  await selectTeamLeader();
  await pressControl("Approve");

  expect(screen.getByRole("alert", { name: "Choose an active team leader." })).toBeOnTheScreen();
});

test("a rejection sends its reason", async () => {
  const { api } = await renderReview();

  await pressControl("Reject");
  await pressControl("Location is wrong", "radio");
  await pressControl("Reject registration");

  expect(api.getRequests(REVIEW_ROUTE)[0]?.body).toEqual({
    decision: "reject",
    reason: "Location is wrong",
  });
});

test("says so when another admin decided first", async () => {
  const { api } = await renderReview();
  api.setError(REVIEW_ROUTE, { status: 409, code: "registration_already_reviewed" });

  await selectTeamLeader();
  await pressControl("Approve");

  expect(screen.getByText("This registration was already decided.")).toBeOnTheScreen();
});

test("says that it needs a connection and keeps the input while offline", async () => {
  const { services } = await renderReview();
  await selectTeamLeader();

  act(() => services.connectivity.setOnline(false));
  await advanceTime();

  expect(screen.getByText("Needs connection")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Team leader: Kavita Rao" })).toBeOnTheScreen();
});
