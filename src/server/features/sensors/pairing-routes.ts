import Joi from 'joi';
import { idSchema } from '../../../domain/records/validation';
import { OWN_SERIAL_PREFIX, PAIRING_CODE_PATTERN, SERIAL_PATTERN } from '../../../domain/sensors/pairing';
import { DAY_MS, HOUR_MS } from '../../../domain/time';
import type { ServerContext } from '../../context';
import { consumeQuota, type Quota, refundQuota } from '../../db/rate-counters';
import { HttpError } from '../../http/http-error';
import type { Router } from '../../http/router';
import { runWrite } from '../sync/run-write';
import { getOwnedRecord } from '../sync/sharing-state';
import type { WriteTransaction } from '../sync/write-transaction';
import { lockActivePairing, pairScale, releaseScale } from './pairings';
import { generateSecret, generateSerial, hashPairingCode, hashSecret } from './scale-registry';

const sensorParams = Joi.object<{ id: string }>({ id: idSchema.required() });
const hiveBody = Joi.object<{ hiveId: string }>({ hiveId: idSchema.required() }).unknown();
const pairBody = Joi.object<{ serial: string; pairingCode: string; hiveId: string }>({
  serial: Joi.string().trim().uppercase().pattern(SERIAL_PATTERN).required(),
  pairingCode: Joi.string().trim().pattern(PAIRING_CODE_PATTERN).required(),
  hiveId: idSchema.required(),
}).unknown();

function listGuessQuotas(userId: string, serial: string): Quota[] {
  return [
    { name: 'wrong pairing codes per account', subject: userId, max: 5, windowMs: DAY_MS },
    { name: 'wrong pairing codes per serial', subject: serial, max: 10, windowMs: DAY_MS },
  ];
}

export function registerPairingRoutes(router: Router, context: ServerContext): void {
  async function runPairingWrite<Result>(userId: string, work: (transaction: WriteTransaction) => Promise<Result>) {
    const max = context.settings.rateLimits.pairingChangesPerHourPerAccount;
    await consumeQuota(context, { name: 'pairing changes per account', subject: userId, max, windowMs: HOUR_MS });
    return runWrite(context, [userId], work);
  }

  router.post('/sensors/pair', { schema: { body: pairBody } }, async ({ body, caller: { userId } }) => {
    const { serial, pairingCode, hiveId } = body;
    // Counted first and refunded afterwards, so that parallel guesses cannot pass the limit.
    const quotas = listGuessQuotas(userId, serial);
    for (const quota of quotas) await consumeQuota(context, quota);
    const codeHash = await hashPairingCode(serial, pairingCode);
    let isWrongGuess = false;
    try {
      return await runPairingWrite(userId, async (transaction) => {
        const hive = await getOwnedRecord(transaction.client, userId, 'hives', hiveId);
        const pairing = await lockActivePairing(transaction, serial);
        const scale = await transaction.db
          .selectFrom('scales')
          .selectAll()
          .where('serial', '=', serial)
          .executeTakeFirst();
        isWrongGuess = scale?.pairing_code_hash !== codeHash || (pairing !== undefined && pairing.owner_id !== userId);
        if (isWrongGuess) {
          throw new HttpError(
            400,
            'pairingFailed',
            'Wrong serial or pairingCode, or the scale is paired in another account.',
          );
        }
        return { id: await pairScale(transaction, serial, hive) };
      });
    } finally {
      if (!isWrongGuess) await Promise.all(quotas.map((quota) => refundQuota(context, quota)));
    }
  });

  router.post('/sensors/own', { schema: { body: hiveBody } }, ({ body, caller: { userId } }) =>
    runPairingWrite(userId, async (transaction) => {
      const hive = await getOwnedRecord(transaction.client, userId, 'hives', body.hiveId);
      const serial = generateSerial(OWN_SERIAL_PREFIX);
      const secret = generateSecret();
      await transaction.db
        .insertInto('scales')
        .values({ serial, secret_hash: hashSecret(secret), keeper_id: userId })
        .execute();
      return { id: await pairScale(transaction, serial, hive), serial, secret };
    }),
  );

  router.post('/sensors/:id/key', { schema: { params: sensorParams } }, ({ params, caller: { userId } }) =>
    runPairingWrite(userId, async (transaction) => {
      const { serial } = await getOwnedRecord(transaction.client, userId, 'sensors', params.id);
      const secret = generateSecret();
      const { numUpdatedRows } = await transaction.db
        .updateTable('scales')
        .set({ secret_hash: hashSecret(secret) })
        .where('serial', '=', serial)
        .where('keeper_id', '=', userId)
        .executeTakeFirst();
      if (numUpdatedRows === 0n)
        throw new HttpError(403, 'forbidden', `The operator set the secret of scale ${serial}.`);
      return { serial, secret };
    }),
  );

  router.post(
    '/sensors/:id/move',
    { schema: { params: sensorParams, body: hiveBody } },
    ({ params, body, caller: { userId } }) =>
      runPairingWrite(userId, async (transaction) => {
        const { serial } = await getOwnedRecord(transaction.client, userId, 'sensors', params.id);
        const hive = await getOwnedRecord(transaction.client, userId, 'hives', body.hiveId);
        return { id: await pairScale(transaction, serial, hive) };
      }),
  );

  router.delete('/sensors/:id', { schema: { params: sensorParams } }, ({ params, caller: { userId } }) =>
    runPairingWrite(userId, async (transaction) => {
      const sensor = await getOwnedRecord(transaction.client, userId, 'sensors', params.id);
      await releaseScale(transaction, sensor.id);
      return {};
    }),
  );
}
