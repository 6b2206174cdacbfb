import { sql } from 'kysely';
import type pg from 'pg';
import type { Grants } from '../../../domain/access/grants';
import { groupByKey } from '../../../domain/collections';
import { formatRecordKey, type RecordKey, type RecordOf, type TableName } from '../../../domain/records/registry';
import { type Columns, decodeRow, type Row } from '../../../domain/records/row';
import { applyEdit } from '../../../domain/sync/apply-edit';
import type { AnyEdit } from '../../../domain/sync/merge';
import { createClientDatabase, type Database, sendInOneWrite } from '../../db/connection';
import type { AccountLocks } from './account-locks';
import { listMemberFeedUpdates, type MemberFeedUpdate } from './member-feeds';
import { buildStoreQuery, type FeedEntry, type RowWrite, type StoredRow, selectRowsByKey } from './record-queries';
import { countJsonBytes } from './record-quota';
import { loadGrants, loadSharingState, type SharingState } from './sharing-state';

export interface WriteHooks {
  /**
   * Runs for each pushed record that passed validation and the access check.
   * Resolves to columns that the server derives, or throws `ValidationError` to reject the record.
   */
  beforePush?: { [Table in TableName]?: (transaction: WriteTransaction, row: Row, current?: Row) => Promise<Columns> };
  /** Runs once at the end of every write, to restore invariants that span records or to enqueue jobs. */
  beforeCommit?(transaction: WriteTransaction): Promise<void>;
}

/** The only way to change synced records. Get one from `runWrite`. */
export class WriteTransaction {
  readonly now = Date.now();
  private readonly writes = new Map<string, RowWrite>();
  private readonly unflushedRows = new Map<string, StoredRow>();
  private queryBuilder: Database | undefined;

  constructor(
    readonly client: pg.PoolClient,
    readonly locks: AccountLocks,
    /** By owner id: the state before this transaction changed anything. */
    private readonly initialStates: Map<string, SharingState>,
    private readonly rowCache: Map<string, Row | undefined>,
  ) {}

  /** Runs inside this transaction. Use `findRecords` to read records, since staged rows may not be stored yet. */
  get db(): Database {
    this.queryBuilder ??= createClientDatabase(this.client);
    return this.queryBuilder;
  }

  /** Must precede any change to the records or shares of an owner who was not passed to `runWrite`. */
  async requireOwners(ownerIds: string[]): Promise<void> {
    this.locks.requireLocks(ownerIds);
    for (const ownerId of ownerIds) {
      if (!this.initialStates.has(ownerId))
        this.initialStates.set(ownerId, await loadSharingState(this.client, ownerId));
    }
  }

  /** Returns the rows in the order of `keys`, with one query for those not read yet. */
  async loadRows(keys: RecordKey[]): Promise<(Row | undefined)[]> {
    const missingKeys = keys.filter((key) => !this.rowCache.has(formatRecordKey(key)));
    if (missingKeys.length > 0) {
      for (const [key, row] of await selectRowsByKey(this.client, missingKeys)) this.rowCache.set(key, row);
    }
    return keys.map((key) => this.rowCache.get(formatRecordKey(key)));
  }

  async findRecord<Table extends TableName>(table: Table, id: string): Promise<RecordOf<Table> | undefined> {
    const [row] = await this.loadRows([{ table, id }]);
    return row && decodeRow(table, row);
  }

  /** Lists the records whose `column` is one of `values`, deleted ones included. */
  async findRecords<Table extends TableName>(
    table: Table,
    column: 'id' | 'owner_id' | 'hive_id' | 'apiary_id',
    values: string[],
  ): Promise<RecordOf<Table>[]> {
    if (values.length === 0) return [];
    await this.flushRows();
    const results = await this.db
      .selectFrom('records')
      .select('body')
      .where('type', '=', table)
      .where(column, '=', sql<string>`any(${values}::text[])`)
      .execute();
    for (const { body } of results) this.rowCache.set(formatRecordKey({ table, id: body.id }), body);
    return results.map(({ body }) => decodeRow(table, body));
  }

