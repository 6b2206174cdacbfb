import type { SignInResponse, User } from '../../../domain/account';
import type { ProviderSignInResponse } from '../../../domain/identity';
import type { Device } from '../../device';
import type { SignInProvider } from '../../sign-in-provider';
import { createJsonTransport, sendRequest } from './http';

export class SignInClient {
  constructor(
    private readonly device: Pick<Device, 'serverUrl' | 'secrets'>,
    private readonly language: string,
    /** The user whose records the device still holds, when signing in again. */
    private readonly previousUser?: User,
  ) {}

  async requestCode(email: string): Promise<void> {
    await this.postJson('/auth/code', { email });
  }

  verifyCode(email: string, code: string, linkToken?: string): Promise<SignInResponse> {
    return this.postJson('/auth/verify', { email, code, linkToken, previousUserId: this.previousUser?.id });
  }

  /** Resolves to null when the user cancels the provider's sheet. */
  async signInWithProvider(provider: SignInProvider): Promise<ProviderSignInResponse | null> {
    const { nonce } = await this.postJson<{ nonce: string }>('/auth/nonce', {});
    const credential = await provider.requestCredential(nonce);
    if (!credential) return null;

    // Apple gives the name once, so it is kept until a request has delivered it.
    const { secrets } = this.device;
    const nameKey = `displayName.${provider.name}`;
    if (credential.displayName) await secrets.setSecret(nameKey, credential.displayName);
    const response = await this.postJson<ProviderSignInResponse>('/auth/provider', {
      ...credential,
      provider: provider.name,
      displayName: (await secrets.getSecret(nameKey)) ?? undefined,
      expectedEmail: this.previousUser?.email,
      previousUserId: this.previousUser?.id,
    });
    await secrets.deleteSecret(nameKey);
    return response;
  }

  private postJson<Body>(path: string, body: object): Promise<Body> {
    return sendRequest(createJsonTransport({ body }), this.device.serverUrl + path, {
      'accept-language': this.language,
    });
  }
}
