import { inspect } from "node:util";

import * as crashlytics from "@react-native-firebase/crashlytics";
import { AxiosError } from "axios";

import firebaseConfig from "../../../firebase.json";
import { createCrashReporter } from "./crashReporter";

jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
  setAttribute: jest.fn(),
  setUserId: jest.fn(),
}));

const INSTANCE = { isCrashlyticsCollectionEnabled: true };
const SENSITIVE_VALUES = /secret-token|9822045671|Anita/;

function createAxiosError() {
  const config = {
    url: "/leads?search=9822045671",
    headers: { Authorization: "Bearer secret-token" },
    data: '{"customerName":"Anita"}',
  };
  const response = { status: 500, config, data: config.data };
  return new AxiosError(`GET ${config.url} failed\n at Anita's shop`, "ERR", config, {}, response);
}

function inspectCalls(mockFunction) {
  expect(mockFunction).toHaveBeenCalledTimes(1);
  return inspect(mockFunction.mock.calls, { depth: null, showHidden: true });
}

beforeEach(() => {
  jest.resetAllMocks();
  crashlytics.getCrashlytics.mockReturnValue(INSTANCE);
});

it("identifies the user by ID and role only", () => {
  createCrashReporter().setUser({ id: "user-1", role: "dealer", name: "Anita" });

  expect(crashlytics.setUserId.mock.calls).toEqual([[INSTANCE, "user-1"]]);
  expect(crashlytics.setAttribute.mock.calls).toEqual([[INSTANCE, "role", "dealer"]]);
});

it("clears the user", () => {
  createCrashReporter().setUser(null);

  expect(crashlytics.setUserId).toHaveBeenCalledWith(INSTANCE, "");
});

it("reports an error's class and stack frames", () => {
  createCrashReporter().recordError(new RangeError("Invalid value"));

  const [, reportedError] = crashlytics.recordError.mock.lastCall;
  expect(reportedError.stack).toMatch(/^Error: RangeError\n\s+at .*crashReporter\.test\.ts/);
});

it("omits an axios error's token, URL query and body", () => {
  createCrashReporter().recordError(createAxiosError());

  expect(inspectCalls(crashlytics.recordError)).not.toMatch(SENSITIVE_VALUES);
});

it("omits the content of a thrown value that is not an Error", () => {
  createCrashReporter().recordError({ code: "duplicate_phone", params: { phone: "9822045671" } });

  expect(inspectCalls(crashlytics.recordError)).not.toMatch(SENSITIVE_VALUES);
});

it("redacts a fatal error before Crashlytics's global handler receives it", () => {
  const crashlyticsHandler = jest.fn();
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
  createCrashReporter();

  ErrorUtils.getGlobalHandler()(createAxiosError(), true);

  expect(inspectCalls(crashlyticsHandler)).not.toMatch(SENSITIVE_VALUES);
});

it("records a non-fatal global error without Crashlytics's handler, which exits", () => {
  const crashlyticsHandler = jest.fn();
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
  createCrashReporter();

  ErrorUtils.getGlobalHandler()(new Error("Listener failed"), false);

  expect(crashlytics.recordError).toHaveBeenCalledTimes(1);
  expect(crashlyticsHandler).not.toHaveBeenCalled();
});

it.each(["getCrashlytics", "setUserId", "recordError"])("survives a failure of %s", (name) => {
  crashlytics[name].mockImplementation(() => {
    throw new Error("Firebase is unavailable");
  });

  expect(() => {
    const reporter = createCrashReporter();
    reporter.setUser({ id: "user-1", role: "dealer" });
    reporter.recordError(new Error("Render failed"));
  }).not.toThrow();
});

it("enables no Firebase data collection besides Crashlytics", () => {
  const settings = firebaseConfig["react-native"];

  expect(settings.app_data_collection_default_enabled).toBe(false);
  expect(Object.keys(settings).filter((key) => key.endsWith("_enabled") && settings[key])).toEqual([
    "crashlytics_auto_collection_enabled",
  ]);
});
