import { createId } from '../../src/server/create-id';

/** Resolves to the body of `POST /auth/provider` for a token with `claims`, by default of a new subject. */
export async function createProviderRequest(server, provider, claims = {}) {
  const { nonce } = (await server.sendRequest('POST', '/auth/nonce')).body;
  const credential = await server.identityProvider.issueCredential(provider, { sub: createId(), nonce, ...claims });
  return { provider, ...credential };
}

export async function signInWithProvider(server, provider, claims = {}, bodyFields = {}) {
  const body = { ...(await createProviderRequest(server, provider, claims)), ...bodyFields };
  return server.sendRequest('POST', '/auth/provider', body);
}
