import { Platform } from 'react-native';
import type { SignInProvider } from '../../src/app/sign-in-provider';
import { appleSignIn } from './apple-sign-in';
import { createGoogleSignIn } from './google-sign-in';

interface GoogleBuildSettings {
  googleWebClientId?: string;
  googleIosClientId?: string;
}

/** Apple's sheet exists on iOS only. Google's needs the web client id, and on iOS the iOS client id too. */
export function listSignInProviders(settings: GoogleBuildSettings): SignInProvider[] {
  const { googleWebClientId: webClientId, googleIosClientId: iosClientId } = settings;
  const isIos = Platform.OS === 'ios';
  const providers = isIos ? [appleSignIn] : [];
  if (webClientId && (iosClientId || !isIos)) providers.push(createGoogleSignIn({ webClientId, iosClientId }));
  return providers;
}
