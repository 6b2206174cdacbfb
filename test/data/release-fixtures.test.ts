import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, inject, it } from 'vitest';
import { findDraft } from '../../src/app/data/drafts';
import { listRejectedEntries } from '../../src/app/data/rejected-changes';
import { DEVICE_DUMPS } from '../support/device-dumps';
import { startTemporaryServer } from '../support/temporary-server';
import { TestDevice } from '../support/test-device';

const RELEASES = readdirSync('test/fixtures').filter((name) => name.startsWith('release-'));

const mapById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

describe.each(RELEASES)('the data of %s', (release) => {
  const readFixture = (fileName) => gunzipSync(readFileSync(`test/fixtures/${release}/${fileName}.gz`)).toString();
  const expected = JSON.parse(readFixture('expected.json'));
  let server;
  let user;

  const openStoredDevice = () =>
    TestDevice.openDump(server, user, readFixture(DEVICE_DUMPS[inject('adapter')].fileName));

  async function expectEveryRecord(device) {
    for (const [table, records] of Object.entries(expected.records)) {
      const storedRecords = await device.store.runQuery((reader) => reader.listWithDeleted(table));
      expect(mapById(storedRecords)).toMatchObject(mapById(records));
    }
  }

  beforeAll(async () => {
    // No job runs, because the retention job would delete the readings once the fixture is a year old.
    server = await startTemporaryServer({ initialSql: readFixture('server.sql'), settings: { role: 'api' } });
    user = await server.signIn('demo@example.org');
  });

  afterAll(() => server.stopServer());

  it('on the server gives a new device every record', async () => {
    const device = await TestDevice.signIn(server, user.email);
    await device.syncAll();
    await expectEveryRecord(device);
  });

  it("on the server gives a scale's readings", async () => {
    expect((await user.sendRequest('GET', expected.readingsPath)).body).toMatchObject(expected.readings);
  });

  it('on a device gives every record', async () => {
    await expectEveryRecord(await openStoredDevice());
  });

  it('on a device keeps the draft, the photo queue and "Not saved"', async () => {
    const device = await openStoredDevice();
    expect(await device.store.runQuery(findDraft, 'apiaries.new.')).toEqual({ values: { name: 'Mead' } });
    expect((await device.loadUnsentWork()).pendingPhotoCount).toBe(1);
    expect(await device.store.runQuery(listRejectedEntries)).toMatchObject([{ row: { notes: 'Refused' } }]);
  });

  it('on a device sends its unsent visit to that server', async () => {
    await (await openStoredDevice()).account.sync.syncRecords();
    expect(await user.pullRows('visits')).toHaveLength(expected.records.visits.length + 1);
  });
});
