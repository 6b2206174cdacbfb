import { appSchema, type ColumnSchema, tableSchema } from '@nozbe/watermelondb/Schema';
import { addColumns, createTable, schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import type { Field } from '../../../domain/records/declaration';
import { getDeclaration, listFields, TABLE_NAMES, type TableName } from '../../../domain/records/registry';

/** Tables that never leave the device. Each row is an id and one JSON value. New device state goes in `local_values`. */
const LOCAL_TABLE_NAMES = [
  'local_values',
  'pending_changes',
  'rejected_changes',
  'photo_uploads',
  'visit_summaries',
] as const;

export type LocalTableName = (typeof LOCAL_TABLE_NAMES)[number];

const COLUMN_TYPES: Record<Field['kind'], ColumnSchema['type']> = {
  text: 'string',
  integer: 'number',
  decimal: 'number',
  boolean: 'boolean',
  instant: 'number',
  day: 'string',
  enum: 'string',
  enumList: 'string',
  id: 'string',
  idList: 'string',
  object: 'string',
};

const PROTOCOL_COLUMNS: ColumnSchema[] = [
  { name: 'updatedAt', type: 'number' },
  { name: 'stamps', type: 'string', isOptional: true },
  { name: 'rev', type: 'number', isOptional: true },
];

function getTableVersion(table: TableName): number {
  return getDeclaration(table).since ?? 1;
}

function buildColumns(table: TableName, includesVersion: (version: number) => boolean): ColumnSchema[] {
  return listFields(table)
    .filter(([, field]) => includesVersion(field.since ?? getTableVersion(table)))
    .map(([name, field]) => ({ name, type: COLUMN_TYPES[field.kind], isOptional: true, isIndexed: field.indexed }));
}

function buildTableSpec(table: TableName, schemaVersion: number) {
  return { name: table, columns: [...buildColumns(table, (version) => version <= schemaVersion), ...PROTOCOL_COLUMNS] };
}

function buildMigrationStep(table: TableName, toVersion: number) {
  if (getTableVersion(table) === toVersion) return createTable(buildTableSpec(table, toVersion));
  const columns = buildColumns(table, (version) => version === toVersion);
  return columns.length > 0 ? addColumns({ table, columns }) : null;
}

export const SCHEMA_VERSION = Math.max(
  ...TABLE_NAMES.flatMap((table) => listFields(table).map(([, field]) => field.since ?? getTableVersion(table))),
);

/** The `schema` and `migrations` options of a WatermelonDB adapter, derived from the record declarations. */
export const DATABASE_SCHEMA = {
  schema: appSchema({
    version: SCHEMA_VERSION,
    tables: [
      ...TABLE_NAMES.map((table) => tableSchema(buildTableSpec(table, SCHEMA_VERSION))),
      ...LOCAL_TABLE_NAMES.map((name) => tableSchema({ name, columns: [{ name: 'json', type: 'string' }] })),
    ],
    // WatermelonDB would drop and rebuild every index of the database around each batch of 1,000 rows or more.
    unsafeSql: (sql, kind) => (kind === 'setup' ? sql : ''),
  }),
  migrations: schemaMigrations({
    migrations: Array.from({ length: SCHEMA_VERSION - 1 }, (_, index) => index + 2).map((toVersion) => ({
      toVersion,
      steps: TABLE_NAMES.flatMap((table) => buildMigrationStep(table, toVersion) ?? []),
    })),
  }),
};
