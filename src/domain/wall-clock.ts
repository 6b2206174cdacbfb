import { tzOffset } from '@date-fns/tz';
import type { CalendarDay } from './calendar-day';
import { MINUTE_MS } from './time';

function getOffsetMs(timeZone: string, instant: number): number {
  return Math.round(tzOffset(timeZone, new Date(instant)) * MINUTE_MS);
}

/** `wallClock` is a local date and time in `timeZone`, encoded as if it were UTC. */
export function convertWallClockToInstant(wallClock: number, timeZone: string): number {
  return wallClock - getOffsetMs(timeZone, wallClock - getOffsetMs(timeZone, wallClock));
}

/** Returns `YYYY-MM-DD HH:mm:ss` in `timeZone`. */
export function formatWallClock(instant: number, timeZone: string): string {
  return new Date(instant + getOffsetMs(timeZone, instant)).toISOString().slice(0, 19).replace('T', ' ');
}

/** Returns the day that contains `instant` in `timeZone`. */
export function toZonedCalendarDay(instant: number, timeZone: string): CalendarDay {
  return formatWallClock(instant, timeZone).slice(0, 10);
}
