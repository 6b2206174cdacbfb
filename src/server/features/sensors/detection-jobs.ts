import { sql } from 'kysely';
import { COMPARISON_WINDOW_MS } from '../../../domain/sensors/finding';
import { SILENCE_TIMEOUT_MS } from '../../../domain/sensors/weight-events';
import { DAY_MS } from '../../../domain/time';
import type { Job } from '../../context';
import type { Database } from '../../db/connection';
import { enqueueJob } from '../../job-queue';
import { runWrite } from '../sync/run-write';
import { isLastReadingOutdated, publishLastReading } from './last-reading';
import { raiseAlerts } from './raise-alerts';
import { countIngestedReadings } from './reading-quota';
import { findSensorSubject, listPeriodFindings, type Period } from './sensor-findings';

interface Detection {
  sensorId: string;
  /** Sorted by time. */
  periods: Period[];
  lastReadingAt: number;
  /** Set by the silence timer: the time of the reading that left the weight unsettled. */
  silentAfter?: number;
}

/** Each period loads days of history, so close ones are evaluated together. */
function joinClosePeriods(periods: Period[]): Period[] {
  const joined: Period[] = [];
  for (const period of periods) {
    const previous = joined.at(-1);
    if (previous && period.from - previous.to < DAY_MS) previous.to = period.to;
    else joined.push({ ...period });
  }
  return joined;
}

export const detectAlertsJob: Job<Detection> = {
  name: 'detectAlerts',
  async run(context, { sensorId, periods, lastReadingAt, silentAfter }) {
    const { db } = context;
    const subject = await findSensorSubject(db, sensorId);
    if (!subject) return;

    const findingsByPeriod = [];
    for (const period of periods) findingsByPeriod.push(await listPeriodFindings(db, subject, period, silentAfter));
    const findings = findingsByPeriod.flat();

    const unsettledTimes = new Set(
      findings.flatMap(({ cause, evaluatedAt }) => (cause === 'unsettled' ? evaluatedAt : [])),
    );
    for (const evaluatedAt of unsettledTimes) {
      const detection = {
        sensorId,
        periods: [{ from: evaluatedAt, to: evaluatedAt }],
        lastReadingAt,
        silentAfter: evaluatedAt,
      };
      await enqueueJob(db, detectAlertsJob, detection, {
        runAt: new Date(Date.now() + SILENCE_TIMEOUT_MS),
        jobKey: `silenceTimer.${sensorId}.${evaluatedAt}`,
      });
    }

    const isOutdated = isLastReadingOutdated(subject.sensor, lastReadingAt);
    if (findings.length === 0 && !isOutdated) return;
    await runWrite(context, [String(subject.hive.ownerId)], async (transaction) => {
      // The account may have been deleted since `subject` was read.
      if (!(await transaction.findRecord('sensors', sensorId))) return;
      if (findings.length > 0) await raiseAlerts(transaction, subject, findings);
      if (isOutdated || transaction.listWrites('alerts').length > 0)
        await publishLastReading(transaction, sensorId, lastReadingAt);
    });
  },
};

/** Turns the sensor's pending periods into a detection job. Resolves to null when there are none. */
async function claimPeriods(transaction: Database, sensorId: string) {
  // The pairing is locked first, as when it is deleted, which rules out a deadlock.
  await transaction
    .selectFrom('pairings')
    .select('serial')
    .where('sensor_id', '=', sensorId)
    .forNoKeyUpdate()
    .execute();
  const { rows } = await sql<Period & { readingCount: number }>`
        with claimed as (delete from pending_detections where sensor_id = ${sensorId} returning *)
        select lower(period) as "from", upper(period) as "to", reading_count as "readingCount"
        from claimed, unnest(periods) as period order by 1`.execute(transaction);
  const lastPeriod = rows.at(-1);
  if (!lastPeriod) return null;

  const newestAt = Math.min(lastPeriod.to - COMPARISON_WINDOW_MS, Date.now());
  const pairing = await transaction
    .updateTable('pairings')
    .set({
      last_reading_at: sql`greatest(last_reading_at, ${newestAt})`,
      next_detection_at: sql`now() + interval '1 second'`,
    })
    .where('sensor_id', '=', sensorId)
    .returning(['owner_id', 'last_reading_at'])
    .executeTakeFirstOrThrow();
  const lastReadingAt = pairing.last_reading_at ?? newestAt;
  const periods = joinClosePeriods(rows.map(({ from, to }) => ({ from, to })));
  await enqueueJob(transaction, detectAlertsJob, { sensorId, periods, lastReadingAt });
  return { ownerId: pairing.owner_id, readingCount: lastPeriod.readingCount };
}

/** Ingest queues it once per burst of readings. It only hands the periods on, so that ingest never waits for the rules. */
export const claimPeriodsJob: Job<{ sensorId: string }> = {
  name: 'claimPeriods',
  async run(context, { sensorId }) {
    const claim = await context.db.transaction().execute((transaction) => claimPeriods(transaction, sensorId));
    if (claim) await countIngestedReadings(context, claim.ownerId, claim.readingCount);
  },
};
