import Joi from 'joi';
import { getRowView } from '../../../domain/access/permissions';
import { getLabelFileName, LABEL_SHEET_PATH } from '../../../domain/hives/hive-label';
import { LANGUAGES, type Language } from '../../../domain/language';
import type { Apiary, Hive } from '../../../domain/records/registry';
import { decodeRow } from '../../../domain/records/row';
import { idSchema } from '../../../domain/records/validation';
import { sortByName } from '../../../domain/strings';
import type { ServerContext, ServerFeature } from '../../context';
import { HttpError } from '../../http/http-error';
import { registerSignedDownload } from '../../http/signed-download';
import { createPdf, PDF_MIME_TYPE } from '../../pdf/create-pdf';
import { getVisibleRecord, loadGrants } from '../sync/sharing-state';
import { drawLabelSheet, type LabelSheet } from './label-sheet';

type LabelRequest = ({ hiveId: string } | { apiaryId: string }) & {
  /** The origin at which the caller reaches the app. A server behind a proxy does not know it. */
  appOrigin: string;
  language: Language;
};

const labelRequestSchema = Joi.object<LabelRequest>({
  hiveId: idSchema,
  apiaryId: idSchema,
  appOrigin: Joi.string()
    .max(200)
    .pattern(/^https?:\/\/[^/?#@\s]+$/, 'HTTP origin')
    .required(),
  language: Joi.valid(...LANGUAGES).default('en'),
}).xor('hiveId', 'apiaryId');

async function listVisibleActiveHives({ db, pool }: ServerContext, userId: string, apiary: Apiary): Promise<Hive[]> {
  const [grants, records] = await Promise.all([
    loadGrants(pool, userId, String(apiary.ownerId)),
    db.selectFrom('records').select('body').where('type', '=', 'hives').where('apiary_id', '=', apiary.id).execute(),
  ]);
  return records
    .flatMap(({ body }) => getRowView(grants, 'hives', body) ?? [])
    .map((row) => decodeRow('hives', row))
    .filter((hive) => !hive.deleted && hive.status === 'active');
}

async function loadLabelSheet(
  context: ServerContext,
  userId: string,
  request: LabelRequest,
): Promise<LabelSheet & { title: string }> {
  const { pool } = context;
  if ('hiveId' in request) {
    const hive = await getVisibleRecord(pool, userId, 'hives', request.hiveId);
    if (hive.deleted) throw new HttpError(404, 'notFound', `The hive ${hive.id} is deleted.`);
    return { title: hive.name, apiary: await getVisibleRecord(pool, userId, 'apiaries', hive.apiaryId), hives: [hive] };
  }
  const apiary = await getVisibleRecord(pool, userId, 'apiaries', request.apiaryId);
  const hives = sortByName(await listVisibleActiveHives(context, userId, apiary));
  if (hives.length === 0) throw new HttpError(404, 'notFound', `The apiary ${apiary.id} has no active hive to label.`);
  return { title: apiary.name, apiary, hives };
}

export const labelsFeature: ServerFeature = {
  registerRoutes(routers, context) {
    registerSignedDownload(routers, context, {
      path: LABEL_SHEET_PATH,
      bodySchema: labelRequestSchema,
      loadSource: (userId, request) => loadLabelSheet(context, userId, request),
      createFile: async ({ title, ...sheet }, { appOrigin, language }) => ({
        fileName: getLabelFileName(title),
        mimeType: PDF_MIME_TYPE,
        content: await createPdf({ title, language }, (document) => drawLabelSheet(document, sheet, appOrigin)),
      }),
    });
  },
};
