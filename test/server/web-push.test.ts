import { createDecipheriv, createECDH, hkdfSync, randomBytes, subtle } from 'node:crypto';
import { createServer } from 'node:http';
import { jwtVerify } from 'jose';
import { expect, test } from 'vitest';
import { generateVAPIDKeys } from 'web-push';
import { createWebPushSender } from '../../platforms/server/push/web-push-sender';
import { startProviderServer } from '../support/provider-server';
import { ALERT_MESSAGE } from '../support/push';

const PUSH_ORIGIN = 'https://updates.push.services.mozilla.com';
const vapidKeys = generateVAPIDKeys();
const browserKeyPair = createECDH('prime256v1');
const authSecret = randomBytes(16);
const keys = { p256dh: browserKeyPair.generateKeys('base64url'), auth: authSecret.toString('base64url') };
const queuedResponses = [];

const pushService = await startProviderServer(createServer, async () => queuedResponses.shift() ?? { status: 201 });
const sender = createWebPushSender(
  { subject: 'mailto:operator@example.org', ...vapidKeys },
  pushService.fetchFromLoopback,
);

const createToken = (changes = {}) =>
  JSON.stringify({ endpoint: `${PUSH_ORIGIN}/wpush/v2/abc`, expirationTime: null, keys, ...changes });
const sendAlert = () => sender.sendPush(createToken(), ALERT_MESSAGE, 3600);

/** Decrypts one aes128gcm record as a browser does (RFC 8291), without the library that encrypted it. */
function decryptBody(body) {
  const deriveKey = (secret, salt, info, length) => Buffer.from(hkdfSync('sha256', secret, salt, info, length));
  const salt = body.subarray(0, 16);
  const serverKey = body.subarray(21, 86);
  const keyInfo = Buffer.concat([Buffer.from('WebPush: info\0'), browserKeyPair.getPublicKey(), serverKey]);
  const inputKey = deriveKey(browserKeyPair.computeSecret(serverKey), authSecret, keyInfo, 32);
  const decipher = createDecipheriv(
    'aes-128-gcm',
    deriveKey(inputKey, salt, 'Content-Encoding: aes128gcm\0', 16),
    deriveKey(inputKey, salt, 'Content-Encoding: nonce\0', 12),
  ).setAuthTag(body.subarray(-16));
  const paddedText = Buffer.concat([decipher.update(body.subarray(86, -16)), decipher.final()]);
  return JSON.parse(paddedText.subarray(0, paddedText.lastIndexOf(2)));
}

test('the subscribed browser can decrypt the message', async () => {
  expect(await sendAlert()).toEqual({ status: 'accepted' });
  const [{ url, headers, body }] = pushService.requests;
  expect(url).toBe('/updates.push.services.mozilla.com/wpush/v2/abc');
  expect(headers).toMatchObject({
    'content-encoding': 'aes128gcm',
    ttl: '3600',
    urgency: 'high',
    topic: expect.stringMatching(/^[\w-]{32}$/),
  });
  expect(decryptBody(body)).toEqual(ALERT_MESSAGE);
});

test('the request is signed with the VAPID key, for the origin of the endpoint', async () => {
  await sendAlert();
  const [, jwt, publicKey] = /^vapid t=(.+), k=(.+)$/.exec(pushService.requests[0].headers.authorization);
  const algorithm = { name: 'ECDSA', namedCurve: 'P-256' };
  const verificationKey = await subtle.importKey('raw', Buffer.from(publicKey, 'base64url'), algorithm, false, [
    'verify',
  ]);
  expect(publicKey).toBe(vapidKeys.publicKey);
  expect((await jwtVerify(jwt, verificationKey)).payload).toMatchObject({
    aud: PUSH_ORIGIN,
    sub: 'mailto:operator@example.org',
  });
});

test.each([
  [404, 'unregistered'],
  [410, 'unregistered'],
  [413, 'rejected'],
  [429, 'throttled'],
])('%i is %s', async (status, expectedStatus) => {
  queuedResponses.push({ status });
  expect((await sendAlert()).status).toBe(expectedStatus);
});

test('502 throws, so that the job is retried', async () => {
  queuedResponses.push({ status: 502 });
  await expect(sendAlert()).rejects.toThrow('502');
});

test('a redirect is not followed', async () => {
  queuedResponses.push({ status: 307, headers: { location: `${pushService.origin}/elsewhere` } });
  expect((await sendAlert()).status).toBe('rejected');
  expect(pushService.requests).toHaveLength(1);
});

test.each([
  ['https://fcm.googleapis.com/fcm/send/abc', true],
  ['https://web.push.apple.com/abc', true],
  ['https://wns2-par02p.notify.windows.com/w/?token=abc', true],
  [`${PUSH_ORIGIN}/wpush/v2/abc`, true],
  ['http://fcm.googleapis.com/fcm/send/abc', false],
  ['https://fcm.googleapis.com:8443/abc', false],
  ['https://fcm.googleapis.com.push.invalid/abc', false],
  ['https://fcm.googleapis.com@push.invalid/abc', false],
  ['https://push.invalid/web.push.apple.com/', false],
])('the validity of the endpoint %s is %s', (endpoint, expected) => {
  expect(sender.isValidToken(createToken({ endpoint }))).toBe(expected);
});

test.each([
  ['text that is not JSON', '{'],
  ['null', 'null'],
  ['a subscription without keys', createToken({ keys: undefined })],
  ['a key outside the curve', createToken({ keys: { ...keys, p256dh: `B${'A'.repeat(86)}` } })],
  ['a short auth secret', createToken({ keys: { ...keys, auth: 'abc' } })],
])('%s is not a valid token', (_description, token) => {
  expect(sender.isValidToken(token)).toBe(false);
});
