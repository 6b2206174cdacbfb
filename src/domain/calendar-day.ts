import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { compareStrings } from './strings';
import { MAX_INSTANT, MIN_INSTANT } from './time';

/** A date without a time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDay = string;

export function isCalendarDay(value: string): boolean {
  const instant = getStartOfDay(value);
  return /^\d{4}-\d{2}-\d{2}$/.test(value) && instant >= MIN_INSTANT && instant <= MAX_INSTANT;
}

export function compareCalendarDays(left: CalendarDay, right: CalendarDay): number {
  return compareStrings(left, right);
}

/** Returns the day that contains `instant` in the local time zone. */
export function toCalendarDay(instant: number | Date): CalendarDay {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the first instant of `day` in the local time zone. */
export function getStartOfDay(day: CalendarDay): number {
  return parseISO(day).getTime();
}

export function addCalendarDays(day: CalendarDay, dayCount: number): CalendarDay {
  return toCalendarDay(addDays(parseISO(day), dayCount));
}

/** Returns the instant on `day` that has the same local time of day as `instant`. */
export function setCalendarDay(instant: number, day: CalendarDay): number {
  const target = parseISO(day);
  return new Date(instant).setFullYear(target.getFullYear(), target.getMonth(), target.getDate());
}

/** Returns the local time of `instant` as `HH:mm`. */
export function getTimeOfDay(instant: number | Date): string {
  return formatISO(instant, { representation: 'time' }).slice(0, 5);
}

/** Returns the instant on the same local day as `instant`, at `timeOfDay` (`HH:mm`). */
export function setTimeOfDay(instant: number, timeOfDay: string): number {
  return parseISO(`${toCalendarDay(instant)}T${timeOfDay}`).getTime();
}
