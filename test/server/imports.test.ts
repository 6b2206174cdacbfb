import { readdir } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { MAX_SPREADSHEET_BYTES } from '../../src/domain/imports/limits';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import { sweepImportsJob } from '../../src/server/features/imports/import-jobs';
import { deleteAccount, findResidualData } from '../support/account-deletion';
import {
  IMPORT_REQUEST,
  importFile,
  listLiveRows,
  undoImport,
  uploadFile,
  waitUntilFinished,
} from '../support/imports';
import { shareWith } from '../support/sharing';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const { pool } = server.context;

const VISITS_CSV = 'Date,Apiary,Hive,Brood,Notes\n2024-05-21,Orchard,H1,4,calm\n2024-05-21,Orchard,H2,2,fed';
const listNames = async (user, table) => (await listLiveRows(user, table)).map(({ name }) => name).sort();
const listUploadPaths = async (user) =>
  (await readdir(server.dataDirectory, { recursive: true })).filter((path) => path.includes(`${user.id}/imports/`));

async function createImportedAccount() {
  const user = await server.signIn();
  return { user, result: await importFile(user, VISITS_CSV) };
}

test('an import adds to the hives that exist, and creates the others', async () => {
  const user = await server.signIn();
  const { hiveId } = await user.createApiary('Orchard', ['H1']);
  expect(await importFile(user, VISITS_CSV)).toMatchObject({ status: 'done', addedCount: 3, progress: 1 });
  expect(await listNames(user, 'hives')).toEqual(['H1', 'H2']);
  expect(await listLiveRows(user, 'visits')).toContainEqual(
    expect.objectContaining({ hiveId, brood: 4, notes: 'calm' }),
  );
});

test('a hive shared with the keeper is never matched', async () => {
  const [owner, member] = [await server.signIn(), await server.signIn()];
  await shareWith(owner, member, { apiaryId: (await owner.createApiary('Orchard', ['H1'])).apiaryId }, 'editor');
  expect(await importFile(member, VISITS_CSV)).toMatchObject({ addedCount: 5 });
  expect(await owner.pullRows('visits')).toEqual([]);
});

test('importing twice adds nothing', async () => {
  const { user } = await createImportedAccount();
  expect(await importFile(user, VISITS_CSV)).toMatchObject({ addedCount: 0, existingCount: 2 });
});

test('a second import keeps the edits made since the first', async () => {
  const { user } = await createImportedAccount();
  await user.saveRecord('visits', { notes: 'edited' }, (await user.pullRows('visits'))[0].id);
  const visitsBefore = await user.pullRows('visits');
  await importFile(user, VISITS_CSV);
  expect(await user.pullRows('visits')).toEqual(visitsBefore);
});

test('a file that spans several upload parts and batches is imported whole', async () => {
  const user = await server.signIn();
  const rows = Array.from({ length: 250 }, (_, index) => `${index},2024-05-21,H1,${'n'.repeat(18_000)}`);
  expect(await importFile(user, ['Id,Date,Hive,Notes', ...rows].join('\n'))).toMatchObject({
    addedCount: 252,
    problemCount: 0,
  });
});

test('a record that the server rejects is listed with its row', async () => {
  const user = await server.signIn();
  await user.saveRecord('hives', { status: 'dead', endedOn: '2024-01-01' }, (await user.createApiary()).hiveId);
  expect(await importFile(user, 'Date,Hive,Honey (kg)\n2023-07-21,H1,10\n2024-07-21,H1,12')).toMatchObject({
    addedCount: 1,
    problems: [{ row: 3, issue: { code: 'hiveEnded' } }],
  });
});

test('an import with an open question fails without writing', async () => {
  const user = await server.signIn();
  expect(await importFile(user, 'Date,Hive\n01/02/2024,H1')).toMatchObject({
    status: 'failed',
    failure: 'openQuestions',
  });
  expect(await user.pullRows('hives')).toEqual([]);
});

describe('a second file about the same visit', () => {
  async function importBothFiles() {
    const { user } = await createImportedAccount();
    const result = await importFile(user, 'Date,Hive,Reserves,Varroa\n2024-05-21,H1,5,12');
    return {
      user,
      result,
      findVisit: async () => (await listLiveRows(user, 'visits')).find(({ brood }) => brood === 4),
    };
  }

  test('completes it', async () => {
    const { findVisit } = await importBothFiles();
    expect(await findVisit()).toMatchObject({ reserves: 5, notes: 'calm\nVarroa: 12' });
  });

  test('is undone without deleting it', async () => {
    const { user, result, findVisit } = await importBothFiles();
    await undoImport(user, result);
    expect(await findVisit()).toMatchObject({ reserves: null, notes: 'calm' });
  });
});

