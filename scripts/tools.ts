import path from "node:path";
import { setTimeout } from "node:timers/promises";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "..");
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, "server");
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, ".venv/bin/python");
export const EXPO_PATH = path.join(PROJECT_DIRECTORY, "node_modules/.bin/expo");

/** Lets the Expo CLI run without internet. Unless it is headless, it downloads DevTools. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

const POLL_INTERVAL_MS = 200;

/** Resolves once `url` responds. Rejects when `signal` is aborted. */
export async function waitForServer(url: string, signal: AbortSignal): Promise<void> {
  while (!(await fetch(url, { method: "HEAD" }).catch(() => null))) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
  }
}
