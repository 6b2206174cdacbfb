import { generateKeyPairSync } from 'node:crypto';
import { createServer } from 'node:http2';
import { decodeProtectedHeader, jwtVerify } from 'jose';
import { afterEach, expect, test, vi } from 'vitest';
import { createApnsSender } from '../../platforms/server/push/apns-sender';
import { MINUTE_MS } from '../../src/domain/time';
import { startProviderServer } from '../support/provider-server';
import { ALERT_MESSAGE } from '../support/push';

const DEVICE_TOKEN = 'ab'.repeat(32);
const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const queuedHandlers = [];
const sessions = [];

const getProviderToken = ({ headers }) => headers.authorization.replace('bearer ', '');
const apns = await startProviderServer(createServer, async (request) => {
  await jwtVerify(getProviderToken(request), publicKey, { issuer: 'TEAM123456', maxTokenAge: '1h' });
  return queuedHandlers.shift()?.(request) ?? { status: 200 };
});
apns.nodeServer.on('session', (session) => sessions.push(session));

afterEach(() => {
  vi.useRealTimers();
  for (const session of sessions.splice(0)) session.destroy();
});

function createSender() {
  return createApnsSender({
    origin: apns.origin,
    teamId: 'TEAM123456',
    keyId: 'KEY1234567',
    bundleId: 'org.example.hivelog',
    privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  });
}

const sendAlert = (sender = createSender(), changes = {}) =>
  sender.sendPush(DEVICE_TOKEN, { ...ALERT_MESSAGE, ...changes }, 3600);
const queueResponse = (status, json) => queuedHandlers.push(() => ({ status, json }));
const countProviderTokens = () => new Set(apns.requests.map(getProviderToken)).size;

test('an urgent push is a signed HTTP/2 alert with a sound', async () => {
  vi.setSystemTime(1_800_000_000_000);
  expect(await sendAlert()).toEqual({ status: 'accepted' });

  const [request] = apns.requests;
  expect(request.url).toBe(`/3/device/${DEVICE_TOKEN}`);
  expect(decodeProtectedHeader(getProviderToken(request))).toEqual({ alg: 'ES256', kid: 'KEY1234567' });
  expect(request.headers).toMatchObject({
    'apns-topic': 'org.example.hivelog',
    'apns-push-type': 'alert',
    'apns-priority': '10',
    'apns-collapse-id': 'alert-1',
    'apns-expiration': '1800003600',
  });
  expect(JSON.parse(request.body)).toMatchObject({
    aps: { alert: { title: 'Ruche n° 1', body: 'Essaimage probable' }, sound: 'default' },
    body: { path: '/hives/1' },
  });
});

test('a quiet push is passive and has no sound', async () => {
  await sendAlert(createSender(), { isUrgent: false });
  const { aps } = JSON.parse(apns.requests[0].body);
  expect(aps['interruption-level']).toBe('passive');
  expect(aps).not.toHaveProperty('sound');
});

test('concurrent pushes share one connection and one provider token', async () => {
  const sender = createSender();
  await Promise.all([sendAlert(sender), sendAlert(sender), sendAlert(sender)]);
  expect(sessions).toHaveLength(1);
  expect(countProviderTokens()).toBe(1);
});

test.each([
  [20, 1],
  [59, 2],
])('two pushes %i minutes apart use %i provider tokens', async (minuteCount, expectedCount) => {
  const sender = createSender();
  await sendAlert(sender);
  vi.setSystemTime(Date.now() + minuteCount * MINUTE_MS);
  await sendAlert(sender);
  expect(countProviderTokens()).toBe(expectedCount);
});

test('the retry after ExpiredProviderToken uses a new provider token', async () => {
  const sender = createSender();
  queueResponse(403, { reason: 'ExpiredProviderToken' });
  await expect(sendAlert(sender)).rejects.toThrow('ExpiredProviderToken');
  await sendAlert(sender);
  expect(countProviderTokens()).toBe(2);
});

test('the retry after a dropped connection opens a new one', async () => {
  const sender = createSender();
  queuedHandlers.push(({ nodeRequest }) => nodeRequest.stream.session.destroy());
  await expect(sendAlert(sender)).rejects.toThrow();
  expect(await sendAlert(sender)).toEqual({ status: 'accepted' });
});

test('410 reports since when the device token is invalid', async () => {
  queueResponse(410, { reason: 'Unregistered', timestamp: 1_700_000_000_000 });
  expect(await sendAlert()).toEqual({ status: 'unregistered', invalidSince: 1_700_000_000_000 });
});

test.each([
  [400, 'BadDeviceToken', 'rejected'],
  [403, 'InvalidProviderToken', 'rejected'],
  [429, 'TooManyRequests', 'throttled'],
])('%i %s is %s', async (status, reason, expectedStatus) => {
  queueResponse(status, { reason });
  expect((await sendAlert()).status).toBe(expectedStatus);
});

test('503 throws, so that the job is retried', async () => {
  queueResponse(503, { reason: 'ServiceUnavailable' });
  await expect(sendAlert()).rejects.toThrow('503');
});

test('a device token must be hexadecimal', () => {
  expect([DEVICE_TOKEN, `${DEVICE_TOKEN}/path`, 'ab'].map(createSender().isValidToken)).toEqual([true, false, false]);
});
