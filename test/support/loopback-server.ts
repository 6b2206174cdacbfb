import { once } from 'node:events';
import { afterAll } from 'vitest';

/** Makes a Node server listen on a free loopback port until the end of the file. Resolves to the port. */
export async function listenOnLoopback(nodeServer) {
  await once(nodeServer.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => {
    nodeServer.closeAllConnections?.();
    nodeServer.close();
  });
  return nodeServer.address().port;
}
