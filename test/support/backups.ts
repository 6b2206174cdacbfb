import { resetMissingPhotos } from '../../src/server/features/media/missing-files';
import { startNewEpoch } from '../../src/server/features/sync/epochs';

/** The writable columns of the tables that sync uses, referenced tables first. */
const COLUMNS_BY_TABLE = {
  users: '*',
  sessions: '*',
  shares: '*',
  records: 'type, id, owner_id, body',
  feed: '*',
  sync_epoch: '*',
};
const TABLES = Object.keys(COLUMNS_BY_TABLE);

/** Copies the tables in SQL, which is quick and needs no pg_dump. test/platforms/restore-command.test.ts uses a dump. */
export async function createBackup({ context }) {
  const selections = TABLES.map((table) => `(select jsonb_agg(${table})::text from ${table}) as ${table}`);
  return (await context.pool.query(`select ${selections.join()}`)).rows[0];
}

/** Replaces the tables' content, then takes the restore command's steps. */
export async function restoreBackup({ context }, backup) {
  const client = await context.pool.connect();
  const deletions = TABLES.map((table) => `delete from ${table}`);
  const insertions = TABLES.map(
    (table) => `insert into ${table} select ${COLUMNS_BY_TABLE[table]}
      from jsonb_populate_recordset(null::${table}, ${client.escapeLiteral(backup[table] ?? '[]')})`,
  );
  await client.query([...deletions, ...insertions].join(';')).finally(() => client.release());
  await resetMissingPhotos(context.db, context.services.files);
  await startNewEpoch(context.db, context.services.files);
}
