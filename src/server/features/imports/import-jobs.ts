import { ImportRefusal } from '../../../domain/imports/limits';
import { type ImportRequest, isImportRunning, RUNNING_STATUSES } from '../../../domain/imports/protocol';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../domain/time';
import type { Job, ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import { HttpError } from '../../http/http-error';
import { enqueueJob } from '../../job-queue';
import { type ImportRow, selectImport, updateImport } from './import-rows';
import { planUpload } from './plan-upload';
import { undoNextEffects } from './undo-effects';
import { getUploadDirectory, openUpload } from './upload-storage';
import { writeNextBatch } from './write-batch';
import { ZipArchive } from './zip-archive';

/** After this long, the job queues itself again, so that alerts and reminders never wait for a whole import. */
const TIME_SLICE_MS = 3 * SECOND_MS;
const STALL_TIMEOUT_MS = 10 * MINUTE_MS;
const DRAFT_RETENTION_MS = DAY_MS;

type ImportKey = Pick<ImportRow, 'id' | 'user_id'>;

async function finishImport(
  { db, services }: ServerContext,
  importRow: ImportRow,
  result: Pick<ImportRow, 'status' | 'failure'>,
): Promise<void> {
  await services.files.deletePath(getUploadDirectory(importRow));
  await db.deleteFrom('import_batches').where('import_id', '=', importRow.id).execute();
  await updateImport(db, importRow.id, [importRow.status], result);
}

/** Stores the plan as batches, so that any process can carry on with it. @throws ImportRefusal */
async function stageBatches(context: ServerContext, importRow: ImportRow): Promise<void> {
  const { db } = context;
  const request = importRow.request as ImportRequest;
  const { preview, batchBodies } = await planUpload(context, importRow, { request, includesBatches: true });
  if (preview.questions.length > 0) throw new ImportRefusal('openQuestions', 'The preview has unanswered questions.');

  let position = 0;
  for await (const body of batchBodies) {
    if (!(await updateImport(db, importRow.id, ['planning'], { step_count: position }))) return;
    await db
      .insertInto('import_batches')
      .values({ import_id: importRow.id, position, body })
      .onConflict((conflict) =>
        conflict.columns(['import_id', 'position']).doUpdateSet((row) => ({ body: row.ref('excluded.body') })),
      )
      .execute();
    position += 1;
  }
  await updateImport(db, importRow.id, ['planning'], {
    status: 'importing',
    step_count: position,
    problem_count: preview.problemCount,
    problems: JSON.stringify(preview.problems),
  });
}

async function runNextStep(
  context: ServerContext,
  importRow: ImportRow,
  openArchive: () => Promise<ZipArchive>,
): Promise<void> {
  const { status } = importRow;
  try {
    if (status === 'planning') await stageBatches(context, importRow);
    else if (importRow.completed_step_count >= importRow.step_count)
      await finishImport(context, importRow, { status: status === 'undoing' ? 'undone' : 'done', failure: null });
    else if (status === 'undoing') await undoNextEffects(context, importRow);
    else await writeNextBatch(context, importRow, openArchive);
  } catch (error) {
    // A retry would meet the same refusal.
    if (!(error instanceof ImportRefusal || error instanceof HttpError)) throw error;
    await finishImport(context, importRow, { status: 'failed', failure: error.code });
  }
}

export const advanceImportJob: Job<ImportKey> = {
  name: 'advanceImport',
  async run(context, importKey) {
    let archive: ZipArchive | undefined;
    let deadline = Date.now() + TIME_SLICE_MS;
    while (Date.now() < deadline) {
      const importRow = await selectImport(context.db, importKey.id).executeTakeFirst();
      if (!importRow || !isImportRunning(importRow)) return;
      await runNextStep(context, importRow, async () => {
        if (archive) return archive;
        archive = await ZipArchive.openArchive(openUpload(context.services.files, importRow));
        // Listing a large archive may take the whole slice.
        deadline = Date.now() + TIME_SLICE_MS;
        return archive;
      });
    }
    await enqueueImport(context.db, importKey);
  },
};

export function enqueueImport(db: Database, { id, user_id }: ImportKey): Promise<void> {
  return enqueueJob(db, advanceImportJob, { id, user_id }, { jobKey: `import:${id}`, maxAttempts: 5 });
}

/** Deletes the upload and the log of an import. Its records stay. */
export async function deleteImport({ db, services }: ServerContext, importKey: ImportKey): Promise<void> {
  await services.files.deletePath(getUploadDirectory(importKey));
  await db.deleteFrom('imports').where('id', '=', importKey.id).execute();
}

/** Deletes abandoned uploads, and resumes the imports of a process that died. */
export const sweepImportsJob: Job = {
  name: 'sweepImports',
  schedule: '*/5 * * * *',
  async run(context) {
    const listIdleImports = (statuses: readonly ImportRow['status'][], idleMs: number) =>
      context.db
        .selectFrom('imports')
        .select(['id', 'user_id'])
        .where('status', 'in', statuses)
        .where('updated_at', '<', new Date(Date.now() - idleMs))
        .execute();
    for (const draft of await listIdleImports(['draft', 'planning'], DRAFT_RETENTION_MS))
      await deleteImport(context, draft);
    for (const stalled of await listIdleImports(RUNNING_STATUSES, STALL_TIMEOUT_MS))
      await enqueueImport(context.db, stalled);
  },
};
