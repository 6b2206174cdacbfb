import { describe, expect, test } from 'vitest';
import { createDemoAccount } from '../../dev/demo/demo-account';
import { DEMO_EMAIL } from '../../dev/demo/demo-plan';
import { RESTORED_TABLES } from '../../src/domain/archive/format';
import { translateId } from '../../src/domain/id';
import { listFields } from '../../src/domain/records/registry';
import { decodeRow } from '../../src/domain/records/row';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import { downloadFile } from '../support/downloads';
import { createZip, importFile, listLiveRows, readZip, undoImport } from '../support/imports';
import { createJpeg } from '../support/jpeg';
import { shareWith } from '../support/sharing';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const { pool } = server.context;

const exportArchive = async (user, language = 'en') =>
  (await downloadFile(user, '/export.zip', { language, timeZone: 'Europe/Paris' })).content;

async function copyAccount(source) {
  const target = await server.signIn();
  return { target, result: await importFile(target, await exportArchive(source)) };
}

async function createAccountWithPhoto() {
  const user = await server.signIn();
  const { hiveId } = await user.createApiary();
  const visitId = await user.saveRecord('visits', {
    hiveId,
    at: Date.parse('2024-05-21T08:00Z'),
    swarming: 'queenCells',
    notes: '=1+1',
  });
  const photoId = await user.saveRecord('photos', { visitId });
  const jpeg = await createJpeg(32, 32);
  await user.sendRequest('PUT', `/media/${photoId}`, jpeg);
  return { user, hiveId, visitId, jpeg };
}

describe('the demo account, exported and imported into an empty account,', async () => {
  await createDemoAccount(server.context);
  const source = await server.signIn(DEMO_EMAIL);
  await importFile(source, 'Date,Hive,Weight\n2020-05-21 10:00,Old scale,30');
  const { target, result } = await copyAccount(source);

  /** Lists the fields that a user writes, with ids as they would be in the source account. Members are not copied. */
  async function listComparableRecords(user, table) {
    const toSourceId = (id) => id && translateId(id, user.id, source.id);
    const convertValue = (value, kind) => {
      if (kind === 'idList') return value.map(toSourceId);
      return kind === 'id' ? toSourceId(value) : value;
    };
    const fields = [
      ['id', { kind: 'id' }],
      ...listFields(table).filter(([name, field]) => !field.serverOwned && name !== 'assigneeId'),
    ];
    const { rows } = await pool.query('select body from records where owner_id = $1 and type = $2', [user.id, table]);
    return rows
      .map(({ body }) => decodeRow(table, body))
      .filter((record) => !record.deleted)
      .map((record) => Object.fromEntries(fields.map(([name, { kind }]) => [name, convertValue(record[name], kind)])))
      .sort((left, right) => (left.id < right.id ? -1 : 1));
  }

  test('loses no row', () => expect(result).toMatchObject({ status: 'done', problems: [] }));

  test.each(RESTORED_TABLES)('has the same %s', async (table) =>
    expect(await listComparableRecords(target, table)).toEqual(await listComparableRecords(source, table)),
  );

  test.each(['readings', 'daily_summaries'])('has the same %s', async (table) => {
    const query = `select at, weight_kg, temp_in_c, temp_out_c from ${table} where owner_id = $1 order by 1, 2, 3, 4`;
    const { rows: sourceRows } = await pool.query(query, [source.id]);
    expect(sourceRows).not.toEqual([]);
    expect((await pool.query(query, [target.id])).rows).toEqual(sourceRows);
  });
});

test('a photo arrives byte for byte', async () => {
  const { user, jpeg } = await createAccountWithPhoto();
  const { target } = await copyAccount(user);
  const [photo] = await target.pullRows('photos');
  const response = await fetch(server.url + (await target.sendRequest('GET', `/media/${photo.id}`)).body.url);
  expect(Buffer.from(await response.arrayBuffer())).toEqual(jpeg);
});

test('a copy that returns to its first account adds nothing', async () => {
  const { user } = await createAccountWithPhoto();
  const { target } = await copyAccount(user);
  expect(await importFile(user, await exportArchive(target))).toMatchObject({ addedCount: 0, existingCount: 4 });
});

test('an export restores a record that was deleted since', async () => {
  const { user, visitId } = await createAccountWithPhoto();
  const archive = await exportArchive(user);
  await user.saveRecord('visits', { deleted: true }, visitId);
  await importFile(user, archive);
  expect(await listLiveRows(user, 'visits')).toMatchObject([{ id: visitId }]);
});

