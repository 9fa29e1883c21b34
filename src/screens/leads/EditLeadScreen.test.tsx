import { act, screen } from "@testing-library/react-native";

import { fillField, pressControl, takePhoto } from "../../../dev/testing/actions";
import { renderLeadDetail } from "../../../dev/testing/leadScreens";
import { openScreen } from "../../../dev/testing/renderApp";

async function renderEditLead() {
  const app = await renderLeadDetail();
  await openScreen("EditLead", { leadId: "lead-1" });
  return app;
}

test("sends the changed fields only", async () => {
  const { api } = await renderEditLead();
  await fillField("Mobile number", "98765 00011");

  await pressControl("Save lead");

  expect(api.getRequests("PATCH /leads/{id}")[0]?.body).toEqual({ customerPhone: "+919876500011" });
});

test("returns to the updated lead", async () => {
  await renderEditLead();
  await fillField("Name", "Anita Joshi");

  await pressControl("Save lead");

  expect(screen.getByRole("heading", { name: "Anita Joshi" })).toBeOnTheScreen();
});

test("sends nothing when nothing changed", async () => {
  const { api } = await renderEditLead();
  await pressControl("Save lead");
  expect(api.getRequests("PATCH /leads/{id}")).toEqual([]);
});

test("shows a refused upload on the photo field", async () => {
  const { api } = await renderEditLead();
  api.setError("POST /media", { status: 422, code: "corrupt_image" });
  await takePhoto("Retake");

  await pressControl("Save lead");

  expect(screen.getByRole("alert", { name: /This photo is damaged/ })).toBeOnTheScreen();
});

test("says offline that it needs a connection", async () => {
  const { services } = await renderEditLead();
  act(() => services.connectivity.setOnline(false));
  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
});

test("asks before a changed tyre is discarded", async () => {
  await renderEditLead();
  await pressControl("Damaged", "radio");

  await pressControl("Back");

  expect(screen.getByRole("heading", { name: "Discard what you entered?" })).toBeOnTheScreen();
});
