import { pendingChanges, rejectedChanges } from '../local/local-tables';
import type { Reader } from '../reader';
import { getUploadState, listPhotoUploads } from './photo-queue';

/** What exists only on this device. */
export interface UnsentWork {
  changeCount: number;
  pendingPhotoCount: number;
  failedPhotoIds: string[];
  isPhotoQuotaExceeded: boolean;
  rejectedCount: number;
  totalCount: number;
}

export async function loadUnsentWork(reader: Reader): Promise<UnsentWork> {
  const [changeCount, rejectedCount, uploads] = await Promise.all([
    reader.countRows(pendingChanges.name),
    reader.countRows(rejectedChanges.name),
    listPhotoUploads(reader),
  ]);
  const failedPhotoIds = uploads
    .filter((upload) => getUploadState(upload) === 'failed')
    .map((upload) => upload.photoId);
  return {
    changeCount,
    pendingPhotoCount: uploads.length - failedPhotoIds.length,
    failedPhotoIds,
    isPhotoQuotaExceeded: uploads.some((upload) => upload.isQuotaExceeded),
    rejectedCount,
    totalCount: changeCount + rejectedCount + uploads.length,
  };
}
