export interface RateLimits {
  requestsPerMinutePerAddress: number;
  codeMailsPerHourPerAddress: number;
  codeMailsPerHourPerEmail: number;
  invitationsPerHourPerAccount: number;
  pairingChangesPerHourPerAccount: number;
  uploadsPerMinutePerScale: number;
}

export const DEFAULT_RATE_LIMITS: RateLimits = {
  requestsPerMinutePerAddress: 3000,
  codeMailsPerHourPerAddress: 100,
  codeMailsPerHourPerEmail: 10,
  invitationsPerHourPerAccount: 100,
  pairingChangesPerHourPerAccount: 600,
  uploadsPerMinutePerScale: 600,
};

export interface ServerSettings {
  databaseUrl: string;
  /** The key from which token, code and URL signatures derive. */
  secret: string;
  /** The built browser app. Null serves the API only. */
  appDirectory: string | null;
  mapTileUrl: string;
  mapAttribution: string;
  rateLimits: RateLimits;
  logLevel: 'silent' | 'error' | 'warn' | 'info';
}
