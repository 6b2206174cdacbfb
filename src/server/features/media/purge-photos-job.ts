import { sql } from 'kysely';
import { DELETED_PHOTO_RETENTION_DAYS } from '../../../domain/photos';
import { DAY_MS } from '../../../domain/time';
import type { Job, ServerContext } from '../../context';
import { runWrite } from '../sync/run-write';
import { getPhotoPath, getThumbnailPath } from './photo-files';

const IS_PHOTO_DELETED = sql<boolean>`exists (
  select from records where body->'deleted' = 'true' and (records.id, records.type) in (
    (photo_files.photo_id, 'photos'), (photo_files.visit_id, 'visits'), (photo_files.hive_id, 'hives')
  ))`;

function purgePhoto(context: ServerContext, photoId: string, ownerId: string): Promise<void> {
  return runWrite(context, [ownerId], async (transaction) => {
    const file = await transaction.db
      .deleteFrom('photo_files')
      .where('photo_id', '=', photoId)
      .where(IS_PHOTO_DELETED)
      .returning(['author_id', 'visit_id'])
      .executeTakeFirst();
    if (!file) return;
    // `deleted` keeps the photo hidden if its visit is restored later.
    const fields = { deleted: true, uploadState: 'pending', storagePath: '' } as const;
    await transaction.editRecord({ table: 'photos', id: photoId, fields });

    // Under the owner's lock, so that the photo cannot be restored meanwhile. Repeating this is harmless.
    const path = getPhotoPath(file.author_id, file.visit_id, photoId);
    await context.services.files.deletePath(path);
    await context.services.files.deletePath(getThumbnailPath(path));
  });
}

export async function purgeDeletedPhotos(context: ServerContext, now: number): Promise<void> {
  const { db } = context;
  const updateFiles = db.updateTable('photo_files');
  await updateFiles
    .set({ deleted_at: null })
    .where('deleted_at', 'is not', null)
    .where((where) => where.not(IS_PHOTO_DELETED))
    .execute();
  await updateFiles
    .set({ deleted_at: new Date(now) })
    .where('deleted_at', 'is', null)
    .where(IS_PHOTO_DELETED)
    .execute();

  const expiredFiles = await db
    .selectFrom('photo_files')
    .select(['photo_id', 'owner_id'])
    .where('deleted_at', '<=', new Date(now - DELETED_PHOTO_RETENTION_DAYS * DAY_MS))
    .execute();
  for (const file of expiredFiles) await purgePhoto(context, file.photo_id, file.owner_id);
}

export const purgePhotosJob: Job = {
  name: 'purgePhotos',
  schedule: '41 3 * * *',
  run: (context) => purgeDeletedPhotos(context, Date.now()),
};
