import { listFields, type RecordFields, type TableName } from '../records/registry';
import type { Columns, Row } from '../records/row';
import { encodeStamps, getFieldStamp, readStamps } from './stamps';

/** Columns of a row that belong to the protocol or to WatermelonDB, and are not fields. */
const METADATA_COLUMNS = new Set(['id', 'updatedAt', 'stamps', 'rev', 'revoked', '_status', '_changed', '$loki']);

export function isFieldName(columnName: string): boolean {
  return !METADATA_COLUMNS.has(columnName);
}

/** Takes each field of `incoming` whose stamp is greater. Returns `base` itself when there is none. */
export function mergeRows(base: Row, incoming: Row): Row {
  const stamps = readStamps(base);
  const incomingStamps = readStamps(incoming);
  const newerColumns: Columns = {};
  for (const name of Object.keys(incoming).filter(isFieldName)) {
    const incomingStamp = getFieldStamp(incomingStamps, name);
    if (incomingStamp <= getFieldStamp(stamps, name)) continue;
    newerColumns[name] = incoming[name];
    stamps.set(name, incomingStamp);
  }
  return Object.keys(newerColumns).length === 0 ? base : { ...base, ...newerColumns, ...encodeStamps(stamps) };
}

/** Creates or updates one record. On an update, `fields` holds only what changes. */
export interface Edit<Table extends TableName = TableName> {
  table: Table;
  id: string;
  fields: Partial<RecordFields<Table>>;
  /** Completes `fields` when the record is gone, as after a revocation while its form was open. */
  fallbackFields?: Partial<RecordFields<Table>>;
  /**
   * For a new record that several devices may derive from one source record: the source's `updatedAt`. Every field
   * but `deleted` takes that stamp, so that a late copy never overwrites the edits made to an earlier one.
   */
  sourceStamp?: number;
}

export type AnyEdit = { [Table in TableName]: Edit<Table> }[TableName];

/** Lists the fields that differ, and the others of their `stampGroup`. */
export function listFieldsToStamp(table: TableName, before: Columns, after: Columns): string[] {
  const fields = listFields(table);
  const changedGroups = fields.filter(([name]) => before[name] !== after[name]).map(([, field]) => field.stampGroup);
  return fields
    .filter(
      ([name, { stampGroup }]) => before[name] !== after[name] || (stampGroup && changedGroups.includes(stampGroup)),
    )
    .map(([name]) => name);
}
