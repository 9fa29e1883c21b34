import { screen } from "@testing-library/react-native";

import { fillField, pressControl } from "../../../dev/testing/actions";
import { buildDealer, buildTeamLeader } from "../../../dev/testing/adminFactories";
import { renderAdminApp } from "../../../dev/testing/renderAdminApp";
import { advanceTime, openScreen } from "../../../dev/testing/renderApp";
import type { UserDetail } from "../../api/generated";

const UPDATE_ROUTE = "PATCH /admin/users/{id}";

async function renderUser(user: UserDetail) {
  const successor = buildTeamLeader({ id: "leader-2", name: "Arjun Nair" });
  const { api } = await renderAdminApp({ users: [user, successor] });
  await openScreen("EditUser", { userId: user.id });
  return api;
}

test("sends only the edited field, so another admin's edit is kept", async () => {
  const api = await renderUser(buildDealer());
  api.database.users.set("dealer-1", buildDealer({ phone: "+919876500099" }));
  api.publishEvent("user_changed", ["dealer-1"]);
  await advanceTime(2000);

  await fillField("Name", "Shree Wheels");
  await pressControl("Save");

  expect(api.getRequests(UPDATE_ROUTE)[0]?.body).toEqual({ name: "Shree Wheels" });
});

test("states the consequences before deactivating a dealer", async () => {
  const api = await renderUser(buildDealer({ openLeadCount: 18 }));

  await pressControl("Deactivate");

  expect(screen.getByText("18 open leads go back to their team leaders.")).toBeOnTheScreen();
  expect(api.getRequests(UPDATE_ROUTE)).toEqual([]);
});

test("reactivates an inactive user", async () => {
  const api = await renderUser(buildDealer({ status: "inactive" }));

  await pressControl("Reactivate");
  await pressControl("Reactivate");

  expect(api.getRequests(UPDATE_ROUTE)[0]?.body).toEqual({ status: "active" });
});

test("a refused role change is an error on the role field", async () => {
  const api = await renderUser(buildDealer({ role: "expert" }));
  api.setError(UPDATE_ROUTE, {
    status: 409,
    code: "expert_has_pending_sale",
    params: { field: "role" },
  });

  await pressControl("Dealer", "radio");
  await pressControl("Save");
  await pressControl("Confirm");

  expect(screen.getByRole("alert", { name: /sale waiting for approval/ })).toBeOnTheScreen();
});

test("the last admin cannot be deactivated", async () => {
  await renderUser(buildDealer({ role: "admin", isLastAdmin: true }));

  expect(screen.getByRole("button", { name: "Deactivate" })).toBeDisabled();
  expect(screen.getByText(/only active admin/)).toBeOnTheScreen();
});

describe("deactivating a team leader who has experts", () => {
  async function openConfirmation() {
    const api = await renderUser(buildTeamLeader({ expertCount: 12 }));
    await pressControl("Deactivate");
    return api;
  }

  test("requires a successor", async () => {
    const api = await openConfirmation();

    await pressControl("Deactivate");

    expect(screen.getByRole("alert", { name: "Choose an active team leader." })).toBeOnTheScreen();
    expect(api.getRequests(UPDATE_ROUTE)).toEqual([]);
  });

  test("does not offer that leader as the successor", async () => {
    await openConfirmation();

    await pressControl("Team leader who takes over: Choose");

    expect(screen.getByRole("radio", { name: /Arjun Nair/ })).toBeOnTheScreen();
    expect(screen.queryByRole("radio", { name: /Kavita Rao/ })).toBeNull();
  });

  test("sends the successor", async () => {
    const api = await openConfirmation();

    await pressControl("Team leader who takes over: Choose");
    await pressControl(/Arjun Nair/, "radio");
    await pressControl("Deactivate");

    expect(api.getRequests(UPDATE_ROUTE)[0]?.body).toEqual({
      status: "inactive",
      successorId: "leader-2",
    });
  });
});
