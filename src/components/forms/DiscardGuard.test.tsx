import { screen } from "@testing-library/react-native";

import { fillField, pressControl } from "../../../dev/testing/actions";
import { advanceTime, openScreen, renderApp } from "../../../dev/testing/renderApp";
import { navigationRef } from "../../navigation/navigationRef";

const RESPONSE_DELAY_MS = 5000;

async function startSlowSave() {
  const { api } = await renderApp({ account: { role: "admin" } });
  api.setResponse(
    "POST /admin/territories",
    () => new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS, {})),
  );
  await openScreen("Dashboard");
  await openScreen("TerritoryForm");
  await fillField("Name", "Satara");
  await fillField("Points per tyre", "50");
  await pressControl("Save");
}

test("a finished save leaves the form without a question", async () => {
  await startSlowSave();
  await advanceTime(RESPONSE_DELAY_MS);
  expect(navigationRef.getCurrentRoute().name).toBe("Dashboard");
});

test("going back during a save asks first", async () => {
  await startSlowSave();
  await pressControl("Back");
  expect(screen.getByText("Discard what you entered?")).toBeOnTheScreen();
});

test("a save that ends after the user has left closes no other screen", async () => {
  await startSlowSave();
  await pressControl("Back");
  await pressControl("Discard");
  await advanceTime(RESPONSE_DELAY_MS);
  expect(navigationRef.getCurrentRoute().name).toBe("Dashboard");
});
