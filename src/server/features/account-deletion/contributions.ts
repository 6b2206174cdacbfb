import { listFields } from '../../../domain/records/registry';
import type { ServerContext } from '../../context';
import type { StoredRow } from '../sync/record-queries';
import { runWrite } from '../sync/run-write';
import type { WriteTransaction } from '../sync/write-transaction';
import { listMemberIds, listShares, purgeRecords } from './collaborators';
import { iterateRecordBatches, listRecordKeys } from './record-batches';

/** Clears each field that refers to `userId`, such as `authorId` and `assigneeId`. */
async function clearUserReferences(transaction: WriteTransaction, storedRows: StoredRow[], userId: string) {
  const keys = listRecordKeys(storedRows);
  // Read again under the owner's lock, because `storedRows` may be outdated.
  const currentRows = await transaction.loadRows(keys);
  for (const [index, key] of keys.entries()) {
    const row = currentRows[index];
    if (!row) continue;
    const references = listFields(key.table).filter(([name, { kind }]) => kind === 'id' && row[name] === userId);
    const clearedFields = Object.fromEntries(references.map(([name]) => [name, null]));
    await transaction.editRecord({
      ...key,
      fields: { ...clearedFields, ...(row.authorId === userId && { authorName: '' }) },
    });
  }
}

async function purgePhotos(transaction: WriteTransaction, photos: StoredRow[], ownerId: string) {
  if (photos.length === 0) return;
  await transaction.loadRows(photos.map(({ row }) => ({ table: 'visits', id: String(row.visitId) })));
  for (const { row: photo } of photos) {
    const visit = await transaction.findRecord('visits', String(photo.visitId));
    if (!visit) continue;
    const photoIds = visit.photoIds.filter((photoId) => photoId !== photo.id);
    await transaction.editRecord({ table: 'visits', id: visit.id, fields: { photoIds } });
  }
  await purgeRecords(transaction, listRecordKeys(photos), [ownerId, ...(await listMemberIds(transaction.db, ownerId))]);
}

/** Keeps the records that `userId` wrote on other owners' hives, without the author's name, id or photos. */
export async function anonymizeContributions(context: ServerContext, userId: string): Promise<void> {
  const memberships = (await listShares(context.db, userId)).filter(({ memberId }) => memberId === userId);
  for (const ownerId of new Set(memberships.map((share) => share.ownerId))) {
    for await (const batch of iterateRecordBatches(context.pool, ownerId)) {
      const contributions = batch.filter(({ row }) => Object.values(row).includes(userId));
      if (contributions.length === 0) continue;
      const photos = contributions.filter(({ table }) => table === 'photos');
      const keptRows = contributions.filter(({ table }) => table !== 'photos');
      await runWrite(context, [ownerId], async (transaction) => {
        await purgePhotos(transaction, photos, ownerId);
        await clearUserReferences(transaction, keptRows, userId);
      });
    }
  }
}
