import { act, fireEvent, screen } from "@testing-library/react-native";

import { pressControl } from "../../../dev/testing/actions";
import { advanceTime } from "../../../dev/testing/renderApp";
import { renderRegistration } from "../../../dev/testing/renderRegistration";
import { foregroundChanged } from "../../store/connectivitySlice";

const POSITION = { lat: 18.6298, lng: 73.7997 };

async function captureFix(accuracyM: number) {
  const { services } = await renderRegistration();
  services.location.fix = { ...POSITION, accuracyM };
  await pressControl("Use my location");
  return services.location;
}

async function movePin() {
  fireEvent(screen.getByTestId("map"), "pinChange", POSITION);
  await advanceTime();
}

test("gives the reason before the permission prompt", async () => {
  const { services } = await renderRegistration("undetermined");

  expect(screen.getByText(/used only to put the shop on the map/)).toBeOnTheScreen();
  expect(services.location.permission.status).toBe("undetermined");
});

test("stops watching the position after an accurate fix", async () => {
  const location = await captureFix(12);

  expect(screen.getByText("Accurate to 12 m")).toBeOnTheScreen();
  expect(location.watchers.size).toBe(0);
});

test("shows the live accuracy and advises stepping outside at 100 m or worse", async () => {
  const location = await captureFix(240);

  act(() => location.emitFix({ ...POSITION, accuracyM: 100 }));

  expect(screen.getByText("Accurate to 100 m")).toBeOnTheScreen();
  expect(screen.getByText(/Step outside/)).toBeOnTheScreen();
});

test("an inaccurate fix is not submitted, even after an attempt to move its pin", async () => {
  await captureFix(240);

  await movePin();
  await pressControl("Submit for approval");

  expect(screen.getByRole("alert", { name: "Mark your shop’s location." })).toBeOnTheScreen();
});

test("stops watching the position when the screen closes", async () => {
  const location = await captureFix(240);

  screen.unmount();
  await advanceTime();

  expect(location.watchers.size).toBe(0);
});

test("the pin is placed manually after the permission is denied", async () => {
  const { services } = await renderRegistration("undetermined");
  services.location.permission.promptResult = "denied";

  await pressControl("Use my location");
  await movePin();

  expect(screen.getByText("Pin placed by hand")).toBeOnTheScreen();
});

test("a blocked permission offers Settings until it is granted there", async () => {
  const { services, store } = await renderRegistration("blocked");
  await pressControl("Open Settings");

  act(() => void store.dispatch(foregroundChanged(false)));
  services.location.permission.status = "granted";
  act(() => void store.dispatch(foregroundChanged(true)));
  await advanceTime();

  expect(screen.queryByRole("button", { name: "Open Settings" })).toBeNull();
});

test("says so when location services are switched off", async () => {
  const { services } = await renderRegistration();
  services.location.areServicesEnabled = false;

  await pressControl("Use my location");

  expect(screen.getByText(/Location is switched off/)).toBeOnTheScreen();
});

test("allows another attempt after the location provider fails", async () => {
  const { services } = await renderRegistration();
  jest.spyOn(services.location, "watchPosition").mockRejectedValue(new Error("No provider"));

  await pressControl("Use my location");

  expect(screen.getByText(/Your location was not found/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Use my location" })).toBeEnabled();
});
