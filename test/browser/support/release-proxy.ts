import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

const NEXT_RELEASE_DIRECTORY = 'assets-next/';

/** Renames every hashed file and changes the precache's revisions, as a new build does. */
function convertToNextRelease(text) {
  return text.replaceAll('assets/', NEXT_RELEASE_DIRECTORY).replace(/(revision"?: ?")/g, '$1next');
}

/** Serves the app at an address of its own. After `deployNextRelease`, the first release's scripts are gone. */
export async function startReleaseProxy(serverUrl) {
  let isDeployed = false;
  const proxy = createServer(async (request, response) => {
    const { method, url, headers } = request;
    if (isDeployed && url.startsWith('/assets/')) return response.writeHead(404).end();

    const forwardedHeaders = Object.entries(headers).filter(([name]) =>
      ['accept', 'authorization', 'content-type'].includes(name),
    );
    const body = method === 'GET' ? undefined : await buffer(request);
    const upstream = await fetch(serverUrl + url.replace(NEXT_RELEASE_DIRECTORY, 'assets/'), {
      method,
      headers: forwardedHeaders,
      body,
    });
    const contentType = upstream.headers.get('content-type');
    const content = Buffer.from(await upstream.arrayBuffer());
    response.writeHead(upstream.status, { 'content-type': contentType, 'cache-control': 'no-store' });
    response.end(
      isDeployed && /javascript|html|css/.test(contentType) ? convertToNextRelease(content.toString()) : content,
    );
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    deployNextRelease() {
      isDeployed = true;
    },
    stopProxy() {
      proxy.closeAllConnections();
      proxy.close();
    },
  };
}

export const getNextReleaseScript = (page) => page.locator(`script[src*="${NEXT_RELEASE_DIRECTORY}"]`).first();
