import * as Location from "expo-location";

import type { LocationProvider } from "../location";
import { createPermission } from "./permission";

/** Approximate location never reaches the required accuracy, so it counts as a refusal. */
function requirePreciseAccess(
  response: Location.LocationPermissionResponse,
): Location.LocationPermissionResponse {
  const isApproximate =
    response.android?.accuracy === "coarse" || response.ios?.accuracy === "reduced";
  if (!response.granted || !isApproximate) return response;
  return { ...response, granted: false, status: Location.PermissionStatus.DENIED };
}

export const location: LocationProvider = {
  permission: createPermission(
    () => Location.getForegroundPermissionsAsync().then(requirePreciseAccess),
    () => Location.requestForegroundPermissionsAsync().then(requirePreciseAccess),
  ),

  async enableServices() {
    if (await Location.hasServicesEnabledAsync()) return true;
    // Android shows a dialog and rejects when the user declines it. iOS resolves without effect.
    return Location.enableNetworkProviderAsync().then(
      Location.hasServicesEnabledAsync,
      () => false,
    );
  },

  async watchPosition(onFix, onError) {
    const subscription = await Location.watchPositionAsync(
      { accuracy: Location.Accuracy.Highest, timeInterval: 1000, distanceInterval: 0 },
      ({ coords }) =>
        onFix({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy }),
      onError,
    );
    return () => subscription.remove();
  },
};
