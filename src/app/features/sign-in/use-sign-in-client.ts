import { SignInClient } from '../../data/api/sign-in';
import { useDevice, useSessionStore } from '../../data/contexts';
import { useTranslation } from '../../text/use-translation';

export function useSignInClient(): SignInClient {
  const { language } = useTranslation();
  return new SignInClient(useDevice(), language, useSessionStore().getValue()?.user);
}
