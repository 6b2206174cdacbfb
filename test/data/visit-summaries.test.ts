import { beforeEach, describe, expect, it, vi } from 'vitest';
import { SCHEMA_VERSION } from '../../src/app/data/local/schema';
import { loadVisitSummaries } from '../../src/app/data/visit-summaries';
import { loadHiveDetail } from '../../src/app/features/hives/queries';
import { listOpenSuggestions } from '../../src/app/features/suggestions/queries';
import { getStartOfDay } from '../../src/domain/calendar-day';
import { TestDevice } from '../support/test-device';
import { startTestServer } from '../support/test-server';

const TODAY = '2024-05-12';
const server = await startTestServer();
let device;
let hiveId;

beforeEach(async () => {
  device = await TestDevice.signIn(server);
  ({ hiveId } = await device.createHive());
});

const saveVisit = (day, answers) => device.saveRecord('visits', { hiveId, at: getStartOfDay(day), ...answers });
const saveEvent = (kind, date) => device.saveRecord('colony_events', { hiveId, kind, date });
const loadDetail = () => device.store.runQuery(loadHiveDetail, hiveId, getStartOfDay(TODAY));

it('updates the summary of a hive when its last visit is deleted', async () => {
  await saveVisit('2024-05-01', { brood: 2 });
  const lastVisitId = await saveVisit('2024-05-02', { brood: 5 });
  await loadDetail();
  await device.saveRecord('visits', { deleted: true }, lastVisitId);
  expect((await loadDetail()).summary).toMatchObject({ brood: 2, lastVisitAt: getStartOfDay('2024-05-01') });
});

it('reads no visit for a summary that was built before a restart', async () => {
  await saveVisit('2024-05-01', { brood: 2 });
  const { hive } = await loadDetail();
  await device.store.database.closeDatabase();
  await device.restartApp();
  const findRawRows = vi.spyOn(device.store.database, 'findRawRows');
  await device.store.runQuery(loadVisitSummaries, [hive]);
  expect(findRawRows.mock.calls.map(([table]) => table)).toEqual(['visit_summaries']);
});

describe('a restocked hive', () => {
  let deathId;
  let previousSummary;

  beforeEach(async () => {
    await saveVisit('2024-05-01', { reserves: 1 });
    previousSummary = (await loadDetail()).summary;
    deathId = await saveEvent('death', '2024-05-02');
    await saveEvent('swarm', '2024-05-10');
  });

  it('counts as never visited', async () => {
    expect(await loadDetail()).toMatchObject({ summary: null, condition: { reason: 'neverVisited' } });
  });

  it('takes no skipped answer from the previous colony', async () => {
    await saveVisit('2024-05-10', { brood: 4 });
    expect((await loadDetail()).summary).toMatchObject({ brood: 4, reserves: null });
  });

  it('gets no suggestion from the previous colony', async () => {
    const count = { date: '2024-05-01', method: 'naturalFall', miteCount: 90, dayCount: 1, phase: 'spring' };
    await device.saveRecord('varroa_counts', { hiveId, ...count });
    expect(await device.store.runQuery(listOpenSuggestions, hiveId, TODAY)).toEqual([]);
  });

  it('shows the earlier visits again when the death is deleted', async () => {
    await loadDetail();
    await device.saveRecord('colony_events', { deleted: true }, deathId);
    expect((await loadDetail()).summary).toEqual(previousSummary);
  });

  it('ignores the summary that release 1.0.0 cached', async () => {
    const json = JSON.stringify({ schemaVersion: SCHEMA_VERSION, summary: previousSummary });
    await device.store.database.runTransaction((batch) => batch.putRow('visit_summaries', { id: hiveId, json }));
    expect((await loadDetail()).summary).toBeNull();
  });
});
