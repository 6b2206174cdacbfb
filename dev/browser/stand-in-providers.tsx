import { createJsonTransport, sendRequest } from '../../src/app/data/api/http';
import type { ProviderButtonProps, SignInProvider } from '../../src/app/sign-in-provider';
import { useTranslation } from '../../src/app/text/use-translation';
import { Button } from '../../src/app/ui/button';
import type { IdentityProviderName } from '../../src/domain/identity';

/** Asks for an email in place of the provider's sheet, and gets a signed credential from the dev server. */
function createStandInProvider(name: IdentityProviderName, brandName: string): SignInProvider {
  function StandInButton({ onPress }: ProviderButtonProps) {
    const { language } = useTranslation();
    return <Button label={`${brandName} (${language === 'fr' ? 'simulé' : 'stand-in'})`} onPress={onPress} />;
  }

  return {
    name,
    Button: StandInButton,
    async requestCredential(nonce) {
      const email = prompt(`Stand-in for ${brandName}. Enter the account's email, or nothing to withhold it.`);
      if (email === null) return null;
      return sendRequest(createJsonTransport({ body: { provider: name, email, nonce } }), '/dev/identity');
    },
  };
}

export const standInProviders = [createStandInProvider('apple', 'Apple'), createStandInProvider('google', 'Google')];
