import IncrementalIndexedDBAdapter from 'lokijs/src/incremental-indexeddb-adapter.js';

/** By database name: identifies the instance that loaded it last. */
const currentInstanceIds = new Map<string, symbol>();

function convertToError(failure: object): Error {
  if (failure instanceof Error) return failure;
  return new Error(`IndexedDB failed: ${(failure as { target?: IDBRequest }).target?.error}`);
}

/** LokiJS's IndexedDB persistence, without the paths on which it loses data. */
export class IndexedDbPersistence extends IncrementalIndexedDBAdapter {
  private readonly instanceId = Symbol();
  private isEmpty = false;

  /** LokiJS would take an error event for an empty database, which WatermelonDB would then reset. */
  override loadDatabase(databaseName: string, callback: (result: object | null) => void): void {
    currentInstanceIds.set(databaseName, this.instanceId);
    super.loadDatabase(databaseName, (result) => {
      this.isEmpty = result === null;
      callback(result === null || 'collections' in result ? result : convertToError(result));
    });
  }

  override saveDatabase(databaseName: string, getLokiCopy: () => object, callback: (error?: object) => void): void {
    // A late sync on an earlier instance would replace the whole database with that instance's outdated copy.
    if (currentInstanceIds.get(databaseName) !== this.instanceId) {
      callback(new Error(`Database ${databaseName} has been opened again, so this instance may not write to it.`));
      return;
    }
    // An abort is reported once per request, and each report would append the dirty ids to themselves.
    let isReported = false;
    super.saveDatabase(databaseName, getLokiCopy, (failure) => {
      if (!isReported) callback(failure && convertToError(failure));
      isReported = true;
    });
  }

  /** WatermelonDB calls this for a new database, and also for one whose schema version it cannot migrate. */
  override deleteDatabase(databaseName: string, callback: (result: { success: boolean } | Error) => void): void {
    callback(this.isEmpty ? { success: true } : new Error(`Database ${databaseName} has an unknown schema version.`));
  }

  deleteStoredData(databaseName: string): Promise<void> {
    return new Promise((resolve) => super.deleteDatabase(databaseName, () => resolve()));
  }
}
