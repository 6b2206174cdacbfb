import { readFileSync } from 'node:fs';
import Joi from 'joi';
import { listRegisteredDevices } from '../../../src/server/features/notifications/devices';
import type { PushSender, PushService } from '../../../src/server/features/notifications/push-service';
import type { Environment } from '../environment';
import { APNS_ORIGINS, createApnsSender } from './apns-sender';
import { createFcmSender, type ServiceAccount } from './fcm-sender';
import { createWebPushSender } from './web-push-sender';

const serviceAccountSchema = Joi.object<ServiceAccount>({
  project_id: Joi.string().required(),
  client_email: Joi.string().required(),
  private_key: Joi.string().required(),
}).unknown();

function configureApns(environment: Environment): PushSender | undefined {
  const { APNS_KEY_FILE: keyFile, APNS_KEY_ID: keyId, APNS_TEAM_ID: teamId, APNS_BUNDLE_ID: bundleId } = environment;
  if (!keyFile || !keyId || !teamId || !bundleId) return undefined;
  const origin = APNS_ORIGINS[environment.APNS_ENVIRONMENT];
  return createApnsSender({ origin, keyId, teamId, bundleId, privateKey: readFileSync(keyFile, 'utf8') });
}

function configureFcm({ FCM_SERVICE_ACCOUNT_FILE: accountFile }: Environment): PushSender | undefined {
  if (!accountFile) return undefined;
  const { value, error } = serviceAccountSchema.validate(JSON.parse(readFileSync(accountFile, 'utf8')));
  if (error) throw new Error(`FCM_SERVICE_ACCOUNT_FILE is not a service account key: ${error.message}`);
  return createFcmSender(value, fetch);
}

function configureWebPush(environment: Environment): PushSender | undefined {
  const { VAPID_SUBJECT: subject, VAPID_PUBLIC_KEY: publicKey, VAPID_PRIVATE_KEY: privateKey } = environment;
  return subject && publicKey && privateKey
    ? createWebPushSender({ subject, publicKey, privateKey }, fetch)
    : undefined;
}

/** Each sender exists only when its variables are set. */
export function createPushService(environment: Environment): PushService {
  return {
    senders: {
      apns: configureApns(environment),
      fcm: configureFcm(environment),
      webPush: configureWebPush(environment),
    },
    webPushPublicKey: environment.VAPID_PUBLIC_KEY ?? null,
    listDevices: listRegisteredDevices,
  };
}
