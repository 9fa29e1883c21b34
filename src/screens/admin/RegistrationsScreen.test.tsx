import { screen } from "@testing-library/react-native";

import { fillField, pressControl } from "../../../dev/testing/actions";
import { buildDealerMapping, buildRegistration } from "../../../dev/testing/adminFactories";
import { renderAdminApp } from "../../../dev/testing/renderAdminApp";
import { advanceTime } from "../../../dev/testing/renderApp";

test("leads the admin of an empty database to the checklist", async () => {
  await renderAdminApp({ users: [], territories: [] });

  await pressControl("Continue");

  expect(screen.getByRole("button", { name: "Add a territory" })).toBeOnTheScreen();
});

test("shows no set-up prompt once a dealer is mapped", async () => {
  await renderAdminApp({ dealerMappings: [buildDealerMapping()] });

  expect(screen.getByRole("heading", { name: "No registrations here" })).toBeOnTheScreen();
  expect(screen.queryByRole("heading", { name: "Set up your programme" })).toBeNull();
});

test("sends the search and status to the server", async () => {
  const { api } = await renderAdminApp();

  await pressControl("Rejected", "radio");
  await fillField("Name, mobile or shop", " patil ");
  await advanceTime(500);

  expect(api.getRequests("GET /admin/registrations").at(-1)?.query).toEqual({
    status: "rejected",
    search: "patil",
  });
});

test("a card opens its review", async () => {
  await renderAdminApp({ registrations: [buildRegistration()] });

  await pressControl(/Patil Tyre Works/);

  expect(screen.getByRole("button", { name: "Call Ramesh Patil" })).toBeOnTheScreen();
});
