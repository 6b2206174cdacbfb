import { ApiError, hasErrorCode, NetworkError } from '../api/http';
import { ObservableValue } from '../observable-value';
import { createSerialTask } from '../serial-task';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import { startRecovery } from './recovery';
import type { SyncContext } from './sync-context';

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

  constructor(
    private readonly context: SyncContext,
    private readonly beforeSync: () => Promise<void>,
  ) {}

  /** Exchanges records with the server. Never rejects: `status` reports a failure, and the changes stay queued. */
  readonly syncRecords = createSerialTask(async () => {
    let failure: SyncFailure | null = null;
    try {
      await this.beforeSync();
      await this.pullOrRecover();
      for (let round = 1; round <= MAX_ROUNDS; round += 1) {
        if ((await this.pushAndPull()) === 'complete') break;
      }
    } catch (error) {
      failure = classifyFailure(error);
      if (failure === 'storage') console.error(error);
    }
    this.status.setValue({ ...this.status.getValue(), failure });
  });

  private async pullOrRecover(): Promise<void> {
    const reportProgress = (pullProgress: number) => this.status.setValue({ failure: null, pullProgress });
    try {
      await pullChanges(this.context, reportProgress);
    } catch (error) {
      if (!hasErrorCode(error, 'cursorExpired')) throw error;
      await startRecovery(this.context.store);
      await pullChanges(this.context, reportProgress);
    }
  }

  /** The pull brings the new `rev` of each pushed record, and what the server derived from it. */
  private async pushAndPull(): Promise<'complete' | 'retry'> {
    const result = await pushChanges(this.context).catch((error: unknown) => {
      if (!hasErrorCode(error, 'conflict')) throw error;
      return null;
    });
    if (result?.sentCount !== 0) await this.pullOrRecover();
    return result?.deferredCount === 0 ? 'complete' : 'retry';
  }
}
