import type { RecordFields, TableName } from '../src/domain/records/registry';
import { encodeColumns } from '../src/domain/records/row';
import type { Changes } from '../src/domain/sync/protocol';
import { createId } from '../src/server/create-id';

/** Collects new records in the shape that `POST /sync/push` takes. */
export class ChangeSet {
  readonly changes: Changes = {};

  /** Returns the new record's id. */
  addRecord<Table extends TableName>(table: Table, fields: Partial<RecordFields<Table>>, id = createId()): string {
    this.changes[table] ??= { created: [], updated: [], deleted: [] };
    this.changes[table].created.push({ ...encodeColumns(fields), id });
    return id;
  }
}
