import { formatRecordKey, type Photo } from '../../../domain/records/registry';
import { SECOND_MS } from '../../../domain/time';
import { hasErrorCode, NetworkError } from '../api/http';
import { NEW_PHOTO_UPLOAD, type PhotoUpload, pendingChanges, photoUploads } from '../local/local-tables';
import { getPhotoFileName } from '../photo-file-names';
import type { Reader } from '../reader';
import { createSerialTask } from '../serial-task';
import type { SyncContext } from './sync-context';

const MAX_UPLOAD_ATTEMPTS = 5;
const FIRST_RETRY_DELAY_MS = 10 * SECOND_MS;

export function getUploadState(upload: PhotoUpload): Photo['uploadState'] {
  return upload.isQuotaExceeded || upload.attemptCount >= MAX_UPLOAD_ATTEMPTS ? 'failed' : 'pending';
}

function applyUploadFailure({ attemptCount }: PhotoUpload, error: unknown): PhotoUpload {
  return {
    attemptCount: attemptCount + 1,
    nextAttemptAt: Date.now() + FIRST_RETRY_DELAY_MS * 2 ** attemptCount,
    ...(hasErrorCode(error, 'quotaExceeded') && { isQuotaExceeded: true }),
  };
}

/** A deleted photo is left out, and keeps its entry in case the deletion is undone. */
export async function listPhotoUploads(reader: Reader): Promise<(PhotoUpload & { photoId: string })[]> {
  const uploads = await photoUploads.findValues(reader);
  const photos = uploads.size > 0 ? await reader.listRecords('photos', { id: [...uploads.keys()] }) : [];
  return photos.map((photo) => ({ ...NEW_PHOTO_UPLOAD, ...uploads.get(photo.id), photoId: photo.id }));
}

export class PhotoQueue {
  constructor(
    private readonly context: SyncContext,
    private readonly syncRecords: () => Promise<void>,
  ) {}

  /** Uploads each photo that is due and whose record the server has. Stops when the connection is lost. */
  readonly uploadPhotos = createSerialTask(async () => {
    const { store } = this.context;
    for (const upload of await store.runQuery(listPhotoUploads)) {
      const isDue = getUploadState(upload) === 'pending' && upload.nextAttemptAt <= Date.now();
      const recordKey = formatRecordKey({ table: 'photos', id: upload.photoId });
      if (!isDue || (await pendingChanges.findValue(store.database, recordKey))) continue;
      try {
        await this.uploadPhoto(upload.photoId);
      } catch (error) {
        if (await this.isConnectionFailure(error)) return;
        await this.saveUpload(upload.photoId, applyUploadFailure(upload, error));
      }
    }
  });

  async retryUploads(photoIds: string[]): Promise<void> {
    for (const photoId of photoIds) await this.saveUpload(photoId, NEW_PHOTO_UPLOAD);
    await this.uploadPhotos();
  }

  private async uploadPhoto(photoId: string): Promise<void> {
    const { api, photoFiles, store } = this.context;
    const [storedPhoto] = await store.database.findRows('photos', { id: photoId });
    // It is already uploaded when only the response to an earlier attempt was lost.
    if (storedPhoto?.uploadState !== 'uploaded') {
      await api.sendAuthorized(`/media/${photoId}`, (url, headers) =>
        photoFiles.uploadFile(getPhotoFileName(photoId), url, { ...headers, 'content-type': 'image/jpeg' }),
      );
      // Only the synced record proves that our server, and not a proxy, accepted the file.
      await this.syncRecords();
    }
    await store.database.runTransaction(async (batch) => {
      const [photo] = await store.database.findRows('photos', { id: photoId });
      if (photo?.uploadState === 'uploaded') photoUploads.deleteValue(batch, photoId);
    });
  }

  /** An upload that fails while the server responds to other requests counts as an attempt. */
  private async isConnectionFailure(error: unknown): Promise<boolean> {
    if (!(error instanceof NetworkError)) return hasErrorCode(error, 'sessionEnded');
    const [healthCheck] = await Promise.allSettled([this.context.api.requestJson('/health')]);
    return healthCheck.status === 'rejected';
  }

  private saveUpload(photoId: string, upload: PhotoUpload): Promise<void> {
    return this.context.store.database.runTransaction((batch) => photoUploads.putValue(batch, photoId, upload));
  }
}
