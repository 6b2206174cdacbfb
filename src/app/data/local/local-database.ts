import type { BatchOperation, DatabaseAdapter } from '@nozbe/watermelondb/adapters/type';
import * as Q from '@nozbe/watermelondb/QueryDescription';
import { toPromise } from '@nozbe/watermelondb/utils/fp/Result';
import { indexById } from '../../../domain/collections';
import type { TableName } from '../../../domain/records/registry';
import type { Row, Scalar } from '../../../domain/records/row';
import { ObservableValue } from '../observable-value';
import { sanitizeRow } from './raw-rows';
import type { LocalTableName } from './schema';

export interface DatabaseConnection {
  adapter: DatabaseAdapter;
  /** Resolves once every batch so far would survive the end of the process. */
  flushWrites(): Promise<void>;
  /** For an adapter that would scan the whole table to answer a query by id. */
  findRowById?(table: AnyTableName, id: string): Row | undefined;
  /** For an adapter that works in memory. Resolves once `table` can be used. */
  loadTable?(table: AnyTableName): Promise<void>;
}

export type AnyTableName = TableName | LocalTableName;

/**
 * Column equals the value, is one of the listed strings, differs from `not`, or contains the text `includes`.
 * Put an indexed column first.
 */
export type RowFilter = Record<string, Scalar | string[] | { not: Scalar } | { includes: string }>;

/** Collects the writes of one transaction. A null row is a deletion. */
export class Batch {
  readonly rowsByTable = new Map<AnyTableName, Map<string, Row | null>>();

  putRow(table: AnyTableName, row: Row): void {
    this.getTableRows(table).set(row.id, row);
  }

  deleteRow(table: AnyTableName, id: string): void {
    this.getTableRows(table).set(id, null);
  }

  private getTableRows(table: AnyTableName): Map<string, Row | null> {
    const rows = this.rowsByTable.get(table) ?? new Map();
    this.rowsByTable.set(table, rows);
    return rows;
  }
}

function buildComparison(value: RowFilter[string]) {
  if (Array.isArray(value)) return Q.oneOf([...value]);
  if (typeof value !== 'object' || value === null) return value;
  return 'not' in value ? Q.notEq(value.not) : Q.includes(value.includes);
}

function buildQuery(table: AnyTableName, filter: RowFilter) {
  const clauses = Object.entries(filter).map(([column, value]) => Q.where(column, buildComparison(value)));
  return { table, description: Q.buildQueryDescription(clauses), associations: [] };
}

interface RowChange {
  table: AnyTableName;
  id: string;
  before: Row | null;
  after: Row | null;
}

function buildOperation({ table, id, before, after }: RowChange): BatchOperation {
  return after ? [before ? 'update' : 'create', table, sanitizeRow(table, after)] : ['destroyPermanently', table, id];
}

/**
 * Plain rows on a WatermelonDB adapter. It does without `Database` and `Model`, which keep every instance in memory
 * for the life of the process, and load RxJS at the app's start.
 */
export class LocalDatabase {
  /** The tables that the last transaction changed. */
  readonly changedTables = new ObservableValue<readonly AnyTableName[]>([]);
  private lastTransaction: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  constructor(private readonly connection: DatabaseConnection) {}

  async findRows(table: AnyTableName, filter: RowFilter = {}): Promise<Row[]> {
    return (await this.findRawRows(table, filter)).map((rawRow) => sanitizeRow(table, rawRow));
  }

  /** Saves the copy that `findRows` makes. A row must not be changed or stored, and its booleans may be 0 or 1. */
  async findRawRows(table: AnyTableName, filter: RowFilter = {}): Promise<Row[]> {
    const { adapter, findRowById, loadTable } = this.connection;
    const conditions = Object.values(filter);
    if (conditions.some((condition) => Array.isArray(condition) && condition.length === 0)) return [];

    await loadTable?.(table);
    const ids = typeof filter.id === 'string' ? [filter.id] : filter.id;
    if (findRowById && Array.isArray(ids) && conditions.length === 1)
      return [...new Set(ids)].flatMap((id) => findRowById(table, id) ?? []);
    return toPromise((callback) => adapter.unsafeQueryRaw(buildQuery(table, filter), callback));
  }

  async countRows(table: AnyTableName): Promise<number> {
    await this.connection.loadTable?.(table);
    return toPromise((callback) => this.connection.adapter.count(buildQuery(table, {}), callback));
  }

  /**
   * Runs `work` with no other transaction in progress, then stores its batch atomically.
   * Reads inside `work` do not see the batch.
   * @param isDurable false, for data that can be derived again, resolves before the flush and ignores its failure
   */
  runTransaction<Result>(work: (batch: Batch) => Promise<Result> | Result, { isDurable = true } = {}): Promise<Result> {
    const transaction = this.lastTransaction.then(async () => {
      const batch = new Batch();
      const result = await work(batch);
      if (!this.isClosed && batch.rowsByTable.size > 0) await this.commitBatch(batch, isDurable);
      return result;
    });
    const deferredFlush = transaction.then(async () => {
      if (!isDurable && !this.isClosed) await this.connection.flushWrites();
    });
    this.lastTransaction = Promise.allSettled([deferredFlush]);
    return transaction;
  }

  /** Waits for the transaction in progress, and discards later ones: a late sync must not recreate deleted storage. */
  closeDatabase(): Promise<void> {
    return this.runTransaction(() => {
      this.isClosed = true;
    });
  }

  private async commitBatch({ rowsByTable }: Batch, isDurable: boolean): Promise<void> {
    const changes = (await Promise.all([...rowsByTable].map(([table, rows]) => this.listChanges(table, rows)))).flat();
    await this.applyChanges(changes);
    try {
      if (isDurable) await this.connection.flushWrites();
    } catch (error) {
      // LokiJS still holds the batch in memory, from where it would be shown, synced and stored by the next flush.
      const inverseChanges = changes.map((change) => ({ ...change, before: change.after, after: change.before }));
      await this.applyChanges(inverseChanges);
      throw error;
    } finally {
      this.changedTables.setValue([...rowsByTable.keys()]);
    }
  }

  private async listChanges(table: AnyTableName, rows: Map<string, Row | null>): Promise<RowChange[]> {
    const storedRows = indexById(await this.findRawRows(table, { id: [...rows.keys()] }));
    return [...rows].map(([id, after]) => ({ table, id, before: storedRows.get(id) ?? null, after }));
  }

  private applyChanges(changes: RowChange[]): Promise<void> {
    return toPromise((callback) => this.connection.adapter.batch(changes.map(buildOperation), callback));
  }
}
