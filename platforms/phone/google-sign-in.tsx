import { GoogleSignin, GoogleSigninButton } from '@react-native-google-signin/google-signin';
import type { ProviderButtonProps, SignInProvider } from '../../src/app/sign-in-provider';

function GoogleButton({ onPress }: ProviderButtonProps) {
  return <GoogleSigninButton size={GoogleSigninButton.Size.Wide} style={{ width: '100%' }} onPress={onPress} />;
}

export function createGoogleSignIn(clientIds: { webClientId: string; iosClientId?: string }): SignInProvider {
  return {
    name: 'google',
    Button: GoogleButton,
    async requestCredential() {
      GoogleSignin.configure(clientIds);
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return null;

      // The app keeps its own session. Ending Google's makes the next sign-in show the account chooser again.
      await GoogleSignin.signOut();
      const { idToken } = response.data;
      if (!idToken) throw new Error(`Google returned no idToken for webClientId ${clientIds.webClientId}.`);
      return { idToken };
    },
  };
}
