import { createHash } from 'node:crypto';
import type { Database } from '../../db/connection';

/** Not keyed by the server's secret, so that a tombstone outlives a change of that secret. */
function hashUserId(userId: string): string {
  return createHash('sha256').update(userId).digest('base64url');
}

/** The tombstone is permanent: it distinguishes a deleted account from one that a restored backup lacks. */
export async function insertTombstone(db: Database, userId: string): Promise<void> {
  await db
    .insertInto('deleted_accounts')
    .values({ user_id_hash: hashUserId(userId) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function isAccountDeleted(db: Database, userId: string): Promise<boolean> {
  const tombstone = await db
    .selectFrom('deleted_accounts')
    .select('user_id_hash')
    .where('user_id_hash', '=', hashUserId(userId))
    .executeTakeFirst();
  return tombstone !== undefined;
}
