import { SECOND_MS } from '../../../domain/time';
import type { HttpResponse } from '../../device';

const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;

/** No response from our server: no connection, a timeout, or a response from a proxy or captive portal. */
export class NetworkError extends Error {}

/** Our server responded with an error. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function isRequestError(error: unknown): error is ApiError | NetworkError {
  return error instanceof ApiError || error instanceof NetworkError;
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export interface RequestOptions {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  body?: object;
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** Performs one HTTP exchange. Rejects when no response arrives. */
export type Transport = (url: string, headers: Record<string, string>) => Promise<HttpResponse>;

export function createJsonTransport({
  body,
  method = body ? 'POST' : 'GET',
  timeoutMs = DEFAULT_TIMEOUT_MS,
  signal,
}: RequestOptions): Transport {
  return async (url, headers) => {
    // React Native has no AbortSignal.timeout or AbortSignal.any.
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) abortRequest();
    try {
      const response = await fetch(url, {
        method,
        headers: body ? { ...headers, 'content-type': 'application/json' } : headers,
        body: body && JSON.stringify(body),
        signal: controller.signal,
      });
      return { status: response.status, body: await response.text() };
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  };
}

/** Resolves to the parsed body of a 2xx response. @throws NetworkError, ApiError */
export async function sendRequest<Body>(
  transport: Transport,
  url: string,
  headers: Record<string, string> = {},
): Promise<Body> {
  const { status, json } = await transport(url, headers)
    .then(({ status, body }) => ({ status, json: JSON.parse(body) }))
    .catch((cause: unknown) => {
      throw new NetworkError(`No JSON response from ${url}: ${cause}`);
    });
  if (status >= 200 && status < 300) return json;
  if (typeof json?.code !== 'string') throw new NetworkError(`Status ${status} from ${url} has no error code.`);
  throw new ApiError(status, json.code, json.message);
}
