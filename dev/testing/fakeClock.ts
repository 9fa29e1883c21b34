/** Noon in India, so that no test depends on the real date or crosses midnight by accident. */
const START_TIME = new Date("2027-01-09T12:00:00+05:30");

export function startFakeClock() {
  jest.useFakeTimers({ now: START_TIME });
}