describe('undo', () => {
  test('removes all that the import added', async () => {
    const { user, result } = await createImportedAccount();
    expect(await undoImport(user, result)).toMatchObject({ status: 'undone' });
    for (const table of ['visits', 'hives', 'apiaries']) expect(await listLiveRows(user, table)).toEqual([]);
  });

  test('keeps a hive that has been visited since, and its apiary', async () => {
    const { user, result } = await createImportedAccount();
    await user.saveRecord('visits', {
      hiveId: (await user.pullRows('hives')).find(({ name }) => name === 'H2').id,
      at: Date.now(),
    });
    await undoImport(user, result);
    expect([await listNames(user, 'apiaries'), await listNames(user, 'hives')]).toEqual([['Orchard'], ['H2']]);
  });

  test('lets the file be imported again', async () => {
    const { user, result } = await createImportedAccount();
    await undoImport(user, result);
    expect(await importFile(user, VISITS_CSV)).toMatchObject({ addedCount: 5 });
    expect(await listLiveRows(user, 'visits')).toHaveLength(2);
  });
});

describe('readings', () => {
  const today = Math.floor(Date.now() / DAY_MS) * DAY_MS;
  const formatRow = ([daysAgo, hour, weightKg]) =>
    `${new Date(today - daysAgo * DAY_MS + hour * HOUR_MS).toISOString()},H1,${weightKg}`;
  const csv = [
    'Date,Hive,Weight',
    ...[
      [400, 10, 30],
      [400, 11, 32],
      [2, 10, 40],
      [2, 11, 35],
    ].map(formatRow),
  ].join('\n');
  const listWeights = async (user, table) =>
    (await pool.query(`select weight_kg from ${table} where owner_id = $1 order by at`, [user.id])).rows.map(
      (row) => row.weight_kg,
    );
  const loadWeights = async (user) => ({
    recent: await listWeights(user, 'readings'),
    daily: await listWeights(user, 'daily_summaries'),
  });

  test('over a year old become daily summaries', async () => {
    const user = await server.signIn();
    await importFile(user, csv);
    expect(await loadWeights(user)).toEqual({ recent: [40, 35], daily: [31] });
  });

  test('are not added twice', async () => {
    const user = await server.signIn();
    await importFile(user, csv);
    expect(await importFile(user, csv)).toMatchObject({ addedCount: 0, existingCount: 4 });
  });

  test('are removed by undo, with their hive', async () => {
    const user = await server.signIn();
    await undoImport(user, await importFile(user, csv));
    expect({ ...(await loadWeights(user)), hives: await listNames(user, 'hives') }).toEqual({
      recent: [],
      daily: [],
      hives: [],
    });
  });
});

describe('an upload', () => {
  const backdateImports = (user) =>
    pool.query("update imports set updated_at = now() - interval '2 days' where user_id = $1", [user.id]);

  test('over the size limit is refused', async () => {
    const response = await (await server.signIn()).sendRequest(
      'POST',
      '/imports?fileName=log.csv',
      Buffer.alloc(MAX_SPREADSHEET_BYTES + 1),
    );
    expect(response).toMatchObject({ status: 413, body: { code: 'fileTooLarge' } });
  });

  test('that cannot be read is refused at its preview', async () => {
    const user = await server.signIn();
    const response = await user.sendRequest('POST', `${await uploadFile(user, '%PDF-1.7')}/preview`, IMPORT_REQUEST);
    expect(response).toMatchObject({ status: 422, body: { code: 'unsupportedFile' } });
  });

  test('is deleted once it is imported', async () =>
    expect(await listUploadPaths((await createImportedAccount()).user)).toEqual([]));

  test('is deleted a day after it was abandoned', async () => {
    const user = await server.signIn();
    await uploadFile(user, VISITS_CSV);
    expect(await listUploadPaths(user)).not.toEqual([]);
    await backdateImports(user);
    await sweepImportsJob.run(server.context);
    expect(await listUploadPaths(user)).toEqual([]);
  });

  test('is deleted with its account, as is the import history', async () => {
    const { user, result } = await createImportedAccount();
    await uploadFile(user, VISITS_CSV);
    await deleteAccount(server, user);
    await expect.poll(() => findResidualData(server, [user.id, result.id])).toEqual([]);
  });
});

test('an import whose job was lost is resumed', async () => {
  const user = await server.signIn();
  const importPath = await uploadFile(user, VISITS_CSV);
  await pool.query(
    "update imports set status = 'planning', request = $2, updated_at = now() - interval '1 hour' where user_id = $1",
    [user.id, IMPORT_REQUEST],
  );
  await sweepImportsJob.run(server.context);
  expect(await waitUntilFinished(user, importPath)).toMatchObject({ status: 'done', addedCount: 5 });
});
