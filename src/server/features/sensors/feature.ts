import Joi from 'joi';
import { sql } from 'kysely';
import { idSchema, instantSchema, timeZoneSchema } from '../../../domain/records/validation';
import { DAY_MS } from '../../../domain/time';
import type { AccountDeletionHook, ServerFeature } from '../../context';
import { getVisibleRecord } from '../sync/sharing-state';
import { claimPeriodsJob, detectAlertsJob } from './detection-jobs';
import { registerIngestRoutes } from './ingest-routes';
import { publishSilentScalesJob } from './last-reading';
import { registerPairingRoutes } from './pairing-routes';
import { releaseDeletedHiveScaleJob, scheduleScaleReleases } from './pairings';
import { loadReadingSeries, type SeriesRequest } from './reading-series';
import { createPartitions, maintainReadingsJob } from './reading-storage';

const MAX_SERIES_DAYS = 400;
const DELETION_BATCH_SIZE = 20_000;

const hiveParams = Joi.object<{ id: string }>({ id: idSchema.required() });
const seriesQuery = Joi.object<SeriesRequest>({
  from: instantSchema.required(),
  to: instantSchema
    .greater(Joi.ref('from'))
    .less(Joi.ref('from', { adjust: (from: number) => from + MAX_SERIES_DAYS * DAY_MS }))
    .message(`"to" must be less than ${MAX_SERIES_DAYS} days after "from"`)
    .required(),
  timeZone: timeZoneSchema.default('UTC'),
});

const deleteAccountData: AccountDeletionHook = async ({ db }, userId) => {
  // First, because it releases the scales and so stops new readings.
  await db.deleteFrom('pairings').where('owner_id', '=', userId).execute();
  const deleteBatch = sql`
    delete from readings where owner_id = ${userId} and (source, at) in (
      select source, at from readings where owner_id = ${userId} limit ${DELETION_BATCH_SIZE})`;
  let hasMore = true;
  while (hasMore) hasMore = Boolean((await deleteBatch.execute(db)).numAffectedRows);
};

export const sensorsFeature: ServerFeature = {
  jobs: [claimPeriodsJob, detectAlertsJob, publishSilentScalesJob, releaseDeletedHiveScaleJob, maintainReadingsJob],
  writeHooks: { beforeCommit: scheduleScaleReleases },
  deleteAccountData,
  registerRoutes({ publicRouter, userRouter }, context) {
    publicRouter.addHook('onReady', () => createPartitions(context.db, Date.now()));
    registerIngestRoutes(publicRouter, context);
    registerPairingRoutes(userRouter, context);

    userRouter.get(
      '/hives/:id/readings',
      { schema: { params: hiveParams, querystring: seriesQuery } },
      async (request) => {
        const hive = await getVisibleRecord(context.pool, request.caller.userId, 'hives', request.params.id);
        return loadReadingSeries(context.db, hive.id, request.query);
      },
    );
  },
};
