import type { Hive } from '../../../domain/records/registry';
import { MINUTE_MS } from '../../../domain/time';
import type { Job } from '../../context';
import { createId } from '../../create-id';
import { HttpError } from '../../http/http-error';
import { enqueueJob } from '../../job-queue';
import { runWrite } from '../sync/run-write';
import type { WriteTransaction } from '../sync/write-transaction';

/** Leaves time for the Undo of a hive's deletion to sync. */
const RELEASE_DELAY_MS = 5 * MINUTE_MS;

/** Locks the scale, so that two accounts cannot pair it at once. */
export async function lockActivePairing({ db }: WriteTransaction, serial: string) {
  await db.selectFrom('scales').select('serial').where('serial', '=', serial).forNoKeyUpdate().execute();
  return db
    .selectFrom('pairings')
    .selectAll()
    .where('serial', '=', serial)
    .where('ended_at', 'is', null)
    .executeTakeFirst();
}

async function endPairing(transaction: WriteTransaction, sensorId: string): Promise<{ serial: string }> {
  const pairing = await transaction.db
    .updateTable('pairings')
    .set({ ended_at: transaction.now })
    .where('sensor_id', '=', sensorId)
    .returning(['serial', 'hive_id'])
    .executeTakeFirstOrThrow();
  await transaction.editRecord({ table: 'sensors', id: sensorId, fields: { deleted: true } });
  await transaction.editRecord({ table: 'hives', id: pairing.hive_id, fields: { sensorId: null } });
  return pairing;
}

/**
 * Pairs the scale with `hive`, and ends its pairing with any other hive. Resolves to the id of the `sensors` record.
 * @throws HttpError 409 when the hive has another scale
 */
export async function pairScale(transaction: WriteTransaction, serial: string, hive: Hive): Promise<string> {
  const current = await lockActivePairing(transaction, serial);
  if (current?.hive_id === hive.id) return current.sensor_id;
  if (hive.sensorId) throw new HttpError(409, 'hiveHasScale', `Hive ${hive.id} already has a scale. Unpair it first.`);
  if (current) await endPairing(transaction, current.sensor_id);

  const sensorId = createId();
  const ownerId = String(hive.ownerId);
  await transaction.db
    .insertInto('pairings')
    .values({ sensor_id: sensorId, serial, owner_id: ownerId, hive_id: hive.id, paired_at: transaction.now })
    .execute();
  const fields = { ownerId, hiveId: hive.id, serial, pairedAt: transaction.now };
  await transaction.editRecord({ table: 'sensors', id: sensorId, fields });
  await transaction.editRecord({ table: 'hives', id: hive.id, fields: { sensorId } });
  return sensorId;
}

/** Frees an operator's scale for anyone who has its code. A keeper's own scale has no code, so it is deleted. */
export async function releaseScale(transaction: WriteTransaction, sensorId: string): Promise<void> {
  const { serial } = await endPairing(transaction, sensorId);
  await transaction.db.deleteFrom('scales').where('serial', '=', serial).where('keeper_id', 'is not', null).execute();
}

export const releaseDeletedHiveScaleJob: Job<{ ownerId: string; hiveId: string }> = {
  name: 'releaseDeletedHiveScale',
  run: (context, { ownerId, hiveId }) =>
    runWrite(context, [ownerId], async (transaction) => {
      const hive = await transaction.findRecord('hives', hiveId);
      if (hive?.deleted && hive.sensorId) await releaseScale(transaction, hive.sensorId);
    }),
};

export async function scheduleScaleReleases(transaction: WriteTransaction): Promise<void> {
  for (const { record: hive } of transaction.listWrites('hives')) {
    if (!hive.deleted || !hive.sensorId) continue;
    const payload = { ownerId: String(hive.ownerId), hiveId: hive.id };
    await enqueueJob(transaction.db, releaseDeletedHiveScaleJob, payload, {
      runAt: new Date(transaction.now + RELEASE_DELAY_MS),
      jobKey: `releaseScale.${hive.id}`,
    });
  }
}
