import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect } from "react";
import { Keyboard } from "react-native";

// Route params must be serialisable, so a route carries the ID of its callback.
const pendingRequests = new Map<number, (result: unknown) => void>();
let lastRequestId = 0;

function resolveRequest(requestId: number, result: unknown): void {
  pendingRequests.get(requestId)?.(result);
  pendingRequests.delete(requestId);
}

/** Resolves with the opened screen's result, or with null when it closes without one. */
export function requestScreenResult<Result>(
  openScreen: (requestId: number) => void,
): Promise<Result | null> {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    lastRequestId += 1;
    pendingRequests.set(lastRequestId, (result) => resolve(result as Result | null));
    openScreen(lastRequestId);
  });
}

/** Returns the function that closes the current screen with a result. Only its first call counts. */
export function useScreenResult<Result>(requestId: number): (result: Result) => void {
  const navigation = useNavigation();

  useEffect(() => () => resolveRequest(requestId, null), [requestId]);

  return useCallback(
    (result) => {
      if (!navigation.isFocused()) return;
      resolveRequest(requestId, result);
      navigation.goBack();
    },
    [navigation, requestId],
  );
}
