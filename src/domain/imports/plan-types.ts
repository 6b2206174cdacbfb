import type { RecordKey } from '../records/registry';
import type { ReadingInput } from '../sensors/reading';
import type { ImportPreview, ImportRequest, RowLocation } from './protocol';

export interface PlannedRecord extends RecordKey {
  fields: Record<string, unknown>;
  location: RowLocation;
}

export interface DailySummary {
  at: number;
  readingCount: number;
  weightKg: number | null;
  tempInC: number | null;
  tempOutC: number | null;
}

/** The work of one transaction. */
export type ImportBatch =
  | { type: 'records'; records: PlannedRecord[]; mergesVisits: boolean }
  | { type: 'readings'; hiveId: string; readings: ReadingInput[] }
  | { type: 'summaries'; hiveId: string; summaries: DailySummary[] }
  | { type: 'photo'; photoId: string; entryName: string; location: RowLocation };

export const RECORD_BATCH_SIZE = 100;
export const READING_BATCH_SIZE = 2000;

/** The keeper's own apiaries and hives, without the deleted ones. */
export interface OwnedHives {
  apiaries: { id: string; name: string }[];
  /** `apiaryIds` lists every apiary that the hive has stood in. */
  hives: { id: string; name: string; apiaryId: string; apiaryIds: string[] }[];
}

export interface PlanContext extends ImportRequest, OwnedHives {
  now: number;
  /** Returns the same record id for the same `parts` and account, and another one for another account. */
  deriveId(parts: unknown[]): string;
}

export interface ImportPlan {
  preview: ImportPreview;
  iterateBatches(): Iterable<ImportBatch>;
}
