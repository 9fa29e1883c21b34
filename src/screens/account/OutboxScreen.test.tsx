import { act, fireEvent, screen } from "@testing-library/react-native";

import {
  buildFollowUpContent,
  buildLeadContent,
  buildSaleContent,
} from "../../../dev/api/inputFactories";
import { advanceTime, openScreen, renderApp } from "../../../dev/testing/renderApp";
import { navigationRef } from "../../navigation/navigationRef";
import { saveEntry } from "../../store/outboxThunks";

const DUPLICATE_SERIAL = {
  status: 422,
  code: "duplicate_serial",
  params: { field: "tyres.0.serial", serial: "K7A2290980" },
};

async function saveContent({ store }, content) {
  let id;
  await act(async () => void (id = await store.dispatch(saveEntry(content))));
  await advanceTime();
  return id;
}

function saveLead(app) {
  return saveContent(app, buildLeadContent(app.services.files));
}

async function pressButton(name) {
  // A confirmation sheet repeats the label of the button that opened it.
  fireEvent.press(screen.getAllByRole("button", { name }).at(-1));
  await advanceTime();
}

async function renderOfflineApp() {
  const app = await renderApp();
  act(() => app.services.connectivity.setOnline(false));
  return app;
}

async function renderAppWithFailedSale(failure) {
  const app = await renderApp();
  app.api.setError("POST /sales", failure);
  const saleId = await saveContent(app, buildSaleContent(app.services.files, app.api.addLead().id));
  return { ...app, saleId };
}

it("says in the banner how old the data is", async () => {
  jest.setSystemTime(new Date("2026-06-15T03:42:00Z"));

  await renderOfflineApp();

  expect(screen.getByText("Last updated: Today, 9:12 am")).toBeOnTheScreen();
});

it("opens from the banner and says what each entry waits for", async () => {
  const app = await renderOfflineApp();
  await saveContent(app, buildFollowUpContent(await saveLead(app)));

  await pressButton(/No network. 2 items waiting to sync./);

  expect(screen.getByText("Goes when the network is back")).toBeOnTheScreen();
  expect(screen.getByText("Goes after its lead")).toBeOnTheScreen();
});

it("shows upload progress", async () => {
  const app = await renderApp();
  app.api.setError("POST /media", "no_response");
  await saveLead(app);

  await openScreen("Outbox");

  expect(
    screen.getByRole("progressbar", { name: "Lead · Anita Deshmukh" }),
  ).toHaveAccessibilityValue({ now: 50 });
});

it("announces a server error in a toast", async () => {
  await renderAppWithFailedSale(DUPLICATE_SERIAL);

  expect(screen.getByText("The sale to Anita Deshmukh was not sent")).toBeOnTheScreen();
});

it("reopens the form with the saved values and the error on Fix", async () => {
  await renderAppWithFailedSale(DUPLICATE_SERIAL);
  await advanceTime(10_000);
  await openScreen("Outbox");

  await pressButton("Fix");

  expect(screen.getByDisplayValue("INV-1042")).toBeOnTheScreen();
  expect(screen.getByText(/K7A2290980 is already on an approved sale/)).toBeOnTheScreen();
});

it("explains a reallotment, and sends the sale on a later retry", async () => {
  const { api } = await renderAppWithFailedSale({ status: 404, code: "lead_reallotted" });
  await advanceTime(10_000);
  await openScreen("Outbox");
  expect(screen.getByText("This lead was given to another dealer.")).toBeOnTheScreen();

  api.setError("POST /sales", null);
  await pressButton("Try again");

  expect(screen.getByText("Everything is synced")).toBeOnTheScreen();
});

it("discards an entry only after a confirmation", async () => {
  const { store } = await renderAppWithFailedSale(DUPLICATE_SERIAL);
  await openScreen("Outbox");

  await pressButton("Discard");
  expect(store.getState().outbox.entries).toHaveLength(1);

  await pressButton("Discard");
  expect(store.getState().outbox.entries).toEqual([]);
});

it("keeps the discard confirmation open when an automatic retry starts", async () => {
  const { api } = await renderAppWithFailedSale("network_error");
  await openScreen("Outbox");
  fireEvent.press(screen.getByRole("button", { name: "Discard" }));

  api.setError("POST /sales", "no_response");
  await advanceTime(20_000);

  expect(screen.getByText("Sending", { hidden: true })).toBeOnTheScreen();
  expect(screen.getByText("Discard this item?")).toBeOnTheScreen();
});

it("leaves the detail screen of a discarded record", async () => {
  const { saleId } = await renderAppWithFailedSale(DUPLICATE_SERIAL);
  await openScreen("SaleDetail", { saleId });

  await pressButton("Discard");
  await pressButton("Discard");

  expect(navigationRef.getRootState().routes).toMatchObject([{ name: "Tabs" }]);
});

it("warns of unsent entries before a sign-out", async () => {
  const app = await renderOfflineApp();
  await saveLead(app);
  await saveLead(app);
  await openScreen("Profile");

  await pressButton("Sign out");

  expect(screen.getByText("2 items have not been sent yet.")).toBeOnTheScreen();
});