test('undoing a copy empties the account', async () => {
  const { target, result } = await copyAccount((await createAccountWithPhoto()).user);
  await undoImport(target, result);
  for (const table of ['photos', 'visits', 'hives', 'apiaries']) expect(await listLiveRows(target, table)).toEqual([]);
});

test('a move from a deleted apiary is copied, and the apiary stays deleted', async () => {
  const user = await server.signIn();
  const { apiaryId: fromApiaryId, hiveId } = await user.createApiary('Sold field');
  await user.saveRecord('moves', {
    hiveId,
    fromApiaryId,
    toApiaryId: await user.saveRecord('apiaries', { name: 'Forest' }),
    at: Date.now(),
  });
  await user.saveRecord('apiaries', { deleted: true }, fromApiaryId);
  const { target } = await copyAccount(user);
  expect(await listLiveRows(target, 'moves')).toHaveLength(1);
  expect(await listLiveRows(target, 'apiaries')).toMatchObject([{ name: 'Forest' }]);
});

test('only the future reminders of a copy are scheduled', async () => {
  const user = await server.signIn();
  const instants = [Date.now() - HOUR_MS, Date.now() + DAY_MS];
  for (const remindAt of instants) await user.saveRecord('tasks', { title: 'Feed', dueAt: remindAt, remindAt });
  const { target } = await copyAccount(user);
  const { rows } = await pool.query(
    "select payload from graphile_worker._private_jobs where payload->>'ownerId' = $1 and key like 'reminder:%'",
    [target.id],
  );
  const { rowCount: sentCount } = await pool.query('select from sent_reminders where user_id = $1', [target.id]);
  expect({ sentCount, queued: rows.map(({ payload }) => payload.remindAt) }).toEqual({
    sentCount: 0,
    queued: [instants[1]],
  });
});

async function exportVisitLines(language) {
  const entries = await readZip(await exportArchive((await createAccountWithPhoto()).user, language));
  return entries['csv/visits.csv'].toString().split('\r\n');
}

test('a CSV file is in the language and time zone of the keeper', async () => {
  const [header, row] = await exportVisitLines('fr');
  expect(header).toMatch(/^\ufeffRucher;Ruche;Date;Population;Couvain;/);
  expect(row).toMatch(/^Orchard;H1;2024-05-21 10:00:00;.*;Cellules royales;/);
});

test('a CSV file escapes a formula', async () => {
  const [, row] = await exportVisitLines('fr');
  expect(row).toContain(";'=1+1;");
});

test("a member's export holds nothing of the hives shared with them", async () => {
  const { user, hiveId } = await createAccountWithPhoto();
  const member = await server.signIn();
  await shareWith(user, member, { hiveId }, 'editor');
  expect(Object.keys(await readZip(await exportArchive(member)))).toEqual(['hivelog.json']);
});

describe('an edited archive', () => {
  async function importEditedArchive(editEntries) {
    const { user } = await createAccountWithPhoto();
    const target = await server.signIn();
    const entries = await readZip(await exportArchive(user));
    const editManifest = (changes) => ({
      'hivelog.json': JSON.stringify({ ...JSON.parse(entries['hivelog.json']), ...changes }),
    });
    return importFile(target, await createZip({ ...entries, ...editEntries({ entries, editManifest, target }) }));
  }

  test("with the ids of another account's records writes none of them", async () =>
    expect(
      await importEditedArchive(({ editManifest, target }) => editManifest({ accountId: target.id })),
    ).toMatchObject({ addedCount: 0, problemCount: 4 }));

  test('from a newer version is refused', async () =>
    expect(await importEditedArchive(({ editManifest }) => editManifest({ version: 99 }))).toMatchObject({
      failure: 'newerArchive',
    }));

  test('with a damaged page is refused before anything is written', async () =>
    expect(await importEditedArchive(() => ({ 'json/visits-1.json': '[{' }))).toMatchObject({
      failure: 'damagedFile',
      addedCount: 0,
    }));

  test('with a damaged photo imports the rest, and lists it', async () => {
    const result = await importEditedArchive(({ entries }) => ({
      [Object.keys(entries).find((name) => name.endsWith('.jpg'))]: 'text',
    }));
    expect(result).toMatchObject({ status: 'done', problems: [{ code: 'invalidPhoto' }] });
  });
});
