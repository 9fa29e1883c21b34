/** Calendar arithmetic in Asia/Kolkata. A date is `YYYY-MM-DD`; a month is `YYYY-MM`. */

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** India has one fixed offset and no daylight saving time. */
const INDIA_OFFSET_MS = 330 * MINUTE_MS;

/** An ISO 8601 instant, or milliseconds since the epoch. */
export type Timestamp = string | number;

/** Returns a Date whose UTC fields are the wall clock in India at `timestamp`. */
export function getIndiaWallClock(timestamp: Timestamp): Date {
  return new Date(new Date(timestamp).getTime() + INDIA_OFFSET_MS);
}

export function getIndiaDate(timestamp: Timestamp): string {
  return getIndiaWallClock(timestamp).toISOString().slice(0, 10);
}

export function getToday(): string {
  return getIndiaDate(Date.now());
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

/** An inclusive range of dates. */
export interface DateRange {
  from: string;
  to: string;
}

export function getMonthRange(month: string): DateRange {
  return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) };
}

export function listDates(month: string): string[] {
  const { from, to } = getMonthRange(month);
  return Array.from({ length: new Date(to).getUTCDate() }, (_, index) => addDays(from, index));
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekdayIndex(date: string): number {
  return new Date(date).getUTCDay();
}
