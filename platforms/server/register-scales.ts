import { parseArgs } from 'node:util';
import Joi from 'joi';
import pg from 'pg';
import { isOwnScale, normalizeSerial, OWN_SERIAL_PREFIX, SERIAL_PATTERN } from '../../src/domain/sensors/pairing';
import { createDatabase } from '../../src/server/db/connection';
import { migrateDatabase } from '../../src/server/db/migrate';
import { type RegisteredScale, registerScale } from '../../src/server/features/sensors/scale-registry';
import { runMain } from './process-lifecycle';

const countSchema = Joi.number().integer().min(1).max(10_000).label('--count');

/** An undefined entry stands for a serial to generate. */
function parseSerials(): (string | undefined)[] {
  const { values, positionals } = parseArgs({ allowPositionals: true, options: { count: { type: 'string' } } });
  if (positionals.length > 0 === (values.count !== undefined)) {
    throw new Error('Usage: npm run -s scales:register -- (SERIAL... | --count NUMBER)');
  }
  if (values.count !== undefined) return Array.from({ length: Joi.attempt(values.count, countSchema) });

  const serials = positionals.map(normalizeSerial);
  const invalidSerial = serials.find((serial) => !SERIAL_PATTERN.test(serial) || isOwnScale(serial));
  if (invalidSerial === undefined) return serials;
  throw new Error(
    `Invalid serial "${invalidSerial}": use 1 to 40 letters, digits, "-" or "_", without the prefix "${OWN_SERIAL_PREFIX}-".`,
  );
}

await runMain(async () => {
  const serials = parseSerials();
  if (!process.env.DATABASE_URL) throw new Error('DATABASE_URL is required.');
  const db = createDatabase(new pg.Pool({ connectionString: process.env.DATABASE_URL }));
  await migrateDatabase(db);

  const scales: RegisteredScale[] = [];
  // All or none, so that no scale is registered without its secret being printed.
  await db.transaction().execute(async (transaction) => {
    for (const serial of serials) scales.push(await registerScale(transaction, serial));
  });
  console.log('serial,secret,pairingCode');
  for (const { serial, secret, pairingCode } of scales) console.log([serial, secret, pairingCode].join());
  await db.destroy();
});
