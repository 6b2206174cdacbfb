import { describe, expect, test } from 'vitest';
import { HOUR_MS } from '../../src/domain/time';
import { enqueueNotification } from '../../src/server/features/notifications/enqueue-notification';
import { drainPushJobs, RecordingSender, registerToken } from '../support/push';
import { startTestServer } from '../support/test-server';

const sender = new RecordingSender();
// Some tests make the sender throw, which the job queue logs as an error.
const server = await startTestServer({
  settings: { logLevel: 'silent' },
  services: { push: { senders: { fcm: sender } } },
});

function enqueueAlert(user, changes = {}, db = server.context.db) {
  return enqueueNotification(db, {
    userId: user.id,
    category: 'alert',
    isUrgent: true,
    collapseKey: 'alert-1',
    path: '/',
    buildText: () => ({ title: 'Swarm', body: 'H1' }),
    ...changes,
  });
}

async function deliverAlert(user, changes = {}) {
  await enqueueAlert(user, changes);
  await drainPushJobs(server);
}

const failAttempt = () => Promise.reject(new Error('The provider is unavailable.'));

describe('enqueueNotification', () => {
  test('the push appears in the development inbox of its recipient only', async () => {
    const [user, otherUser] = [await server.signIn(), await server.signIn()];
    await deliverAlert(user);
    expect((await server.sendRequest('GET', `/dev/pushes?userId=${user.id}`)).body).toMatchObject([
      { title: 'Swarm', body: 'H1', urgent: true },
    ]);
    expect((await server.sendRequest('GET', `/dev/pushes?userId=${otherUser.id}`)).body).toEqual([]);
  });

  test('the text uses the language and units of the recipient', async () => {
    const user = await server.signIn();
    await user.saveRecord('profiles', { locale: 'fr', weightUnit: 'lb', temperatureUnit: 'fahrenheit' }, user.id);
    await deliverAlert(user, {
      buildText: ({ language, formatWeight, formatTemperature }) => ({
        title: language,
        body: `${formatWeight(3)}, ${formatTemperature(35)}`,
      }),
    });
    expect(server.pushInbox.listPushes(user.id)).toMatchObject([{ title: 'fr', body: '6,6\u00a0lb, 95\u00a0°F' }]);
  });

  test('only the categories that the recipient has left on are sent', async () => {
    const user = await server.signIn();
    await user.saveRecord('profiles', { notifyAlerts: false }, user.id);
    await deliverAlert(user);
    await deliverAlert(user, { category: 'invitation' });
    expect(server.pushInbox.listPushes(user.id)).toMatchObject([{ category: 'invitation' }]);
  });

  test('a transaction that rolls back sends nothing', async () => {
    const user = await server.signIn();
    const transaction = await server.context.db.startTransaction().execute();
    await enqueueAlert(user, {}, transaction);
    await transaction.rollback().execute();
    await drainPushJobs(server);
    expect(server.pushInbox.listPushes(user.id)).toEqual([]);
  });

  test('long text is truncated to the payload limit of Web Push', async () => {
    const user = await server.signIn();
    await deliverAlert(user, { buildText: () => ({ title: '🐝'.repeat(5000), body: '\u0001'.repeat(5000) }) });
    const [push] = server.pushInbox.listPushes(user.id);
    expect(push.title.endsWith('🐝…')).toBe(true);
    expect(Buffer.byteLength(JSON.stringify(push))).toBeLessThan(3993);
  });
});

describe('device tokens', () => {
  test('a new token replaces the previous one of its session', async () => {
    const user = await server.signIn();
    const tokens = [await registerToken(user), await registerToken(user)];
    await deliverAlert(user);
    expect(tokens.map((token) => sender.listTitles(token))).toEqual([[], ['Swarm']]);
  });

  test('signing out removes the token of that session only', async () => {
    const phone = await server.signIn();
    const tokens = [await registerToken(phone), await registerToken(await server.signIn(phone.email))];
    await phone.sendRequest('POST', '/auth/sign-out', {});
    await deliverAlert(phone);
    expect(tokens.map((token) => sender.listTitles(token))).toEqual([[], ['Swarm']]);
  });

  test('a token that another account registers no longer receives the pushes of the first', async () => {
    const firstUser = await server.signIn();
    const token = await registerToken(firstUser);
    await registerToken(await server.signIn(), token);
    await deliverAlert(firstUser);
    expect(sender.listTitles(token)).toEqual([]);
  });

  test.each([
    [{ platform: 'fcm', token: 'malformed' }, 'invalidPushToken'],
    [{ platform: 'apns', token: 'abc' }, 'pushUnavailable'],
    [{ platform: 'inbox', token: 'abc' }, 'invalidRequest'],
    [{ platform: 'fcm', token: 'a\0b' }, 'invalidRequest'],
  ])('registering %j answers 400 %s', async (body, expectedCode) => {
    const response = await (await server.signIn()).sendRequest('POST', '/notifications/token', body);
    expect(response).toMatchObject({ status: 400, body: { code: expectedCode } });
  });

  test.each([
    ['unregistered', () => ({ status: 'unregistered', invalidSince: Date.now() }), 1],
    ['unregistered before its last registration', () => ({ status: 'unregistered', invalidSince: 1 }), 2],
    ['rejected', () => ({ status: 'rejected', reason: 'INVALID_ARGUMENT' }), 2],
  ])('a token reported as %s is kept only if it may still be valid', async (_description, handler, expectedCount) => {
    const user = await server.signIn();
    const token = await registerToken(user);
    sender.queueHandlers(token, handler);
    await deliverAlert(user);
    await deliverAlert(user);
    expect(sender.listTitles(token)).toHaveLength(expectedCount);
  });
});

describe('retries', () => {
  test('a failure is retried for that device only', async () => {
    const user = await server.signIn();
    const token = await registerToken(user);
    sender.queueHandlers(token, failAttempt, failAttempt);
    await deliverAlert(user);
    expect(sender.listTitles(token)).toHaveLength(3);
    expect(server.pushInbox.listPushes(user.id)).toHaveLength(1);
  });

  test('a throttled push is queued for the time that the provider names', async () => {
    const user = await server.signIn();
    const token = await registerToken(user);
    const retryAt = Date.now() + HOUR_MS;
    sender.queueHandlers(token, () => ({ status: 'throttled', retryAt }));
    await enqueueAlert(user);

    const findRetryJobs = () =>
      server.context.pool.query('select 1 from graphile_worker.jobs where run_at = $1', [new Date(retryAt)]);
    await expect.poll(findRetryJobs, { timeout: 30_000 }).toMatchObject({ rowCount: 1 });
    await drainPushJobs(server);
    expect(sender.listTitles(token)).toHaveLength(2);
  });

  test('a retry after a sign-out sends nothing', async () => {
    const user = await server.signIn();
    const token = await registerToken(user);
    sender.queueHandlers(token, () => user.sendRequest('POST', '/auth/sign-out', {}).then(failAttempt));
    await deliverAlert(user);
    expect(sender.listTitles(token)).toHaveLength(1);
  });
});
