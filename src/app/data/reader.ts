import type { RecordOf, TableName } from '../../domain/records/registry';
import { decodeRow, type Row } from '../../domain/records/row';
import type { AnyTableName, LocalDatabase, RowFilter } from './local/local-database';

export type RecordFilter<Table extends TableName> = {
  [Name in keyof RecordOf<Table>]?:
    | RecordOf<Table>[Name]
    | Extract<RecordOf<Table>[Name], string>[]
    | { includes: string };
};

/** A plain function that reads the device database. `useStoreQuery` runs it again when a table that it read changes. */
export type StoreQuery<Args extends unknown[], Result> = (reader: Reader, ...args: Args) => Promise<Result>;

/** LokiJS returns the same object for a row until the row changes, so a query that runs again decodes only the changes. */
const recordsByRawRow = new WeakMap<Row, object>();

function decodeRawRow<Table extends TableName>(table: Table, rawRow: Row): RecordOf<Table> {
  if (!recordsByRawRow.has(rawRow)) recordsByRawRow.set(rawRow, decodeRow(table, rawRow));
  return recordsByRawRow.get(rawRow) as RecordOf<Table>;
}

/** The records that it returns are shared between queries, and must not be changed. */
export class Reader {
  /** The tables that the result depends on. */
  readonly tablesRead = new Set<AnyTableName>();

  constructor(
    readonly database: LocalDatabase,
    readonly userId: string,
  ) {}

  findRows(table: AnyTableName, filter?: RowFilter): Promise<Row[]> {
    this.tablesRead.add(table);
    return this.database.findRows(table, filter);
  }

  findRawRows(table: AnyTableName, filter?: RowFilter): Promise<Row[]> {
    this.tablesRead.add(table);
    return this.database.findRawRows(table, filter);
  }

  countRows(table: AnyTableName): Promise<number> {
    this.tablesRead.add(table);
    return this.database.countRows(table);
  }

  /** For history and registers, which still name deleted apiaries and hives. */
  async listWithDeleted<Table extends TableName>(
    table: Table,
    filter: RecordFilter<Table> = {},
  ): Promise<RecordOf<Table>[]> {
    const rows = await this.findRawRows(table, filter as RowFilter);
    return rows.map((row) => decodeRawRow(table, row));
  }

  async listRecords<Table extends TableName>(
    table: Table,
    filter: RecordFilter<Table> = {},
  ): Promise<RecordOf<Table>[]> {
    return (await this.listWithDeleted(table, filter)).filter((record) => !record.deleted);
  }

  /** Resolves to null when the record is missing or deleted. */
  async findRecord<Table extends TableName>(table: Table, id: string): Promise<RecordOf<Table> | null> {
    const [record = null] = await this.listRecords(table, { id } as RecordFilter<Table>);
    return record;
  }
}
