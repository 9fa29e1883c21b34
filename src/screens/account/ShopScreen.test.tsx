import { screen } from "@testing-library/react-native";

import { buildShop } from "../../../dev/testing/adminFactories";
import { openScreen, renderApp } from "../../../dev/testing/renderApp";

test("shows the shop's address and pin", async () => {
  await renderApp({ account: { shop: buildShop() } });

  await openScreen("Shop");

  expect(screen.getByText("Old Highway, Chinchwad 411019")).toBeOnTheScreen();
  expect(screen.getByLabelText("Shop location")).toBeOnTheScreen();
});

test("explains an account that an admin created without a shop", async () => {
  await renderApp({ account: { shop: null } });

  await openScreen("Shop");

  expect(screen.getByRole("heading", { name: "No shop details" })).toBeOnTheScreen();
});
