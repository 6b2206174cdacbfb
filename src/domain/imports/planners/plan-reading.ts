import { MAX_READING_WEIGHT_KG, type ReadingInput } from '../../sensors/reading';
import { toZonedCalendarDay } from '../../wall-clock';
import type { Cell } from '../cells';
import { toInstant } from '../parse-date';
import { parseQuantity } from '../parse-number';
import type { PlanBuilder } from '../plan-builder';
import { type RowReader, RowRejection } from '../row-reader';
import type { SourceColumn } from '../source-rows';
import { NOON } from './plan-visit';
import { readHive } from './row-hives';

const MIDNIGHT = { timeOfDay: 0, offsetMinutes: null };
const WEIGHT_RANGE = { min: -MAX_READING_WEIGHT_KG, max: MAX_READING_WEIGHT_KG };
/** It includes the error codes of probes, which `normalizeReading` removes. */
const TEMPERATURE_RANGE = { min: -10_000, max: 10_000 };

function parseBattery(cell: Cell, { label }: SourceColumn): Partial<ReadingInput> | null {
  const quantity = parseQuantity(cell, null);
  if (!quantity || quantity.value < 0 || quantity.value > 100) return null;
  return /\b(v|volts?)\b/i.test(`${label} ${quantity.suffix}`)
    ? { batteryVolts: quantity.value }
    : { battery: quantity.value };
}

export function planReading(row: RowReader, plan: PlanBuilder): void {
  const { timeZone } = plan.context;
  const date = row.readPastDate();
  if (!date.time?.timeOfDay && row.findCell('time')) row.rejectField('time');
  const measurements = Object.entries({
    weightKg: row.readMeasurement('weight', WEIGHT_RANGE),
    tempInC: row.readMeasurement('tempIn', TEMPERATURE_RANGE),
    tempOutC: row.readMeasurement('tempOut', TEMPERATURE_RANGE),
  }).filter(([, value]) => value !== null) as [keyof ReadingInput, number][];
  const unreadField = (['weight', 'tempIn', 'tempOut'] as const).find((field) => row.findCell(field));
  if (unreadField || measurements.length === 0) row.rejectField(unreadField ?? 'weight');

  const at = toInstant(date.dayStart, date.time ?? (row.formats.hasTimes ? MIDNIGHT : NOON), timeZone);
  const reading = { at, ...Object.fromEntries(measurements), ...row.readValue('battery', parseBattery) };
  const hive = readHive(row, plan);
  const hiveReadings = plan.readings.get(hive.id) ?? new Map<number, ReadingInput>();
  const earlier = hiveReadings.get(at);
  if (measurements.some(([name, value]) => (earlier?.[name] ?? value) !== value))
    throw new RowRejection({ code: 'duplicateReading' });
  plan.readings.set(hive.id, hiveReadings.set(at, { ...reading, ...earlier }));
  if (!earlier) plan.countRecord('readings', [hive], toZonedCalendarDay(at, timeZone), reading);
}
