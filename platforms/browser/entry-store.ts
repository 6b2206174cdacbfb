import { promisifyRequest } from 'idb-keyval';

const STORE_NAME = 'LokiIncrementalData';
const HEADER_KEY = 'loki';

export interface Entry {
  key: string;
  /** JSON text. */
  value: string;
}

export interface Header {
  collections: { name: string }[];
  schemaVersion?: number;
  /** Counts the connections that have opened the database. Only the latest may write. */
  generation?: number;
}

async function awaitRequest<Result>(request: IDBRequest<Result> | IDBTransaction): Promise<Result> {
  try {
    return await promisifyRequest(request);
  } catch (cause) {
    throw new Error(`IndexedDB failed: ${cause ?? 'the transaction was aborted'}`, { cause });
  }
}

async function readHeader(store: IDBObjectStore): Promise<Header> {
  const entry = await awaitRequest<Entry | undefined>(store.get(HEADER_KEY));
  return entry ? JSON.parse(entry.value) : { collections: [] };
}

function commitEntries(store: IDBObjectStore, header: Header, entries: Entry[]): Promise<void> {
  try {
    for (const entry of [{ key: HEADER_KEY, value: JSON.stringify(header) }, ...entries]) store.put(entry);
  } catch (error) {
    // IndexedDB would otherwise commit the entries that precede the one whose `put` threw.
    store.transaction.abort();
    throw error;
  }
  store.transaction.commit();
  return awaitRequest(store.transaction);
}

/** The IndexedDB database of one account: a header, and text entries by key. */
export class EntryStore {
  private constructor(
    private readonly database: IDBDatabase,
    /** As of the opening, with this connection's `generation`. */
    readonly header: Header & { generation: number },
  ) {}

  static async openStore(databaseName: string): Promise<EntryStore> {
    const request = indexedDB.open(databaseName);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME, { keyPath: 'key' });
    const database = await awaitRequest(request);
    database.onversionchange = () => database.close();

    const store = database.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME);
    const storedHeader = await readHeader(store);
    const header = { ...storedHeader, generation: (storedHeader.generation ?? 0) + 1 };
    // Records must stay readable on a full disk. The next write stores the generation again.
    commitEntries(store, header, []).catch(console.warn);
    return new EntryStore(database, header);
  }

  readEntries(range: IDBKeyRange, maxCount?: number): Promise<Entry[]> {
    return awaitRequest(this.database.transaction(STORE_NAME).objectStore(STORE_NAME).getAll(range, maxCount));
  }

  /** Stores all or nothing, and resolves once the disk has it. */
  async writeEntries(header: Header, entries: Entry[]): Promise<void> {
    const { generation } = this.header;
    const store = this.database.transaction(STORE_NAME, 'readwrite', { durability: 'strict' }).objectStore(STORE_NAME);
    // A tab that lost the database to another one would overwrite that one's records with its outdated copy.
    if (((await readHeader(store)).generation ?? 0) > generation)
      throw new Error(`Database ${this.database.name} has been opened again, so this connection may not write to it.`);
    await commitEntries(store, { ...header, generation }, entries);
  }

  async deleteStore(): Promise<void> {
    await awaitRequest(indexedDB.deleteDatabase(this.database.name));
  }
}
