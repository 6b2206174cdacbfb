import type { CalendarDay } from '../../../domain/calendar-day';
import { getStartOfDay, setTimeOfDay, toCalendarDay } from '../../../domain/calendar-day';

/** Orders a record that has no time in a timeline: by its creation when it was entered on its day, otherwise at noon. */
export function getSortInstant({ date, createdAt }: { date: CalendarDay; createdAt: number | null }): number {
  return createdAt !== null && toCalendarDay(createdAt) === date
    ? createdAt
    : setTimeOfDay(getStartOfDay(date), '12:00');
}
