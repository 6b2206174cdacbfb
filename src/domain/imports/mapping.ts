import { getFallbackField, guessFields, guessKind, listDateColumns } from './guess-fields';
import {
  guessField,
  guessScale,
  guessUnit,
  isGentleness,
  isPlainTemperature,
  isTemperament,
  parseHiveHeader,
} from './headers';
import { inferDateOrder, parseDate } from './parse-date';
import { inferDecimalMark, parseNumber } from './parse-number';
import {
  type Column,
  type DateOrder,
  DEFAULT_SCORE_SCALE,
  type DecimalMark,
  FIELD_UNITS,
  type ImportField,
  type ImportKind,
  type ImportQuestion,
  type ImportRequest,
  isKindField,
  isScoreField,
} from './protocol';
import { listValues, type Table } from './tables';

/** How a table is read: the guesses, overridden by the keeper's choices. */
export interface TableMapping {
  kind: ImportKind;
  columns: Column[];
  dateOrder: DateOrder | null;
  decimalMark: DecimalMark | null;
  hasTimes: boolean;
  questions: ImportQuestion[];
}

const REQUIRED_FIELDS: Record<ImportKind, ImportField[]> = {
  visits: ['date'],
  harvests: ['date', 'weight'],
  hives: ['hive'],
  treatments: ['date', 'product'],
  readings: ['date', 'weight'],
};

/** Up to this share, numbers outside the scale are typing errors, which go into the notes. */
const MAX_OUTLIER_SHARE = 0.05;

/** Without a hive column, the header of each measurement may name its hive. */
export function listHiveColumns(columns: Column[]): Column[] {
  if (columns.some(({ field }) => field === 'hive')) return [];
  return columns.filter(({ field, header }) => FIELD_UNITS[field] && parseHiveHeader(header).hiveName);
}

function resolveColumns(table: Table, kind: ImportKind, request: ImportRequest): Column[] {
  const overrides = request.choices.columns ?? {};
  const chosenFields = Object.values(overrides).map(({ field }) => field);
  const guessedFields = guessFields(table, kind);
  if (table.hasSheetColumn) {
    const missingField = (['hive', 'apiary'] as const).find((field) => !guessedFields.includes(field));
    guessedFields[guessedFields.length - 1] = missingField ?? getFallbackField(kind);
  }

  return guessedFields.map((guessedField, index) => {
    const header = table.headers[index] ?? '';
    const override = isKindField(kind, overrides[index]?.field) ? overrides[index] : undefined;
    const isOnlyGuess = guessedFields.indexOf(guessedField) === guessedFields.lastIndexOf(guessedField);
    const isReplaced = isOnlyGuess && chosenFields.includes(guessedField);
    const field = override?.field ?? (isReplaced ? getFallbackField(kind) : guessedField);
    if (isScoreField(field)) {
      const scale = override?.scale ?? guessScale(header) ?? DEFAULT_SCORE_SCALE;
      return { index, header, field, scale, isInverted: override?.isInverted ?? isGentleness(header) };
    }
    const units = [override?.unit, guessUnit(header, field), request.weightUnit, request.temperatureUnit];
    return { index, header, field, unit: units.find((unit) => unit && FIELD_UNITS[field]?.includes(unit)) };
  });
}

/** Numbers outside the scale may be a frame count, or a score on another scale. */
function isAmbiguousScore(table: Table, { index, header, scale }: Column): boolean {
  if (!scale) return false;
  const numbers = listValues(table, index).flatMap((cell) => parseNumber(cell) ?? []);
  const outliers = numbers.filter((number) => number < scale.min || number > scale.max);
  return outliers.length > numbers.length * MAX_OUTLIER_SHARE || (isTemperament(header) && numbers.length > 0);
}

function isAmbiguousColumn(table: Table, kind: ImportKind, column: Column): boolean {
  if (table.hasSheetColumn && column.index === table.headers.length - 1) return column.field !== getFallbackField(kind);
  if (kind === 'readings') return column.field === 'tempOut' && isPlainTemperature(column.header);
  return isAmbiguousScore(table, column);
}

function listColumnQuestions(table: Table, kind: ImportKind, columns: Column[], { choices }: ImportRequest) {
  const hasField = (name: ImportField) => columns.some(({ field }) => field === name);
  const hasTemperature = kind === 'readings' && (hasField('tempIn') || hasField('tempOut'));
  const questions: ImportQuestion[] = REQUIRED_FIELDS[kind]
    .filter((field) => !hasField(field) && !(field === 'weight' && hasTemperature))
    .map((field) => ({ code: 'missingColumn', field }));

  const needsHive = kind !== 'hives' && kind !== 'harvests' && !choices.hiveName;
  if (needsHive && !hasField('hive') && listHiveColumns(columns).length === 0) questions.push({ code: 'hive' });

  const columnIndexes = listDateColumns(table).filter((index) => !choices.columns?.[index]);
  const isDateChosen = Object.values(choices.columns ?? {}).some(({ field }) => field === 'date');
  if (columnIndexes.length > 1 && !isDateChosen) questions.push({ code: 'dateColumn', columnIndexes });

  for (const column of columns) {
    if (!choices.columns?.[column.index] && isAmbiguousColumn(table, kind, column))
      questions.push({ code: 'columnMeaning', columnIndex: column.index, column: column.header });
  }
  return questions;
}

/** A "Unit" column beside a weight gives each row's unit. */
export function findUnitColumnIndex({ headers }: Table): number {
  return headers.findIndex((header) => guessField(header) === 'doseUnit');
}

export function resolveMapping(table: Table, fileName: string, request: ImportRequest): TableMapping {
  const { choices } = request;
  const { kind, isCertain } = choices.kind ? { kind: choices.kind, isCertain: true } : guessKind(table, fileName);
  const columns = resolveColumns(table, kind, request);
  const listFieldValues = (...fields: ImportField[]) =>
    columns.filter(({ field }) => fields.includes(field)).flatMap(({ index }) => listValues(table, index));
  const dates = inferDateOrder(listFieldValues('date', 'endDate'));
  const isInGrams = columns.some(({ unit }) => unit === 'g');
  const numbers = inferDecimalMark(listFieldValues('weight', 'dose', 'tempIn', 'tempOut'), isInGrams);

  const questions = listColumnQuestions(table, kind, columns, request);
  if (!isCertain) questions.unshift({ code: 'kind' });
  if (dates.ambiguousCell && !choices.dateOrder)
    questions.push({ code: 'dateOrder', value: String(dates.ambiguousCell) });
  if (numbers.ambiguousCell && !choices.decimalMark)
    questions.push({ code: 'decimalMark', value: numbers.ambiguousCell });
  const dateOrder = choices.dateOrder ?? dates.order;
  const hasTimes = [...new Set(listFieldValues('date'))].some(
    (cell) => parseDate(cell, dateOrder ?? 'dmy')?.time?.timeOfDay,
  );
  return { kind, columns, dateOrder, decimalMark: choices.decimalMark ?? numbers.mark, hasTimes, questions };
}
