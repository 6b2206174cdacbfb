import { expect, it } from 'vitest';
import { createDemoAccount } from '../../dev/demo/demo-account';
import { DEMO_EMAIL } from '../../dev/demo/demo-plan';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time';
import { createId } from '../../src/server/create-id';
import { storeImportedReadings } from '../../src/server/features/sensors/reading-storage';
import { runWrite } from '../../src/server/features/sync/run-write';
import {
  addVisitWithPhoto,
  deleteAccount,
  dumpServerState,
  findResidualData,
  POLL_OPTIONS,
} from '../support/account-deletion';
import { signInWithProvider } from '../support/provider-sign-in';
import { inviteMember, shareWith } from '../support/sharing';
import { startTestServer } from '../support/test-server';

const DISPLAY_NAME = 'Departing Keeper';
const APPLE_SUBJECT = createId();
const PUSH_TOKEN = createId();
/** The tables and paths that may outlast every account. None holds a user's id, name, email or records. */
const ANONYMOUS_LOCATIONS = [
  /^graphile_worker\.(migrations|_private_tasks|_private_known_crontabs):/,
  /^public\.(kysely_migration|kysely_migration_lock|sync_epoch):/,
  /^public\.(deleted_accounts|rate_counters|used_nonces):/,
  /^public\.scales: .*"keeper_id": null/,
  /^graphile_worker\._private_jobs: .*"_cron"/,
  // The dev server's key files, and the empty root of the photo directory.
  /^[\w.-]+$/,
];

const server = await startTestServer();
const { db } = server.context;

function sendReadings({ serial, secret }, readings) {
  return server.sendRequest('POST', '/ingest', readings, { 'x-device-serial': serial, 'x-device-secret': secret });
}

async function pairScale(owner, { serial, pairingCode }) {
  const { hiveId } = await owner.createApiary();
  const { status } = await owner.sendRequest('POST', '/sensors/pair', { serial, pairingCode, hiveId });
  return { status, hiveId };
}

async function addScaleData(owner, scale) {
  const { hiveId } = await pairScale(owner, scale);
  const now = Date.now();
  await sendReadings(scale, [
    { at: now - 30 * MINUTE_MS, weightKg: 45 },
    { at: now, weightKg: 41 },
  ]);
  await runWrite(server.context, [owner.id], (transaction) =>
    storeImportedReadings(transaction, hiveId, [{ at: now - 500 * DAY_MS, weightKg: 30 }]),
  );
  await owner.sendRequest('POST', '/sensors/own', { hiveId: (await owner.createApiary()).hiveId });
}

async function addSharedData(owner, member) {
  const { hiveId } = await owner.createApiary();
  await shareWith(owner, member, { hiveId });
  await inviteMember(owner, await server.signIn(), { hiveId });
  const dueAt = Date.now() + DAY_MS;
  await owner.saveRecord('tasks', { hiveId, title: 'Feed', dueAt, remindAt: dueAt, assigneeId: member.id });
  for (const author of [owner, member]) await addVisitWithPhoto(author, hiveId);
}

async function addNotificationData(user) {
  const session = await db.selectFrom('sessions').select('id').where('user_id', '=', user.id).executeTakeFirst();
  const now = new Date();
  await db
    .insertInto('push_devices')
    .values({ session_id: session.id, platform: 'apns', token: PUSH_TOKEN, registered_at: now })
    .execute();
  await db.insertInto('sent_reminders').values({ user_id: user.id, task_id: createId(), remind_at: now }).execute();
  await user.sendRequest('POST', '/notifications/local-reminders', { versions: [createId()] });
}

// The demo account holds records of every feature.
await createDemoAccount(server.context);
const [user, neighbor] = await Promise.all([server.signIn(DEMO_EMAIL), server.signIn()]);
const scale = (await server.sendRequest('POST', '/dev/sensors')).body;
await user.saveRecord('profiles', { displayName: DISPLAY_NAME }, user.id);
await signInWithProvider(server, 'apple', { sub: APPLE_SUBJECT, email: DEMO_EMAIL, email_verified: true });
await addScaleData(user, scale);
await addSharedData(user, neighbor);
await addSharedData(neighbor, user);
await addNotificationData(user);

const identifiers = [user.id, user.email, DISPLAY_NAME, APPLE_SUBJECT, PUSH_TOKEN];
const matchesBeforeDeletion = await findResidualData(server, identifiers);
await deleteAccount(server, user);

it.each([
  'public.records',
  'public.feed',
  'public.shares',
  'public.identities',
  'public.push_devices',
  'public.scales',
  'public.pairings',
  'public.readings',
  'public.daily_summaries',
  'graphile_worker._private_jobs',
  'users/',
])('finds the account in %s before the deletion', (location) => {
  expect(matchesBeforeDeletion.some((line) => line.startsWith(location))).toBe(true);
});

it('leaves no identifier of the user in any table, job or file path', async () => {
  await expect.poll(() => findResidualData(server, identifiers), POLL_OPTIONS).toEqual([]);
});

it('releases the scale for another keeper', async () => {
  expect((await sendReadings(scale, { at: Date.now(), weightKg: 41 })).status).toBe(404);
  expect((await pairScale(await server.signIn(), scale)).status).toBe(200);
});

it('leaves only anonymous rows once every account is deleted', async () => {
  for (const { email } of await db.selectFrom('users').select('email').execute()) {
    await deleteAccount(server, await server.signIn(email));
  }
  const listUnexpectedLines = async () =>
    (await dumpServerState(server)).filter((line) => !ANONYMOUS_LOCATIONS.some((pattern) => pattern.test(line)));
  await expect.poll(listUnexpectedLines, POLL_OPTIONS).toEqual([]);
});
