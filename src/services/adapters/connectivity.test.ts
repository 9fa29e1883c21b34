import NetInfo from "@react-native-community/netinfo";

import { createConnectivity } from "./connectivity";

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);

it("checks reachability against the API", () => {
  createConnectivity("https://api.test");

  expect(NetInfo.configure).toHaveBeenCalledWith({ reachabilityUrl: "https://api.test/health" });
});

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])("reports %j as online: %s", (state, expectedIsOnline) => {
  const listener = jest.fn();
  createConnectivity("https://api.test").subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
});
