declare module 'lokijs/src/incremental-indexeddb-adapter.js' {
  export default class IncrementalIndexedDBAdapter {
    constructor(options: { lazyCollections: string[] });
    /** `result` is the database, null when none is stored, an Error, or IndexedDB's error event. */
    loadDatabase(databaseName: string, callback: (result: object | null) => void): void;
    saveDatabase(databaseName: string, getLokiCopy: () => object, callback: (error?: object) => void): void;
    deleteDatabase(databaseName: string, callback: (result: { success: boolean } | Error) => void): void;
  }
}
