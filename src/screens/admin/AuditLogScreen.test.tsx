import { screen } from "@testing-library/react-native";

import { pressControl } from "../../../dev/testing/actions";
import { buildPage } from "../../../dev/testing/adminFactories";
import { renderAdminApp } from "../../../dev/testing/renderAdminApp";
import { openScreen } from "../../../dev/testing/renderApp";
import type { AuditLogEntry } from "../../api/generated";

const EVENT: AuditLogEntry = {
  id: "event-1",
  type: "points_rate_changed",
  actorId: "admin-1",
  actorName: "Priya Nair",
  userId: null,
  territoryId: "territory-1",
  subjectName: "Pune West",
  oldValue: "50",
  newValue: "75",
  createdAt: "2025-06-15T03:42:00Z",
};

test("shows the subject, values, actor and time of an event", async () => {
  const { api } = await renderAdminApp();
  api.setResponse("GET /admin/audit-log", buildPage(EVENT));

  await openScreen("AuditLog");

  for (const text of [
    "Pune West · Points per tyre",
    "50",
    "75",
    "Priya Nair · 15 Jun 2025, 9:12 am",
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("opened from a user, it requests only that user's events", async () => {
  const { api } = await renderAdminApp();
  await openScreen("EditUser", { userId: "leader-1" });

  await pressControl("Change history");

  expect(api.getRequests("GET /admin/audit-log")[0]?.query).toEqual({ userId: "leader-1" });
});
