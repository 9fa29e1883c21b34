import { type PointerEvent, type ReactElement, useState } from "react";

import type { Coordinates } from "../../../src/services/location";
import { INDIA_CENTER, type PinMapProps } from "../../../src/services/map";

const METERS_PER_PIXEL = 0.5;
const DEGREES_PER_PIXEL = METERS_PER_PIXEL / 111_320;
const TAP_TOLERANCE_PX = 4;
const RECENTER_DISTANCE_PX = 1000;

interface Point {
  x: number;
  y: number;
}

interface Drag {
  target: "pin" | "map";
  start: Point;
  offset: Point;
}

function toPoint({ lat, lng }: Coordinates, origin: Coordinates): Point {
  return { x: (lng - origin.lng) / DEGREES_PER_PIXEL, y: (origin.lat - lat) / DEGREES_PER_PIXEL };
}

function toCoordinates({ x, y }: Point, origin: Coordinates): Coordinates {
  return { lat: origin.lat - y * DEGREES_PER_PIXEL, lng: origin.lng + x * DEGREES_PER_PIXEL };
}

function toCssPosition({ x, y }: Point): { left: string; top: string } {
  return { left: `calc(50% + ${x}px)`, top: `calc(50% + ${y}px)` };
}

/** A repeating street pattern that pans, with a pin that is placed by dragging or tapping. */
export function PinMap({ pin, accuracyCircle, onPinChange, pinLabel }: PinMapProps): ReactElement {
  const [tileOrigin, setTileOrigin] = useState(pin ?? INDIA_CENTER);
  const [center, setCenter] = useState(tileOrigin);
  const [drag, setDrag] = useState<Drag | null>(null);

  const pinOffset = toPoint(pin ?? tileOrigin, tileOrigin);
  if (pin && Math.hypot(pinOffset.x, pinOffset.y) > RECENTER_DISTANCE_PX) {
    setTileOrigin(pin);
    setCenter(pin);
  }

  const visibleCenter =
    drag?.target === "map"
      ? toCoordinates({ x: -drag.offset.x, y: -drag.offset.y }, center)
      : center;
  const visiblePin = pin && drag?.target === "pin" ? toCoordinates(drag.offset, pin) : pin;
  const tilePosition = toCssPosition(toPoint(tileOrigin, visibleCenter));

  function startDrag(event: PointerEvent, target: Drag["target"]): void {
    if (!onPinChange) return;
    event.stopPropagation();
    event.currentTarget.setPointerCapture(event.pointerId);
    setDrag({ target, start: { x: event.clientX, y: event.clientY }, offset: { x: 0, y: 0 } });
  }

  function updateDrag({ clientX, clientY }: PointerEvent): void {
    if (!drag) return;
    setDrag({ ...drag, offset: { x: clientX - drag.start.x, y: clientY - drag.start.y } });
  }

  function finishDrag({ clientX, clientY, currentTarget }: PointerEvent): void {
    if (!drag) return;
    setDrag(null);
    if (visiblePin && drag.target === "pin") {
      onPinChange?.(visiblePin);
    } else if (Math.hypot(drag.offset.x, drag.offset.y) > TAP_TOLERANCE_PX) {
      setCenter(visibleCenter);
    } else {
      const { left, top, width, height } = currentTarget.getBoundingClientRect();
      const point = { x: clientX - left - width / 2, y: clientY - top - height / 2 };
      onPinChange?.(toCoordinates(point, center));
    }
  }

  return (
    <div
      className="map"
      data-testid="map"
      style={{ backgroundPosition: `${tilePosition.left} ${tilePosition.top}` }}
      onPointerDown={(event) => startDrag(event, "map")}
      onPointerMove={updateDrag}
      onPointerUp={finishDrag}
      onPointerCancel={() => setDrag(null)}
    >
      {accuracyCircle && (
        <div
          className="map-accuracy"
          style={{
            ...toCssPosition(toPoint(accuracyCircle.center, visibleCenter)),
            width: (2 * accuracyCircle.radiusM) / METERS_PER_PIXEL,
          }}
        />
      )}
      {visiblePin && (
        <svg
          className="map-pin"
          role="img"
          aria-label={pinLabel}
          viewBox="0 0 28 40"
          style={toCssPosition(toPoint(visiblePin, visibleCenter))}
          onPointerDown={(event) => startDrag(event, "pin")}
        >
          <path d="M14 40C9 30 0 22 0 14a14 14 0 0 1 28 0c0 8-9 16-14 26z" fill="#cd0100" />
          <circle cx="14" cy="14" r="5" fill="#fff" />
        </svg>
      )}
    </div>
  );
}
