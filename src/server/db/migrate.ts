import { Migrator, sql } from 'kysely';
import type { Database } from './connection';
import { ACCOUNTS_MIGRATION } from './migrations/001-accounts';
import { SYNC_MIGRATION } from './migrations/002-sync';
import { SENSORS_MIGRATION } from './migrations/005-sensors';
import { NOTIFICATIONS_MIGRATION } from './migrations/006-notifications';
import { IDENTITY_MIGRATION } from './migrations/007-identity';
import { IMPORTS_MIGRATION } from './migrations/010-imports';
import { RESTORE_MIGRATION } from './migrations/012-restore';
import { STORAGE_MIGRATION } from './migrations/013-storage';
import { READING_QUOTA_MIGRATION } from './migrations/014-reading-quota';

/** Applied in name order. A released migration never changes. */
const MIGRATIONS = {
  '001-accounts': ACCOUNTS_MIGRATION,
  '002-sync': SYNC_MIGRATION,
  '005-sensors': SENSORS_MIGRATION,
  '006-notifications': NOTIFICATIONS_MIGRATION,
  '007-identity': IDENTITY_MIGRATION,
  '010-imports': IMPORTS_MIGRATION,
  '012-restore': RESTORE_MIGRATION,
  '013-storage': STORAGE_MIGRATION,
  '014-reading-quota': READING_QUOTA_MIGRATION,
};

/** Safe when several processes start together: Kysely holds an advisory lock. */
export async function migrateDatabase(db: Database): Promise<void> {
  const migrations = Object.entries(MIGRATIONS).map(([name, statements]) => [
    name,
    { up: (transaction: Database) => sql.raw(statements).execute(transaction) },
  ]);
  const provider = { getMigrations: async () => Object.fromEntries(migrations) };
  const { error } = await new Migrator({ db, provider, allowUnorderedMigrations: true }).migrateToLatest();
  if (error) throw error;
}
