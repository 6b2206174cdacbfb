import { beforeEach, describe, expect, it } from 'vitest';
import { createId } from '../../src/server/create-id';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
let user;
let hiveId;

beforeEach(async () => {
  user = await server.signIn();
  ({ hiveId } = await user.createApiary());
});

const createVisit = (fields = {}) => ({ id: createId(), hiveId, at: 1_700_000_000_000, ...fields });
const pullPage = async (lastPulledAt) => (await user.sendRequest('POST', '/sync/pull', { lastPulledAt })).body;

describe('pull', () => {
  it('returns nothing after the latest cursor', async () => {
    const { timestamp } = await pullPage(null);
    const page = await pullPage(timestamp);
    expect([page.changes, page.timestamp, page.hasMore]).toEqual([{}, timestamp, false]);
  });

  it('splits long records over pages', async () => {
    await user.pushRows('visits', ...Array.from({ length: 300 }, () => createVisit({ notes: 'x'.repeat(20_000) })));
    expect((await pullPage(null)).hasMore).toBe(true);
    expect(await user.pullRows('visits')).toHaveLength(300);
  });

  it('misses no record while sixteen writers push', async () => {
    const pushVisits = async () => {
      for (let index = 0; index < 10; index += 1) await user.pushRows('visits', createVisit());
    };
    let isWriting = true;
    const writers = Promise.all(Array.from({ length: 16 }, pushVisits)).then(() => {
      isWriting = false;
    });
    const pulledIds = [];
    let cursor = null;
    for (let isLastPull = false; !isLastPull;) {
      isLastPull = !isWriting;
      const page = await pullPage(cursor);
      pulledIds.push(...(page.changes.visits?.updated ?? []).map((row) => row.id));
      cursor = page.timestamp;
    }
    await writers;
    expect(pulledIds).toHaveLength(160);
  });

  it('returns 410 to a cursor of another epoch', async () => {
    expect((await user.sendRequest('POST', '/sync/pull', { lastPulledAt: 7 * 2 ** 32 })).status).toBe(410);
  });
});

describe('merge', () => {
  it('keeps edits to different fields, whichever arrives first', async () => {
    const visit = createVisit({ updatedAt: 1000 });
    await user.pushRows('visits', visit);
    await user.pushRows('visits', { id: visit.id, brood: 4, updatedAt: 3000 });
    await user.pushRows('visits', { id: visit.id, brood: 1, notes: 'Calm', updatedAt: 2000 });
    expect(await user.pullRows('visits')).toMatchObject([{ brood: 4, notes: 'Calm', updatedAt: 3000 }]);
  });

  it('accepts the edit of a client that echoes stamps without updating them', async () => {
    await user.pushRows('visits', createVisit({ updatedAt: 1000 }));
    const [pulled] = await user.pullRows('visits');
    await user.pushRows('visits', { ...pulled, notes: 'Edited', updatedAt: 2000 });
    expect(await user.pullRows('visits')).toMatchObject([{ notes: 'Edited' }]);
  });

  it('does not advance the feed on a replay', async () => {
    const visit = createVisit({ updatedAt: 1000 });
    await user.pushRows('visits', visit);
    const { timestamp } = await pullPage(null);
    await user.pushRows('visits', visit);
    expect((await pullPage(null)).timestamp).toBe(timestamp);
  });

  it('returns 409 to an outdated rev', async () => {
    await user.saveRecord('hives', { origin: 'Split' }, hiveId);
    expect((await user.pushRows('hives', { id: hiveId, name: 'H2', rev: 1 })).status).toBe(409);
  });

  it('turns a deleted id into a soft delete that keeps the content', async () => {
    await user.sendRequest('POST', '/sync/push', { changes: { hives: { deleted: [hiveId] } } });
    expect(await user.pullRows('hives')).toMatchObject([{ deleted: true, name: 'H1' }]);
  });

  it('keeps a field from a newer app version', async () => {
    await user.pushRows('visits', createVisit({ droneFrames: 2 }));
    expect(await user.pullRows('visits')).toMatchObject([{ droneFrames: 2 }]);
  });

  it('defers a record whose parent has not arrived', async () => {
    const { body } = await user.pushRows('visits', createVisit({ hiveId: createId() }));
    expect(body).toMatchObject({ rejected: [], deferred: [{ code: 'missingParent' }] });
  });

  it('defers stamps that are over five minutes ahead', async () => {
    const { body } = await user.pushRows('visits', createVisit({ stamps: { '*': Date.now() + 600_000 } }));
    expect(body.deferred).toMatchObject([{ code: 'futureStamp' }]);
  });
});

describe('bad input', () => {
  it.each([
    { population: 9 },
    { at: 'yesterday' },
    { id: 'short' },
    { weather: '{broken' },
    { photoIds: '"text"' },
    { stamps: '[[' },
    { updatedAt: -1 },
  ])('rejects a visit with %j, and stores the rest', async (fields) => {
    const { body } = await user.pushRows('visits', createVisit(fields), createVisit({ notes: 'Good' }));
    expect(body.rejected).toMatchObject([{ code: 'invalid', issues: [{ field: Object.keys(fields)[0] }] }]);
    expect(await user.pullRows('visits')).toMatchObject([{ notes: 'Good' }]);
  });

  it('stores text with NUL and half an emoji', async () => {
    await user.pushRows('visits', createVisit({ notes: 'a\0b\ud83d' }));
    expect(await user.pullRows('visits')).toMatchObject([{ notes: 'ab\ufffd' }]);
  });

  it('refuses a push of over 5,000 records', async () => {
    expect((await user.pushRows('visits', ...Array.from({ length: 5001 }, () => ({})))).status).toBe(413);
  });
});

describe('account isolation', () => {
  it('shows a stranger nothing', async () => {
    expect(await (await server.signIn()).pullRows('hives')).toEqual([]);
  });

  it("refuses a visit on another account's hive", async () => {
    const { body } = await (await server.signIn()).pushRows('visits', createVisit());
    expect(body.rejected).toMatchObject([{ code: 'forbidden' }]);
  });

  it("refuses another account's id without revealing the record", async () => {
    const { body } = await (await server.signIn()).pushRows('hives', { id: hiveId, name: 'Taken' });
    expect(body.rejected).toMatchObject([{ code: 'forbidden', current: null }]);
  });

  it('ignores a pushed ownerId and authorId', async () => {
    await user.pushRows('visits', createVisit({ ownerId: createId(), authorId: createId() }));
    expect(await user.pullRows('visits')).toMatchObject([{ ownerId: user.id, authorId: user.id }]);
  });
});
