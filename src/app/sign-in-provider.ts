import type { ComponentType } from 'react';
import type { IdentityProviderName, ProviderCredential } from '../domain/identity';

export interface ProviderButtonProps {
  onPress(): void;
}

/** The device's side of Sign in with Apple or Google. */
export interface SignInProvider {
  name: IdentityProviderName;
  /** The provider's own button, as its brand rules require. */
  Button: ComponentType<ProviderButtonProps>;
  /** Opens the provider's sheet. Resolves to null when the user cancels. */
  requestCredential(nonce: string): Promise<ProviderCredential | null>;
}
