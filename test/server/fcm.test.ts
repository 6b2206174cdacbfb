import { generateKeyPairSync } from 'node:crypto';
import { createServer } from 'node:http';
import { jwtVerify } from 'jose';
import { afterEach, expect, test, vi } from 'vitest';
import { createFcmSender } from '../../platforms/server/push/fcm-sender';
import { startProviderServer } from '../support/provider-server';
import { ALERT_MESSAGE } from '../support/push';

const TOKEN_URL = '/oauth2.googleapis.com/token';
const NOW = Date.UTC(2030, 4, 1, 12);
const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const queuedResponses = [];

const google = await startProviderServer(createServer, async ({ url, body }) => {
  if (url !== TOKEN_URL) return queuedResponses.shift() ?? { status: 200, json: { name: 'projects/bees/messages/1' } };
  const { payload } = await jwtVerify(new URLSearchParams(body.toString()).get('assertion'), publicKey, {
    issuer: 'push@bees.example.org',
    audience: 'https://oauth2.googleapis.com/token',
  });
  expect(payload.scope).toBe('https://www.googleapis.com/auth/firebase.messaging');
  return { status: 200, json: { access_token: 'access-token', expires_in: 3600, token_type: 'Bearer' } };
});

afterEach(() => void vi.useRealTimers());

function createSender() {
  const account = {
    project_id: 'bees',
    client_email: 'push@bees.example.org',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
  return createFcmSender(account, google.fetchFromLoopback);
}

function queueError(status, errorCode, headers = {}) {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  queuedResponses.push({ status, headers, json: { error: { code: status, details } } });
}

const sendAlert = (sender = createSender(), changes = {}) =>
  sender.sendPush('device:token', { ...ALERT_MESSAGE, ...changes }, 3600);
const countTokenRequests = () => google.requests.filter(({ url }) => url === TOKEN_URL).length;

test('an urgent push is authorized by the service account and uses the urgent channel', async () => {
  expect(await sendAlert()).toEqual({ status: 'accepted' });

  const { url, headers, body } = google.requests.at(-1);
  expect(url).toBe('/fcm.googleapis.com/v1/projects/bees/messages:send');
  expect(headers.authorization).toBe('Bearer access-token');
  expect(JSON.parse(body).message).toEqual({
    token: 'device:token',
    notification: { title: 'Ruche n° 1', body: 'Essaimage probable' },
    data: { path: '/hives/1', tag: 'alert-1' },
    android: {
      priority: 'HIGH',
      ttl: '3600s',
      notification: { channel_id: 'urgent', tag: 'alert-1', default_sound: true },
    },
  });
});

test('a quiet push uses the quiet channel', async () => {
  await sendAlert(createSender(), { isUrgent: false });
  const { notification } = JSON.parse(google.requests.at(-1).body).message.android;
  expect(notification).toMatchObject({ channel_id: 'quiet', default_sound: false });
});

test('the access token is reused', async () => {
  const sender = createSender();
  await sendAlert(sender);
  await sendAlert(sender);
  expect(countTokenRequests()).toBe(1);
});

test('the retry after a 401 requests a new access token', async () => {
  const sender = createSender();
  queuedResponses.push({ status: 401, json: { error: { code: 401, status: 'UNAUTHENTICATED' } } });
  await expect(sendAlert(sender)).rejects.toThrow('401');
  await sendAlert(sender);
  expect(countTokenRequests()).toBe(2);
});

test.each([
  [404, 'UNREGISTERED', 'unregistered'],
  [404, 'UNSPECIFIED_ERROR', 'rejected'],
  [400, 'INVALID_ARGUMENT', 'rejected'],
  [403, 'SENDER_ID_MISMATCH', 'rejected'],
])('%i %s is %s', async (status, errorCode, expectedStatus) => {
  queueError(status, errorCode);
  expect((await sendAlert()).status).toBe(expectedStatus);
});

test.each([
  [429, { 'retry-after': '120' }, 120_000],
  [429, {}, 60_000],
  [503, { 'retry-after': new Date(NOW + 300_000).toUTCString() }, 300_000],
])('%i with the headers %j delays the retry by %i ms', async (status, headers, expectedDelayMs) => {
  vi.setSystemTime(NOW);
  queueError(status, 'QUOTA_EXCEEDED', headers);
  expect(await sendAlert()).toEqual({ status: 'throttled', retryAt: NOW + expectedDelayMs });
});

test('500 throws, so that the job is retried', async () => {
  queueError(500, 'INTERNAL');
  await expect(sendAlert()).rejects.toThrow('500');
});
