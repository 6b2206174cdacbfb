import { generateKeyPairSync } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { afterAll, afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { StandInIdentityProvider } from '../../dev/identity/stand-in-provider';
import { parseEnvironment } from '../../platforms/server/environment';
import { createIdentityProviders } from '../../platforms/server/identity/environment';
import { MINUTE_MS } from '../../src/domain/time';

const standIn = new StandInIdentityProvider();
await standIn.startListening();
let clients;

beforeEach(() => {
  clients = standIn.createClients();
});
afterEach(() => {
  standIn.unavailablePaths.clear();
  vi.useRealTimers();
});
afterAll(() => standIn.router.close());

const issueCredential = (provider, claims = {}) => standIn.issueCredential(provider, { sub: 'user-1', ...claims });

describe.each([
  ['apple', '/auth/keys'],
  ['google', '/oauth2/v3/certs'],
])('%s id tokens', (provider, keysPath) => {
  const issueToken = async (claims?) => (await issueCredential(provider, claims)).idToken;
  const verifyToken = (idToken) => clients[provider].verifyIdToken(idToken);

  it.each([{ iss: 'https://example.org' }, { aud: 'other-app' }, { exp: 1 }, { exp: undefined }, { sub: undefined }])(
    'refuses the claims %o',
    async (claims) => {
      expect(await verifyToken(await issueToken(claims))).toBeNull();
    },
  );

  it('refuses a payload that the signature does not cover', async () => {
    const [header, , signature] = (await issueToken()).split('.');
    const [, otherPayload] = (await issueToken({ sub: 'user-2' })).split('.');
    expect(await verifyToken(`${header}.${otherPayload}.${signature}`)).toBeNull();
  });

  it('refuses an unsigned token', async () => {
    expect(await verifyToken(new UnsecuredJWT(decodeJwt(await issueToken())).encode())).toBeNull();
  });

  it('uses cached keys during an outage', async () => {
    await verifyToken(await issueToken());
    standIn.unavailablePaths.add(keysPath);
    expect(await verifyToken(await issueToken())).toMatchObject({ subject: 'user-1' });
  });

  it('rejects while the keys are unavailable, and loads them at the next attempt', async () => {
    const idToken = await issueToken();
    standIn.unavailablePaths.add(keysPath);
    await expect(verifyToken(idToken)).rejects.toThrow('Loading the key set');
    standIn.unavailablePaths.clear();
    expect(await verifyToken(idToken)).toMatchObject({ subject: 'user-1' });
  });

  it('accepts a rotated key before the cache expires', async () => {
    await verifyToken(await issueToken());
    standIn.rotateSigningKey();
    vi.setSystemTime(Date.now() + MINUTE_MS);
    expect(await verifyToken(await issueToken())).toMatchObject({ subject: 'user-1' });
  });

  it('refuses a withdrawn key after the cache expires', async () => {
    const idToken = await issueToken();
    await verifyToken(idToken);
    standIn.rotateSigningKey();
    vi.setSystemTime(Date.now() + 11 * MINUTE_MS);
    expect(await verifyToken(idToken)).toBeNull();
  });
});

it.each(['accounts.google.com', 'https://accounts.google.com'])("accepts Google's issuer %s", async (iss) => {
  const { idToken } = await issueCredential('google', { iss });
  expect(await clients.google.verifyIdToken(idToken)).toMatchObject({ subject: 'user-1' });
});

describe("Apple's token endpoints", () => {
  const issueCode = async () => (await issueCredential('apple')).authorizationCode;

  it('revokes the token that a code was exchanged for', async () => {
    const { tokenClient } = clients.apple;
    const refreshToken = await tokenClient.exchangeCode(await issueCode(), 'user-1');
    expect(standIn.authorizedSubjects).toContain('user-1');
    await tokenClient.revokeToken(refreshToken);
    expect(standIn.authorizedSubjects).not.toContain('user-1');
  });

  it('refuses a used code', async () => {
    const code = await issueCode();
    await clients.apple.tokenClient.exchangeCode(code, 'user-1');
    expect(await clients.apple.tokenClient.exchangeCode(code, 'user-1')).toBeNull();
  });

  it("refuses another subject's code", async () => {
    expect(await clients.apple.tokenClient.exchangeCode(await issueCode(), 'user-2')).toBeNull();
  });

  it("rejects with Apple's error when the client secret is refused", async () => {
    const { tokenClient } = standIn.createClients({ keyId: 'OTHERKEY00' }).apple;
    await expect(tokenClient.revokeToken('token')).rejects.toThrow('invalid_client');
  });

  it('rejects when the revocation endpoint is unavailable', async () => {
    standIn.unavailablePaths.add('/auth/revoke');
    await expect(clients.apple.tokenClient.revokeToken('token')).rejects.toThrow('status 503');
  });
});

describe('environment', () => {
  async function createAppleEnvironment(keyFileContent) {
    const directory = await mkdtemp(path.join(tmpdir(), 'hivelog-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const keyPath = path.join(directory, 'AuthKey.p8');
    await writeFile(keyPath, keyFileContent);
    return { APPLE_CLIENT_ID: 'org.example.app', APPLE_TEAM_ID: 'TEAM', APPLE_KEY_ID: 'KEY', APPLE_KEY_FILE: keyPath };
  }

  it('sets up no provider by default', () => {
    expect(createIdentityProviders({})).toEqual({});
  });

  it('sets up the providers whose variables are present', async () => {
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const appleEnvironment = await createAppleEnvironment(privateKey.export({ type: 'pkcs8', format: 'pem' }));
    const providers = createIdentityProviders({ ...appleEnvironment, GOOGLE_CLIENT_IDS: 'web, ios' });
    expect(Object.keys(providers)).toEqual(['apple', 'google']);
  });

  it('names APPLE_KEY_FILE when it holds no key', async () => {
    const environment = await createAppleEnvironment('not a key');
    expect(() => createIdentityProviders(environment)).toThrow('APPLE_KEY_FILE');
  });

  it('names the missing variables of a partial Apple setup', () => {
    expect(() => parseEnvironment({ APPLE_CLIENT_ID: 'org.example.app' })).toThrow('APPLE_TEAM_ID');
  });
});
