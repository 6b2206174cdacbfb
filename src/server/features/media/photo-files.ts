import type { Photo } from '../../../domain/records/registry';
import type { ServerContext } from '../../context';
import { HttpError } from '../../http/http-error';
import { isAccountDeleted } from '../accounts/deleted-accounts';
import { runWrite } from '../sync/run-write';
import { reservePhotoStorage } from './photo-quota';

const THUMBNAIL_EDGE_PIXELS = 320;
const MAX_PHOTO_PIXELS = 50_000_000;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

export function getUserDirectory(userId: string): string {
  return `users/${userId}`;
}

export function getVisitDirectory(authorId: string, visitId: string): string {
  return `${getUserDirectory(authorId)}/visits/${visitId}`;
}

export function getPhotoPath(authorId: string, visitId: string, photoId: string): string {
  return `${getVisitDirectory(authorId, visitId)}/${photoId}.jpg`;
}

export function getThumbnailPath(storagePath: string): string {
  return storagePath.replace(/\.jpg$/, '.thumbnail.jpg');
}

/** Decodes the whole image, which also proves that it is a complete JPEG. */
async function createThumbnail(jpeg: Buffer): Promise<Buffer> {
  if (!jpeg.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new HttpError(415, 'invalidJpeg', 'The body does not start with the JPEG signature.');
  }
  // Loaded on first use, which keeps it out of an idle server's memory.
  const { default: sharp } = await import('sharp');
  // Each photo is decoded once, so libvips's operation cache would only hold memory.
  sharp.cache(false);
  try {
    return await sharp(jpeg, { limitInputPixels: MAX_PHOTO_PIXELS, failOn: 'error', autoOrient: true })
      .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, { withoutEnlargement: true })
      .jpeg({ quality: 75 })
      .toBuffer();
  } catch {
    throw new HttpError(
      415,
      'invalidJpeg',
      `The JPEG is truncated, corrupt or larger than ${MAX_PHOTO_PIXELS} pixels.`,
    );
  }
}

/**
 * An upload that was in flight when an account was deleted may be written after the deletion job has run.
 * @throws HttpError 404, after deleting the files, when the photo's author or owner has been deleted
 */
async function discardOrphanedUpload({ db, services }: ServerContext, photo: Photo): Promise<void> {
  const authorId = String(photo.authorId);
  const isAuthorDeleted = await isAccountDeleted(db, authorId);
  if (!isAuthorDeleted && !(await isAccountDeleted(db, String(photo.ownerId)))) return;
  await services.files.deletePath(
    isAuthorDeleted ? getUserDirectory(authorId) : getVisitDirectory(authorId, photo.visitId),
  );
  throw new HttpError(404, 'notFound', `Photo ${photo.id} belongs to a deleted account.`);
}

/** Stores the file and its thumbnail, and only then marks the record as uploaded. */
export async function storePhoto(context: ServerContext, photo: Photo, jpeg: Buffer): Promise<void> {
  const { files } = context.services;
  const storagePath = getPhotoPath(String(photo.authorId), photo.visitId, photo.id);
  const thumbnail = await createThumbnail(jpeg);
  await reservePhotoStorage(context, photo, jpeg.length + thumbnail.length);
  await Promise.all([files.writeFile(storagePath, jpeg), files.writeFile(getThumbnailPath(storagePath), thumbnail)]);
  await discardOrphanedUpload(context, photo);
  await runWrite(context, [String(photo.ownerId)], (transaction) =>
    transaction.editRecord({ table: 'photos', id: photo.id, fields: { uploadState: 'uploaded', storagePath } }),
  );
}
