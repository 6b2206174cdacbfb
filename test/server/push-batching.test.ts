import { expect, it, onTestFinished } from 'vitest';
import { createId } from '../../src/server/create-id';
import { pushChanges } from '../../src/server/features/sync/push';
import { PushBatcher } from '../../src/server/features/sync/push-batcher';
import { shareWith } from '../support/sharing';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const { pool } = server.context;
const batcher = new PushBatcher(server.context);
const STORED = { rejected: [], deferred: [] };

/** Calls that are made in one turn of the event loop form one batch. */
const pushVisit = (user, visit) => pushChanges(batcher, user.id, { visits: { updated: [visit] } });

async function createKeeper() {
  const user = await server.signIn();
  const { hiveId } = await user.createApiary();
  return { user, hiveId, visit: { id: createId(), hiveId, at: 1 } };
}

async function lockAccount(user) {
  const client = await pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('begin');
  await client.query('select from users where id = $1 for no key update', [user.id]);
  return () => client.query('commit');
}

it('stores the pushes of two accounts in one transaction', async () => {
  const keepers = [await createKeeper(), await createKeeper()];
  await Promise.all(keepers.map(({ user, visit }) => pushVisit(user, visit)));
  const { rows } = await pool.query('select count(*) from records where id = any($1::text[]) group by xmin::text', [
    keepers.map(({ visit }) => visit.id),
  ]);
  expect(rows).toEqual([{ count: 2 }]);
});

it('gives each account of a batch its own records only', async () => {
  const keepers = [await createKeeper(), await createKeeper()];
  await Promise.all(keepers.map(({ user, visit }) => pushVisit(user, visit)));
  for (const { user, visit } of keepers)
    expect(await user.pullRows('visits')).toMatchObject([{ id: visit.id, ownerId: user.id, authorId: user.id }]);
});

it("refuses a stranger's visit in the batch of the hive's owner", async () => {
  const { user, visit } = await createKeeper();
  const stranger = await server.signIn();
  const responses = await Promise.all([pushVisit(user, visit), pushVisit(stranger, { ...visit, notes: 'Mine' })]);
  expect(responses).toMatchObject([STORED, { rejected: [{ code: 'forbidden', current: null }] }]);
});

it("delivers an editor's batched visit to the owner", async () => {
  const [owner, editor, other] = [await createKeeper(), await createKeeper(), await createKeeper()];
  await shareWith(owner.user, editor.user, { hiveId: owner.hiveId });
  await Promise.all([pushVisit(other.user, other.visit), pushVisit(editor.user, owner.visit)]);
  expect(await owner.user.pullRows('visits')).toMatchObject([{ id: owner.visit.id, authorId: editor.user.id }]);
});

it('reports a conflict only to the push that has it', async () => {
  const [outdated, other] = [await createKeeper(), await createKeeper()];
  await pushVisit(outdated.user, outdated.visit);
  await pushVisit(outdated.user, { ...outdated.visit, notes: 'Second revision' });
  const outcomes = await Promise.allSettled([
    pushVisit(outdated.user, { ...outdated.visit, rev: 1 }),
    pushVisit(other.user, other.visit),
  ]);
  expect(outcomes).toMatchObject([{ reason: { code: 'conflict' } }, { value: STORED }]);
});

it('does not make a push wait for the locked account of another', async () => {
  const [locked, other] = [await createKeeper(), await createKeeper()];
  const unlockAccount = await lockAccount(locked.user);
  const blockedPush = pushVisit(locked.user, locked.visit);
  expect(await pushVisit(other.user, other.visit)).toEqual(STORED);
  await unlockAccount();
  expect(await blockedPush).toEqual(STORED);
});
