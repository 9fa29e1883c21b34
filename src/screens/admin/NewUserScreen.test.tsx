import { screen } from "@testing-library/react-native";

import { fillField, pressControl } from "../../../dev/testing/actions";
import { renderAdminApp } from "../../../dev/testing/renderAdminApp";
import { openScreen } from "../../../dev/testing/renderApp";

async function renderFilledForm() {
  const app = await renderAdminApp();
  await openScreen("NewUser", { role: "dealer" });
  await fillField("Name", "Om Tyres");
  await fillField("Mobile number", "98765 00031");
  return app;
}

test("creates a dealer without a territory", async () => {
  const { api } = await renderFilledForm();

  await pressControl("Save");

  expect(api.getRequests("POST /admin/users")[0]?.body).toEqual({
    role: "dealer",
    name: "Om Tyres",
    phone: "+919876500031",
    territoryId: null,
    teamLeaderId: null,
  });
});

test("an expert requires a territory and a team leader", async () => {
  const { api } = await renderFilledForm();

  await pressControl("Workshop expert", "radio");
  await pressControl("Save");

  expect(screen.getAllByRole("alert")).toHaveLength(2);
  expect(api.getRequests("POST /admin/users")).toEqual([]);
});

test("a duplicate phone number is an error on its field", async () => {
  const { api } = await renderFilledForm();
  api.setError("POST /admin/users", {
    status: 409,
    code: "duplicate_phone",
    params: { field: "phone" },
  });

  await pressControl("Save");

  expect(screen.getByRole("alert", { name: /already has this number/ })).toBeOnTheScreen();
  expect(screen.getByLabelText("Mobile number")).toHaveDisplayValue("98765 00031");
});

test("asks before discarding the input", async () => {
  await renderFilledForm();

  await pressControl("Back");

  expect(screen.getByRole("heading", { name: "Discard what you entered?" })).toBeOnTheScreen();
});
