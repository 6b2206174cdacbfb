import path from 'node:path';
import { promisifyRequest } from 'idb-keyval';

async function dumpIndexedDb(_directory, databaseName) {
  const database = await promisifyRequest(indexedDB.open(databaseName));
  const [storeName] = database.objectStoreNames;
  const store = database.transaction(storeName).objectStore(storeName);
  const entries = await promisifyRequest(store.getAll());
  database.close();
  return JSON.stringify({ version: database.version, storeName, keyPath: store.keyPath, entries });
}

async function restoreIndexedDb(_directory, databaseName, dump) {
  const { version, storeName, keyPath, entries } = JSON.parse(dump);
  const request = indexedDB.open(databaseName, version);
  request.onupgradeneeded = () => {
    const store = request.result.createObjectStore(storeName, { keyPath });
    for (const entry of entries) store.put(entry);
  };
  (await promisifyRequest(request)).close();
}

async function openSqliteFile(directory, databaseName) {
  const { default: SqliteDatabase } = await import('better-sqlite3');
  return new SqliteDatabase(path.join(directory, `${databaseName}.db`));
}

async function dumpSqliteFile(directory, databaseName) {
  const database = await openSqliteFile(directory, databaseName);
  const selectValues = (query) => database.prepare(query).pluck().all();
  const insertions = selectValues(`select name from sqlite_schema where type = 'table'`).flatMap((table) => {
    const literals = database.pragma(`table_info(${table})`).map(({ name }) => `quote("${name}")`);
    return selectValues(
      `select 'insert into ${table} values (' || ${literals.join(` || ',' || `)} || ')' from ${table}`,
    );
  });
  const statements = [
    ...selectValues('select sql from sqlite_schema where sql is not null'),
    ...insertions,
    `pragma user_version = ${database.pragma('user_version', { simple: true })}`,
  ];
  database.close();
  return ['begin', ...statements, 'commit'].join(';\n');
}

async function restoreSqliteFile(directory, databaseName, dump) {
  (await openSqliteFile(directory, databaseName)).exec(dump).close();
}

/** By adapter: copies what it stores to and from text, without going through WatermelonDB. */
export const DEVICE_DUMPS = {
  loki: { fileName: 'loki.json', dumpDatabase: dumpIndexedDb, restoreDatabase: restoreIndexedDb },
  sqlite: { fileName: 'sqlite.sql', dumpDatabase: dumpSqliteFile, restoreDatabase: restoreSqliteFile },
};
