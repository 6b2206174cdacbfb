import path from 'node:path';
import { createServer } from '../../src/server/create-server';
import { DEFAULT_RATE_LIMITS } from '../../src/server/settings';
import { createServices } from './create-services';
import { parseEnvironment } from './environment';
import { registerShutdown, runMain } from './process-lifecycle';

await runMain(async () => {
  const environment = parseEnvironment(process.env);
  const { router } = await createServer(
    {
      databaseUrl: environment.DATABASE_URL,
      secret: environment.SECRET_KEY,
      // This file runs as dist/server/main.js.
      appDirectory: path.join(import.meta.dirname, '../browser'),
      mapTileUrl: environment.MAP_TILE_URL,
      mapAttribution: environment.MAP_ATTRIBUTION,
      rateLimits: DEFAULT_RATE_LIMITS,
      logLevel: environment.LOG_LEVEL,
    },
    createServices(environment),
  );
  registerShutdown(() => router.close());
  await router.listen({ host: environment.HOST, port: environment.PORT });
});
