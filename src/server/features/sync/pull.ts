import type pg from 'pg';
import { EPOCH_FACTOR } from '../../../domain/sync/cursor';
import type { PullResponse } from '../../../domain/sync/protocol';
import { HttpError } from '../../http/http-error';

const MAX_PAGE_ROWS = 5000;
const MAX_PAGE_BYTES = 4 * 1024 * 1024;

// One statement, so the counter and the page come from one snapshot. PostgreSQL builds the JSON.
// The row limit is a subquery to hide its value. Otherwise the planner, which expects a feed of average length, reads
// and sorts all that remains of a long feed for every page.
const PULL_PAGE_SQL = `
  with entries as materialized (
    select sequence, type,
      coalesce(view, (select body from records where (records.id, records.type) = (feed.id, feed.type) limit 1))::text as json
    from feed where user_id = $1 and sequence > $2
    order by sequence limit (select ${MAX_PAGE_ROWS})
  ), measured as (
    select *, sum(octet_length(json)) over (order by sequence rows unbounded preceding) as total_bytes from entries
  ), tables as (
    select max(sequence) as last_sequence,
      format('"%s":{"created":[],"updated":[%s],"deleted":[]}', type, string_agg(json, ',')) as json
    from measured where total_bytes - octet_length(json) < ${MAX_PAGE_BYTES} group by type
  )
  select (select epoch from sync_epoch) as epoch,
    (select feed_sequence from users where id = $1) as "latestSequence",
    max(last_sequence) as "pageSequence", string_agg(json, ',') as "tablesJson"
  from tables`;

interface PageRow {
  epoch: number;
  latestSequence: number;
  pageSequence: number | null;
  tablesJson: string | null;
}

/** Returns the JSON text of a `PullResponse`: the page of the user's feed that follows the cursor. */
export async function pullChanges(pool: pg.Pool, userId: string, lastPulledAt: number | null): Promise<string> {
  const cursor = lastPulledAt ?? 0;
  const cursorSequence = cursor % EPOCH_FACTOR;
  const { rows } = await pool.query({ name: 'pullPage', text: PULL_PAGE_SQL, values: [userId, cursorSequence] });
  const { epoch, latestSequence, pageSequence, tablesJson }: PageRow = rows[0];

  if (cursor > 0 && (Math.floor(cursor / EPOCH_FACTOR) !== epoch || cursorSequence > latestSequence)) {
    const message = `lastPulledAt ${cursor} is not a cursor of this database. Push all records, then pull from null.`;
    throw new HttpError(410, 'cursorExpired', message);
  }

  const sequence = pageSequence ?? latestSequence;
  const envelope: Omit<PullResponse, 'changes'> = {
    timestamp: epoch * EPOCH_FACTOR + sequence,
    hasMore: sequence < latestSequence,
    progress: latestSequence === 0 ? 1 : sequence / latestSequence,
    serverTime: Date.now(),
  };
  return `{"changes":{${tablesJson ?? ''}},${JSON.stringify(envelope).slice(1)}`;
}
