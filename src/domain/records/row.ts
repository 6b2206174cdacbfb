import { createObjectTemplate } from '../collections';
import { type Field, getDefaultValue } from './declaration';
import {
  getDeclaration,
  listFields,
  type RecordKey,
  type RecordOf,
  type RecordValues,
  TABLE_NAMES,
  type TableName,
} from './registry';

export type Scalar = string | number | boolean | null;
export type Columns = Record<string, Scalar | undefined>;

/** A record as it is sent and stored: scalars only, with lists and objects as JSON text. */
export type Row = Columns & { id: string };

export function isJsonField(field: Field): boolean {
  return field.kind === 'idList' || field.kind === 'enumList' || field.kind === 'object';
}

const RECORD_TEMPLATES = new Map(
  TABLE_NAMES.map((table) => [
    table,
    createObjectTemplate(['id', 'updatedAt', ...listFields(table).map(([name]) => name)]),
  ]),
);

/** Decodes a row that has passed validation. A field that the row predates takes its default. */
export function decodeRow<Table extends TableName>(table: Table, row: Row): RecordOf<Table> {
  const record: Record<string, unknown> = { ...RECORD_TEMPLATES.get(table), id: row.id, updatedAt: row.updatedAt };
  for (const [name, field] of listFields(table)) {
    const value = row[name];
    record[name] =
      typeof value === 'string' && isJsonField(field) ? JSON.parse(value) : (value ?? getDefaultValue(field));
  }
  return record as RecordOf<Table>;
}

export function encodeColumns(values: object): Columns {
  const columns: Columns = {};
  for (const [name, value] of Object.entries<Scalar | object | undefined>({ ...values })) {
    if (value !== undefined) columns[name] = typeof value === 'object' && value ? JSON.stringify(value) : value;
  }
  return columns;
}

/** Returns the table's own fields from `source`, with defaults for those that it lacks. Required fields may be null. */
export function createValues<Table extends TableName>(
  table: Table,
  source: Partial<RecordValues<Table>> = {},
): RecordValues<Table> {
  const sourceValues: Record<string, unknown> = source;
  const entries = Object.entries(getDeclaration(table).fields).map(([name, field]) => [
    name,
    sourceValues[name] ?? getDefaultValue(field),
  ]);
  return Object.fromEntries(entries) as RecordValues<Table>;
}

export function parseIdList(column: Scalar | undefined): string[] {
  return typeof column === 'string' ? (JSON.parse(column) as string[]) : [];
}

/** Lists the records that a validated row refers to through fields declared with `parent`. */
export function listParentKeys(table: TableName, row: Columns): RecordKey[] {
  return listFields(table).flatMap(([name, field]) => {
    const value = row[name];
    if (!('parent' in field) || typeof value !== 'string') return [];
    const ids = field.kind === 'idList' ? parseIdList(value) : [value];
    return ids.map((id) => ({ table: field.parent as TableName, id }));
  });
}
