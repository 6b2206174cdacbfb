import type { Photo } from '../../../domain/records/registry';
import type { ServerContext } from '../../context';
import { HttpError } from '../../http/http-error';
import { runWrite } from '../sync/run-write';

/**
 * Counts `byteCount` against the photo's author, in place of any earlier upload of that photo. It runs before the
 * files are written and under the author's lock, so that concurrent uploads cannot pass the limit together.
 * @throws HttpError 413
 */
export function reservePhotoStorage(context: ServerContext, photo: Photo, byteCount: number): Promise<void> {
  const authorId = String(photo.authorId);
  const ownerId = String(photo.ownerId);
  const maxBytes = context.settings.storageLimits.photoBytes;

  return runWrite(context, [authorId, ownerId], async ({ db, locks }) => {
    if (!locks.findAccount(authorId) || !locks.findAccount(ownerId)) {
      throw new HttpError(404, 'notFound', `Photo ${photo.id} belongs to a deleted account.`);
    }
    const { usedBytes } = await db
      .selectFrom('photo_files')
      .select(({ fn }) => fn.sum<number | null>('byte_count').as('usedBytes'))
      .where('author_id', '=', authorId)
      .where('photo_id', '<>', photo.id)
      .executeTakeFirstOrThrow();
    if ((usedBytes ?? 0) + byteCount > maxBytes) {
      throw new HttpError(413, 'quotaExceeded', `Limit reached: ${maxBytes} bytes of photos per account.`);
    }
    const columns = { author_id: authorId, byte_count: byteCount, deleted_at: null };
    await db
      .insertInto('photo_files')
      .values({
        ...columns,
        photo_id: photo.id,
        owner_id: ownerId,
        hive_id: String(photo.hiveId),
        visit_id: photo.visitId,
      })
      .onConflict((conflict) => conflict.column('photo_id').doUpdateSet(columns))
      .execute();
  });
}
