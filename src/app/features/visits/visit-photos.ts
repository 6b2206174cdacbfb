import type { Photo, Visit } from '../../../domain/records/registry';
import { photoUploads } from '../../data/local/local-tables';
import type { Reader } from '../../data/reader';
import { getUploadState } from '../../data/sync/photo-queue';

/** `uploadState` includes this device's failed attempts, which the server does not know. */
export async function listHivePhotos(reader: Reader, hiveId: string): Promise<Photo[]> {
  const [photos, uploads] = await Promise.all([
    reader.listRecords('photos', { hiveId }),
    photoUploads.findValues(reader),
  ]);
  return photos.map((photo) => {
    const upload = uploads.get(photo.id);
    return upload ? { ...photo, uploadState: getUploadState(upload) } : photo;
  });
}

/**
 * A photo belongs to a visit by its `visitId`, and `photoIds` only gives the order. When two devices add photos
 * offline, one list wins the merge, and the photos of both still show.
 */
export function sortVisitPhotos({ photoIds }: Pick<Visit, 'photoIds'>, photos: Photo[]): Photo[] {
  return [...photos].sort((left, right) => photoIds.indexOf(left.id) - photoIds.indexOf(right.id));
}
