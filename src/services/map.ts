import type { ComponentType } from "react";

import type { Coordinates } from "./location";

export const INDIA_CENTER: Coordinates = { lat: 21.1458, lng: 79.0882 };

export interface PinMapProps {
  /** Null shows the whole country without a pin. */
  pin: Coordinates | null;
  /** The accuracy circle. It stays at the fix when the pin is moved. */
  accuracyCircle?: { center: Coordinates; radiusM: number } | null;
  /** Called when the pin is dragged or the map is tapped. Without it the pin is fixed. */
  onPinChange?: (pin: Coordinates) => void;
  /** The pin's screen reader label. */
  pinLabel: string;
}

export interface MapProvider {
  /** Fills its parent, which needs a height. */
  PinMap: ComponentType<PinMapProps>;
}
