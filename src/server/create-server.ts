import type { ServerContext } from './context';
import { createDatabase, createPool } from './db/connection';
import { migrateDatabase } from './db/migrate';
import { requireAccessToken } from './features/accounts/authentication';
import { SERVER_FEATURES } from './features/registry';
import { serveBrowserApp } from './http/browser-app';
import { createRouter, type Router } from './http/router';
import { startWorker } from './job-queue';
import type { Services } from './services';
import type { ServerSettings } from './settings';

export interface Server {
  /** Not listening yet. `router.close()` also stops the worker and closes the database connections. */
  router: Router;
  context: ServerContext;
}

/** Migrates the database, starts the job worker and registers every route. */
export async function createServer(settings: ServerSettings, services: Services): Promise<Server> {
  const router = await createRouter(settings);
  const pool = createPool(settings.databaseUrl, router.log, { max: 16, pipeline: true });
  const context: ServerContext = {
    settings,
    services,
    pool,
    db: createDatabase(pool),
    log: router.log,
    writeHooks: SERVER_FEATURES.flatMap((feature) => feature.writeHooks ?? []),
    accountDeletionHooks: SERVER_FEATURES.flatMap((feature) => feature.deleteAccountData ?? []),
  };

  await migrateDatabase(context.db);
  const stopWorker = await startWorker(
    context,
    SERVER_FEATURES.flatMap((feature) => feature.jobs ?? []),
  );
  router.addHook('onClose', async () => {
    await stopWorker();
    await pool.end();
  });

  await router.register(async (userRouter: Router) => {
    requireAccessToken(userRouter, context);
    for (const feature of SERVER_FEATURES) feature.registerRoutes?.({ publicRouter: router, userRouter }, context);
  });
  await serveBrowserApp(router, settings.appDirectory);
  return { router, context };
}
