import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { registerShutdown, runMain } from '../platforms/server/process-lifecycle';
import { buildDevApp } from './build-app';
import { createDevServer } from './create-dev-server';
import { createDatabaseIfMissing, getConfiguredDatabaseUrl } from './databases';
import { createDemoAccount } from './demo/demo-account';
import { DEMO_EMAIL } from './demo/demo-plan';
import { startDemoScales } from './demo/demo-scales';
import { extractSignInCode, Mailbox } from './mailbox';

await runMain(async () => {
  const databaseUrl = getConfiguredDatabaseUrl();
  const dataDirectory = path.resolve(process.env.DATA_DIR || '.data');
  const appDirectory = path.join(dataDirectory, 'app');
  await createDatabaseIfMissing(databaseUrl);
  await mkdir(path.join(appDirectory, 'assets'), { recursive: true });

  const mailbox = new Mailbox((mail) => console.log(`Sign-in code for ${mail.to}: ${extractSignInCode(mail)}`));
  const { router, context } = await createDevServer({
    databaseUrl,
    dataDirectory,
    mailbox,
    settings: { appDirectory },
  });
  registerShutdown(() => router.close());

  console.log('Building the app…');
  const appBuild = runMain(() => buildDevApp(appDirectory, { isWatching: process.argv.includes('--watch-app') }));
  // The API responds at once. A page waits for the first build.
  router.addHook('onRequest', async (request) => {
    if (request.url === '/' || request.headers.accept?.includes('text/html')) await appBuild;
  });

  const address = await router.listen({ host: '127.0.0.1', port: Number(process.env.PORT || 3000) });
  await Promise.all([createDemoAccount(context).then(() => startDemoScales(context)), appBuild]);
  console.log(`
Hivelog is running at ${address}

  Sign in with any email for an empty account, or with ${DEMO_EMAIL} for sample seasons.
  No mail is sent: the code appears in this terminal and at ${address}/dev
`);
});
