import { useCallback, useMemo, useSyncExternalStore } from "react";

import { type DeviceState, readSerializedValue, subscribeToDeviceValue } from "../deviceState";

export function useDeviceValue<Key extends keyof DeviceState>(key: Key): DeviceState[Key] {
  const serializedValue = useSyncExternalStore(
    useCallback((listener) => subscribeToDeviceValue(key, listener), [key]),
    () => readSerializedValue(key),
  );
  return useMemo(() => JSON.parse(serializedValue), [serializedValue]);
}
