import Joi from 'joi';
import { ImportRefusal } from '../../../domain/imports/limits';
import type { ImportDetail, ImportPreview, ImportSummary } from '../../../domain/imports/protocol';
import { idSchema } from '../../../domain/records/validation';
import { MINUTE_MS } from '../../../domain/time';
import type { ServerContext, ServerFeature } from '../../context';
import type { Database } from '../../db/connection';
import { consumeQuota } from '../../db/rate-counters';
import { HttpError } from '../../http/http-error';
import type { Router } from '../../http/router';
import { advanceImportJob, deleteImport, enqueueImport, sweepImportsJob } from './import-jobs';
import { type ImportRow, selectImport, toImportSummary, updateImport } from './import-rows';
import { planUpload } from './plan-upload';
import { importRequestSchema } from './request-schema';
import { registerUploadRoute } from './upload-route';

const MAX_LISTED_IMPORTS = 50;

const params = Joi.object<{ id: string }>({ id: idSchema.required() });

/** @throws HttpError 404 */
async function getOwnImport(
  db: Database,
  request: { caller: { userId: string }; params: { id: string } },
): Promise<ImportRow> {
  const importRow = await selectImport(db, request.params.id)
    .where('user_id', '=', request.caller.userId)
    .executeTakeFirst();
  if (!importRow) throw new HttpError(404, 'importExpired', `Import ${request.params.id} does not exist.`);
  return importRow;
}

function createStatusError({ id, status }: ImportRow): HttpError {
  return new HttpError(409, 'importExpired', `This request does not apply to import ${id}, whose status is ${status}.`);
}

async function startUndo(db: Database, importRow: ImportRow): Promise<void> {
  // The update waits for a batch in progress, so that the count below includes its effects.
  if (!(await updateImport(db, importRow.id, ['importing', 'done', 'failed'], { status: 'undoing' }))) return;
  const { count } = await db
    .selectFrom('import_effects')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('import_id', '=', importRow.id)
    .executeTakeFirstOrThrow();
  await updateImport(db, importRow.id, ['undoing'], { step_count: count, completed_step_count: 0 });
  await enqueueImport(db, importRow);
}

function registerImportRoutes(router: Router, context: ServerContext): void {
  const { db, settings } = context;
  const planSchema = { params, body: importRequestSchema };
  router.setErrorHandler((error) => {
    if (!(error instanceof ImportRefusal)) throw error;
    throw new HttpError(error.code.endsWith('TooLarge') ? 413 : 422, error.code, error.message);
  });
  router.register(async (uploadRouter: Router) => registerUploadRoute(uploadRouter, context));

  router.get('/imports', async ({ caller }): Promise<ImportSummary[]> => {
    const rows = await db
      .selectFrom('imports')
      .selectAll()
      .where('user_id', '=', caller.userId)
      .where('status', '<>', 'draft')
      .orderBy('created_at', 'desc')
      .limit(MAX_LISTED_IMPORTS)
      .execute();
    return rows.map(toImportSummary);
  });

  router.get('/imports/:id', { schema: { params } }, async (request): Promise<ImportDetail> => {
    const importRow = await getOwnImport(db, request);
    return { ...toImportSummary(importRow), problems: JSON.parse(importRow.problems) };
  });

  router.post('/imports/:id/preview', { schema: planSchema }, async (request): Promise<ImportPreview> => {
    const importRow = await getOwnImport(db, request);
    if (importRow.status !== 'draft') throw createStatusError(importRow);
    const max = settings.rateLimits.importPreviewsPerMinutePerAccount;
    await consumeQuota(context, {
      name: 'import previews per account',
      subject: importRow.user_id,
      max,
      windowMs: MINUTE_MS,
    });
    return (await planUpload(context, importRow, { request: request.body, includesBatches: false })).preview;
  });

  // These two can be repeated, so that a client may retry after a lost response.
  router.post('/imports/:id/start', { schema: planSchema }, async (request) => {
    const importRow = await getOwnImport(db, request);
    await db.transaction().execute(async (transaction) => {
      const changes = { status: 'planning', request: JSON.stringify(request.body) } as const;
      if (await updateImport(transaction, importRow.id, ['draft'], changes))
        await enqueueImport(transaction, importRow);
    });
    return {};
  });

  router.post('/imports/:id/undo', { schema: { params } }, async (request) => {
    const importRow = await getOwnImport(db, request);
    if (importRow.status === 'draft' || importRow.status === 'planning') throw createStatusError(importRow);
    await db.transaction().execute((transaction) => startUndo(transaction, importRow));
    return {};
  });
}

export const importsFeature: ServerFeature = {
  jobs: [advanceImportJob, sweepImportsJob],
  registerRoutes({ userRouter }, context) {
    userRouter.register(async (importRouter: Router) => registerImportRoutes(importRouter, context));
  },
  async deleteAccountData(context, userId) {
    const importKeys = await context.db
      .selectFrom('imports')
      .select(['id', 'user_id'])
      .where('user_id', '=', userId)
      .execute();
    for (const importKey of importKeys) await deleteImport(context, importKey);
  },
};
