import { describe, expect, it } from 'vitest';
import { createEmail, readSignInCode } from '../support/api-user';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

async function requestCode(email, headers?) {
  await server.sendRequest('POST', '/auth/code', { email }, headers);
  return readSignInCode(server.url, email);
}
const verifyCode = (email, code) => server.sendRequest('POST', '/auth/verify', { email, code });
const refreshTokens = (refreshToken) => server.sendRequest('POST', '/auth/refresh', { refreshToken });
const guessWrongCodes = (email, code, guessCount) =>
  Promise.all(Array.from({ length: guessCount }, () => verifyCode(email, code === '000000' ? '111111' : '000000')));

describe('sign-in codes', () => {
  it('finds the same user whatever the case and outer spaces of the email', async () => {
    const user = await server.signIn();
    expect((await server.signIn(` ${user.email.toUpperCase()} `)).id).toBe(user.id);
  });

  it('accepts a code once, even from concurrent requests', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code), verifyCode(email, code)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  it('refuses the right code after five wrong ones', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    await guessWrongCodes(email, code, 5);
    expect((await verifyCode(email, code)).body.code).toBe('codeExpired');
  });

  it('allows twenty wrong codes a day, across resends', async () => {
    const email = createEmail();
    for (let codeCount = 0; codeCount < 4; codeCount += 1) await guessWrongCodes(email, await requestCode(email), 5);
    expect((await verifyCode(email, await requestCode(email))).status).toBe(429);
  });

  it('refuses an expired code', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    await server.context.db
      .updateTable('sign_in_codes')
      .set({ expires_at: new Date(0) })
      .where('email', '=', email)
      .execute();
    expect((await verifyCode(email, code)).body.code).toBe('codeExpired');
  });

  it('writes the mail in the language of the request', async () => {
    const email = createEmail();
    await requestCode(email, { 'accept-language': 'fr-FR,fr;q=0.9' });
    expect(server.mailbox.listMails(email)[0].text).toMatch(/^Votre code est \d{6}/);
  });

  it.each(['', 'no-at-sign', 'a@example.org, b@example.org', 'a@example.org\nBcc: b@example.org', 7])(
    'refuses the email %j',
    async (email) => {
      expect(await server.sendRequest('POST', '/auth/code', { email })).toMatchObject({
        status: 400,
        body: { code: 'invalidRequest', message: expect.stringContaining('email') },
      });
    },
  );
});

describe('sessions', () => {
  it('returns the same successor when a refresh is retried', async () => {
    const { session } = await server.signIn();
    const first = await refreshTokens(session.refreshToken);
    expect(await refreshTokens(session.refreshToken)).toMatchObject({
      status: 200,
      body: { refreshToken: first.body.refreshToken },
    });
  });

  it('ends the session when a token is reused after its successor', async () => {
    const { session } = await server.signIn();
    const second = (await refreshTokens(session.refreshToken)).body;
    const third = (await refreshTokens(second.refreshToken)).body;
    await refreshTokens(session.refreshToken);
    expect((await refreshTokens(third.refreshToken)).body.code).toBe('sessionEnded');
  });

  it('ends access at once on sign-out', async () => {
    const user = await server.signIn();
    await user.sendRequest('POST', '/auth/sign-out');
    expect((await user.sendRequest('POST', '/sync/pull', {})).status).toBe(401);
  });

  it.each([{}, { authorization: 'Bearer not.a.token' }])('refuses a request with the headers %j', async (headers) => {
    expect((await server.sendRequest('POST', '/sync/pull', {}, headers)).status).toBe(401);
  });
});
