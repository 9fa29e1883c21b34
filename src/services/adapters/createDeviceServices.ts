import Constants from "expo-constants";

import type { Services } from "../services";
import { backgroundTask } from "./backgroundTask";
import { createCrashReporter } from "./crashReporter";
import { createBaseServices } from "./createBaseServices";

export function createDeviceServices(): Services {
  const crashReporter = createCrashReporter();
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== "string") throw new Error("The app config has no extra.apiUrl.");
  return { ...createBaseServices(apiUrl), backgroundTask, crashReporter };
}
