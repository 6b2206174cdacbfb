import { generateKeyPairSync } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { generateVAPIDKeys } from 'web-push';
import { parseEnvironment } from '../../platforms/server/environment';
import { createPushService } from '../../platforms/server/push/create-push-service';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://database.invalid/hivelog',
  SECRET_KEY: 'k'.repeat(32),
  DATA_DIR: 'data',
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'hivelog@example.org',
};

const keyDirectory = await mkdtemp(path.join(tmpdir(), 'hivelog-'));
afterAll(() => rm(keyDirectory, { recursive: true }));

async function writeKeyFile(fileName, content) {
  await writeFile(path.join(keyDirectory, fileName), content);
  return path.join(keyDirectory, fileName);
}

function listEnabledPlatforms(variables) {
  const { senders } = createPushService(parseEnvironment({ ...REQUIRED_VARIABLES, ...variables }));
  return Object.keys(senders).filter((platform) => senders[platform]);
}

test('no sender exists by default', () => {
  expect(listEnabledPlatforms({})).toEqual([]);
});

test('each sender is enabled by its variables', async () => {
  const pem = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({ type: 'pkcs8', format: 'pem' });
  const account = { project_id: 'bees', client_email: 'push@bees.example.org', private_key: pem };
  const { publicKey, privateKey } = generateVAPIDKeys();
  const variables = {
    APNS_KEY_FILE: await writeKeyFile('apns.p8', pem),
    APNS_KEY_ID: 'KEY1234567',
    APNS_TEAM_ID: 'TEAM123456',
    APNS_BUNDLE_ID: 'org.example.hivelog',
    FCM_SERVICE_ACCOUNT_FILE: await writeKeyFile('account.json', JSON.stringify(account)),
    VAPID_SUBJECT: 'mailto:operator@example.org',
    VAPID_PUBLIC_KEY: publicKey,
    VAPID_PRIVATE_KEY: privateKey,
  };
  expect(listEnabledPlatforms(variables)).toEqual(['apns', 'fcm', 'webPush']);
});

test('an incomplete group of variables is an error that names the missing ones', () => {
  expect(() => listEnabledPlatforms({ APNS_KEY_ID: 'KEY1234567' })).toThrow(
    'APNS_KEY_FILE, APNS_TEAM_ID, APNS_BUNDLE_ID',
  );
});

test('a JSON file that is not a service account key is an error', async () => {
  const variables = { FCM_SERVICE_ACCOUNT_FILE: await writeKeyFile('google-services.json', '{"project_info": {}}') };
  expect(() => listEnabledPlatforms(variables)).toThrow('FCM_SERVICE_ACCOUNT_FILE');
});
