import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { MINUTE_MS } from '../../src/domain/time';
import { createId } from '../../src/server/create-id';
import { createEmail, readSignInCode } from '../support/api-user';
import { createProviderRequest, signInWithProvider } from '../support/provider-sign-in';
import { startTestServer } from '../support/test-server';

const server = await startTestServer({ settings: { logLevel: 'silent' } });
const serverWithoutProviders = await startTestServer({ services: { identityProviders: {} } });

const INVALID_CREDENTIAL = { status: 401, body: { code: 'invalidCredential' } };

const signIn = (provider, claims?, bodyFields?) => signInWithProvider(server, provider, claims, bodyFields);
const postRequest = (body) => server.sendRequest('POST', '/auth/provider', body);
const createVerifiedClaims = (email = createEmail()) => ({ sub: createId(), email, email_verified: true });

async function confirmEmail(email, linkToken) {
  await server.sendRequest('POST', '/auth/code', { email });
  const body = { email, linkToken, code: await readSignInCode(server.url, email) };
  return server.sendRequest('POST', '/auth/verify', body);
}

function advanceClock(durationMs) {
  vi.setSystemTime(Date.now() + durationMs);
  onTestFinished(() => void vi.useRealTimers());
}

describe('configuration', () => {
  it('lists the providers that are set up', async () => {
    expect((await server.sendRequest('GET', '/config')).body.identityProviders).toEqual(['apple', 'google']);
    expect((await serverWithoutProviders.sendRequest('GET', '/config')).body.identityProviders).toEqual([]);
  });

  it('refuses a provider that is not set up', async () => {
    expect((await signInWithProvider(serverWithoutProviders, 'google')).body.code).toBe('providerNotConfigured');
  });
});

describe('accounts', () => {
  it.each([
    ['apple', 'example.org', { email_verified: true }],
    ['apple', 'privaterelay.appleid.com', { email_verified: 'true' }],
    ['google', 'gmail.com', { email_verified: true }],
    ['google', 'example.org', { email_verified: true, hd: 'example.org' }],
  ])('opens the existing account for a %s email at %s with %j', async (provider, domain, claims) => {
    const user = await server.signIn(`${createId()}@${domain}`);
    const { body } = await signIn(provider, { ...claims, email: user.email.toUpperCase() });
    expect(body.user.id).toBe(user.id);
  });

  it.each([
    ['apple', { email_verified: 'false' }],
    ['apple', {}],
    ['google', { email_verified: true }],
    ['google', { email_verified: false, hd: 'example.org' }],
  ])('gives no session for a %s email with %j', async (provider, claims) => {
    const { email } = await server.signIn();
    expect((await signIn(provider, { ...claims, email })).body).toEqual({ linkToken: expect.any(String), email });
  });

  it('asks for an email when the token has none', async () => {
    expect((await signIn('apple')).body).toEqual({ linkToken: expect.any(String), email: null });
  });

  it('identifies the user by subject after the email changes', async () => {
    const claims = createVerifiedClaims();
    const { user } = (await signIn('apple', claims)).body;
    expect((await signIn('apple', { ...claims, email: createEmail() })).body.user).toEqual(user);
  });

  it('treats one subject at two providers as two identities', async () => {
    const claims = createVerifiedClaims();
    await signIn('apple', claims);
    expect((await signIn('google', { sub: claims.sub })).body).toHaveProperty('linkToken');
  });

  it('keeps the name that Apple gave once', async () => {
    const claims = createVerifiedClaims();
    await signIn('apple', claims, { displayName: 'Léa Martin' });
    expect((await signIn('apple', claims, { displayName: '' })).body.user.displayName).toBe('Léa Martin');
  });
});

describe('linking by emailed code', () => {
  it('needs no code at the next sign-in', async () => {
    const user = await server.signIn();
    const claims = { sub: createId() };
    await confirmEmail(user.email, (await signIn('google', claims)).body.linkToken);
    expect((await signIn('google', claims)).body.user.id).toBe(user.id);
  });

  it('links nothing without a valid code', async () => {
    const { email } = await server.signIn();
    const claims = { sub: createId(), email };
    const { linkToken } = (await signIn('google', claims)).body;
    await server.sendRequest('POST', '/auth/verify', { email, linkToken, code: '000000' });
    expect((await signIn('google', claims)).body).toHaveProperty('linkToken');
  });

  it('does not move a linked identity when its token is reused', async () => {
    const claims = { sub: createId() };
    const { linkToken } = (await signIn('google', claims)).body;
    const { user } = (await confirmEmail(createEmail(), linkToken)).body;
    await confirmEmail(createEmail(), linkToken);
    expect((await signIn('google', claims)).body.user).toEqual(user);
  });

  it('refuses a link token after 30 minutes', async () => {
    const { linkToken } = (await signIn('google')).body;
    advanceClock(31 * MINUTE_MS);
    expect((await confirmEmail(createEmail(), linkToken)).body.code).toBe('linkExpired');
  });

  it('refuses a malformed link token', async () => {
    expect((await confirmEmail(createEmail(), 'a.b.c.d.e')).body.code).toBe('linkExpired');
  });
});

describe('expectedEmail', () => {
  it('offers to link an unknown identity instead of creating a second account', async () => {
    const { email } = await server.signIn();
    const { body } = await signIn('apple', createVerifiedClaims(), { expectedEmail: email });
    expect(body).toEqual({ linkToken: expect.any(String), email });
  });

  it('refuses the identity of another account', async () => {
    const claims = createVerifiedClaims();
    await signIn('apple', claims);
    expect((await signIn('apple', claims, { expectedEmail: createEmail() })).body.code).toBe('otherAccount');
  });
});

describe('nonces', () => {
  it('accepts a nonce once, even from concurrent requests', async () => {
    const { nonce } = (await server.sendRequest('POST', '/auth/nonce')).body;
    const responses = await Promise.all([1, 2, 3].map(() => signIn('apple', { nonce })));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  it.each([undefined, 'chosen-by-client', 'a.99999999999999.b'])('refuses the Apple nonce %j', async (nonce) => {
    expect(await signIn('apple', { nonce })).toMatchObject(INVALID_CREDENTIAL);
  });

  it('refuses a nonce after 10 minutes', async () => {
    const request = await createProviderRequest(server, 'apple');
    advanceClock(11 * MINUTE_MS);
    expect(await postRequest(request)).toMatchObject(INVALID_CREDENTIAL);
  });

  it.each([undefined, 'generated-by-the-sdk'])('accepts a Google token with the nonce %j', async (nonce) => {
    expect((await signIn('google', { nonce })).status).toBe(200);
  });
});

describe('failures', () => {
  it.each([{ idToken: 'not.a.token' }, { authorizationCode: 'unknown' }, { authorizationCode: undefined }])(
    'refuses an Apple request with %o',
    async (bodyFields) => {
      expect(await signIn('apple', createVerifiedClaims(), bodyFields)).toMatchObject(INVALID_CREDENTIAL);
    },
  );

  it("returns 424 while Apple's token endpoint is unavailable", async () => {
    server.identityProvider.unavailablePaths.add('/auth/token');
    onTestFinished(() => server.identityProvider.unavailablePaths.clear());
    expect(await signIn('apple')).toMatchObject({ status: 424, body: { code: 'providerUnavailable' } });
  });
});
