import { screen } from "@testing-library/react-native";

import { buildDealerMapping, buildRegistration } from "../../testing/adminFactories";
import { renderAdminApp } from "../../testing/renderAdminApp";
import { pressButton, pressRadio, typeText } from "../../testing/userActions";

test("leads the admin of an empty database to the checklist", async () => {
  await renderAdminApp({ users: [], territories: [] });

  await pressButton("Continue");

  expect(screen.getByRole("button", { name: "Add a territory" })).toBeOnTheScreen();
});

test("shows no set-up prompt once a dealer is mapped", async () => {
  await renderAdminApp({ dealerMappings: [buildDealerMapping()] });

  expect(screen.getByRole("heading", { name: "No registrations here" })).toBeOnTheScreen();
  expect(screen.queryByRole("heading", { name: "Set up your programme" })).toBeNull();
});

test("sends the search and status to the server", async () => {
  const { api } = await renderAdminApp();

  await pressRadio("Rejected");
  await typeText("Name, mobile or shop", " patil ");

  expect(api.getRequests("GET /admin/registrations").at(-1)?.query).toEqual({
    status: "rejected",
    search: "patil",
  });
});

test("a card opens its review", async () => {
  await renderAdminApp({ registrations: [buildRegistration()] });

  await pressButton(/Patil Tyre Works/);

  expect(screen.getByRole("button", { name: "Call Ramesh Patil" })).toBeOnTheScreen();
});
