import path from 'node:path';
import { MEBIBYTE } from '../../src/domain/limits';
import { DEFAULT_RATE_LIMITS, type ServerSettings } from '../../src/server/settings';
import type { Environment } from './environment';

export function createSettings(environment: Environment, buildDirectory: string): ServerSettings {
  return {
    role: environment.PROCESS_ROLE,
    databaseUrl: environment.DATABASE_URL,
    databasePoolSize: environment.DATABASE_POOL_SIZE,
    secret: environment.SECRET_KEY,
    appDirectory: path.join(buildDirectory, 'browser'),
    importWorkerPath: path.join(buildDirectory, 'server/import-worker.js'),
    trustedProxies: environment.TRUSTED_PROXIES ?? null,
    mapTileUrl: environment.MAP_TILE_URL,
    mapAttribution: environment.MAP_ATTRIBUTION,
    rateLimits: {
      ...DEFAULT_RATE_LIMITS,
      requestsPerMinutePerAddress: environment.ADDRESS_REQUESTS_PER_MINUTE,
      requestsPerMinutePerAccount: environment.ACCOUNT_REQUESTS_PER_MINUTE,
      uploadsPerMinutePerScale: environment.SCALE_UPLOADS_PER_MINUTE,
    },
    storageLimits: {
      photoBytes: environment.ACCOUNT_PHOTO_MIB * MEBIBYTE,
      recordBytes: environment.ACCOUNT_RECORD_MIB * MEBIBYTE,
    },
    logLevel: environment.LOG_LEVEL,
  };
}
