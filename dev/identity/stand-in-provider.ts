import { generateKeyPairSync, randomUUID } from 'node:crypto';
import Fastify, { type FastifyReply, type FastifyRequest } from 'fastify';
import { exportJWK, generateKeyPair, type JWTPayload, jwtVerify, SignJWT } from 'jose';
import { type AppleSettings, createAppleProvider } from '../../platforms/server/identity/apple';
import { createGoogleProvider } from '../../platforms/server/identity/google';
import type { IdentityProviderName, ProviderCredential } from '../../src/domain/identity';

const ISSUERS = { apple: 'https://appleid.apple.com', google: 'https://accounts.google.com' };
const CLIENT_IDS = { apple: 'org.example.hivelog', google: 'hivelog-web.apps.example.org' };
const APPLE_TEAM_ID = 'DEVTEAM123';
const APPLE_KEY_ID = 'DEVKEY1234';

type FormRoute = { Body: Partial<Record<string, string>> };

async function generateSigningKey() {
  const { privateKey, publicKey } = await generateKeyPair('RS256');
  return { privateKey, jwk: { ...(await exportJWK(publicKey)), kid: randomUUID(), alg: 'RS256', use: 'sig' } };
}

/** A loopback server with Apple's and Google's key endpoints, and Apple's token and revocation endpoints. */
export class StandInIdentityProvider {
  readonly router = Fastify({ forceCloseConnections: true });
  /** The subjects for whom an Apple refresh token has been issued and not revoked. */
  readonly authorizedSubjects = new Set<string>();
  /** Requests for these paths receive status 503. */
  readonly unavailablePaths = new Set<string>();
  private readonly subjectsByCode = new Map<string, string>();
  private readonly subjectsByRefreshToken = new Map<string, string>();
  private readonly clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  private signingKey: ReturnType<typeof generateSigningKey> | undefined;

  constructor() {
    const { router } = this;
    router.removeAllContentTypeParsers();
    router.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (_request, body, done) =>
      done(null, Object.fromEntries(new URLSearchParams(String(body)))),
    );
    router.addHook('onRequest', async (request, reply) => {
      if (this.unavailablePaths.has(request.url)) await reply.code(503).send('Service Unavailable');
    });
    for (const path of ['/auth/keys', '/oauth2/v3/certs']) {
      router.get(path, async () => ({ keys: [(await this.getSigningKey()).jwk] }));
    }
    const options = { preHandler: this.authenticateClient.bind(this) };
    router.post<FormRoute>('/auth/token', options, this.exchangeCode.bind(this));
    router.post<FormRoute>('/auth/revoke', options, this.revokeToken.bind(this));
  }

  async startListening(): Promise<void> {
    await this.router.listen({ host: '127.0.0.1', port: 0 });
  }

  /** Returns the production clients, pointed at this server. */
  createClients(appleOverrides: Partial<AppleSettings> = {}) {
    const origin = this.router.listeningOrigin;
    return {
      apple: createAppleProvider({
        clientId: CLIENT_IDS.apple,
        teamId: APPLE_TEAM_ID,
        keyId: APPLE_KEY_ID,
        privateKey: this.clientKeys.privateKey,
        ...appleOverrides,
        origin,
      }),
      google: createGoogleProvider({ clientIds: [CLIENT_IDS.google], origin }),
    };
  }

  /** Does the work of the provider's sign-in sheet. `claims` may override `iss`, `aud` and `exp`. */
  async issueCredential(
    provider: IdentityProviderName,
    claims: JWTPayload & { sub: string },
  ): Promise<ProviderCredential> {
    const idToken = await this.signIdToken(provider, claims);
    if (provider === 'google') return { idToken };
    const authorizationCode = randomUUID();
    this.subjectsByCode.set(authorizationCode, claims.sub);
    return { idToken, authorizationCode };
  }

  rotateSigningKey(): void {
    this.signingKey = undefined;
  }

  /** Generated on first use, because an RSA key is slow to generate and most runs need none. */
  private getSigningKey() {
    this.signingKey ??= generateSigningKey();
    return this.signingKey;
  }

  private async signIdToken(provider: IdentityProviderName, claims: JWTPayload): Promise<string> {
    const { privateKey, jwk } = await this.getSigningKey();
    const issuedAt = Math.floor(Date.now() / 1000);
    return new SignJWT({
      iss: ISSUERS[provider],
      aud: CLIENT_IDS[provider],
      iat: issuedAt,
      exp: issuedAt + 3600,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: jwk.kid })
      .sign(privateKey);
  }

  private async authenticateClient({ body }: FastifyRequest<FormRoute>, reply: FastifyReply) {
    const clientSecret = await jwtVerify(body.client_secret ?? '', this.clientKeys.publicKey, {
      algorithms: ['ES256'],
      issuer: APPLE_TEAM_ID,
      subject: CLIENT_IDS.apple,
      audience: ISSUERS.apple,
      requiredClaims: ['iat', 'exp'],
    }).catch(() => null);
    if (body.client_id !== CLIENT_IDS.apple || clientSecret?.protectedHeader.kid !== APPLE_KEY_ID) {
      await reply.code(400).send({ error: 'invalid_client' });
    }
  }

  private async exchangeCode({ body: { grant_type, code = '' } }: FastifyRequest<FormRoute>, reply: FastifyReply) {
    if (grant_type !== 'authorization_code') return reply.code(400).send({ error: 'unsupported_grant_type' });
    const subject = this.subjectsByCode.get(code);
    if (!subject) return reply.code(400).send({ error: 'invalid_grant' });

    const refreshToken = randomUUID();
    this.subjectsByCode.delete(code);
    this.subjectsByRefreshToken.set(refreshToken, subject);
    this.authorizedSubjects.add(subject);
    return {
      access_token: randomUUID(),
      token_type: 'Bearer',
      expires_in: 3600,
      refresh_token: refreshToken,
      id_token: await this.signIdToken('apple', { sub: subject }),
    };
  }

  /** Returns 200 without a body, also for a token that is already invalid. */
  private async revokeToken({ body: { token } }: FastifyRequest<FormRoute>, reply: FastifyReply) {
    if (!token) return reply.code(400).send({ error: 'invalid_request' });
    this.authorizedSubjects.delete(this.subjectsByRefreshToken.get(token) ?? '');
    return reply.send();
  }
}
