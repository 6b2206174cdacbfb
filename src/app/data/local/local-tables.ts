import type { ValidationIssue } from '../../../domain/records/declaration';
import type { RecordKey } from '../../../domain/records/registry';
import type { Row } from '../../../domain/records/row';
import type { RejectionCode } from '../../../domain/sync/protocol';
import { JsonTable } from './json-table';

export interface PendingChange extends RecordKey {
  /** Set once the record's hive has been revoked, and is no longer on the device. */
  hiveName?: string;
}

export interface RejectedChange extends Omit<PendingChange, 'id'> {
  row: Row;
  code: RejectionCode;
  issues: ValidationIssue[];
}

export interface PhotoUpload {
  attemptCount: number;
  nextAttemptAt: number;
  /** The server refused the file because this user's photo storage is full. */
  isQuotaExceeded?: true;
}

export const NEW_PHOTO_UPLOAD: PhotoUpload = { attemptCount: 0, nextAttemptAt: 0 };

/** By `formatRecordKey`: records with edits that the server has not acknowledged. */
export const pendingChanges = new JsonTable<PendingChange>('pending_changes');

/** By `formatRecordKey` and edit time: the "Not saved" list. */
export const rejectedChanges = new JsonTable<RejectedChange>('rejected_changes');

/** By photo id: photos whose file the server does not have yet. */
export const photoUploads = new JsonTable<PhotoUpload>('photo_uploads');
