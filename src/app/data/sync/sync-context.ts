import { MINUTE_MS } from '../../../domain/time';
import type { PhotoFileStore } from '../../device';
import type { ApiClient } from '../api/api-client';
import type { Store } from '../store';

/** Long enough for one full page or batch on a 2G connection. */
export const SYNC_TIMEOUT_MS = 2 * MINUTE_MS;

export interface SyncContext {
  store: Store;
  api: ApiClient;
  photoFiles: PhotoFileStore;
}
