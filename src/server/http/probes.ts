import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';
import { SECOND_MS } from '../../domain/time';
import { HttpError } from './http-error';
import type { Router } from './router';

const READINESS_TIMEOUT_MS = 5 * SECOND_MS;
const PROBE_OPTIONS = { logLevel: 'warn', config: { rateLimit: false } } as const;

export function registerProbes(router: Router, pool: pg.Pool): void {
  router.get('/health', PROBE_OPTIONS, async () => ({ status: 'ok' }));

  router.get('/ready', PROBE_OPTIONS, async (request) => {
    const result = await Promise.race([
      pool.query('select 1').catch((error: unknown) => request.log.warn({ err: error }, 'Readiness check failed')),
      sleep(READINESS_TIMEOUT_MS, undefined, { ref: false }),
    ]);
    if (!result) throw new HttpError(503, 'notReady', 'PostgreSQL does not answer.');
    return { status: 'ok' };
  });
}
