import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import pg from 'pg';
import { createDatabase, type Database } from '../../src/server/db/connection';
import { migrateDatabase } from '../../src/server/db/migrate';
import { resetMissingPhotos } from '../../src/server/features/media/missing-files';
import { startNewEpoch } from '../../src/server/features/sync/epochs';
import { createFileStore } from './create-file-store';
import { parseEnvironment } from './environment';
import { runMain } from './process-lifecycle';

/** Returns undefined for `--in-place`. */
function parseDumpPath(): string | undefined {
  const { values, positionals } = parseArgs({ allowPositionals: true, options: { 'in-place': { type: 'boolean' } } });
  if (positionals.length !== (values['in-place'] ? 0 : 1)) {
    throw new Error('Usage: npm run -s restore -- (DUMP_FILE | --in-place)');
  }
  return positionals[0];
}

async function hasHivelogTables(db: Database): Promise<boolean> {
  return (await db.introspection.getTables()).some((table) => table.name === 'sync_epoch');
}

async function loadDump(databaseUrl: string, dumpPath: string): Promise<void> {
  // The password goes in the environment, because every local user can read a process's arguments.
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';
  const options = ['--single-transaction', '--no-owner', '--no-privileges', `--dbname=${url}`];
  const [status] = await once(spawn('pg_restore', [...options, '--', dumpPath], { env, stdio: 'inherit' }), 'exit');
  if (status !== 0) throw new Error(`pg_restore exited with status ${status}. The database is unchanged.`);
}

await runMain(async () => {
  const dumpPath = parseDumpPath();
  const environment = parseEnvironment(process.env);
  const files = createFileStore(environment);
  const db = createDatabase(new pg.Pool({ connectionString: environment.DATABASE_URL }));

  if (dumpPath) {
    if (await hasHivelogTables(db)) throw new Error('DATABASE_URL must name an empty database. Create one first.');
    await loadDump(environment.DATABASE_URL, dumpPath);
  }
  if (!(await hasHivelogTables(db))) throw new Error('The database at DATABASE_URL holds no Hivelog data.');
  await migrateDatabase(db);
  const missingPhotoCount = await resetMissingPhotos(db, files);
  const epoch = await startNewEpoch(db, files);
  console.log(`Restored with sync epoch ${epoch}. Photos without a file: ${missingPhotoCount}. Start the server now.`);
  await db.destroy();
});
