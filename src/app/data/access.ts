import { type Grants, resolveGrants } from '../../domain/access/grants';
import { canWriteRow } from '../../domain/access/permissions';
import type { Hive, RecordFields, RecordOf, TableName } from '../../domain/records/registry';
import { encodeColumns } from '../../domain/records/row';
import type { Reader } from './reader';

/** The server's access rules, applied on the device to decide which controls and forms to offer. */
export class Access {
  constructor(readonly grants: Grants) {}

  /** `fields` needs the new record's `ownerId` and the ids of its parents. */
  canCreate<Table extends TableName>(table: Table, fields: Partial<RecordFields<Table>>): boolean {
    return canWriteRow(this.grants, table, { ...encodeColumns(fields), id: '' }, undefined);
  }

  canEdit<Table extends TableName>(
    table: Table,
    record: RecordOf<Table>,
    changes: Partial<RecordFields<Table>> = {},
  ): boolean {
    const current = { ...encodeColumns(record), id: record.id };
    return canWriteRow(this.grants, table, { ...current, ...encodeColumns(changes), id: record.id }, current);
  }

  /** Whether the user may add, edit and delete visits and the other records that belong to one hive. */
  canRecordOnHive({ id, ownerId }: Pick<Hive, 'id' | 'ownerId'>): boolean {
    return this.canCreate('visits', { hiveId: id, ownerId });
  }
}

export async function loadAccess(reader: Reader): Promise<Access> {
  const shares = await reader.listRecords('shares', { userId: reader.userId });
  const hives = shares.length > 0 ? await reader.listWithDeleted('hives') : [];
  return new Access(resolveGrants(reader.userId, shares, hives));
}
