import { randomInt } from 'node:crypto';
import { MAX_EPOCH } from '../../../domain/sync/cursor';
import { DAY_MS } from '../../../domain/time';
import type { Database } from '../../db/connection';
import { hasFile } from '../../has-file';
import type { FileStore } from '../../services';

/** Covers a keeper who does not open the app between autumn and spring. */
const RECOVERY_PERIOD_MS = 180 * DAY_MS;
const INITIAL_EPOCH = 1;

/**
 * Invalidates every cursor, which makes each device send back what it holds. Resolves to the new epoch.
 * A backup does not know the epochs that were set after it. So they are recorded in the file store, and are random
 * in case that store was restored too.
 */
export async function startNewEpoch(db: Database, files: FileStore): Promise<number> {
  const epoch = randomInt(INITIAL_EPOCH, MAX_EPOCH) + 1;
  const markerPath = `sync-epochs/${epoch}`;
  const current = await db.selectFrom('sync_epoch').select('epoch').executeTakeFirstOrThrow();
  if (epoch === current.epoch || (await hasFile(files, markerPath))) return startNewEpoch(db, files);

  const restoredAt = new Date();
  await files.writeFile(markerPath, Buffer.from(restoredAt.toISOString()));
  await db.updateTable('sync_epoch').set({ epoch, restored_at: restoredAt }).execute();
  return epoch;
}

/** Whether a device may still hold records that a restore lost. */
export async function isInRecoveryPeriod(db: Database, now: number): Promise<boolean> {
  const { restored_at } = await db.selectFrom('sync_epoch').select('restored_at').executeTakeFirstOrThrow();
  return restored_at !== null && now < restored_at.getTime() + RECOVERY_PERIOD_MS;
}
