import { encodeId, ID_LENGTH } from '../../domain/id';
import { formatRecordKey, type TableName } from '../../domain/records/registry';
import { decodeRow, encodeColumns, listParentKeys, type Row } from '../../domain/records/row';
import type { AnyEdit } from '../../domain/sync/merge';
import type { Device } from '../device';
import type { Batch, LocalDatabase } from './local/local-database';
import { NEW_PHOTO_UPLOAD, photoUploads } from './local/local-tables';
import { ObservableValue } from './observable-value';
import { markOwnWork } from './own-work';
import { Reader, type StoreQuery } from './reader';
import { createSerialTask } from './serial-task';
import { loadSyncState } from './sync/sync-state';
import { findRowsByKey, markPending, putSyncedRow } from './synced-rows';

/** Not imported statically, because it loads joi, which the first screen does not need. */
const importApplyEdit = () => import('../../domain/sync/apply-edit');

function buildInverseEdit({ table, id, fields }: AnyEdit, current: Row | undefined): AnyEdit {
  const previous: Record<string, unknown> | undefined = current && decodeRow<TableName>(table, current);
  const inverseFields = previous
    ? Object.fromEntries(Object.keys(fields).map((name) => [name, previous[name]]))
    : { deleted: true };
  return { table, id, fields: inverseFields } as AnyEdit;
}

function findParentKey({ table, fields }: AnyEdit) {
  return listParentKeys(table, encodeColumns(fields))[0];
}

/** The signed-in user's records on this device. Nothing here waits for the network. */
export class Store {
  /** Advances after each `saveEdits`. */
  readonly saveCount = new ObservableValue(0);

  constructor(
    readonly database: LocalDatabase,
    readonly userId: string,
    private readonly getRandomBytes: Device['getRandomBytes'],
  ) {}

  createId(): string {
    return encodeId(this.getRandomBytes(ID_LENGTH));
  }

  runQuery<Args extends unknown[], Result>(query: StoreQuery<Args, Result>, ...args: Args): Promise<Result> {
    return query(new Reader(this.database, this.userId), ...args);
  }

  /**
   * Runs `query` now, and after each change to a table that it has read. Returns the function that stops it.
   * @param scheduleRefresh decides when a run that follows a change starts
   */
  observeQuery<Result>(
    query: StoreQuery<[], Result>,
    onResult: (result: Result) => void,
    onError: (error: unknown) => void,
    scheduleRefresh = (startRefresh: () => void) => startRefresh(),
  ) {
    const reader = new Reader(this.database, this.userId);
    let isStopped = false;
    const refreshResult = createSerialTask(async () => {
      const result = await query(reader);
      if (!isStopped) onResult(result);
    });
    const unsubscribe = this.database.changedTables.subscribe(() => {
      if (this.database.changedTables.getValue().some((table) => reader.tablesRead.has(table)))
        scheduleRefresh(() => refreshResult().catch(onError));
    });
    refreshResult().catch(onError);
    return () => {
      isStopped = true;
      unsubscribe();
    };
  }

  /**
   * The one function that changes records: it validates, stamps and stores `edits` in one transaction, and queues
   * them for sync. Resolves, once they are durable, to the edits that undo them.
   * @param extendBatch adds device-only writes to the same transaction
   * @throws ValidationError
   */
  async saveEdits(edits: readonly AnyEdit[], extendBatch?: (batch: Batch) => void): Promise<AnyEdit[]> {
    const undoEdits = await this.database.runTransaction((batch) => {
      extendBatch?.(batch);
      return this.stageEdits(batch, edits);
    });
    this.saveCount.setValue(this.saveCount.getValue() + 1);
    return undoEdits;
  }

  private async stageEdits(batch: Batch, edits: readonly AnyEdit[]): Promise<AnyEdit[]> {
    const { applyEdit } = await importApplyEdit();
    const now = Date.now() + (await loadSyncState(this.database)).clockOffset;
    const rows = await findRowsByKey(this.database, [...edits, ...edits.flatMap((edit) => findParentKey(edit) ?? [])]);
    const inverseEdits: AnyEdit[] = [];
    for (const edit of edits) {
      const current = rows.get(formatRecordKey(edit));
      const editedRow = applyEdit(current, edit, now);
      if (editedRow === current) continue;

      const row = current ? editedRow : { ...editedRow, ...this.predictOwnership(edit, rows) };
      rows.set(formatRecordKey(edit), row);
      putSyncedRow(batch, edit.table, row);
      markPending(batch, edit);
      markOwnWork(batch, this.userId, edit.table, row);
      if (edit.table === 'photos' && !current) photoUploads.putValue(batch, edit.id, NEW_PHOTO_UPLOAD);
      inverseEdits.push(buildInverseEdit(edit, current));
    }
    return inverseEdits.reverse();
  }

  /** The server assigns the same values. They are needed earlier, for access checks while offline. */
  private predictOwnership(edit: AnyEdit, rows: Map<string, Row>) {
    const parentKey = findParentKey(edit);
    const parent = parentKey && rows.get(formatRecordKey(parentKey));
    return { ownerId: parent?.ownerId ?? this.userId, authorId: this.userId };
  }
}
