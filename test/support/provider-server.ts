import { buffer } from 'node:stream/consumers';
import { beforeEach } from 'vitest';
import { listenOnLoopback } from './loopback-server';

/**
 * A loopback server that records the requests of the current test. `handleRequest` resolves to
 * `{status, headers, json}`, and a handler that throws gives status 400. Call it at the top level.
 */
export async function startProviderServer(createServer, handleRequest) {
  const requests = [];
  const nodeServer = createServer(async (nodeRequest, response) => {
    const request = {
      url: nodeRequest.url,
      headers: nodeRequest.headers,
      body: await buffer(nodeRequest),
      nodeRequest,
    };
    requests.push(request);
    const answer = await handleRequest(request).catch((error) => ({ status: 400, json: { reason: error.message } }));
    response.writeHead(answer.status, { 'content-type': 'application/json', ...answer.headers });
    response.end(JSON.stringify(answer.json));
  });
  const origin = `http://127.0.0.1:${await listenOnLoopback(nodeServer)}`;
  beforeEach(() => void requests.splice(0));

  /** Sends a request for any host to this server instead. The host becomes the first segment of the path. */
  function fetchFromLoopback(url, { method, headers, body, redirect }) {
    const { host, pathname } = new URL(url);
    return fetch(`${origin}/${host}${pathname}`, { method, headers, body, redirect });
  }
  return { origin, nodeServer, requests, fetchFromLoopback };
}
