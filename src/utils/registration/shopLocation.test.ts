import { isAccuracyAcceptable, toManualLocation, toMeasuredLocation } from "./shopLocation";

test.each([
  [0, true],
  [99.9, true],
  [100, false],
  [null, false],
])("an accuracy of %s m is acceptable: %s", (accuracyM, expected) => {
  expect(isAccuracyAcceptable(accuracyM)).toBe(expected);
});

test("a moved pin is manual and keeps the accuracy of its fix", () => {
  const measuredLocation = toMeasuredLocation({ lat: 18.6, lng: 73.8, accuracyM: 30 });

  expect(toManualLocation({ lat: 18.7, lng: 73.9 }, measuredLocation)).toEqual({
    lat: 18.7,
    lng: 73.9,
    locationAccuracyM: 30,
    isLocationManual: true,
  });
});
