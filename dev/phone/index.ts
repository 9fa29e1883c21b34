import Constants from "expo-constants";

import { createBaseServices } from "../../src/services/adapters/createBaseServices";
import { startApp } from "../../src/startApp";
import { consoleCrashReporter } from "../consoleCrashReporter";
import { FakeBackgroundTask } from "../fakes/FakeBackgroundTask";
import { getDevApiUrl } from "../ports";

const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);

// Expo Go contains neither Firebase nor background tasks.
startApp({
  ...createBaseServices(getDevApiUrl(hostname)),
  backgroundTask: new FakeBackgroundTask(),
  crashReporter: consoleCrashReporter,
});
