import { SECOND_MS } from '../../../domain/time';
import type { Account } from '../account';
import { loadUnsentWork, type UnsentWork } from './unsent-work';

const FINAL_SYNC_TIMEOUT_MS = 15 * SECOND_MS;

/** Syncs, and resolves to what is still unsent. After `timeoutMs` it stops waiting, and the sync continues. */
export async function syncBeforeSignOut(account: Account, timeoutMs = FINAL_SYNC_TIMEOUT_MS): Promise<UnsentWork> {
  account.sync.restartRequests();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<void>((resolve) => {
    timer = setTimeout(resolve, timeoutMs);
  });
  await Promise.race([Promise.allSettled([account.syncAll()]), timeout]);
  clearTimeout(timer);
  return account.store.runQuery(loadUnsentWork);
}
