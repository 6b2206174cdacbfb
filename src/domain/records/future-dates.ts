import { type CalendarDay, isCalendarDay, toCalendarDay } from '../calendar-day';
import type { ValidationIssue } from './declaration';
import { listFields, type RecordValues, type TableName } from './registry';

/** Omits a blank or malformed day, which the record's validation reports. */
function listPastOnlyDays(table: TableName, values: Record<string, unknown>): { field: string; day: CalendarDay }[] {
  return listFields(table).flatMap(([field, { pastOnly }]) => {
    const value = pastOnly ? values[field] : null;
    if (typeof value === 'number') return { field, day: toCalendarDay(value) };
    return typeof value === 'string' && isCalendarDay(value) ? { field, day: value } : [];
  });
}

/**
 * Reports each `pastOnly` field dated after today, unless `storedValues` already holds that day.
 * Only forms call it: a record from an older client, or from a device with a wrong clock, must still sync.
 */
export function findFutureDateIssues<Table extends TableName>(
  table: Table,
  values: Partial<RecordValues<Table>>,
  storedValues: Partial<RecordValues<Table>> | null = null,
): ValidationIssue[] {
  const today = toCalendarDay(Date.now());
  const storedDays = listPastOnlyDays(table, storedValues ?? {}).map(({ day }) => day);
  return listPastOnlyDays(table, values)
    .filter(({ day }) => day > today && !storedDays.includes(day))
    .map(({ field }) => ({ field, code: table === 'moves' ? 'futureMove' : 'futureDate' }));
}
