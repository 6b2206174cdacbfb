import Joi from 'joi';
import {
  type AccountTransfer,
  ARCHIVE_VERSION,
  type ArchiveCollection,
  type ArchiveManifest,
  getPageEntryName,
  getPhotoEntryName,
  MANIFEST_ENTRY_NAME,
  RESTORED_TABLES,
  translateFields,
} from '../../../domain/archive/format';
import { groupByKey, splitIntoChunks } from '../../../domain/collections';
import { translateId } from '../../../domain/id';
import { ImportRefusal } from '../../../domain/imports/limits';
import {
  type DailySummary,
  type ImportBatch,
  READING_BATCH_SIZE,
  RECORD_BATCH_SIZE,
} from '../../../domain/imports/plan-types';
import type { ImportPreview } from '../../../domain/imports/protocol';
import { MEBIBYTE } from '../../../domain/limits';
import { calendarDaySchema, idSchema, instantSchema } from '../../../domain/records/validation';
import { MAX_READING_WEIGHT_KG, type Reading } from '../../../domain/sensors/reading';
import { parseJsonEntry } from './open-file';
import type { ZipArchive } from './zip-archive';

const MAX_PAGE_BYTES = 32 * MEBIBYTE;
const MAX_ARCHIVE_JSON_BYTES = 2048 * MEBIBYTE;

const manifestSchema = Joi.object<ArchiveManifest>({
  version: Joi.number().integer().required(),
  accountId: idSchema.required(),
  counts: Joi.object().pattern(Joi.string(), Joi.number().integer().min(0)).required(),
  from: calendarDaySchema.allow(null).default(null),
  to: calendarDaySchema.allow(null).default(null),
}).unknown();

const measurementSchema = Joi.number()
  .unsafe()
  .min(-MAX_READING_WEIGHT_KG)
  .max(MAX_READING_WEIGHT_KG)
  .allow(null)
  .default(null);
const measurementKeys = {
  hiveId: idSchema.required(),
  at: instantSchema.required(),
  weightKg: measurementSchema,
  tempInC: measurementSchema,
  tempOutC: measurementSchema,
};
const readingSchema = Joi.object<Reading & { hiveId: string }>({
  ...measurementKeys,
  battery: measurementSchema,
  batteryVolts: measurementSchema,
});
const summarySchema = Joi.object<DailySummary & { hiveId: string }>({
  ...measurementKeys,
  readingCount: Joi.number().integer().min(1).max(100_000_000).required(),
});
/** The fields are validated when the record is written, so that one bad record does not refuse the archive. */
const recordSchema = Joi.object<{ id: string }>({ id: idSchema.required() }).unknown();

async function readJsonEntry<Value>(zip: ZipArchive, entryName: string, schema: Joi.AnySchema<Value>): Promise<Value> {
  const bytes = await zip.readEntry(entryName, MAX_PAGE_BYTES);
  const result = schema.validate(parseJsonEntry(entryName, bytes.toString()));
  if (result.error) throw new ImportRefusal('damagedFile', `${entryName}: ${result.error.message}`);
  return result.value;
}

async function* iteratePages<Item>(zip: ZipArchive, collection: ArchiveCollection, itemSchema: Joi.ObjectSchema<Item>) {
  const pageSchema = Joi.array<Item[]>().max(READING_BATCH_SIZE).items(itemSchema) as Joi.AnySchema<Item[]>;
  for (let pageNumber = 1; zip.hasEntry(getPageEntryName(collection, pageNumber)); pageNumber += 1) {
    const entryName = getPageEntryName(collection, pageNumber);
    yield { entryName, items: await readJsonEntry(zip, entryName, pageSchema) };
  }
}

async function* iterateBatches(zip: ZipArchive, transfer: AccountTransfer): AsyncIterable<ImportBatch> {
  const toTargetId = (id: string) => translateId(id, transfer.sourceAccountId, transfer.targetAccountId);
  for (const table of RESTORED_TABLES) {
    for await (const { entryName, items } of iteratePages(zip, table, recordSchema)) {
      const locateItem = (index: number) => ({ sheet: entryName, row: index + 1 });
      const pageRecords = items.map((item, index) => ({
        table,
        id: toTargetId(item.id),
        fields: translateFields(table, item, transfer),
        location: locateItem(index),
      }));
      for (const records of splitIntoChunks(pageRecords, RECORD_BATCH_SIZE))
        yield { type: 'records', records, mergesVisits: false };
      if (table !== 'photos') continue;
      for (const [index, { id }] of items.entries())
        yield { type: 'photo', photoId: toTargetId(id), entryName: getPhotoEntryName(id), location: locateItem(index) };
    }
  }
  for await (const { items } of iteratePages(zip, 'daily_summaries', summarySchema)) {
    for (const [hiveId, summaries] of groupByKey(items, (item) => item.hiveId))
      yield { type: 'summaries', hiveId: toTargetId(hiveId), summaries };
  }
  for await (const { items } of iteratePages(zip, 'readings', readingSchema)) {
    for (const [hiveId, readings] of groupByKey(items, (item) => item.hiveId))
      yield { type: 'readings', hiveId: toTargetId(hiveId), readings };
  }
}

/** Plans the import of a Hivelog export, which is read one page at a time. @throws ImportRefusal */
export async function planArchive(zip: ZipArchive, userId: string) {
  const { version, accountId, counts, from, to } = await readJsonEntry(zip, MANIFEST_ENTRY_NAME, manifestSchema);
  if (version > ARCHIVE_VERSION)
    throw new ImportRefusal(
      'newerArchive',
      `The archive has version ${version}; this server reads up to ${ARCHIVE_VERSION}.`,
    );
  zip.checkUnpackedSize(zip.listEntryNames(/\.json$/), MAX_ARCHIVE_JSON_BYTES);

  const restoredNames = [...RESTORED_TABLES, 'readings' as const].filter((name) => counts[name] && name !== 'profiles');
  const preview: ImportPreview = {
    source: 'hivelog',
    table: null,
    counts: Object.fromEntries(restoredNames.map((name) => [name, counts[name]])),
    hiveCount: counts.hives ?? 0,
    newHiveCount: 0,
    newHiveNames: [],
    summarizedCount: 0,
    from,
    to,
    samples: [],
    questions: [],
    problemCount: 0,
    problems: [],
  };
  async function* iterateBatchBodies(): AsyncIterable<string> {
    for await (const batch of iterateBatches(zip, { sourceAccountId: accountId, targetAccountId: userId }))
      yield JSON.stringify(batch);
  }
  return { preview, batchBodies: iterateBatchBodies() };
}
