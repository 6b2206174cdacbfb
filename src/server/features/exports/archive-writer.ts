import { type CsvContext, listCsvColumns } from '../../../domain/archive/csv-columns';
import {
  ARCHIVE_VERSION,
  type ArchiveCollection,
  type ArchiveManifest,
  getPageEntryName,
  getPhotoEntryName,
  MANIFEST_ENTRY_NAME,
} from '../../../domain/archive/format';
import { BYTE_ORDER_MARK, formatCsvRow } from '../../../domain/csv';
import { BASE_FIELDS } from '../../../domain/records/common-fields';
import type { Fields } from '../../../domain/records/declaration';
import { getDeclaration, TABLE_NAMES, type TableName } from '../../../domain/records/registry';
import { decodeRow, listParentKeys, type Row } from '../../../domain/records/row';
import { describeTable } from '../../../domain/search/searchable-tables';
import { formatWallClock } from '../../../domain/wall-clock';
import type { ServerContext } from '../../context';
import { isAccountDeleted } from '../accounts/deleted-accounts';
import {
  iterateMeasurementPages,
  iterateRowPages,
  listExportedIds,
  listOwnedRecords,
  type MeasurementTable,
} from './owned-records';
import type { ZipEntry } from './zip-stream';

type Item = Record<string, unknown>;
export type ArchiveLocale = Omit<CsvContext, 'names'>;

const NUMBER_FIELD = { kind: 'decimal', min: Number.NEGATIVE_INFINITY, max: Number.POSITIVE_INFINITY } as const;
const SHARED_MEASUREMENT_FIELDS: Fields = {
  hiveId: { kind: 'id' },
  at: { kind: 'instant' },
  weightKg: NUMBER_FIELD,
  tempInC: NUMBER_FIELD,
  tempOutC: NUMBER_FIELD,
};
const MEASUREMENT_FIELDS: Record<MeasurementTable, Fields> = {
  readings: { ...SHARED_MEASUREMENT_FIELDS, battery: NUMBER_FIELD, batteryVolts: NUMBER_FIELD },
  daily_summaries: { ...SHARED_MEASUREMENT_FIELDS, readingCount: NUMBER_FIELD },
};

function listCsvFields(table: TableName): Fields {
  const ownFields = Object.entries(getDeclaration(table).fields).filter(([, field]) => !field.serverOwned);
  return { ...Object.fromEntries(ownFields), authorName: BASE_FIELDS.authorName, id: { kind: 'id' } };
}

/** Lists the entries of one account's export. Tables and fields come from the declarations. */
export class ArchiveWriter {
  private readonly manifest: ArchiveManifest;
  private readonly names = new Map<string, string>();
  /** Of the hives that are not deleted. */
  private readonly apiaryIdsByHive = new Map<unknown, string>();
  private readonly referencedIds = new Map(TABLE_NAMES.map((table) => [table, new Set<string>()]));
  private readonly photoPaths = new Map<string, string>();

  constructor(
    private readonly context: ServerContext,
    private readonly userId: string,
    private readonly locale: ArchiveLocale,
  ) {
    this.manifest = {
      version: ARCHIVE_VERSION,
      accountId: userId,
      exportedAt: Date.now(),
      counts: {},
      from: null,
      to: null,
    };
  }

  async *iterateEntries(): AsyncIterable<ZipEntry> {
    const { db, services } = this.context;
    await this.loadNames();
    // Children first, so that each parent is exported even if it was deleted, or created during the export.
    for (const table of TABLE_NAMES.toReversed()) yield* this.iterateTableEntries(table);
    for (const table of ['readings', 'daily_summaries'] as const) {
      const iteratePages = () => iterateMeasurementPages(db, table, [...this.apiaryIdsByHive.keys()].map(String));
      const itemCount = yield* this.iterateCollectionEntries(table, MEASUREMENT_FIELDS[table], iteratePages);
      this.manifest.counts.readings = (this.manifest.counts.readings ?? 0) + itemCount;
    }
    for (const [photoId, storagePath] of this.photoPaths) {
      const content = await services.files.readFile(storagePath);
      if (content) yield { name: getPhotoEntryName(photoId), content, isCompressible: false };
    }
    // A failed download is better than a valid ZIP that lacks records.
    if (await isAccountDeleted(db, this.userId))
      throw new Error(`Account ${this.userId} was deleted during its export.`);
    yield { name: MANIFEST_ENTRY_NAME, content: JSON.stringify(this.manifest, null, 2), isCompressible: true };
  }

