import * as Location from "expo-location";

import { location } from "./location";

jest.mock("expo-location", () => ({
  Accuracy: {},
  PermissionStatus: { DENIED: "denied" },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  enableNetworkProviderAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

it.each([
  [{ android: { accuracy: "fine" } }, "granted"],
  [{ android: { accuracy: "coarse" } }, "denied"],
  [{ ios: { accuracy: "full" } }, "granted"],
  [{ ios: { accuracy: "reduced" } }, "denied"],
])("reports a permission with %j as %s", async (details, expectedStatus) => {
  const response = { status: "granted", granted: true, canAskAgain: true, ...details };
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await location.permission.requestAccess()).toBe(expectedStatus);
  expect(await location.permission.getStatus()).toBe(expectedStatus);
});

describe("enableServices while location is switched off", () => {
  beforeEach(() => Location.hasServicesEnabledAsync.mockResolvedValue(false));

  it("is true when the user accepts the dialog", async () => {
    Location.enableNetworkProviderAsync.mockImplementation(async () => {
      Location.hasServicesEnabledAsync.mockResolvedValue(true);
    });

    expect(await location.enableServices()).toBe(true);
  });

  it("is false when the user declines the dialog", async () => {
    Location.enableNetworkProviderAsync.mockRejectedValue(new Error("Unsatisfied settings"));

    expect(await location.enableServices()).toBe(false);
  });

  it("is false on a platform without the dialog", async () => {
    Location.enableNetworkProviderAsync.mockResolvedValue(undefined);

    expect(await location.enableServices()).toBe(false);
  });
});

describe("watchPosition", () => {
  it("reports each position with its accuracy", async () => {
    const onFix = jest.fn();
    await location.watchPosition(onFix, jest.fn());

    const emitPosition = Location.watchPositionAsync.mock.lastCall[1];
    emitPosition({ coords: { latitude: 18.6, longitude: 73.8, accuracy: 140 } });

    expect(onFix).toHaveBeenCalledWith({ lat: 18.6, lng: 73.8, accuracyM: 140 });
  });

  it("returns the function that stops the updates", async () => {
    const remove = jest.fn();
    Location.watchPositionAsync.mockResolvedValue({ remove });
    const stopWatching = await location.watchPosition(jest.fn(), jest.fn());

    stopWatching();

    expect(remove).toHaveBeenCalled();
  });
});
