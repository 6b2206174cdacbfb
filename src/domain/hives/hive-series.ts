import { MAX_NAME_LENGTH } from '../limits';
import type { Fields, FieldValues, ValidationIssue } from '../records/declaration';
import { findFieldIssues } from '../records/validation';
import type { HiveNameSet } from './hive-names';

const MAX_SERIES_LENGTH = 1000;
const MAX_DIGIT_COUNT = 6;
const NUMBER_FIELD = { kind: 'integer', min: 0, max: 10 ** MAX_DIGIT_COUNT - 1, required: true } as const;
const RANGE_FIELDS = { firstNumber: NUMBER_FIELD, lastNumber: NUMBER_FIELD } as const satisfies Fields;

/** `prefix` keeps its trailing space, so that "Hive " gives "Hive 1". */
export type HiveSeries = FieldValues<typeof RANGE_FIELDS> & { prefix: string };

export function listSeriesNames({ prefix, firstNumber, lastNumber }: HiveSeries): string[] {
  return Array.from({ length: lastNumber - firstNumber + 1 }, (_, index) => `${prefix}${firstNumber + index}`.trim());
}

export function findSeriesIssues(series: HiveSeries, takenNames: HiveNameSet): ValidationIssue[] {
  const rangeIssues = findFieldIssues(RANGE_FIELDS, series);
  if (rangeIssues.length > 0) return rangeIssues;

  const maxPrefixLength = MAX_NAME_LENGTH - MAX_DIGIT_COUNT;
  const maxLastNumber = series.firstNumber + MAX_SERIES_LENGTH - 1;
  if (series.prefix.length > maxPrefixLength) return [{ field: 'prefix', code: 'tooLong', limit: maxPrefixLength }];
  if (series.lastNumber < series.firstNumber)
    return [{ field: 'lastNumber', code: 'tooSmall', limit: series.firstNumber }];
  if (series.lastNumber > maxLastNumber) return [{ field: 'lastNumber', code: 'tooLarge', limit: maxLastNumber }];
  return listSeriesNames(series).some((name) => takenNames.hasName(name))
    ? [{ field: 'prefix', code: 'nameTaken' }]
    : [];
}
