import { gzipSync } from 'node:zlib';
import { ImportRefusal } from '../../../../domain/imports/limits';
import type { ImportPreview } from '../../../../domain/imports/protocol';
import { type PlanInput, planFile } from './plan-file';

export interface PlanTask extends PlanInput {
  includesBatches: boolean;
}

/** Batches are gzipped JSON, because a result is in memory three times while it crosses threads. */
export type PlanTaskResult =
  { preview: ImportPreview; compressedBatches: Uint8Array[] } | { refusal: Pick<ImportRefusal, 'code' | 'message'> };

/** The default export of the module at `ServerSettings.importWorkerPath`. */
export async function runPlanTask(task: PlanTask): Promise<PlanTaskResult> {
  try {
    const { preview, iterateBatches } = await planFile(task);
    return {
      preview,
      compressedBatches: Array.from(task.includesBatches ? iterateBatches() : [], (batch) =>
        gzipSync(JSON.stringify(batch), { level: 1 }),
      ),
    };
  } catch (error) {
    // An error loses its class and its `code` between threads.
    if (error instanceof ImportRefusal) return { refusal: { code: error.code, message: error.message } };
    throw error;
  }
}
