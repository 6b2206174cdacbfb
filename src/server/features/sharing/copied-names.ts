import { sql } from 'kysely';
import { getShareTarget } from '../../../domain/sharing/invitation';
import type { Job } from '../../context';
import { enqueueJob } from '../../job-queue';
import { runWrite } from '../sync/run-write';
import type { WriteTransaction } from '../sync/write-transaction';

const RENAME_BATCH_SIZE = 1000;

/** Updates `authorName` on one batch of the records that `userId` wrote for others. Resolves to the batch's size. */
async function renameAuthorBatch(transaction: WriteTransaction, userId: string): Promise<number> {
  const { db, locks } = transaction;
  const authorName = locks.findAccount(userId)?.displayName;
  if (!authorName) return 0;
  const keys = await db
    .selectFrom('records')
    .select(['type as table', 'id', 'owner_id as ownerId'])
    .where('owner_id', 'in', db.selectFrom('shares').select('owner_id').where('user_id', '=', userId))
    .where(sql`body->>'authorId'`, '=', userId)
    .where(sql`body->>'authorName'`, '<>', authorName)
    .limit(RENAME_BATCH_SIZE)
    .execute();
  await transaction.requireOwners([...new Set(keys.map((key) => key.ownerId))]);
  await transaction.loadRows(keys);
  for (const { table, id } of keys) await transaction.editRecord({ table, id, fields: { authorName } });
  return keys.length;
}

/** A job, because an employee may have written tens of thousands of records. */
export const renameAuthorJob: Job<{ userId: string }> = {
  name: 'renameAuthor',
  async run(context, { userId }) {
    let rowCount = RENAME_BATCH_SIZE;
    while (rowCount === RENAME_BATCH_SIZE) {
      rowCount = await runWrite(context, [userId], (transaction) => renameAuthorBatch(transaction, userId));
    }
  },
};

export async function copyProfileNames(transaction: WriteTransaction): Promise<void> {
  for (const { record, previous } of transaction.listWrites('profiles')) {
    const { id: userId, displayName } = record;
    if (!displayName || displayName === previous?.displayName) continue;
    const shares = await transaction.db
      .selectFrom('shares')
      .select(['id', 'user_id as memberId', 'status'])
      .where((where) => where.or({ owner_id: userId, user_id: userId }))
      .execute();
    for (const { id, memberId } of shares.filter((share) => share.status !== 'revoked')) {
      const fields = memberId === userId ? { userName: displayName } : { ownerName: displayName };
      await transaction.editRecord({ table: 'shares', id, fields });
    }
    if (shares.some((share) => share.memberId === userId))
      await enqueueJob(transaction.db, renameAuthorJob, { userId });
  }
}

/** A share follows its target's name. It is hidden while the target is deleted, and returns if that is undone. */
export async function copyTargetChanges(transaction: WriteTransaction): Promise<void> {
  const changedTargets = [...transaction.listWrites('hives'), ...transaction.listWrites('apiaries')].filter(
    ({ record, previous }) => previous && (previous.name !== record.name || previous.deleted !== record.deleted),
  );
  const ownerIds = new Set(changedTargets.map(({ record }) => String(record.ownerId)));
  const shares = await transaction.findRecords('shares', 'owner_id', [...ownerIds]);
  const currentShares = shares.filter((share) => share.status !== 'revoked');
  await transaction.loadRows(currentShares.map(getShareTarget));
  for (const share of currentShares) {
    const { table, id } = getShareTarget(share);
    const target = await transaction.findRecord(table, id);
    const fields = { targetName: target?.name, deleted: target?.deleted };
    await transaction.editRecord({ table: 'shares', id: share.id, fields });
  }
}
