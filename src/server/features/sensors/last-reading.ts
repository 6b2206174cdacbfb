import { sql } from 'kysely';
import type { RecordOf } from '../../../domain/records/registry';
import { HOUR_MS } from '../../../domain/time';
import type { Job } from '../../context';
import { runWrite } from '../sync/run-write';
import type { WriteTransaction } from '../sync/write-transaction';

/** Every device pulls each change of the synced `lastReadingAt`, so it advances in steps. */
const PUBLICATION_STEP_MS = HOUR_MS;

export function isLastReadingOutdated(sensor: RecordOf<'sensors'>, lastReadingAt: number): boolean {
  return sensor.lastReadingAt === null || lastReadingAt - sensor.lastReadingAt >= PUBLICATION_STEP_MS;
}

export async function publishLastReading(
  transaction: WriteTransaction,
  sensorId: string,
  lastReadingAt: number,
): Promise<void> {
  const sensor = await transaction.findRecord('sensors', sensorId);
  if (!sensor || lastReadingAt <= (sensor.lastReadingAt ?? 0)) return;
  await transaction.editRecord({ table: 'sensors', id: sensorId, fields: { lastReadingAt } });
  await transaction.editRecord({ table: 'hives', id: sensor.hiveId, fields: { hasReadings: true } });
}

/** Publishes the exact time once a scale falls silent, so that "Sensor offline" appears neither early nor late. */
export const publishSilentScalesJob: Job = {
  name: 'publishSilentScales',
  schedule: '41 * * * *',
  async run(context) {
    const { rows } = await sql<{ sensorId: string; ownerId: string; lastReadingAt: number }>`
      select sensor_id as "sensorId", pairings.owner_id as "ownerId", last_reading_at as "lastReadingAt"
      from pairings join records on records.id = sensor_id and type = 'sensors'
      where ended_at is null and last_reading_at < ${Date.now() - PUBLICATION_STEP_MS}
        and last_reading_at > (body->>'lastReadingAt')::bigint`.execute(context.db);
    for (const { sensorId, ownerId, lastReadingAt } of rows) {
      await runWrite(context, [ownerId], (transaction) => publishLastReading(transaction, sensorId, lastReadingAt));
    }
  },
};
