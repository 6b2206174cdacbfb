import { tz } from '@date-fns/tz';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import type { CalendarDay } from '../../../domain/calendar-day';
import { groupByKey } from '../../../domain/collections';
import type { HiveHistory } from '../../../domain/hives/hive-history';

/** One row of a register: the same values on each of `hiveIds`. */
export interface HiveEntry<Values> {
  values: Values;
  hiveIds: string[];
}

/**
 * Merges the records that agree on `fieldNames`, in order of first appearance. A hive's second equal record goes into a
 * second entry, so that an entry's total is its amount times its hives.
 */
export function mergeHiveRecords<Values extends { hiveId: string }, Name extends keyof Values>(
  records: readonly Values[],
  fieldNames: readonly Name[],
): HiveEntry<Pick<Values, Name>>[] {
  const groups = groupByKey(records, (record) => JSON.stringify(fieldNames.map((name) => record[name])));
  return [...groups.values()].flatMap((group) => {
    const occurrences = [...groupByKey(group, ({ hiveId }) => hiveId).values()].flatMap((hiveRecords) =>
      hiveRecords.map(({ hiveId }, index) => ({ hiveId, index })),
    );
    return [...groupByKey(occurrences, ({ index }) => index).values()].map((entryOccurrences) => ({
      values: group[0],
      hiveIds: entryOccurrences.map(({ hiveId }) => hiveId),
    }));
  });
}

/** Adds to each record the apiary where its hive stood at the end of `getDay(record)` in `timeZone`. */
export function locateRecords<Values extends { hiveId: string }>(
  records: readonly Values[],
  getDay: (record: Values) => CalendarDay,
  { history, timeZone }: { history: HiveHistory; timeZone: string },
): (Values & { apiaryId: string })[] {
  return [...groupByKey(records, getDay)].flatMap(([day, dayRecords]) => {
    const instant = endOfDay(parseISO(day, { in: tz(timeZone) })).getTime();
    return dayRecords.map((record) => {
      const hive = history.hivesById.get(record.hiveId);
      return { ...record, apiaryId: hive ? history.getApiaryIdAt(hive, instant) : '' };
    });
  });
}
