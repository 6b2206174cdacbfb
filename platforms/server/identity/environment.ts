import { createPrivateKey, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Services } from '../../../src/server/services';
import { createAppleProvider } from './apple';
import { createGoogleProvider } from './google';

export interface IdentityEnvironment {
  APPLE_CLIENT_ID?: string;
  APPLE_TEAM_ID?: string;
  APPLE_KEY_ID?: string;
  APPLE_KEY_FILE?: string;
  GOOGLE_CLIENT_IDS?: string;
}

function loadAppleKey(keyPath: string): KeyObject {
  try {
    const key = createPrivateKey(readFileSync(keyPath));
    if (key.asymmetricKeyDetails?.namedCurve !== 'prime256v1') throw new Error('the key is of another type');
    return key;
  } catch (cause) {
    throw new Error(`APPLE_KEY_FILE ${keyPath} is not a readable P-256 private key: ${(cause as Error).message}`);
  }
}

export function createIdentityProviders(environment: IdentityEnvironment): Services['identityProviders'] {
  const {
    APPLE_CLIENT_ID: clientId,
    APPLE_TEAM_ID: teamId,
    APPLE_KEY_ID: keyId,
    APPLE_KEY_FILE: keyPath,
  } = environment;
  const providers: Services['identityProviders'] = {};
  if (clientId && teamId && keyId && keyPath) {
    providers.apple = createAppleProvider({ clientId, teamId, keyId, privateKey: loadAppleKey(keyPath) });
  }
  const clientIds = environment.GOOGLE_CLIENT_IDS?.match(/[^\s,]+/g);
  if (clientIds) providers.google = createGoogleProvider({ clientIds });
  return providers;
}
