import type { ValidationIssue } from '../records/declaration';
import type { RecordKey, TableName } from '../records/registry';
import type { Row } from '../records/row';

export interface TableChanges {
  created: Row[];
  updated: Row[];
  deleted: string[];
}

/** WatermelonDB's change set. Pulls put every row under `updated`. */
export type Changes = Partial<Record<TableName, TableChanges>>;

export interface PullResponse {
  changes: Changes;
  /** The cursor to send as `lastPulledAt`. It is not a clock time. */
  timestamp: number;
  hasMore: boolean;
  /** Fraction of the account's feed that lies at or before `timestamp`. */
  progress: number;
  serverTime: number;
}

export type RejectionCode = 'invalid' | 'forbidden' | 'missingParent';

export interface Rejection {
  table: string;
  id: string;
  code: RejectionCode;
  message: string;
  issues: ValidationIssue[];
  /** The server's version as the caller may see it, or null. */
  current: Row | null;
}

/**
 * `current` is as in `Rejection`. `quotaExceeded`: the owner's record storage is full. `responseFull`: the response
 * has no room for the reason, which a later push gets.
 */
export type Deferral = RecordKey &
  (
    | { code: 'missingParent'; parent: RecordKey; current: Row | null }
    | { code: 'futureStamp'; maxStamp: number }
    | { code: 'quotaExceeded' | 'responseFull' }
  );

export interface PushResponse {
  rejected: Rejection[];
  deferred: Deferral[];
}
