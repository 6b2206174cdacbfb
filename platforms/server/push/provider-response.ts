import { MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import type { PushResult } from '../../../src/server/features/notifications/push-service';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const DEFAULT_RETRY_DELAY_MS = MINUTE_MS;
const MIN_RETRY_DELAY_MS = SECOND_MS;

/** `retryAfter` is a number of seconds or an HTTP date. */
function parseRetryDelay(retryAfter: string): number {
  const delayMs = /^\d+$/.test(retryAfter) ? Number(retryAfter) * SECOND_MS : Date.parse(retryAfter) - Date.now();
  return Number.isNaN(delayMs) ? DEFAULT_RETRY_DELAY_MS : Math.max(delayMs, MIN_RETRY_DELAY_MS);
}

/**
 * Interprets the statuses that mean the same at every provider.
 * @throws Error on a 5xx without `Retry-After`, so that the job is retried with back-off
 */
export function classifyResponse(status: number, body: string, retryAfter?: string | null): PushResult {
  if (status < 300) return { status: 'accepted' };
  if (status === 429 || (status >= 500 && retryAfter))
    return { status: 'throttled', retryAt: Date.now() + parseRetryDelay(retryAfter ?? '') };
  if (status >= 500) throw new Error(`The push provider returned status ${status}: ${body}`);
  return { status: 'rejected', reason: `${status} ${body}` };
}
