import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import staticFiles from '@fastify/static';
import Joi from 'joi';
import { createDiskFileStore } from '../platforms/server/disk-file-store';
import { DEFAULT_MAP_CONFIG } from '../src/domain/server-config';
import { createServer } from '../src/server/create-server';
import type { Services } from '../src/server/services';
import {
  DEFAULT_DATABASE_POOL_SIZE,
  DEFAULT_RATE_LIMITS,
  DEFAULT_STORAGE_LIMITS,
  type RateLimits,
  type ServerSettings,
} from '../src/server/settings';
import { climateTable } from './climate-table';
import { registerIdentityRoutes } from './identity/routes';
import { StandInIdentityProvider } from './identity/stand-in-provider';
import { Mailbox } from './mailbox';
import { PushInbox } from './push-inbox';
import { registerScaleRoutes } from './scales/routes';

const PAGE_DIRECTORY = path.join(import.meta.dirname, 'page');
const LOAD_TEST_RATE_LIMIT = 1_000_000_000;

export interface DevServerOptions {
  databaseUrl: string;
  dataDirectory: string;
  mailbox?: Mailbox;
  settings?: Partial<ServerSettings>;
  services?: Partial<Services>;
}

/** Returns the content of a key file in `dataDirectory`, generating it on first use. */
async function loadOrGenerateKey(
  dataDirectory: string,
  fileName: string,
  generateKey: () => string | Promise<string>,
): Promise<string> {
  const keyPath = path.join(dataDirectory, fileName);
  await mkdir(dataDirectory, { recursive: true });
  if (!existsSync(keyPath)) await writeFile(keyPath, await generateKey(), { mode: 0o600 });
  return readFile(keyPath, 'utf8');
}

function raiseRateLimits(): RateLimits {
  return {
    ...DEFAULT_RATE_LIMITS,
    ...Object.fromEntries(Object.keys(DEFAULT_RATE_LIMITS).map((name) => [name, LOAD_TEST_RATE_LIMIT])),
  };
}

/** The real server with stand-ins handed in, and the /dev routes that show them. */
export async function createDevServer({
  databaseUrl,
  dataDirectory,
  mailbox = new Mailbox(),
  settings,
  services,
}: DevServerOptions) {
  const pushInbox = new PushInbox();
  const identityProvider = new StandInIdentityProvider();
  await identityProvider.startListening();
  const { router, context } = await createServer(
    {
      ...DEFAULT_MAP_CONFIG,
      role: 'all',
      databaseUrl,
      databasePoolSize: DEFAULT_DATABASE_POOL_SIZE,
      trustedProxies: null,
      secret: await loadOrGenerateKey(dataDirectory, 'secret-key', () => randomBytes(32).toString('hex')),
      appDirectory: null,
      importWorkerPath: path.join(import.meta.dirname, 'imports/worker.js'),
      rateLimits: raiseRateLimits(),
      storageLimits: DEFAULT_STORAGE_LIMITS,
      logLevel: 'warn',
      ...settings,
    },
    {
      mailer: mailbox,
      weather: climateTable,
      files: createDiskFileStore(dataDirectory),
      identityProviders: identityProvider.createClients(),
      ...services,
      push: pushInbox.extendService(services?.push),
    },
  );

  router.addHook('onClose', () => identityProvider.router.close());
  registerIdentityRoutes(router, identityProvider);

  await router.register(staticFiles, { root: PAGE_DIRECTORY, prefix: '/dev/page/', decorateReply: false });
  router.get('/dev', async (_request, reply) =>
    reply.type('text/html').send(await readFile(path.join(PAGE_DIRECTORY, 'index.html'))),
  );

  const mailQuery = Joi.object<{ to?: string }>({ to: Joi.string().allow('') });
  router.get('/dev/mail', { schema: { querystring: mailQuery } }, async (request) =>
    mailbox.listMails(request.query.to),
  );

  pushInbox.registerRoute(router);
  registerScaleRoutes(router, context);

  return { router, context, mailbox, identityProvider, pushInbox };
}
