import { ApiError, hasErrorCode, NetworkError } from '../api/http';
import { ObservableValue } from '../observable-value';
import { createSerialTask } from '../serial-task';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import { endCompletedRecovery, startRecovery } from './recovery';
import type { SyncContext, SyncRun } from './sync-context';

const MAX_ROUNDS = 3;

export type SyncFailure = 'offline' | 'sessionEnded' | 'server' | 'storage';

export interface SyncStatus {
  /** Why the last sync failed, or null if it succeeded. */
  failure: SyncFailure | null;
  /** Fraction done of a pull that spans several pages. */
  pullProgress: number;
}

function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof NetworkError) return 'offline';
  if (hasErrorCode(error, 'sessionEnded') || hasErrorCode(error, 'accountDeleted')) return 'sessionEnded';
  return error instanceof ApiError ? 'server' : 'storage';
}

export class SyncEngine {
  readonly status = new ObservableValue<SyncStatus>({ failure: null, pullProgress: 0 });
  /** Whether the last push left changes queued because their owner's storage on the server is full. */
  readonly isQuotaExceeded = new ObservableValue(false);
  private abortController = new AbortController();

  constructor(
    private readonly context: SyncContext,
    private readonly beforeSync: () => Promise<void>,
  ) {}

  /** Exchanges records with the server. Never rejects: `status` reports a failure, and the changes stay queued. */
  readonly syncRecords = createSerialTask(async () => {
    let failure: SyncFailure | null;
    do {
      this.abortController = new AbortController();
      failure = await this.exchangeRecords({ ...this.context, signal: this.abortController.signal });
    } while (failure && this.abortController.signal.aborted);
    this.status.setValue({ ...this.status.getValue(), failure });
  });

  /** Makes the sync in progress abort its request and start again, since that request may hang until its timeout. */
  restartRequests(): void {
    this.abortController.abort();
  }

  private async exchangeRecords(run: SyncRun): Promise<SyncFailure | null> {
    try {
      await this.beforeSync();
      await this.pullOrRecover(run);
      for (let round = 1; round <= MAX_ROUNDS; round += 1) {
        if ((await this.pushAndPull(run)) === 'complete') break;
      }
      await endCompletedRecovery(run.store);
      return null;
    } catch (error) {
      const failure = classifyFailure(error);
      if (failure === 'storage') {
        console.error(error);
        // A device that cannot store a pull can still give its unsent work to the server.
        await Promise.allSettled([pushChanges(run)]);
      }
      return failure;
    }
  }

  private async pullOrRecover(run: SyncRun): Promise<void> {
    const reportProgress = (pullProgress: number) => this.status.setValue({ failure: null, pullProgress });
    try {
      await pullChanges(run, reportProgress);
    } catch (error) {
      if (!hasErrorCode(error, 'cursorExpired')) throw error;
      await startRecovery(run.store);
      await pullChanges(run, reportProgress);
    }
  }

  /** The pull brings the new `rev` of each pushed record, and what the server derived from it. */
  private async pushAndPull(run: SyncRun): Promise<'complete' | 'retry'> {
    const result = await pushChanges(run).catch((error: unknown) => {
      if (!hasErrorCode(error, 'conflict')) throw error;
      return null;
    });
    if (result) this.isQuotaExceeded.setValue(result.isQuotaExceeded);
    if (result?.sentCount !== 0) await this.pullOrRecover(run);
    return result?.retryCount === 0 ? 'complete' : 'retry';
  }
}
