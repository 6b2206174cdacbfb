import type pg from 'pg';
import { formatRecordKey, type RecordKey, type TableName } from '../../../domain/records/registry';
import type { Row } from '../../../domain/records/row';
import type { AccountLocks } from './account-locks';

export type Queryable = pg.Pool | pg.PoolClient;

export interface StoredRow {
  table: TableName;
  row: Row;
}

export interface RowWrite extends StoredRow {
  /** The row when the transaction began. */
  previous: Row | undefined;
}

export interface FeedEntry extends RecordKey {
  userId: string;
  /** Null delivers the stored record itself. */
  view: Row | null;
}

export async function selectRows(client: Queryable, keys: RecordKey[]): Promise<StoredRow[]> {
  const { rows } = await client.query<StoredRow>({
    name: 'selectRows',
    text: 'select type as "table", body as "row" from records where id = any($1::text[]) and type = any($2::text[])',
    values: [keys.map((key) => key.id), [...new Set(keys.map((key) => key.table))]],
  });
  return rows;
}

/** Maps the formatted key of each of `keys` to its row, or to undefined when it is not stored. */
export async function selectRowsByKey(client: Queryable, keys: RecordKey[]): Promise<Map<string, Row | undefined>> {
  const storedRows = keys.length > 0 ? await selectRows(client, keys) : [];
  const rowsByKey = new Map(storedRows.map(({ table, row }) => [formatRecordKey({ table, id: row.id }), row]));
  return new Map(keys.map(formatRecordKey).map((key) => [key, rowsByKey.get(key)]));
}

const STORE_CHANGES_SQL = `
  with stored_records as (
    insert into records (type, id, owner_id, body)
    select "table", "row"->>'id', "row"->>'ownerId', "row" from jsonb_to_recordset($1) as item("table" text, "row" jsonb)
    on conflict (id, type) do update
      -- Two accounts may insert one new id at once. The null fails the later one instead of overwriting the earlier.
      set body = case when records.owner_id = excluded.owner_id then excluded.body end
  ), stored_entries as (
    insert into feed (user_id, type, id, sequence, view)
    select * from jsonb_to_recordset($2) as item("userId" text, "table" text, id text, sequence bigint, view jsonb)
    on conflict (user_id, id, type) do update set sequence = excluded.sequence, view = excluded.view
  )
  update users set feed_sequence = ($4::bigint[])[array_position($3::text[], id::text)],
    record_bytes = ($5::bigint[])[array_position($3::text[], id::text)]
  where id = any($3::text[])`;

/** Builds the one statement that upserts records and feed entries, and stores the accounts' counters. */
export function buildStoreQuery(
  locks: AccountLocks,
  rows: StoredRow[],
  entries: (FeedEntry & { sequence: number })[],
): pg.QueryConfig {
  const userIds = [...new Set(entries.map((entry) => entry.userId))];
  const accounts = userIds.map((userId) => locks.getAccount(userId));
  return {
    name: 'storeChanges',
    text: STORE_CHANGES_SQL,
    values: [
      JSON.stringify(rows),
      JSON.stringify(entries),
      userIds,
      accounts.map((account) => account.feedSequence),
      accounts.map((account) => account.recordBytes),
    ],
  };
}
