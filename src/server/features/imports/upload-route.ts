import Joi from 'joi';
import { getMaxUploadBytes } from '../../../domain/imports/limits';
import { storableTextSchema } from '../../../domain/records/validation';
import { HOUR_MS } from '../../../domain/time';
import type { ServerContext } from '../../context';
import { createId } from '../../create-id';
import { consumeQuota } from '../../db/rate-counters';
import { HttpError } from '../../http/http-error';
import type { Router } from '../../http/router';
import { isAccountDeleted } from '../accounts/deleted-accounts';
import { getUserDirectory } from '../media/photo-files';
import { deleteImport } from './import-jobs';
import { updateImport } from './import-rows';
import { checkFileSize } from './open-file';
import { storeUpload } from './upload-storage';

const uploadQuery = Joi.object<{ fileName: string }>({ fileName: storableTextSchema.trim().max(255).required() });

/** An account has one draft at a time, which bounds the storage that it can occupy. */
async function createDraft(context: ServerContext, userId: string, fileName: string) {
  const { db, settings } = context;
  const max = settings.rateLimits.importUploadsPerHourPerAccount;
  await consumeQuota(context, { name: 'import uploads per account', subject: userId, max, windowMs: HOUR_MS });
  const drafts = await db
    .selectFrom('imports')
    .select(['id', 'user_id'])
    .where('user_id', '=', userId)
    .where('status', '=', 'draft')
    .execute();
  for (const draft of drafts) await deleteImport(context, draft);
  return db
    .insertInto('imports')
    .values({ id: createId(), user_id: userId, file_name: fileName, created_at: new Date() })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** @param router a scope of its own, because the body is streamed and must not be parsed */
export function registerUploadRoute(router: Router, context: ServerContext): void {
  const { db, services } = context;
  router.removeAllContentTypeParsers();
  router.addContentTypeParser('*', (_request, _payload, done) => done(null));

  router.post('/imports', { schema: { querystring: uploadQuery } }, async ({ caller, headers, query, raw }) => {
    checkFileSize(Number(headers['content-length'] ?? 0), getMaxUploadBytes(query.fileName));
    const draft = await createDraft(context, caller.userId, query.fileName);
    try {
      // Destroying the request would close the socket before a refusal is sent.
      const byteCount = await storeUpload(services.files, draft, raw.iterator({ destroyOnReturn: false }));
      if (await updateImport(db, draft.id, ['draft'], { byte_count: byteCount })) return { id: draft.id };
      if (await isAccountDeleted(db, caller.userId)) await services.files.deletePath(getUserDirectory(caller.userId));
      throw new HttpError(404, 'importExpired', `Import ${draft.id} was deleted during its upload.`);
    } catch (error) {
      raw.resume();
      await deleteImport(context, draft);
      throw raw.readableAborted ? new HttpError(400, 'invalidRequest', 'The upload was interrupted.') : error;
    }
  });
}