  /** Reflects the changes that this transaction has made so far. */
  async loadGrants(userId: string, ownerId: string): Promise<Grants> {
    if (userId !== ownerId) await this.flushRows();
    return loadGrants(this.client, userId, ownerId);
  }

  /** Stages a validated row, which `loadRows` must have been asked for, and assigns its `rev`. */
  stageRow(table: TableName, unversionedRow: Row): void {
    const key = formatRecordKey({ table, id: unversionedRow.id });
    const previous = this.writes.has(key) ? this.writes.get(key)?.previous : this.rowCache.get(key);
    const row = { ...unversionedRow, rev: Number(previous?.rev ?? 0) + 1 };
    const owner = this.locks.getAccount(String(unversionedRow.ownerId));
    owner.recordBytes += countJsonBytes(row) - countJsonBytes(this.rowCache.get(key));
    this.rowCache.set(key, row);
    this.writes.set(key, { table, row, previous });
    this.unflushedRows.set(key, { table, row });
  }

  /** Makes an edit on the server's own authority, without an access check. A new record needs `fields.ownerId`. */
  async editRecord(edit: AnyEdit): Promise<void> {
    const [current] = await this.loadRows([edit]);
    const row = applyEdit(current, edit, this.now);
    await this.requireOwners([String(row.ownerId)]);
    if (row !== current) this.stageRow(edit.table, row);
  }

  listWrites<Table extends TableName>(table: Table): { record: RecordOf<Table>; previous?: RecordOf<Table> }[] {
    return [...this.writes.values()]
      .filter((write) => write.table === table)
      .map(({ row, previous }) => ({
        record: decodeRow(table, row),
        previous: previous && decodeRow(table, previous),
      }));
  }

  /** Stores the staged rows, advances the feed of every user whose view changed, and commits. `runWrite` calls it. */
  async commitChanges(): Promise<void> {
    const memberUpdates = await this.listMemberUpdates();
    // All are built before any is sent. If one then fails, PostgreSQL turns the commit into a rollback.
    const queries = [
      this.takeStoreQuery(memberUpdates.flatMap((update) => update.entries)),
      ...memberUpdates.map((update) => update.hiveChildrenQuery),
      { text: 'commit' },
    ].filter((query) => query !== null);
    await sendInOneWrite(this.client, () => Promise.all(queries.map((query) => this.client.query(query))));
  }

  private async listMemberUpdates(): Promise<MemberFeedUpdate[]> {
    const updates: MemberFeedUpdate[] = [];
    const writesByOwner = groupByKey(this.writes.values(), (write) => write.row.ownerId);
    for (const [ownerId, stateBefore] of this.initialStates) {
      const writes = writesByOwner.get(ownerId) ?? [];
      const mayChangeAccess = writes.some(({ table }) => table === 'hives' || table === 'shares');
      if (mayChangeAccess) await this.flushRows();
      const stateAfter = mayChangeAccess ? await loadSharingState(this.client, ownerId) : stateBefore;
      updates.push(...(await listMemberFeedUpdates(this.client, { ownerId, writes, stateBefore, stateAfter })));
    }
    return updates;
  }

  private async flushRows(): Promise<void> {
    const query = this.takeStoreQuery([]);
    if (query) await this.client.query(query);
  }

  /** Marks the staged rows as flushed, so the caller must run the query. Returns null when there is nothing to store. */
  private takeStoreQuery(memberEntries: FeedEntry[]): pg.QueryConfig | null {
    const rows = [...this.unflushedRows.values()];
    this.unflushedRows.clear();
    const ownerEntries = rows.map(({ table, row }) => ({ userId: String(row.ownerId), table, id: row.id, view: null }));
    const entries = [...ownerEntries, ...memberEntries].map((entry) => ({
      ...entry,
      sequence: this.locks.allocateSequence(entry.userId),
    }));
    return entries.length > 0 ? buildStoreQuery(this.locks, rows, entries) : null;
  }
}
