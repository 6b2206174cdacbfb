import type { CalendarDay } from '../calendar-day';
import { isId, translateId } from '../id';
import type { RecordCounts } from '../imports/protocol';
import { listFields, TABLE_NAMES, type TableName } from '../records/registry';

export const ARCHIVE_PATH = '/export.zip';
export const ARCHIVE_MIME_TYPE = 'application/zip';
export const ARCHIVE_VERSION = 1;
export const MANIFEST_ENTRY_NAME = 'hivelog.json';

export interface ArchiveManifest {
  version: number;
  accountId: string;
  exportedAt: number;
  /** Deleted records are not counted. */
  counts: RecordCounts;
  from: CalendarDay | null;
  to: CalendarDay | null;
}

export type ArchiveCollection = TableName | 'readings' | 'daily_summaries';

/** A share needs its member's consent, and a pairing needs the scale's code. Both are exported, but not restored. */
export const RESTORED_TABLES = TABLE_NAMES.filter((table) => table !== 'shares' && table !== 'sensors');

export function getArchiveFileName(day: CalendarDay): string {
  return `hivelog-${day}.zip`;
}

/** @param pageNumber from 1 */
export function getPageEntryName(collection: ArchiveCollection, pageNumber: number): string {
  return `json/${collection}-${pageNumber}.json`;
}

export function getPhotoEntryName(photoId: string): string {
  return `photos/${photoId}.jpg`;
}

export interface AccountTransfer {
  sourceAccountId: string;
  targetAccountId: string;
}

/** Returns the fields of an exported record that a user may write, with every id translated to the target account. */
export function translateFields(table: TableName, record: Record<string, unknown>, transfer: AccountTransfer) {
  const translateValue = (value: unknown): unknown =>
    isId(value) ? translateId(value, transfer.sourceAccountId, transfer.targetAccountId) : value;
  const entries = listFields(table)
    .filter(([, field]) => !field.serverOwned)
    .map(([name, { kind }]): [string, unknown] => {
      const value = record[name];
      if (kind === 'idList' && Array.isArray(value)) return [name, value.map(translateValue)];
      return [name, kind === 'id' ? translateValue(value) : value];
    });
  return Object.fromEntries(entries);
}
