import type { LocationProvider } from "../../../src/services/location";
import { getDeviceValue } from "../deviceState";
import { createPermission } from "./permission";

const POSITION = { lat: 18.6298, lng: 73.7997 };
const FIX_INTERVAL_MS = 500;

export const location: LocationProvider = {
  permission: createPermission("locationPermission"),

  enableServices: async () => getDeviceValue("isLocationEnabled"),

  async watchPosition(onFix) {
    const timer = setInterval(
      () => onFix({ ...POSITION, accuracyM: getDeviceValue("locationAccuracyM") }),
      FIX_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  },
};
