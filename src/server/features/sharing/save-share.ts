import type { RecordFields } from '../../../domain/records/registry';
import type { WriteTransaction } from '../sync/write-transaction';

/** Creates or updates a share: its synced record, and the row of `shares` from which access is decided. */
export async function saveShare(
  transaction: WriteTransaction,
  id: string,
  fields: Partial<RecordFields<'shares'>>,
): Promise<void> {
  await transaction.editRecord({ table: 'shares', id, fields });
  const share = await transaction.findRecord('shares', id);
  if (!share?.ownerId) throw new Error(`Share ${id} has no ownerId.`);

  const { ownerId, userId, hiveId, apiaryId, role, status } = share;
  await transaction.db
    .insertInto('shares')
    .values({ id, owner_id: ownerId, user_id: userId, hive_id: hiveId, apiary_id: apiaryId, role, status })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ role, status }))
    .execute();
}
