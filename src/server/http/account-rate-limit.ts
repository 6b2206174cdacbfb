import { MINUTE_MS } from '../../domain/time';
import { HttpError } from './http-error';
import type { Router } from './router';

/** Counts in this process, so that a request costs no database write. Call it after `requireAccessToken`. */
export function limitAccountRequests(userRouter: Router, maxPerMinute: number): void {
  const countRequest = userRouter.createRateLimit({
    max: maxPerMinute,
    timeWindow: MINUTE_MS,
    keyGenerator: (request) => request.caller.userId,
  });
  userRouter.addHook('onRequest', async (request, reply) => {
    const usage = await countRequest(request);
    if (usage.isAllowed || !usage.isExceeded) return;
    reply.header('retry-after', usage.ttlInSeconds);
    throw new HttpError(429, 'rateLimited', `Limit reached: ${maxPerMinute} requests per account in 60 s.`);
  });
}
