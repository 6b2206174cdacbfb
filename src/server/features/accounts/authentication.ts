import { LRUCache } from 'lru-cache';
import type pg from 'pg';
import type { ServerContext } from '../../context';
import { QueryBatcher } from '../../db/query-batcher';
import { HttpError } from '../../http/http-error';
import type { Router } from '../../http/router';
import { type AccessClaims, type Caller, verifyAccessToken } from './access-tokens';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes of `userRouter` only. */
    caller: Caller;
  }
}

async function checkSessionsExist(pool: pg.Pool, sessionIds: string[]): Promise<boolean[]> {
  const text = 'select id from sessions where id = any($1::text[])';
  const { rows } = await pool.query<{ id: string }>({ name: 'selectSessions', text, values: [sessionIds] });
  const storedIds = new Set(rows.map((row) => row.id));
  return sessionIds.map((sessionId) => storedIds.has(sessionId));
}

export function requireAccessToken(router: Router, { pool, settings }: ServerContext): void {
  // Only the signature check is cached. The session is read on every request, so that access ends at once.
  const claimsByToken = new LRUCache<string, AccessClaims>({ max: 10_000 });
  const sessionBatcher = new QueryBatcher((sessionIds: string[]) => checkSessionsExist(pool, sessionIds));

  async function isSessionActive({ sessionId, expiresAt }: AccessClaims): Promise<boolean> {
    return expiresAt > Date.now() && sessionBatcher.submitInput(sessionId);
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
