import { MEBIBYTE } from '../domain/limits';

export interface RateLimits {
  requestsPerMinutePerAddress: number;
  requestsPerMinutePerAccount: number;
  codeMailsPerHourPerAddress: number;
  codeMailsPerHourPerEmail: number;
  invitationsPerHourPerAccount: number;
  pairingChangesPerHourPerAccount: number;
  uploadsPerMinutePerScale: number;
  readingsPer30DaysPerAccount: number;
  importUploadsPerHourPerAccount: number;
  importPreviewsPerMinutePerAccount: number;
}

export const DEFAULT_RATE_LIMITS: RateLimits = {
  requestsPerMinutePerAddress: 3000,
  requestsPerMinutePerAccount: 1200,
  codeMailsPerHourPerAddress: 100,
  codeMailsPerHourPerEmail: 10,
  invitationsPerHourPerAccount: 100,
  pairingChangesPerHourPerAccount: 600,
  uploadsPerMinutePerScale: 600,
  readingsPer30DaysPerAccount: 10_000_000,
  importUploadsPerHourPerAccount: 120,
  importPreviewsPerMinutePerAccount: 60,
};

/** Per account. */
export interface StorageLimits {
  /** The photos that the account has uploaded, with their thumbnails. */
  photoBytes: number;
  /** The JSON text of the records that the account owns. */
  recordBytes: number;
}

export const DEFAULT_STORAGE_LIMITS: StorageLimits = { photoBytes: 51_200 * MEBIBYTE, recordBytes: 1024 * MEBIBYTE };

export const DEFAULT_DATABASE_POOL_SIZE = 16;

export const PROCESS_ROLES = ['all', 'api', 'worker'] as const;

export interface ServerSettings {
  /** `api` runs no job. `worker` serves only `/health` and `/ready`. */
  role: (typeof PROCESS_ROLES)[number];
  databaseUrl: string;
  databasePoolSize: number;
  /** Comma-separated addresses and CIDR ranges whose `X-Forwarded-For` header is believed. */
  trustedProxies: string | null;
  /** The key from which token, code and URL signatures derive. */
  secret: string;
  /** The built browser app. Null serves the API only. */
  appDirectory: string | null;
  /** The module that worker threads load to parse imported files. */
  importWorkerPath: string;
  mapTileUrl: string;
  mapAttribution: string;
  rateLimits: RateLimits;
  storageLimits: StorageLimits;
  logLevel: 'silent' | 'error' | 'warn' | 'info';
}
