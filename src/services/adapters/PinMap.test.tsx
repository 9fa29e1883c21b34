import { fireEvent, render, screen } from "@testing-library/react-native";

import { PinMap } from "./PinMap";

jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  Marker: "Marker",
  Circle: "Circle",
}));

const PIN = { lat: 18.6, lng: 73.8 };
const MOVED_PIN = { lat: 18.7, lng: 73.9 };
const MOVE_EVENT = { nativeEvent: { coordinate: { latitude: 18.7, longitude: 73.9 } } };

function renderMap(props, { isReady = true } = {}) {
  const animateToRegion = jest.fn();
  const createMap = (overrides) => <PinMap pin={PIN} pinLabel="Shop" {...props} {...overrides} />;
  render(createMap(), { createNodeMock: () => ({ animateToRegion }) });
  if (isReady) fireEvent(screen.root, "mapReady");
  return { animateToRegion, setPin: (pin) => screen.rerender(createMap({ pin })) };
}

it("reports where the pin was dropped", () => {
  const onPinChange = jest.fn();
  renderMap({ onPinChange });

  fireEvent(screen.getByLabelText("Shop"), "dragEnd", MOVE_EVENT);

  expect(onPinChange).toHaveBeenCalledWith(MOVED_PIN);
});

it("places the first pin where the map was tapped", () => {
  const onPinChange = jest.fn();
  renderMap({ pin: null, onPinChange });

  fireEvent.press(screen.root, MOVE_EVENT);

  expect(onPinChange).toHaveBeenCalledWith(MOVED_PIN);
});

it("has a fixed pin without onPinChange", () => {
  renderMap();

  expect(screen.getByLabelText("Shop")).toHaveProp("draggable", false);
});

it("follows a pin that a location fix moved", () => {
  const { animateToRegion, setPin } = renderMap({ onPinChange: jest.fn() });

  setPin(MOVED_PIN);

  expect(animateToRegion).toHaveBeenCalledWith(
    expect.objectContaining(MOVE_EVENT.nativeEvent.coordinate),
  );
});

it("follows a fix that arrived before the map was ready", () => {
  const { animateToRegion, setPin } = renderMap({}, { isReady: false });
  setPin(MOVED_PIN);
  animateToRegion.mockClear();

  fireEvent(screen.root, "mapReady");

  expect(animateToRegion).toHaveBeenCalledTimes(1);
});

it("keeps the user's zoom and position after a drag", () => {
  const { animateToRegion, setPin } = renderMap({ onPinChange: jest.fn() });

  fireEvent(screen.getByLabelText("Shop"), "dragEnd", MOVE_EVENT);
  setPin(MOVED_PIN);

  expect(animateToRegion).not.toHaveBeenCalled();
});
