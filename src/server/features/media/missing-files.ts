import { sql } from 'kysely';
import type { Database } from '../../db/connection';
import { hasFile } from '../../has-file';
import type { FileStore } from '../../services';
import { getThumbnailPath } from './photo-files';

/** Also the number of files that are open at once. */
const BATCH_SIZE = 100;

function listUploadedPhotos(db: Database, afterId: string) {
  return db
    .selectFrom('records')
    .select(['id', sql<string>`body->>'storagePath'`.as('storagePath')])
    .where('type', '=', 'photos')
    .where('id', '>', afterId)
    .where(sql`body->>'uploadState'`, '=', 'uploaded')
    .orderBy('id')
    .limit(BATCH_SIZE)
    .execute();
}

/**
 * Marks each uploaded photo that lacks a file as pending, so that its author's device uploads it again. Resolves to
 * their number. It advances no feed, so a new epoch must follow.
 */
export async function resetMissingPhotos(db: Database, files: FileStore): Promise<number> {
  let missingCount = 0;

  async function resetIfMissing({ id, storagePath }: { id: string; storagePath: string }): Promise<void> {
    if ((await hasFile(files, storagePath)) && (await hasFile(files, getThumbnailPath(storagePath)))) return;
    missingCount += 1;
    await db
      .updateTable('records')
      .set({ body: sql`body || '{"uploadState": "pending", "storagePath": ""}'` })
      .where('type', '=', 'photos')
      .where('id', '=', id)
      .execute();
  }

  for (let afterId: string | undefined = ''; afterId !== undefined;) {
    const photos = await listUploadedPhotos(db, afterId);
    await Promise.all(photos.map(resetIfMissing));
    afterId = photos.at(-1)?.id;
  }
  return missingCount;
}
