import { Database, type DatabaseAdapter, Model, Q, type TableSchema } from '@nozbe/watermelondb';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import { sanitizedRaw } from '@nozbe/watermelondb/RawRecord';
import { indexById } from '../../../domain/collections';
import type { TableName } from '../../../domain/records/registry';
import type { Row, Scalar } from '../../../domain/records/row';
import { ObservableValue } from '../observable-value';
import { DATABASE_SCHEMA, type LocalTableName } from './schema';

export interface DatabaseConnection {
  adapter: DatabaseAdapter;
  /** Resolves once every batch so far would survive the end of the process. */
  flushWrites(): Promise<void>;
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

function sanitizeRow(table: AnyTableName, row: object) {
  return sanitizedRaw(row, DATABASE_SCHEMA.schema.tables[table] as TableSchema);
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
 * Plain rows on WatermelonDB. It creates no model instance, because WatermelonDB would keep each one in memory for
 * the life of the process.
 */
export class LocalDatabase {
  /** The tables that the last transaction changed. */
  readonly changedTables = new ObservableValue<readonly AnyTableName[]>([]);
  private readonly database: Database;
  private isClosed = false;

  constructor(private readonly connection: DatabaseConnection) {
    const modelClasses = Object.keys(DATABASE_SCHEMA.schema.tables).map(
      (tableName) =>
        class extends Model {
          static override table = tableName;
        },
    );
    this.database = new Database({ adapter: connection.adapter, modelClasses });
  }

  async findRows(table: AnyTableName, filter: RowFilter = {}): Promise<Row[]> {
    const rawRows = await this.buildQuery(table, filter).unsafeFetchRaw();
    return rawRows.map((rawRow) => sanitizeRow(table, rawRow) as unknown as Row);
  }

  countRows(table: AnyTableName): Promise<number> {
    return this.buildQuery(table, {}).fetchCount();
  }

  /**
   * Runs `work` with no other transaction in progress, then stores its batch atomically.
   * Reads inside `work` do not see the batch. Pass `isDurable: false` only for data that can be derived again.
   */
  runTransaction<Result>(work: (batch: Batch) => Promise<Result> | Result, { isDurable = true } = {}): Promise<Result> {
    return this.database.write(async () => {
      const batch = new Batch();
      const result = await work(batch);
      if (!this.isClosed && batch.rowsByTable.size > 0) await this.commitBatch(batch, isDurable);
      return result;
    });
  }

  /** Waits for the transaction in progress, and discards later ones: a late sync must not recreate deleted storage. */
  closeDatabase(): Promise<void> {
    return this.runTransaction(() => {
      this.isClosed = true;
    });
  }

  private async commitBatch({ rowsByTable }: Batch, isDurable: boolean): Promise<void> {
    const changes = (await Promise.all([...rowsByTable].map(([table, rows]) => this.listChanges(table, rows)))).flat();
    await this.database.adapter.batch(changes.map(buildOperation));
    try {
      if (isDurable) await this.connection.flushWrites();
    } catch (error) {
      // LokiJS still holds the batch in memory, from where it would be shown, synced and stored by the next flush.
      const inverseChanges = changes.map((change) => ({ ...change, before: change.after, after: change.before }));
      await this.database.adapter.batch(inverseChanges.map(buildOperation));
      throw error;
    } finally {
      this.changedTables.setValue([...rowsByTable.keys()]);
    }
  }

  private async listChanges(table: AnyTableName, rows: Map<string, Row | null>): Promise<RowChange[]> {
    const storedRows = indexById<Row>(await this.buildQuery(table, { id: [...rows.keys()] }).unsafeFetchRaw());
    return [...rows].map(([id, after]) => ({ table, id, before: storedRows.get(id) ?? null, after }));
  }

  private buildQuery(table: AnyTableName, filter: RowFilter) {
    const clauses = Object.entries(filter).map(([column, value]) => Q.where(column, buildComparison(value)));
    return this.database.get(table).query(clauses);
  }
}
