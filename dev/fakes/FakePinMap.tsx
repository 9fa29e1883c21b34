import type { ReactElement } from "react";
import { View } from "react-native";

import type { PinMapProps } from "../../src/services/map";

/** Move the pin with `fireEvent(screen.getByTestId("map"), "pinChange", { lat, lng })`. */
export function FakePinMap({ pin, pinLabel }: PinMapProps): ReactElement {
  return <View testID="map">{pin && <View accessible aria-label={pinLabel} />}</View>;
}
