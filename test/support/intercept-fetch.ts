import { onTestFinished } from 'vitest';

/**
 * Routes each request whose URL contains `urlPart` to `handleRequest(sendRequest, options)`, until the returned
 * function is called or the test ends. The handler may send the request, drop its response, or return its own.
 */
export function interceptFetch(urlPart, handleRequest) {
  const originalFetch = globalThis.fetch;
  globalThis.fetch = async (url, options) =>
    String(url).includes(urlPart)
      ? handleRequest(() => originalFetch(url, options), options)
      : originalFetch(url, options);
  const restoreFetch = () => {
    globalThis.fetch = originalFetch;
  };
  onTestFinished(restoreFetch);
  return restoreFetch;
}

export const failRequest = () => Promise.reject(new TypeError('Network request failed'));

/** Never responds. Like `fetch`, it rejects when the request is aborted. */
export const hangRequest = (_sendRequest, { signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
