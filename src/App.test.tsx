import { screen } from "@testing-library/react-native";

import { buildDashboard } from "../dev/api/factories";
import { FakeApi } from "../dev/api/FakeApi";
import { createFakeServices } from "../dev/fakes/createFakeServices";
import { pressControl } from "../dev/testing/actions";
import { renderApp } from "../dev/testing/renderApp";

test("a render error is reported and replaced by the recovery screen", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => undefined);
  const api = new FakeApi();
  api.setResponse("GET /dashboard", buildDashboard({ points: undefined }));
  const { services } = await renderApp({ api });
  consoleError.mockRestore();
  expect(screen.getByText("Your saved leads and sales are safe on this phone.")).toBeOnTheScreen();
  expect(services.crashReporter.errors).toHaveLength(1);
});

test("the app starts on a retry after unreadable storage", async () => {
  const services = createFakeServices();
  services.keyValueStorage.beforeRead = () => Promise.reject(new Error("Read failed"));
  await renderApp({ services, account: null, languageCode: null });
  services.keyValueStorage.beforeRead = () => undefined;
  await pressControl("Try again");
  expect(screen.getByText("Choose your language")).toBeOnTheScreen();
});
