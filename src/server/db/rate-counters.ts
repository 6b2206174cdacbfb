import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { HttpError } from '../http/http-error';
import { signMessage } from '../signatures';

/** A fixed-window limit that every server process shares. */
export interface Quota {
  /** Plural noun phrase for the error message, such as "sign-in attempts per email". */
  name: string;
  subject: string;
  max: number;
  windowMs: number;
}

/** Hashed, so that the table holds no email or network address. */
function getCounterKey({ settings }: ServerContext, { name, subject }: Quota): string {
  return signMessage(settings.secret, ['rateCounter', name, subject]);
}

/** Adds `useCount` atomically. Resolves to the current window's count and end. */
export function countQuotaUses(context: ServerContext, quota: Quota, useCount: number) {
  const isExpired = sql`rate_counters.expires_at <= now()`;
  return context.db
    .insertInto('rate_counters')
    .values({ key: getCounterKey(context, quota), count: useCount, expires_at: new Date(Date.now() + quota.windowMs) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${isExpired} then excluded.count else rate_counters.count + excluded.count end`,
        expires_at: sql`case when ${isExpired} then excluded.expires_at else rate_counters.expires_at end`,
      }),
    )
    .returning(['count', 'expires_at'])
    .executeTakeFirstOrThrow();
}

/** @throws HttpError 429 past `quota.max` */
export async function consumeQuota(context: ServerContext, quota: Quota, useCount = 1): Promise<void> {
  const { count } = await countQuotaUses(context, quota, useCount);
  if (count > quota.max) {
    throw new HttpError(429, 'rateLimited', `Limit reached: ${quota.max} ${quota.name} in ${quota.windowMs / 1000} s.`);
  }
}

/** Takes back one use, for quotas that count failures only. */
export async function refundQuota(context: ServerContext, quota: Quota): Promise<void> {
  await context.db
    .updateTable('rate_counters')
    .set({ count: sql`count - 1` })
    .where('key', '=', getCounterKey(context, quota))
    .execute();
}
