import type { Permission } from "./permission";

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationFix extends Coordinates {
  /** Null when the device does not report it. */
  accuracyM: number | null;
}

export interface LocationProvider {
  permission: Permission;
  /** Resolves with false while location services are switched off. Android offers to switch them on. */
  enableServices(): Promise<boolean>;
  /** Reports a fix about once a second. Resolves with the function that stops the updates. */
  watchPosition(onFix: (fix: LocationFix) => void, onError: () => void): Promise<() => void>;
}
