import { DAY_MS } from '../../../domain/time';
import type { ServerContext } from '../../context';
import { countQuotaUses, type Quota } from '../../db/rate-counters';
import type { ServerSettings } from '../../settings';

/** Readings expire after a year, so this rate also bounds the storage that one account can occupy. */
export function getReadingQuota({ rateLimits }: ServerSettings, ownerId: string): Quota {
  return {
    name: 'readings per account',
    subject: ownerId,
    max: rateLimits.readingsPer30DaysPerAccount,
    windowMs: 30 * DAY_MS,
  };
}

/** Runs in a job, so that ingest itself updates no counter. Past the quota, ingest refuses the owner's scales. */
export async function countIngestedReadings(
  context: ServerContext,
  ownerId: string,
  readingCount: number,
): Promise<void> {
  const quota = getReadingQuota(context.settings, ownerId);
  const counter = await countQuotaUses(context, quota, readingCount);
  if (counter.count <= quota.max) return;
  await context.db
    .updateTable('pairings')
    .set({ suspended_until: counter.expires_at })
    .where('owner_id', '=', ownerId)
    .execute();
}
