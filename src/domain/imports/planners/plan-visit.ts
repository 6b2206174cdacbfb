import { MAX_NOTES_LENGTH } from '../../limits';
import { SCORE_NAMES, visits } from '../../records/tables/visits';
import { HOUR_MS } from '../../time';
import { listVisitAdditions } from '../merge-visit';
import { type ParsedTime, toInstant, toLocalDay } from '../parse-date';
import { parseBoolean, parseScore, parseSwarming } from '../parse-words';
import type { PlanBuilder } from '../plan-builder';
import { type RowReader, RowRejection } from '../row-reader';
import { readHive } from './row-hives';

/** The time of a row that gives only a day. */
export const NOON: ParsedTime = { timeOfDay: 12 * HOUR_MS, offsetMinutes: null };

function readAnswers(row: RowReader): Record<string, unknown> {
  const tempC = row.readMeasurement('tempOut', visits.fields.weather.fields.tempC);
  const entries = [
    ...SCORE_NAMES.map((name) => [name, row.readValue(name, (cell, column) => parseScore(cell, name, column))]),
    ...(['queenSeen', 'eggsSeen', 'hornetsSeen'] as const).map((name) => [name, row.readValue(name, parseBoolean)]),
    ['swarming', row.readValue('swarming', parseSwarming)],
    ['weather', tempC === null ? null : { tempC }],
  ];
  return Object.fromEntries(entries.filter(([, value]) => value !== null));
}

function checkNotesLength({ notes = '' }: Record<string, unknown>): void {
  if (String(notes).length > MAX_NOTES_LENGTH)
    throw new RowRejection({
      code: 'invalidRecord',
      issue: { field: 'notes', code: 'tooLong', limit: MAX_NOTES_LENGTH },
    });
}

/** Rows with the same hive and instant make one visit, unless the file gives them different ids. */
export function planVisit(row: RowReader, plan: PlanBuilder): void {
  const { timeZone, language, deriveId } = plan.context;
  const date = row.readPastDate();
  const time = date.time?.timeOfDay ? date.time : null;
  const at = toInstant(date.dayStart, time ?? NOON, timeZone);
  const day = toLocalDay(date, timeZone);
  const hive = readHive(row, plan);
  const id = deriveId(['visits', hive.id, time ? at : day, row.readValue('sourceId', String)]);
  const fields = { hiveId: hive.id, at, ...readAnswers(row), notes: row.buildNotes() };

  const earlierFields = plan.records.get(id)?.fields;
  if (earlierFields) {
    const additions = listVisitAdditions(earlierFields, fields, language);
    checkNotesLength(additions);
    Object.assign(earlierFields, additions);
    return;
  }
  checkNotesLength(fields);
  plan.records.set(id, { table: 'visits', id, fields, location: row.location });
  plan.countRecord('visits', [hive], day, fields);
}
