import { screen } from "@testing-library/react-native";

import { pressControl } from "../../../dev/testing/actions";
import { openScreen, renderApp } from "../../../dev/testing/renderApp";

async function renderProfile(account = {}) {
  const app = await renderApp({ account });
  await openScreen("Profile");
  return app;
}

test("an expert can call their team leader", async () => {
  const { services } = await renderProfile();
  await pressControl("Call Kavita Rao");
  expect(services.device.openedUrls).toEqual(["tel:+919876500002"]);
});

test("a confirmed sign-out returns to Sign-in", async () => {
  await renderProfile();
  await pressControl("Sign out");
  await pressControl("Sign out");
  expect(screen.getByRole("button", { name: "Send code" })).toBeOnTheScreen();
});

test("an account is not deleted before the confirmation", async () => {
  const { api } = await renderProfile();
  await pressControl("Delete account");
  await pressControl("Delete my account");
  await pressControl("Cancel");
  expect(api.getRequests("DELETE /me")).toEqual([]);
});

test("a refused deletion shows the server's reason", async () => {
  const { api } = await renderProfile({ role: "admin" });
  api.setError("DELETE /me", { status: 409, code: "last_admin" });
  await pressControl("Delete account");
  await pressControl("Delete my account");
  await pressControl("Delete");
  expect(screen.getByRole("alert")).toHaveTextContent(/only active admin/);
});
