import { formatRecordKey, type RecordOf, type RecordValues, type TableName } from '../../domain/records/registry';
import { createValues, encodeColumns, listParentKeys } from '../../domain/records/row';
import { loadAccess } from './access';
import { type Draft, findDraft } from './drafts';
import type { Reader } from './reader';

/** What the form of one record opens with. */
export interface FormSource<Table extends TableName> {
  table: Table;
  /** Undefined for a new record. */
  id: string | undefined;
  record: RecordOf<Table> | null;
  /** The stored values, or the defaults of a new record. The draft applies on top. */
  baseline: RecordValues<Table>;
  draftKey: string;
  draft: Draft<RecordValues<Table>> | undefined;
}

interface FormTarget<Table extends TableName> {
  id: string | undefined;
  /** Likely values of a new record. New records with different parents have different drafts. */
  defaults?: Partial<RecordValues<Table>>;
  /** Tells apart the drafts of new records, in place of their parent. */
  draftScope?: string;
}

export async function canCreateRecord(reader: Reader, table: TableName, values: object): Promise<boolean> {
  const [parentKey] = listParentKeys(table, encodeColumns(values));
  if (!parentKey) return true;
  const parent = await reader.findRecord(parentKey.table, parentKey.id);
  return parent !== null && (await loadAccess(reader)).canCreate(table, { ...values, ownerId: parent.ownerId });
}

/** Resolves to null when the record does not exist or the user may not write it, so that no address opens its form. */
export async function loadFormSource<Table extends TableName>(
  reader: Reader,
  table: Table,
  { id, defaults = {}, draftScope }: FormTarget<Table>,
): Promise<FormSource<Table> | null> {
  const [parentKey] = listParentKeys(table, encodeColumns(defaults));
  const draftKey = formatRecordKey({ table, id: id ?? `new.${draftScope ?? parentKey?.id ?? ''}` });
  const draft = await findDraft<RecordValues<Table>>(reader, draftKey);
  const record = id ? await reader.findRecord(table, id) : null;
  // With an id and no record, only the correction of a rejected new record has something to show.
  if (id && !record && !draft?.rejectedChangeId) return null;

  const baseline = createValues<Table>(table, record ?? (id ? draft?.values : defaults));
  const isAllowed = record
    ? (await loadAccess(reader)).canEdit(table, record)
    : await canCreateRecord(reader, table, baseline);
  return isAllowed ? { table, id, record, baseline, draftKey, draft } : null;
}
