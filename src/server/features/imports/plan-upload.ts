import { gunzipSync } from 'node:zlib';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { groupByKey } from '../../../domain/collections';
import { ImportRefusal } from '../../../domain/imports/limits';
import type { OwnedHives } from '../../../domain/imports/plan-types';
import type { ImportPreview, ImportRequest } from '../../../domain/imports/protocol';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import { listOwnedRecords } from '../exports/owned-records';
import type { ImportRow } from './import-rows';
import { openImportFile } from './open-file';
import type { PlanTask, PlanTaskResult } from './parsing/worker-task';
import { planArchive } from './plan-archive';
import { openUpload } from './upload-storage';
import { ZipArchive } from './zip-archive';

const THREAD_COUNT = 2;
const THREAD_HEAP_MEBIBYTES = 1024;
const PLANNING_TIMEOUT_MS = 2 * MINUTE_MS;

/** Parsing runs off the main thread, so that it neither delays other requests nor exhausts the server's heap. */
const threadPool = new Piscina<PlanTask, PlanTaskResult>({
  minThreads: 0,
  maxThreads: THREAD_COUNT,
  // An idle thread keeps the heap that its last file needed.
  idleTimeout: SECOND_MS,
  atomics: 'disabled',
  resourceLimits: { maxOldGenerationSizeMb: THREAD_HEAP_MEBIBYTES, maxYoungGenerationSizeMb: 12 },
});
/** A file is read into memory only once a thread is free for it. */
const limitConcurrency = pLimit(THREAD_COUNT);

export interface UploadPlan {
  preview: ImportPreview;
  batchBodies: Iterable<string> | AsyncIterable<string>;
}

async function loadOwnedHives(db: Database, userId: string): Promise<OwnedHives> {
  const isLive = ({ deleted }: { deleted: boolean }) => !deleted;
  const moves = groupByKey((await listOwnedRecords(db, userId, 'moves')).filter(isLive), (move) => move.hiveId);
  return {
    apiaries: (await listOwnedRecords(db, userId, 'apiaries')).filter(isLive).map(({ id, name }) => ({ id, name })),
    hives: (await listOwnedRecords(db, userId, 'hives')).filter(isLive).map(({ id, name, apiaryId }) => ({
      id,
      name,
      apiaryId,
      apiaryIds: [apiaryId, ...(moves.get(id) ?? []).map((move) => move.fromApiaryId)],
    })),
  };
}

function* decompressBatches(compressedBatches: Uint8Array[]): Iterable<string> {
  for (const bytes of compressedBatches) yield gunzipSync(bytes).toString();
}

async function runInThread(filename: string, task: PlanTask): Promise<UploadPlan> {
  const signal = AbortSignal.timeout(PLANNING_TIMEOUT_MS);
  const result = await threadPool.run(task, { filename, signal }).catch((error: NodeJS.ErrnoException) => {
    if (!signal.aborted && error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    throw new ImportRefusal(
      'tableTooLarge',
      `Parsing exceeded ${THREAD_HEAP_MEBIBYTES} MiB or ${PLANNING_TIMEOUT_MS} ms.`,
    );
  });
  if ('refusal' in result) throw new ImportRefusal(result.refusal.code, result.refusal.message);
  return { preview: result.preview, batchBodies: decompressBatches(result.compressedBatches) };
}

/** @throws ImportRefusal */
export function planUpload(
  { db, services, settings }: ServerContext,
  importRow: ImportRow,
  options: { request: ImportRequest; includesBatches: boolean },
): Promise<UploadPlan> {
  const { user_id: userId, file_name: fileName } = importRow;
  return limitConcurrency(async () => {
    const content = await openImportFile(openUpload(services.files, importRow));
    if (content instanceof ZipArchive) return planArchive(content, userId);
    const ownedHives = await loadOwnedHives(db, userId);
    return runInThread(settings.importWorkerPath, { ...options, content, fileName, userId, ownedHives });
  });
}