  private async loadNames(): Promise<void> {
    const { db } = this.context;
    for (const table of ['apiaries', 'honey_flows'] as const)
      for (const { id, name } of await listOwnedRecords(db, this.userId, table)) this.names.set(id, name);
    for (const { id, name, apiaryId, deleted } of await listOwnedRecords(db, this.userId, 'hives')) {
      this.names.set(id, name);
      if (!deleted) this.apiaryIdsByHive.set(id, apiaryId);
    }
  }

  private async *iterateTableEntries(table: TableName): AsyncIterable<ZipEntry> {
    const ids = await listExportedIds(this.context.db, this.userId, table, [...(this.referencedIds.get(table) ?? [])]);
    const iteratePages = () => this.iterateRecordPages(table, ids);
    this.manifest.counts[table] = yield* this.iterateCollectionEntries(table, listCsvFields(table), iteratePages);
  }

  private async *iterateRecordPages(table: TableName, ids: string[]): AsyncIterable<Item[]> {
    for await (const rows of iterateRowPages(this.context.pool, table, ids)) {
      this.indexRows(table, rows);
      yield rows.map((row) => decodeRow(table, row));
    }
  }

  /** Notes the parents, photo files and dates of `rows`. It is idempotent, because each page is read twice. */
  private indexRows(table: TableName, rows: Row[]): void {
    const { manifest } = this;
    const { dateField = '' } = describeTable(table);
    for (const row of rows) {
      for (const parent of listParentKeys(table, row)) this.referencedIds.get(parent.table)?.add(parent.id);
      if (table === 'photos') this.photoPaths.set(row.id, String(row.storagePath));
      const date = row[dateField];
      if (!date) continue;
      const day = (typeof date === 'number' ? formatWallClock(date, this.locale.timeZone) : String(date)).slice(0, 10);
      if (!manifest.from || day < manifest.from) manifest.from = day;
      if (!manifest.to || day > manifest.to) manifest.to = day;
    }
  }

  private isVisible({ deleted, hiveId }: Item): boolean {
    return !deleted && (!hiveId || this.apiaryIdsByHive.has(hiveId));
  }

  /** Yields JSON pages, then one CSV file. Returns the number of items that the keeper can see. */
  private async *iterateCollectionEntries(
    collection: ArchiveCollection,
    fields: Fields,
    iteratePages: () => AsyncIterable<Item[]>,
  ): AsyncGenerator<ZipEntry, number> {
    let pageNumber = 0;
    let visibleCount = 0;
    for await (const items of iteratePages()) {
      pageNumber += 1;
      visibleCount += items.filter((item) => this.isVisible(item)).length;
      const content = `[\n${items.map((item) => JSON.stringify(item)).join(',\n')}\n]\n`;
      yield { name: getPageEntryName(collection, pageNumber), content, isCompressible: true };
    }
    if (visibleCount > 0)
      yield {
        name: `csv/${collection}.csv`,
        content: this.iterateCsvText(fields, iteratePages()),
        isCompressible: true,
      };
    return visibleCount;
  }

  private async *iterateCsvText(fields: Fields, pages: AsyncIterable<Item[]>): AsyncIterable<string> {
    const { language } = this.locale;
    // A hive's name is unique only within its apiary.
    const allFields: Fields = fields.hiveId ? { apiaryId: { kind: 'id' }, ...fields } : fields;
    const columns = listCsvColumns(allFields, { ...this.locale, names: this.names });
    const formatItem = (item: Item) => {
      const values = { ...item, apiaryId: item.apiaryId ?? this.apiaryIdsByHive.get(item.hiveId) };
      return formatCsvRow(
        columns.map(({ getCell }) => getCell(values)),
        language,
      );
    };
    yield BYTE_ORDER_MARK +
      formatCsvRow(
        columns.map(({ title }) => title),
        language,
      );
    for await (const items of pages)
      yield items
        .filter((item) => this.isVisible(item))
        .map(formatItem)
        .join('');
  }
}
