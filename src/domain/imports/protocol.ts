import type { CalendarDay } from '../calendar-day';
import type { Language } from '../language';
import type { ValidationIssue } from '../records/declaration';
import type { TableName } from '../records/registry';
import { SCORE_NAMES, type ScoreName } from '../records/tables/visits';

export const IMPORT_KINDS = ['visits', 'harvests', 'hives', 'treatments', 'readings'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** What a column can mean, for each kind of table. */
export const KIND_FIELDS = {
  visits: [
    'hive',
    'apiary',
    'date',
    'time',
    ...SCORE_NAMES,
    'swarming',
    'queenSeen',
    'eggsSeen',
    'hornetsSeen',
    'tempOut',
    'sourceId',
    'notes',
    'ignore',
  ],
  harvests: ['hive', 'apiary', 'date', 'honeyType', 'weight', 'supers', 'sourceId', 'notes', 'ignore'],
  hives: [
    'hive',
    'apiary',
    'hiveType',
    'queenYear',
    'origin',
    'status',
    'date',
    'endDate',
    'latitude',
    'longitude',
    'notes',
    'ignore',
  ],
  treatments: [
    'hive',
    'apiary',
    'date',
    'endDate',
    'product',
    'substance',
    'dose',
    'doseUnit',
    'batch',
    'supplier',
    'withdrawalDays',
    'vet',
    'prescription',
    'sourceId',
    'notes',
    'ignore',
  ],
  readings: ['hive', 'apiary', 'date', 'time', 'weight', 'tempIn', 'tempOut', 'battery', 'ignore'],
} as const;

export type ImportField = (typeof KIND_FIELDS)[ImportKind][number];

export function isKindField(kind: ImportKind, field: ImportField | undefined): field is ImportField {
  return KIND_FIELDS[kind].some((kindField) => kindField === field);
}

export function isScoreField(field: ImportField | undefined): field is ScoreName {
  return SCORE_NAMES.some((name) => name === field);
}

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];
export const DECIMAL_MARKS = ['.', ','] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

export const WEIGHT_UNIT_NAMES = ['kg', 'lb', 'g'] as const;
export const TEMPERATURE_UNIT_NAMES = ['celsius', 'fahrenheit'] as const;
export type UnitName = (typeof WEIGHT_UNIT_NAMES)[number] | (typeof TEMPERATURE_UNIT_NAMES)[number];

export const FIELD_UNITS: Partial<Record<ImportField, readonly UnitName[]>> = {
  weight: WEIGHT_UNIT_NAMES,
  tempIn: TEMPERATURE_UNIT_NAMES,
  tempOut: TEMPERATURE_UNIT_NAMES,
};

export interface ScoreScale {
  min: number;
  max: number;
}

export const DEFAULT_SCORE_SCALE: ScoreScale = { min: 1, max: 5 };

export interface ColumnMapping {
  field: ImportField;
  scale?: ScoreScale;
  isInverted?: boolean;
  unit?: UnitName;
}

export interface Column extends ColumnMapping {
  index: number;
  header: string;
}

/** The keeper's corrections. Whatever is absent is guessed. */
export interface ImportChoices {
  tableIndex?: number;
  kind?: ImportKind;
  /** By column index. */
  columns?: Record<number, ColumnMapping>;
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
  /** The hive of rows that name none. */
  hiveName?: string;
  /** The apiary of rows that name none. */
  apiaryName?: string;
}

/** The body of `POST /imports/{id}/preview` and of `POST /imports/{id}/start`. */
export interface ImportRequest {
  /** Applies to times without an offset. */
  timeZone: string;
  language: Language;
  /** These two apply to columns that name no unit. */
  weightUnit: 'kg' | 'lb';
  temperatureUnit: 'celsius' | 'fahrenheit';
  choices: ImportChoices;
}

/** An ambiguity that blocks the import until `ImportChoices` resolves it. */
export type ImportQuestion =
  | { code: 'table' | 'kind' | 'hive' }
  | { code: 'dateOrder' | 'decimalMark'; value: string }
  | { code: 'dateColumn'; columnIndexes: number[] }
  | { code: 'missingColumn'; field: ImportField }
  | { code: 'columnMeaning'; columnIndex: number; column: string };

export interface RowLocation {
  sheet?: string;
  /** As a spreadsheet numbers it, from 1. */
  row: number;
}

export type ProblemCode =
  | 'missingValue'
  | 'invalidValue'
  | 'invalidDate'
  | 'futureDate'
  | 'ambiguousHive'
  | 'extraCells'
  | 'summaryRow'
  | 'harvestTooHeavy'
  | 'plannedRow'
  | 'duplicateReading'
  | 'unsupportedRecord'
  | 'invalidRecord'
  | 'invalidPhoto';

/** Why one row is left out. */
export interface ImportProblem extends RowLocation {
  code: ProblemCode;
  field?: ImportField;
  value?: string;
  issue?: ValidationIssue;
}

export type ImportSource = 'spreadsheet' | 'beep' | 'hivePal' | 'btree' | 'broodMinder' | 'hivelog';
export type RecordCounts = Partial<Record<TableName | 'readings', number>>;

export interface TablePreview {
  tableNames: string[];
  tableIndex: number;
  kind: ImportKind;
  columns: (Column & { samples: string[] })[];
  /** Null when no date depends on it. */
  dateOrder: DateOrder | null;
}

export interface SampleRecord {
  kind: ImportKind;
  hiveNames: string[];
  day: CalendarDay | null;
  fields: Record<string, unknown>;
}

export interface ImportPreview {
  source: ImportSource;
  /** Null for an app's export, whose columns are fixed. */
  table: TablePreview | null;
  /** Hives and apiaries that are created only because a row names them are not counted. */
  counts: RecordCounts;
  hiveCount: number;
  newHiveCount: number;
  newHiveNames: string[];
  /** Readings that are old enough to be stored as daily summaries. */
  summarizedCount: number;
  from: CalendarDay | null;
  to: CalendarDay | null;
  samples: SampleRecord[];
  questions: ImportQuestion[];
  problemCount: number;
  /** The first `MAX_LISTED_PROBLEMS`. */
  problems: ImportProblem[];
}

export const RUNNING_STATUSES = ['planning', 'importing', 'undoing'] as const;
export type ImportStatus = (typeof RUNNING_STATUSES)[number] | 'draft' | 'done' | 'failed' | 'undone';

export interface ImportSummary {
  id: string;
  fileName: string;
  createdAt: number;
  status: ImportStatus;
  /** From 0 to 1. */
  progress: number;
  addedCount: number;
  existingCount: number;
  problemCount: number;
  /** The error code of a failed import. */
  failure: string | null;
}

export interface ImportDetail extends ImportSummary {
  problems: ImportProblem[];
}

export function isImportRunning({ status }: Pick<ImportSummary, 'status'>): boolean {
  return RUNNING_STATUSES.some((runningStatus) => runningStatus === status);
}
