import { expect, it } from 'vitest';
import { NetworkError } from '../../src/app/data/api/http';
import { SignInClient } from '../../src/app/data/api/sign-in';
import { createEmail } from '../support/api-user';
import { failRequest, interceptFetch } from '../support/intercept-fetch';
import { createMemorySecrets } from '../support/memory-stores';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

function createAppleProvider(email, displayName?) {
  return {
    name: 'apple',
    async requestCredential(nonce) {
      const { body } = await server.sendRequest('POST', '/dev/identity', { provider: 'apple', email, nonce });
      return { ...body, displayName };
    },
  };
}

it('keeps the name that Apple gave once across a failed request', async () => {
  const email = createEmail();
  const client = new SignInClient({ serverUrl: server.url, secrets: createMemorySecrets() }, 'en');
  const restoreFetch = interceptFetch('/auth/provider', failRequest);
  await expect(client.signInWithProvider(createAppleProvider(email, 'Léa Martin'))).rejects.toThrow(NetworkError);
  restoreFetch();
  expect((await client.signInWithProvider(createAppleProvider(email))).user.displayName).toBe('Léa Martin');
});
