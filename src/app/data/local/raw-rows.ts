import { type RawRecord, setRawSanitized } from '@nozbe/watermelondb/RawRecord';
import type { TableSchema } from '@nozbe/watermelondb/Schema';
import { createObjectTemplate, mapValues } from '../../../domain/collections';
import type { Row } from '../../../domain/records/row';
import { DATABASE_SCHEMA } from './schema';

const { tables } = DATABASE_SCHEMA.schema;

const ROW_TEMPLATES = mapValues(tables, ({ columns }) =>
  createObjectTemplate(['id', '_status', '_changed', ...Object.keys(columns)]),
);

/** Copies `row` with exactly the columns of `table`, each of its declared type: SQLite returns 1 for true. */
export function sanitizeRow(table: string, row: Row): Row & RawRecord {
  const rawRow = { ...ROW_TEMPLATES[table], id: row.id, _status: 'created', _changed: '' } as const;
  for (const column of (tables[table] as TableSchema).columnArray)
    setRawSanitized(rawRow, column.name, row[column.name], column);
  return rawRow;
}
