import { afterAll, inject } from 'vitest';
import { startTemporaryServer } from './temporary-server';

/** Starts the real server on its own database and port, until the end of the file. Call it at the top level. */
export async function startTestServer(options?) {
  const server = await startTemporaryServer({ templateName: inject('templateName'), ...options });
  afterAll(server.stopServer);
  return server;
}
