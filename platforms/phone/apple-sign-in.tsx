import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  formatFullName,
  signInAsync,
} from 'expo-apple-authentication';
import { useColorScheme } from 'react-native';
import type { ProviderButtonProps, SignInProvider } from '../../src/app/sign-in-provider';
import { RADIUS, TARGET } from '../../src/app/ui/theme';

function AppleButton({ onPress }: ProviderButtonProps) {
  const isDark = useColorScheme() === 'dark';
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={RADIUS.md}
      style={{ width: '100%', height: TARGET.regular }}
      onPress={onPress}
    />
  );
}

export const appleSignIn: SignInProvider = {
  name: 'apple',
  Button: AppleButton,
  async requestCredential(nonce) {
    const requestedScopes = [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL];
    const credential = await signInAsync({ nonce, requestedScopes }).catch((error: { code?: string }) => {
      if (error.code === 'ERR_REQUEST_CANCELED') return null;
      throw error;
    });
    if (!credential) return null;

    const { identityToken, authorizationCode, fullName } = credential;
    if (!identityToken || !authorizationCode) throw new Error('Apple returned no identityToken or authorizationCode.');
    return { idToken: identityToken, authorizationCode, displayName: fullName ? formatFullName(fullName) : undefined };
  },
};
