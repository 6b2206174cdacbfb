import { ImportRefusal } from '../../../../domain/imports/limits';
import type { ImportPreview } from '../../../../domain/imports/protocol';
import { type PlanInput, planFile } from './plan-file';

export interface PlanTask extends PlanInput {
  includesBatches: boolean;
}

/** Batches are JSON text, which crosses threads without the main thread building an object per record. */
export type PlanTaskResult =
  { preview: ImportPreview; batchBodies: string[] } | { refusal: Pick<ImportRefusal, 'code' | 'message'> };

/** The default export of the module at `ServerSettings.importWorkerPath`. */
export async function runPlanTask(task: PlanTask): Promise<PlanTaskResult> {
  try {
    const { preview, iterateBatches } = await planFile(task);
    return {
      preview,
      batchBodies: Array.from(task.includesBatches ? iterateBatches() : [], (batch) => JSON.stringify(batch)),
    };
  } catch (error) {
    // An error loses its class and its `code` between threads.
    if (error instanceof ImportRefusal) return { refusal: { code: error.code, message: error.message } };
    throw error;
  }
}
