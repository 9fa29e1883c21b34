import { type ReactElement, useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { Circle, type LatLng, Marker, type Region } from "react-native-maps";

import { colors, tones } from "../../constants/theme";
import type { Coordinates } from "../location";
import { INDIA_CENTER, type PinMapProps } from "../map";

const STREET_SPAN_DEGREES = 0.003;
const COUNTRY_SPAN_DEGREES = 28;
const CIRCLE_ALPHA_HEX = "26";

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toRegion(center: Coordinates, spanDegrees: number): Region {
  return { ...toLatLng(center), latitudeDelta: spanDegrees, longitudeDelta: spanDegrees };
}

export function PinMap({ pin, accuracyCircle, onPinChange, pinLabel }: PinMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const visiblePinRef = useRef(pin);
  // Android ignores animateToRegion until the map is ready.
  const [isMapReady, setIsMapReady] = useState(false);

  // Follows a pin that a location fix moved. A pin that the user placed is already in view.
  useEffect(() => {
    if (!isMapReady) return;
    const visiblePin = visiblePinRef.current;
    if (!pin || (pin.lat === visiblePin?.lat && pin.lng === visiblePin.lng)) return;
    visiblePinRef.current = pin;
    mapRef.current?.animateToRegion(toRegion(pin, STREET_SPAN_DEGREES));
  }, [isMapReady, pin]);

  function movePin({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void {
    if (!onPinChange) return;
    visiblePinRef.current = { lat: coordinate.latitude, lng: coordinate.longitude };
    onPinChange(visiblePinRef.current);
  }

  const isEditable = onPinChange !== undefined;
  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={
        pin ? toRegion(pin, STREET_SPAN_DEGREES) : toRegion(INDIA_CENTER, COUNTRY_SPAN_DEGREES)
      }
      userInterfaceStyle="light"
      scrollEnabled={isEditable}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      poiClickEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsMapReady(true)}
      onPress={movePin}
    >
      {accuracyCircle && (
        <Circle
          center={toLatLng(accuracyCircle.center)}
          radius={accuracyCircle.radiusM}
          strokeColor={tones.info.color}
          fillColor={tones.info.color + CIRCLE_ALPHA_HEX}
        />
      )}
      {pin && (
        <Marker
          accessibilityLabel={pinLabel}
          coordinate={toLatLng(pin)}
          pinColor={colors.primary}
          draggable={isEditable}
          // A press that bubbled to the map would mark a measured location as manual.
          stopPropagation
          onDragEnd={movePin}
        />
      )}
    </MapView>
  );
}
