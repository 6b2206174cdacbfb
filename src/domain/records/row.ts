import { createObjectTemplate } from '../collections';
import { type Field, getDefaultValue } from './declaration';
import {
  getDeclaration,
  listFields,
  listParentFields,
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

/** What depends only on the table is computed once, because a list may decode thousands of rows. */
function createRowDecoder(table: TableName): (row: Row) => object {
  const columns = listFields(table).map(([name, field]) => ({
    name,
    field,
    isJson: isJsonField(field),
    isBoolean: field.kind === 'boolean',
  }));
  const template = createObjectTemplate(['id', 'updatedAt', ...columns.map(({ name }) => name)]);
  return (row) => {
    const record: Record<string, unknown> = { ...template, id: row.id, updatedAt: row.updatedAt };
    for (const { name, field, isJson, isBoolean } of columns) {
      const value = row[name];
      if (value === null || value === undefined) record[name] = getDefaultValue(field);
      else if (isJson && typeof value === 'string') record[name] = JSON.parse(value);
      // SQLite returns 1 for true.
      else record[name] = isBoolean ? Boolean(value) : value;
    }
    return record;
  };
}

const ROW_DECODERS = new Map(TABLE_NAMES.map((table) => [table, createRowDecoder(table)]));

/** Decodes a row that has passed validation. A field that the row predates takes its default. */
export function decodeRow<Table extends TableName>(table: Table, row: Row): RecordOf<Table> {
  return ROW_DECODERS.get(table)?.(row) as RecordOf<Table>;
}

/** Omits undefined values. Copies `values` whole, because V8 makes a slow hash table of an object built key by key. */
export function encodeColumns(values: object): Columns {
  const columns: Record<string, unknown> = { ...values };
  for (const name of Object.keys(columns)) {
    const value = columns[name];
    if (value === undefined) delete columns[name];
    else if (typeof value === 'object' && value !== null) columns[name] = JSON.stringify(value);
  }
  return columns as Columns;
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
  return listParentFields(table).flatMap(({ name, kind, parent }) => {
    const value = row[name];
    if (typeof value !== 'string') return [];
    const ids = kind === 'idList' ? parseIdList(value) : [value];
    return ids.map((id) => ({ table: parent, id }));
  });
}
