import type { Entry, EntryStore } from './entry-store';
import type { Loki, LokiCollection, LokiRow } from './loki-types';

// The entries are those of LokiJS's incremental adapter: `<table>.metadata`, and rows in `<table>.chunk.<index>`.

const ROWS_PER_CHUNK = 100;
const CHUNKS_PER_READ = 20;

/** Most of an account, and not needed by Home. Its rows are read on demand. */
export const DEFERRED_TABLE = 'visits';
const DEFERRED_KEYS = { lower: `${DEFERRED_TABLE}.chunk.`, upper: `${DEFERRED_TABLE}.chunk.\uffff` };

function parseChunks(chunks: Entry[]): LokiRow[] {
  return chunks.flatMap((chunk) => JSON.parse(chunk.value));
}

/** IndexedDB lists chunk 10 before chunk 2, and LokiJS finds a row by binary search. */
function sortByLokiId(rows: LokiRow[]): LokiRow[] {
  return rows.sort((left, right) => left.$loki - right.$loki);
}

function serializeChunk(collection: LokiCollection, chunkIndex: number): Entry {
  const rows = Array.from({ length: ROWS_PER_CHUNK }, (_, index) =>
    collection.get(chunkIndex * ROWS_PER_CHUNK + index),
  );
  return { key: `${collection.name}.chunk.${chunkIndex}`, value: JSON.stringify(rows.filter(Boolean)) };
}

function serializeChanges(collection: LokiCollection): Entry[] {
  const chunkIndexes = new Set(collection.dirtyIds.map((lokiId) => Math.floor(lokiId / ROWS_PER_CHUNK)));
  const metadata = { ...collection, data: [], dirtyIds: [], idIndex: null, constraints: null };
  return [
    { key: `${collection.name}.metadata`, value: JSON.stringify(metadata) },
    ...[...chunkIndexes].map((chunkIndex) => serializeChunk(collection, chunkIndex)),
  ];
}

/**
 * A LokiJS persistence adapter. LokiJS's own reads every table at each start, copies every table at each write, and
 * takes a failed read for an empty database, which WatermelonDB then resets.
 */
export class IndexedDbPersistence {
  /** Makes LokiJS track `dirtyIds`. */
  readonly mode = 'incremental';
  private deferredRows: LokiRow[] | undefined;
  private deferredLoad: Promise<void> | undefined;

  constructor(
    private readonly store: EntryStore,
    private readonly schemaVersion: number,
  ) {}

  loadDatabase(_databaseName: string, callback: (result: object | null | Error) => void): void {
    this.readDatabase().then(callback).catch(callback);
  }

  /** WatermelonDB calls this for a new database, and also for one whose schema version it cannot migrate. */
  deleteDatabase(databaseName: string, callback: (result: { success: boolean } | Error) => void): void {
    const isNew = this.store.header.collections.length === 0;
    callback(isNew ? { success: true } : new Error(`Database ${databaseName} has an unknown schema version.`));
  }

  /** Must resolve before LokiJS uses `DEFERRED_TABLE`. A call after a failure tries again. */
  loadDeferredTable(): Promise<void> {
    this.deferredLoad ??= this.readDeferredRows().catch((error: unknown) => {
      this.deferredLoad = undefined;
      throw error;
    });
    return this.deferredLoad;
  }

  /** Stores the chunks that have changed. After a failure, the next call stores them too. Calls must not overlap. */
  async storeChanges({ collections }: Loki): Promise<void> {
    const changes = collections
      .filter(({ dirty, dirtyIds }) => dirty || dirtyIds.length > 0)
      .map((collection) => ({ collection, dirtyCount: collection.dirtyIds.length }));
    if (changes.length === 0) return;
    await this.store.writeEntries(
      { collections: collections.map(({ name }) => ({ name })), schemaVersion: this.schemaVersion },
      changes.flatMap(({ collection }) => serializeChanges(collection)),
    );
    for (const { collection, dirtyCount } of changes) {
      collection.dirty = false;
      collection.dirtyIds.splice(0, dirtyCount);
    }
  }

  private async readDatabase(): Promise<object | null> {
    const { collections, schemaVersion } = this.store.header;
    if (collections.length === 0) return null;
    // A migration may change any table.
    if (schemaVersion !== this.schemaVersion) await this.loadDeferredTable();
    const ranges = [IDBKeyRange.upperBound(DEFERRED_KEYS.lower), IDBKeyRange.lowerBound(DEFERRED_KEYS.upper)];
    const entries = (await Promise.all(ranges.map((range) => this.store.readEntries(range)))).flat();
    return { collections: collections.map(({ name }) => this.buildCollection(name, entries)) };
  }

  /** LokiJS calls `getData` at the table's first use. */
  private buildCollection(name: string, entries: Entry[]): object {
    const metadata = entries.find(({ key }) => key === `${name}.metadata`);
    if (!metadata) throw new Error(`The stored table ${name} has no metadata.`);
    const chunks = entries.filter(({ key }) => key.startsWith(`${name}.chunk.`));
    const getData = () => {
      const rows = name === DEFERRED_TABLE ? this.deferredRows : parseChunks(chunks);
      if (!rows) throw new Error(`Table ${name} was used before loadDeferredTable resolved.`);
      return sortByLokiId(rows);
    };
    return { ...JSON.parse(metadata.value), getData };
  }

  /** Reads page by page, so that the screen responds in between. */
  private async readDeferredRows(): Promise<void> {
    const pages: LokiRow[][] = [];
    let lastKey: string | undefined = DEFERRED_KEYS.lower;
    while (lastKey) {
      const range = IDBKeyRange.bound(lastKey, DEFERRED_KEYS.upper, true);
      const chunks: Entry[] = await this.store.readEntries(range, CHUNKS_PER_READ);
      pages.push(parseChunks(chunks));
      lastKey = chunks[CHUNKS_PER_READ - 1]?.key;
    }
    this.deferredRows = pages.flat();
  }
}
