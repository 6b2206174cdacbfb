import Joi from 'joi';
import { sumBy } from '../../../domain/collections';
import { LANGUAGES } from '../../../domain/language';
import { createValues } from '../../../domain/records/row';
import { calendarDaySchema, timeZoneSchema } from '../../../domain/records/validation';
import {
  findPeriodIssues,
  getRegisterFileName,
  REGISTER_PATHS,
  type RegisterName,
  type RegisterRequest,
} from '../../../domain/registers/register-request';
import { HOUR_MS } from '../../../domain/time';
import { WEIGHT_UNITS } from '../../../domain/units';
import type { ServerContext, ServerFeature } from '../../context';
import { consumeQuota } from '../../db/rate-counters';
import { HttpError } from '../../http/http-error';
import { registerSignedDownload } from '../../http/signed-download';
import { PDF_MIME_TYPE } from '../../pdf/create-pdf';
import type { PdfTable } from '../../pdf/table-layout';
import { loadHoneyHouseTables } from './honey-house-tables';
import { loadLivestockTables } from './livestock-tables';
import { createRegisterFormatter } from './register-formatter';
import { createRegisterPdf, type Register } from './register-pdf';
import { RegisterRecords } from './register-records';

const MAX_REGISTER_LINES = 30_000;
const CHARACTERS_PER_LINE = 150;
/** A download takes two requests: one issues the URL, and one opens it. */
const MAX_REQUESTS_PER_HOUR = 120;

const TABLE_LOADERS = { honeyHouse: loadHoneyHouseTables, livestock: loadLivestockTables };

const requestSchema = Joi.object<RegisterRequest>({
  from: calendarDaySchema.required(),
  to: calendarDaySchema.required(),
  language: Joi.valid(...LANGUAGES).required(),
  timeZone: timeZoneSchema.required(),
});

function estimateLineCount(tables: PdfTable[]): number {
  const paragraphs = tables
    .flatMap((table) => table.rows)
    .flatMap(({ cells, details = [] }) => [cells.join(' '), ...details])
    .flatMap((text) => text.split(/[\r\n]+/));
  return sumBy(paragraphs, (paragraph) => Math.ceil(paragraph.length / CHARACTERS_PER_LINE));
}

/** @throws HttpError 400, 413 or 429 */
async function loadRegister(
  context: ServerContext,
  userId: string,
  registerName: RegisterName,
  request: RegisterRequest,
): Promise<Register> {
  if (findPeriodIssues(request).length > 0) {
    throw new HttpError(400, 'invalidRequest', `"to" (${request.to}) is before "from" (${request.from}).`);
  }
  await consumeQuota(context, {
    name: 'register requests',
    subject: userId,
    max: MAX_REQUESTS_PER_HOUR,
    windowMs: HOUR_MS,
  });
  const user = await context.db.selectFrom('users').select('display_name').where('id', '=', userId).executeTakeFirst();
  if (!user) throw new HttpError(404, 'notFound', 'The account no longer exists.');

  const records = new RegisterRecords(context.db, userId, request);
  const [storedProfile] = await records.listRecords('profiles');
  const profile = createValues('profiles', storedProfile);
  const apiaries = await records.listWithDeleted('apiaries');
  const hives = await records.listWithDeleted('hives');
  const formatter = createRegisterFormatter(request, { weightUnit: WEIGHT_UNITS[profile.weightUnit], apiaries, hives });
  const tables = await TABLE_LOADERS[registerName](records, formatter, hives);
  if (estimateLineCount(tables) > MAX_REGISTER_LINES) {
    throw new HttpError(413, 'registerTooLarge', `The period needs more than ${MAX_REGISTER_LINES} printed lines.`);
  }
  const keeper = { ...profile, displayName: profile.displayName || user.display_name };
  return { title: formatter.text.titles[registerName], period: request, keeper, tables, formatter };
}

export const registersFeature: ServerFeature = {
  registerRoutes(routers, context) {
    for (const registerName of Object.keys(REGISTER_PATHS) as RegisterName[]) {
      registerSignedDownload(routers, context, {
        path: REGISTER_PATHS[registerName],
        bodySchema: requestSchema,
        loadSource: (userId, request) => loadRegister(context, userId, registerName, request),
        createFile: async (register, request) => ({
          fileName: getRegisterFileName(registerName, request),
          mimeType: PDF_MIME_TYPE,
          content: await createRegisterPdf(register),
        }),
      });
    }
  },
};
