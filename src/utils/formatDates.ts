/** Date text in the active language. Names come from the locale files: Hermes lacks some locales. */
import { t } from "i18next";

import {
  addDays,
  DAY_MS,
  type DateRange,
  getIndiaDate,
  getIndiaWallClock,
  getToday,
  HOUR_MS,
  MINUTE_MS,
  type Timestamp,
} from "./dates";

function getYear(date: string): string {
  return date.slice(0, 4);
}

function getMonthName(date: string, key: "dates.months" | "dates.shortMonths"): string {
  return t(key, { returnObjects: true })[Number(date.slice(5, 7)) - 1] ?? "";
}

function getDateParts(date: string): { day: string; month: string; year: string } {
  return {
    day: String(Number(date.slice(8, 10))),
    month: getMonthName(date, "dates.shortMonths"),
    year: getYear(date),
  };
}

/** "January 2027" */
export function formatMonth(month: string): string {
  return t("dates.monthYear", {
    month: getMonthName(month, "dates.months"),
    year: getYear(month),
  });
}

/** "8 Jan 2027" */
export function formatFullDate(date: string): string {
  return t("dates.dayMonthYear", getDateParts(date));
}

/** "8 Jan" */
export function formatDayMonth(date: string): string {
  return t("dates.dayMonth", getDateParts(date));
}

/** "8 Jan", with the year when it is not the current one. */
export function formatDate(date: string): string {
  return getYear(date) === getYear(getToday()) ? formatDayMonth(date) : formatFullDate(date);
}

/** "Today", "Tomorrow", "Yesterday" or "8 Jan" */
export function formatRelativeDate(date: string): string {
  const today = getToday();
  if (date === today) return t("dates.today");
  if (date === addDays(today, 1)) return t("dates.tomorrow");
  if (date === addDays(today, -1)) return t("dates.yesterday");
  return formatDate(date);
}

/** "1 Dec – 31 Dec" */
export function formatDateRange({ from, to }: DateRange): string {
  if (from === to) return formatDate(to);
  if (getYear(from) !== getYear(to)) return `${formatFullDate(from)} – ${formatFullDate(to)}`;
  return `${formatDayMonth(from)} – ${formatDate(to)}`;
}

/** "Today, 9:12 am" or "6 Jan, 4:05 pm" */
export function formatDateTime(timestamp: Timestamp): string {
  const wallClock = getIndiaWallClock(timestamp);
  const hour = wallClock.getUTCHours();
  const time = `${hour % 12 || 12}:${String(wallClock.getUTCMinutes()).padStart(2, "0")}`;
  const date = formatRelativeDate(getIndiaDate(timestamp));
  return t(hour < 12 ? "dates.dateTimeAm" : "dates.dateTimePm", { date, time });
}

/** "Now", "5 min", "2 h" or "3 d" */
export function formatAge(timestamp: Timestamp): string {
  const ageMs = Date.now() - new Date(timestamp).getTime();
  if (ageMs >= DAY_MS) return t("dates.ageDays", { count: Math.floor(ageMs / DAY_MS) });
  if (ageMs >= HOUR_MS) return t("dates.ageHours", { count: Math.floor(ageMs / HOUR_MS) });
  if (ageMs >= MINUTE_MS) return t("dates.ageMinutes", { count: Math.floor(ageMs / MINUTE_MS) });
  return t("dates.now");
}
