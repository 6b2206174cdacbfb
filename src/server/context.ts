import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import type { Database } from './db/connection';
import type { WriteHooks } from './features/sync/write-transaction';
import type { Router } from './http/router';
import type { Services } from './services';
import type { ServerSettings } from './settings';

export interface ServerContext {
  settings: ServerSettings;
  services: Services;
  db: Database;
  /** The pool under `db`, for prepared statements on hot paths. */
  pool: pg.Pool;
  log: FastifyBaseLogger;
  writeHooks: WriteHooks[];
  accountDeletionHooks: AccountDeletionHook[];
}

export interface Job<Payload = never> {
  name: string;
  /** A crontab expression in UTC, for a job that runs on a schedule. */
  schedule?: string;
  /** A job that throws is retried with exponential back-off. */
  run(context: ServerContext, payload: Payload): Promise<void>;
}

export interface Routers {
  publicRouter: Router;
  /** Its routes require an access token, and can read `request.caller`. */
  userRouter: Router;
}

/**
 * Deletes the data of `userId` that no foreign key cascades from `users` or `sessions`, in bounded batches.
 * It runs while the user's records still exist, and again after a failure, so it must be idempotent.
 */
export type AccountDeletionHook = (context: ServerContext, userId: string) => Promise<void>;

export interface ServerFeature {
  registerRoutes?(routers: Routers, context: ServerContext): void;
  jobs?: Job[];
  writeHooks?: WriteHooks;
  deleteAccountData?: AccountDeletionHook;
}
