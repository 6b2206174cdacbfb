import { MAX_LINE_LENGTH } from '../../limits';
import { apiaries } from '../../records/tables/apiaries';
import { hives } from '../../records/tables/hives';
import { toLocalDay } from '../parse-date';
import { parseNumber } from '../parse-number';
import { parseHiveStatus, parseHiveType } from '../parse-words';
import type { PlanBuilder } from '../plan-builder';
import type { PlannedRecord } from '../plan-types';
import { type RowReader, RowRejection } from '../row-reader';
import { readHive } from './row-hives';

/** The first position given for a new apiary becomes its pin. A different one stays in the hive's notes. */
function readPin(row: RowReader, { fields }: PlannedRecord): void {
  const lat = parseNumber(row.findCell('latitude')?.value ?? '');
  const lon = parseNumber(row.findCell('longitude')?.value ?? '');
  if (lat === null || lon === null) return;
  if (Math.abs(lat) > apiaries.fields.lat.max || Math.abs(lon) > apiaries.fields.lon.max) return;
  // Exporters write 0, 0 for an apiary without a position.
  const isUnset = lat === 0 && lon === 0;
  if (!isUnset && fields.lat === undefined) Object.assign(fields, { lat, lon });
  if (isUnset || (fields.lat === lat && fields.lon === lon))
    for (const field of ['latitude', 'longitude'] as const) row.readValue(field, String);
}

/** A hive that already exists is left as it is. */
export function planHive(row: RowReader, plan: PlanBuilder): void {
  const [startedOn = null, endedOn = null] = (['date', 'endDate'] as const).map((field) => {
    const date = row.readOptionalDate(field);
    return date && toLocalDay(date, plan.context.timeZone);
  });
  if (startedOn && endedOn && endedOn < startedOn)
    throw new RowRejection({ code: 'invalidRecord', issue: { field: 'endedOn', code: 'endBeforeStart' } });

  const hive = readHive(row, plan);
  const { newApiaries, newHives } = plan.directory;
  const record = newHives.get(hive.id) ?? plan.records.get(hive.id);
  if (record && 'notes' in record.fields)
    throw new RowRejection({ code: 'invalidRecord', issue: { field: 'name', code: 'nameTaken' } });
  const newApiary = newApiaries.get(hive.apiaryId);
  if (newApiary) readPin(row, newApiary);

  const fields = {
    name: hive.name,
    apiaryId: hive.apiaryId,
    type: row.readValue('hiveType', parseHiveType),
    queenYear: row.readInteger('queenYear', hives.fields.queenYear),
    origin: row.readText('origin', MAX_LINE_LENGTH),
    status: row.readValue('status', parseHiveStatus) ?? (endedOn ? 'dead' : 'active'),
    startedOn,
    endedOn,
    notes: row.buildNotes(),
  };
  if (record) record.fields = fields;
  else plan.records.set(hive.id, { table: 'hives', id: hive.id, fields, location: row.location });
  plan.countRecord('hives', [hive], startedOn, fields);
}
