import { ImportRefusal, MAX_LISTED_PROBLEMS } from '../../../domain/imports/limits';
import type { ImportBatch } from '../../../domain/imports/plan-types';
import type { ImportProblem } from '../../../domain/imports/protocol';
import { MAX_PHOTO_BYTES } from '../../../domain/limits';
import { decodeRow } from '../../../domain/records/row';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import { consumeQuota } from '../../db/rate-counters';
import { HttpError } from '../../http/http-error';
import { storePhoto } from '../media/photo-files';
import { getReadingQuota } from '../sensors/reading-quota';
import { selectRows } from '../sync/record-queries';
import { runWrite } from '../sync/run-write';
import type { WriteTransaction } from '../sync/write-transaction';
import { type BatchOutcome, type ImportRow, selectImport, updateImport } from './import-rows';
import { writeReadings, writeSummaries } from './write-readings';
import { RecordWriter } from './write-records';
import type { ZipArchive } from './zip-archive';

const EMPTY_OUTCOME: BatchOutcome = { addedCount: 0, existingCount: 0, problems: [], effects: [] };

/** Stores the file of a photo whose record an earlier batch wrote. It can be repeated. */
async function restorePhotoFile(
  context: ServerContext,
  userId: string,
  { photoId, entryName, location }: Extract<ImportBatch, { type: 'photo' }>,
  zip: ZipArchive,
): Promise<ImportProblem[]> {
  const [stored] = await selectRows(context.pool, [{ table: 'photos', id: photoId }]);
  const photo = stored && decodeRow('photos', stored.row);
  if (photo?.ownerId !== userId || photo.authorId !== userId || photo.uploadState === 'uploaded') return [];
  try {
    await storePhoto(context, photo, await zip.readEntry(entryName, MAX_PHOTO_BYTES));
    return [];
  } catch (error) {
    const isInvalidJpeg = error instanceof HttpError && error.code === 'invalidJpeg';
    if (error instanceof ImportRefusal || isInvalidJpeg) return [{ ...location, code: 'invalidPhoto' }];
    throw error;
  }
}

async function applyBatch(
  context: ServerContext,
  transaction: WriteTransaction,
  importRow: ImportRow,
  batch: ImportBatch,
): Promise<BatchOutcome> {
  if (batch.type === 'photo') return EMPTY_OUTCOME;
  if (batch.type === 'records')
    return new RecordWriter(context, transaction, importRow).writeRecords(batch.records, batch.mergesVisits);

  const { hiveId } = batch;
  const ownerId = importRow.user_id;
  // The hive's own rejection has been reported.
  if ((await transaction.findRecord('hives', hiveId))?.ownerId !== ownerId) return EMPTY_OUTCOME;
  const outcome =
    batch.type === 'readings'
      ? await writeReadings(transaction, hiveId, batch.readings)
      : await writeSummaries(transaction, { hiveId, ownerId }, batch.summaries);
  // In the transaction, so that a refused batch is neither stored nor counted.
  await consumeQuota(
    { ...context, db: transaction.db },
    getReadingQuota(context.settings, ownerId),
    outcome.addedCount,
  );
  return outcome;
}

async function saveOutcome(
  db: Database,
  importRow: ImportRow,
  { addedCount, existingCount, problems, effects }: BatchOutcome,
): Promise<void> {
  if (effects.length > 0)
    await db
      .insertInto('import_effects')
      .values(effects.map((effect) => ({ ...effect, import_id: importRow.id })))
      .execute();
  const listedProblems = problems.slice(0, Math.max(0, MAX_LISTED_PROBLEMS - importRow.problem_count));
  await updateImport(db, importRow.id, ['importing'], {
    completed_step_count: importRow.completed_step_count + 1,
    added_count: importRow.added_count + addedCount,
    existing_count: importRow.existing_count + existingCount,
    problem_count: importRow.problem_count + problems.length,
    ...(listedProblems.length > 0 && {
      problems: JSON.stringify([...JSON.parse(importRow.problems), ...listedProblems]),
    }),
  });
}

/**
 * Applies batch number `completed_step_count` exactly once, whichever process runs it.
 * @param openArchive called only for a photo
 */
export async function writeNextBatch(
  context: ServerContext,
  importRow: ImportRow,
  openArchive: () => Promise<ZipArchive>,
): Promise<void> {
  const { id: importId, user_id: userId, completed_step_count: position } = importRow;
  const batchKey = { import_id: importId, position };
  const stored = await context.db
    .selectFrom('import_batches')
    .select('body')
    .where((where) => where.and(batchKey))
    .executeTakeFirst();
  if (!stored) return;
  const batch: ImportBatch = JSON.parse(stored.body);
  const photoProblems =
    batch.type === 'photo' ? await restorePhotoFile(context, userId, batch, await openArchive()) : [];

  await runWrite(context, [userId], async (transaction) => {
    const { db } = transaction;
    const lockedRow = await selectImport(db, importId).forUpdate().executeTakeFirst();
    if (lockedRow?.status !== 'importing' || lockedRow.completed_step_count !== position) return;
    const outcome = await applyBatch(context, transaction, lockedRow, batch);
    await saveOutcome(db, lockedRow, { ...outcome, problems: [...outcome.problems, ...photoProblems] });
    await db
      .deleteFrom('import_batches')
      .where((where) => where.and(batchKey))
      .execute();
  });
}
