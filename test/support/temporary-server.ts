import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDevServer } from '../../dev/create-dev-server';
import { createTemporaryDatabase, runStatement } from '../../dev/databases';
import { ApiUser, sendRequest } from './api-user';

/** Starts the real server on its own database and port. `stopServer` also deletes its data. */
export async function startTemporaryServer({ settings, services, initialSql, templateName } = {}) {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase(initialSql ? undefined : templateName);
  if (initialSql) await runStatement(databaseUrl, initialSql);
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'hivelog-'));
  const devServer = await createDevServer({
    databaseUrl,
    dataDirectory,
    services,
    settings: { logLevel: 'error', databasePoolSize: 8, ...settings },
  });
  const url = await devServer.router.listen({ host: '127.0.0.1', port: 0 });

  async function stopServer() {
    await devServer.router.close();
    await dropDatabase();
    await rm(dataDirectory, { recursive: true });
  }

  return {
    ...devServer,
    url,
    dataDirectory,
    stopServer,
    signIn: (email?) => ApiUser.signIn(url, email),
    sendRequest: (method, requestPath, body?, headers?) => sendRequest(url, method, requestPath, body, headers),
  };
}
