import { LRUCache } from 'lru-cache';
import type { ServerContext } from '../../context';
import { HttpError } from '../../http/http-error';
import type { Router } from '../../http/router';
import { type AccessClaims, type Caller, verifyAccessToken } from './access-tokens';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes of `userRouter` only. */
    caller: Caller;
  }
}

export function requireAccessToken(router: Router, { pool, settings }: ServerContext): void {
  // Only the signature check is cached. The session is read on every request, so that access ends at once.
  const claimsByToken = new LRUCache<string, AccessClaims>({ max: 10_000 });

  async function isSessionActive({ sessionId, expiresAt }: AccessClaims): Promise<boolean> {
    if (expiresAt <= Date.now()) return false;
    const text = 'select 1 from sessions where id = $1';
    const { rowCount } = await pool.query({ name: 'findSession', text, values: [sessionId] });
    return rowCount === 1;
  }

  router.decorateRequest('caller');
  router.addHook('onRequest', async (request) => {
    const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    const claims = claimsByToken.get(token) ?? (await verifyAccessToken(settings.secret, token));
    if (!claims || !(await isSessionActive(claims))) {
      throw new HttpError(401, 'unauthorized', 'The Authorization header holds no valid access token.');
    }
    claimsByToken.set(token, claims);
    request.caller = claims;
  });
}
