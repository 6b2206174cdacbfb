import { MINUTE_MS } from '../../../domain/time';
import type { PhotoFileStore } from '../../device';
import type { ApiClient } from '../api/api-client';
import type { Store } from '../store';

/** Long enough for one full page or batch on a 2G connection. */
const SYNC_TIMEOUT_MS = 2 * MINUTE_MS;

export interface SyncContext {
  store: Store;
  api: ApiClient;
  photoFiles: PhotoFileStore;
}

export interface SyncRun extends SyncContext {
  /** Aborts the run's requests. */
  signal: AbortSignal;
}

export function postSyncRequest<Body>({ api, signal }: SyncRun, path: string, body: object): Promise<Body> {
  return api.requestJson(path, { body, signal, timeoutMs: SYNC_TIMEOUT_MS });
}
