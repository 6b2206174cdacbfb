import { useTranslation } from 'react-i18next';
import { SignInClient } from '../../data/api/sign-in';
import { useDevice, useSessionStore } from '../../data/contexts';

export function useSignInClient(): SignInClient {
  const { i18n } = useTranslation();
  return new SignInClient(useDevice(), i18n.language, useSessionStore().getValue()?.user);
}
