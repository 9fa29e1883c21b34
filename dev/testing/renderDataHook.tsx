import { act, renderHook } from "@testing-library/react-native";
import { Provider } from "react-redux";

import { runTimers, type TestPhone } from "./TestPhone";

/** Runs `action`, then the requests, timers and renders that it causes, one step at a time. */
export async function runAction<Result>(action: () => Result | Promise<Result>) {
  let result: Result;
  await act(async () => void (result = await action()));
  for (const durationMs of [20, 200, 200, 2_000, 2_000]) await act(() => runTimers(durationMs));
  return result;
}

/** Renders a hook on the phone's store. `values` receives the result of every render. */
export async function renderDataHook<Value>(phone: TestPhone, useValue: () => Value) {
  const { store } = phone;
  const values: Value[] = [];
  const view = renderHook(
    () => {
      values.push(useValue());
      return values.at(-1);
    },
    { wrapper: ({ children }) => <Provider store={store}>{children}</Provider> },
  );
  await runAction(() => undefined);
  return { ...view, values };
}
