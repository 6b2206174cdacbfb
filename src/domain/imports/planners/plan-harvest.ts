import { getHoneyTypeKey, LISTED_HONEY_TYPES } from '../../harvests/honey-types';
import { MAX_NAME_LENGTH } from '../../limits';
import { harvests } from '../../records/tables/harvests';
import { importTerms } from '../../text/import-terms';
import type { ResolvedHive } from '../hive-directory';
import { toLocalDay } from '../parse-date';
import { parseMeasurement } from '../parse-number';
import type { PlanBuilder } from '../plan-builder';
import type { RowReader } from '../row-reader';
import { readHiveList } from './row-hives';

/** A harvest of no hive and no known apiary counts in the totals only. The apiary's name then stays in its notes. */
function readSource(row: RowReader, { directory, context }: PlanBuilder, hives: ResolvedHive[]) {
  const hiveIds = hives.map(({ id }) => id);
  if (hives.length === 1) return { scope: 'hive', hiveIds };
  const apiaryIds = [...new Set(hives.map(({ apiaryId }) => apiaryId))];
  if (apiaryIds.length > 1) return { scope: 'flow', hiveIds };
  const namedApiaryId = row.findCell('apiary')
    ? row.readValue('apiary', (cell) => directory.findStockedApiaryId(String(cell)))
    : directory.findStockedApiaryId(context.choices.apiaryName ?? '');
  const apiaryId = apiaryIds[0] ?? namedApiaryId;
  return apiaryId ? { scope: 'apiary', hiveIds, apiaryId } : { scope: 'flow', hiveIds };
}

/** @throws RowRejection */
function readWeight(row: RowReader): number {
  const limits = harvests.fields.weightKg;
  const cell = row.findCell('weight');
  const weightKg = cell && parseMeasurement(cell.value, cell.column, row.formats.decimalMark);
  if (weightKg && weightKg > limits.max) row.rejectField('weight', 'harvestTooHeavy');
  return row.readMeasurement('weight', limits) ?? row.rejectField('weight');
}

export function planHarvest(row: RowReader, plan: PlanBuilder): void {
  const { timeZone, language, choices } = plan.context;
  const date = toLocalDay(row.readPastDate(), timeZone);
  const weightKg = readWeight(row);
  const typeName = row.readText('honeyType', MAX_NAME_LENGTH);
  const typeKey = getHoneyTypeKey(typeName ?? '');
  const hives = row.findCell('hive') || choices.hiveName ? readHiveList(row, plan) : [];
  const originKey = hives.length > 0 ? hives.map(({ id }) => id).sort() : row.findCell('apiary')?.value;
  const id = plan.deriveUniqueId(['harvests', originKey, date, typeKey, weightKg, row.readValue('sourceId', String)]);
  const fields = {
    ...readSource(row, plan, hives),
    date,
    weightKg,
    honeyType:
      LISTED_HONEY_TYPES.find((type) => type === typeKey) ?? typeName ?? importTerms[language].defaultHoneyType,
    supers: row.readInteger('supers', harvests.fields.supers),
    notes: row.buildNotes(),
  };
  plan.records.set(id, { table: 'harvests', id, fields, location: row.location });
  plan.countRecord('harvests', hives, date, fields);
}
