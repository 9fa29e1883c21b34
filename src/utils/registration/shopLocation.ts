import type { ShopDetail } from "../../api/generated";
import type { Coordinates, LocationFix } from "../../services/location";

const ACCURACY_LIMIT_M = 100;

export type ShopLocation = Pick<
  ShopDetail,
  "lat" | "lng" | "locationAccuracyM" | "isLocationManual"
>;

export function isAccuracyAcceptable(accuracyM: number | null): boolean {
  return accuracyM !== null && accuracyM < ACCURACY_LIMIT_M;
}

export function toMeasuredLocation({ lat, lng, accuracyM }: LocationFix): ShopLocation {
  return { lat, lng, locationAccuracyM: accuracyM, isLocationManual: false };
}

/** Keeps the accuracy of the fix that `pin` was moved from, which the reviewer also sees. */
export function toManualLocation(pin: Coordinates, previous: ShopLocation | null): ShopLocation {
  return { ...pin, locationAccuracyM: previous?.locationAccuracyM ?? null, isLocationManual: true };
}
