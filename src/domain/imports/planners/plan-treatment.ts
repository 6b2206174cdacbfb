import { MAX_LINE_LENGTH, MAX_NAME_LENGTH } from '../../limits';
import { treatments } from '../../records/tables/treatments';
import { foldText } from '../../strings';
import { type Cell, splitWords } from '../cells';
import { toLocalDay } from '../parse-date';
import { parseQuantity } from '../parse-number';
import { parseDoseUnit, parseSubstance } from '../parse-words';
import type { PlanBuilder } from '../plan-builder';
import { type RowReader, RowRejection } from '../row-reader';
import { readHiveList } from './row-hives';

/** The unit is in the cell, in a column of its own, or in the header. A dose without one stays in the notes. */
function readDose(row: RowReader) {
  const { min, max } = treatments.fields.dose;
  const dose = row.readValue('dose', (cell, { label }) => {
    const quantity = parseQuantity(cell, row.formats.decimalMark);
    if (!quantity || quantity.value < min || quantity.value > max) return null;
    const doseUnit = parseDoseUnit(
      quantity.suffix || (row.findCell('doseUnit')?.value ?? splitWords(label).pop() ?? ''),
    );
    return doseUnit && { dose: quantity.value, doseUnit };
  });
  if (dose) row.readValue('doseUnit', parseDoseUnit);
  return dose;
}

function parseWithdrawalDays(cell: Cell): number | null {
  const { min, max } = treatments.fields.withdrawalDays;
  const quantity = parseQuantity(cell, null);
  if (!quantity || !/^(|d|days?|j|jours?)$/i.test(quantity.suffix)) return null;
  return Number.isInteger(quantity.value) && quantity.value >= min && quantity.value <= max ? quantity.value : null;
}

/** An imported treatment is history: without an end date it ends on its first day, so that none shows as running. */
export function planTreatment(row: RowReader, plan: PlanBuilder): void {
  const { timeZone } = plan.context;
  const startOn = toLocalDay(row.readPastDate(), timeZone);
  const endDate = row.readOptionalDate('endDate');
  const endOn = endDate ? toLocalDay(endDate, timeZone) : startOn;
  if (endOn < startOn)
    throw new RowRejection({ code: 'invalidRecord', issue: { field: 'endOn', code: 'endBeforeStart' } });
  const product = row.readText('product', MAX_NAME_LENGTH) ?? row.rejectField('product');
  const identity = [startOn, foldText(product), row.readValue('sourceId', String)];
  const hives = readHiveList(row, plan);
  const sharedFields = {
    groupId: hives.length > 1 ? plan.deriveUniqueId(['treatmentGroup', hives[0]?.id, ...identity]) : null,
    product,
    startOn,
    endOn,
    substance: row.readValue('substance', parseSubstance) ?? parseSubstance(product),
    ...readDose(row),
    withdrawalDays: row.readValue('withdrawalDays', parseWithdrawalDays),
    batch: row.readText('batch', MAX_LINE_LENGTH),
    supplier: row.readText('supplier', MAX_LINE_LENGTH),
    vet: row.readText('vet', MAX_LINE_LENGTH),
    prescription: row.readText('prescription', MAX_LINE_LENGTH),
    notes: row.buildNotes(),
  };
  for (const hive of hives) {
    const id = plan.deriveUniqueId(['treatments', hive.id, ...identity]);
    const fields = { ...sharedFields, hiveId: hive.id };
    plan.records.set(id, { table: 'treatments', id, fields, location: row.location });
    plan.countRecord('treatments', [hive], startOn, fields);
  }
}
