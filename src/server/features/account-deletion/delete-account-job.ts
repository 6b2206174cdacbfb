import { sql } from 'kysely';
import type { Job, ServerContext } from '../../context';
import { deleteJobsMentioning } from '../../job-queue';
import { getUserDirectory, getVisitDirectory } from '../media/photo-files';
import { runWrite } from '../sync/run-write';
import { listShares, purgeRecords, purgeShareRecords, withdrawSharedRecords } from './collaborators';
import { anonymizeContributions } from './contributions';
import { DELETION_BATCH_SIZE, iterateRecordBatches, listRecordKeys } from './record-batches';

async function deleteOwnedRecords(context: ServerContext, userId: string): Promise<void> {
  for await (const batch of iterateRecordBatches(context.pool, userId)) {
    // A member's photo is under the member's directory. It is deleted before its record, so that a retry still finds it.
    const memberPhotos = batch.filter(({ table, row }) => table === 'photos' && row.authorId !== userId);
    const directories = memberPhotos.map(({ row }) => getVisitDirectory(String(row.authorId), String(row.visitId)));
    for (const directory of new Set(directories)) await context.services.files.deletePath(directory);
    await runWrite(context, [userId], (transaction) => purgeRecords(transaction, listRecordKeys(batch), []));
  }
}

async function deleteFeed({ db }: ServerContext, userId: string): Promise<void> {
  let deletedCount = DELETION_BATCH_SIZE;
  while (deletedCount === DELETION_BATCH_SIZE) {
    const { numAffectedRows } = await sql`
      delete from feed where user_id = ${userId} and sequence = any(array(
        select sequence from feed where user_id = ${userId} order by sequence limit ${DELETION_BATCH_SIZE}
      ))`.execute(db);
    deletedCount = Number(numAffectedRows);
  }
}

/** @throws Error when a request that was in flight at the deletion has written since. The retry removes its data. */
function deleteUser(context: ServerContext, userId: string): Promise<void> {
  return runWrite(context, [userId], async ({ db }) => {
    const record = await db
      .selectFrom('records')
      .select('id')
      .where('owner_id', '=', userId)
      .limit(1)
      .executeTakeFirst();
    const hasActiveShare = (await listShares(db, userId)).some(({ status }) => status !== 'revoked');
    if (record || hasActiveShare) throw new Error(`User ${userId} gained a record or share during account deletion.`);
    await db.deleteFrom('feed').where('user_id', '=', userId).execute();
    await db.deleteFrom('users').where('id', '=', userId).execute();
  });
}

/** Each step is idempotent and commits in batches, so a retry continues with what is left. */
export const deleteAccountJob: Job<{ userId: string }> = {
  name: 'deleteAccount',
  async run(context, { userId }) {
    await purgeShareRecords(context, userId);
    await withdrawSharedRecords(context, userId);
    await anonymizeContributions(context, userId);
    for (const deleteAccountData of context.accountDeletionHooks) await deleteAccountData(context, userId);
    await deleteOwnedRecords(context, userId);
    await context.services.files.deletePath(getUserDirectory(userId));
    await deleteFeed(context, userId);

    // The push for an invitation holds the inviter's name, and refers to the share only.
    const shareIds = (await listShares(context.db, userId)).map(({ id }) => id);
    await deleteJobsMentioning(context.db, [userId, ...shareIds]);
    await deleteUser(context, userId);
  },
};
