import type { ServerContext } from './context';
import { createDatabase, createPool } from './db/connection';
import { prepareDatabase } from './db/prepare-database';
import { requireAccessToken } from './features/accounts/authentication';
import { SERVER_FEATURES } from './features/registry';
import { limitAccountRequests } from './http/account-rate-limit';
import { serveBrowserApp } from './http/browser-app';
import { documentAccessToken, registerOpenApi } from './http/openapi';
import { registerProbes } from './http/probes';
import { createRouter, type Router } from './http/router';
import { startWorker } from './job-queue';
import type { Services } from './services';
import type { ServerSettings } from './settings';

export interface Server {
  /** Not listening yet. `router.close()` also stops the worker and closes the database connections. */
  router: Router;
  context: ServerContext;
}

async function registerRoutes(router: Router, context: ServerContext): Promise<void> {
  await registerOpenApi(router);
  registerProbes(router, context.pool);
  await router.register(async (userRouter: Router) => {
    requireAccessToken(userRouter, context);
    documentAccessToken(userRouter);
    limitAccountRequests(userRouter, context.settings.rateLimits.requestsPerMinutePerAccount);
    for (const feature of SERVER_FEATURES) feature.registerRoutes?.({ publicRouter: router, userRouter }, context);
  });
  await serveBrowserApp(router, context.settings.appDirectory);
}

/** Migrates the database, then starts the job worker and registers the routes, as `settings.role` asks. */
export async function createServer(settings: ServerSettings, services: Services): Promise<Server> {
  const router = await createRouter(settings, services.logStream);
  await prepareDatabase(settings.databaseUrl, router.log);
  const pool = createPool(settings.databaseUrl, router.log, { max: settings.databasePoolSize, pipeline: true });
  const context: ServerContext = {
    settings,
    services,
    pool,
    db: createDatabase(pool),
    log: router.log,
    writeHooks: SERVER_FEATURES.flatMap((feature) => feature.writeHooks ?? []),
    accountDeletionHooks: SERVER_FEATURES.flatMap((feature) => feature.deleteAccountData ?? []),
  };

  const jobs = SERVER_FEATURES.flatMap((feature) => feature.jobs ?? []);
  const stopWorker = settings.role === 'api' ? null : await startWorker(context, jobs);
  router.addHook('onClose', async () => {
    await stopWorker?.();
    await pool.end();
  });

  if (settings.role === 'worker') registerProbes(router, pool);
  else await registerRoutes(router, context);
  return { router, context };
}
