import { sql } from 'kysely';
import { groupByKey } from '../../../domain/collections';
import type { RecordKey } from '../../../domain/records/registry';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import { buildStoreQuery } from '../sync/record-queries';
import { runWrite } from '../sync/run-write';
import type { WriteTransaction } from '../sync/write-transaction';
import { buildKeyRelation, iterateRecordBatches, listRecordKeys } from './record-batches';

/** Lists the shares in which `userId` is the owner or the member, ended ones included. */
export function listShares(db: Database, userId: string) {
  return db
    .selectFrom('shares')
    .select(['id', 'owner_id as ownerId', 'user_id as memberId', 'status'])
    .where((where) => where.or({ owner_id: userId, user_id: userId }))
    .execute();
}

/** Lists the present and former members of `ownerId`. */
export async function listMemberIds(db: Database, ownerId: string): Promise<string[]> {
  const rows = await db.selectFrom('shares').select('user_id').distinct().where('owner_id', '=', ownerId).execute();
  return rows.map((row) => row.user_id);
}

/** Ends access through the shares of `userId` without updating any feed, which the deletion job does in batches. */
export async function revokeShareAccess(db: Database, userId: string): Promise<void> {
  await db
    .updateTable('shares')
    .set({ status: 'revoked' })
    .where((where) => where.or({ owner_id: userId, user_id: userId }))
    .where('status', '<>', 'revoked')
    .execute();
}

/** Makes the devices of `userId` delete those of `keys` that they hold. */
async function revokeFeedEntries({ db, client, locks }: WriteTransaction, userId: string, keys: RecordKey[]) {
  // The subquery forces one primary key lookup per key. A join may scan the user's whole feed for each batch.
  const { rows: visibleKeys } = await sql<RecordKey>`
    select type as "table", id from ${buildKeyRelation(keys)} where (
      select view->'revoked' is null from feed where (user_id, id, type) = (${userId}, keys.id, keys.type)
    )`.execute(db);
  const entries = visibleKeys.map((key) => ({
    ...key,
    userId,
    view: { id: key.id, revoked: true },
    sequence: locks.allocateSequence(userId),
  }));
  if (entries.length > 0) await client.query(buildStoreQuery(locks, [], entries));
}

/** Deletes the rows of `keys`, whose content a soft delete would keep, and revokes them in the feeds of `userIds`. */
export async function purgeRecords(transaction: WriteTransaction, keys: RecordKey[], userIds: string[]): Promise<void> {
  for (const userId of userIds) await revokeFeedEntries(transaction, userId, keys);
  await sql`
    delete from records using ${buildKeyRelation(keys)}
    where (records.id, records.type) = (keys.id, keys.type)`.execute(transaction.db);
}

/** Purges the synced share records, which hold the names and emails of both parties. */
export async function purgeShareRecords(context: ServerContext, userId: string): Promise<void> {
  const shares = await listShares(context.db, userId);
  const sharesByOtherParty = groupByKey(shares, ({ ownerId, memberId }) => (ownerId === userId ? memberId : ownerId));
  for (const [otherPartyId, otherPartyShares] of sharesByOtherParty) {
    const keys = otherPartyShares.map(({ id }): RecordKey => ({ table: 'shares', id }));
    await runWrite(context, [userId, otherPartyId], async (transaction) => {
      // Until its record is purged, the other party can reactivate a share by accepting it or changing its role.
      await revokeShareAccess(transaction.db, userId);
      await purgeRecords(transaction, keys, [otherPartyId]);
    });
  }
}

export async function withdrawSharedRecords(context: ServerContext, ownerId: string): Promise<void> {
  const memberIds = await listMemberIds(context.db, ownerId);
  if (memberIds.length === 0) return;
  for await (const batch of iterateRecordBatches(context.pool, ownerId)) {
    const keys = listRecordKeys(batch);
    for (const memberId of memberIds) {
      await runWrite(context, [memberId], (transaction) => revokeFeedEntries(transaction, memberId, keys));
    }
  }
}
