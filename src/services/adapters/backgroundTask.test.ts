import { registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { backgroundTask } from "./backgroundTask";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: "success", Failed: "failed" },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

it.each([
  ["success", () => Promise.resolve()],
  ["failed", () => Promise.reject(new Error("Offline"))],
])("reports the result %s to the operating system", async (expectedResult, runTask) => {
  backgroundTask.defineTask(runTask);

  expect(await defineTask.mock.lastCall[1]()).toBe(expectedResult);
});

it.each([
  [true, registerTaskAsync],
  [false, unregisterTaskAsync],
])("applies setEnabled(%s) to the defined task", async (isEnabled, expectedFunction) => {
  backgroundTask.defineTask(jest.fn());

  await backgroundTask.setEnabled(isEnabled);

  expect(expectedFunction.mock.lastCall[0]).toBe(defineTask.mock.lastCall[0]);
});
