import Joi from 'joi';
import { ARCHIVE_MIME_TYPE, ARCHIVE_PATH, getArchiveFileName } from '../../../domain/archive/format';
import { LANGUAGES } from '../../../domain/language';
import { timeZoneSchema } from '../../../domain/records/validation';
import { toZonedCalendarDay } from '../../../domain/wall-clock';
import type { ServerFeature } from '../../context';
import { HttpError } from '../../http/http-error';
import { registerSignedDownload } from '../../http/signed-download';
import { isAccountDeleted } from '../accounts/deleted-accounts';
import { type ArchiveLocale, ArchiveWriter } from './archive-writer';
import { createZipStream } from './zip-stream';

const bodySchema = Joi.object<ArchiveLocale>({
  language: Joi.valid(...LANGUAGES).default('en'),
  timeZone: timeZoneSchema.default('UTC'),
});

export const exportsFeature: ServerFeature = {
  registerRoutes(routers, context) {
    registerSignedDownload(routers, context, {
      path: ARCHIVE_PATH,
      bodySchema,
      async loadSource(userId) {
        if (await isAccountDeleted(context.db, userId))
          throw new HttpError(404, 'notFound', `Account ${userId} has been deleted.`);
        return userId;
      },
      createFile: async (userId, locale) => ({
        fileName: getArchiveFileName(toZonedCalendarDay(Date.now(), locale.timeZone)),
        mimeType: ARCHIVE_MIME_TYPE,
        content: createZipStream(new ArchiveWriter(context, userId, locale).iterateEntries()),
      }),
    });
  },
};
