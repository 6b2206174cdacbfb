import { useState } from 'react';
import type { SignInResponse } from '../../../domain/account';
import type { PendingLink, ProviderSignInResponse } from '../../../domain/identity';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { EmailSignIn } from './email-sign-in';
import { ProviderButtons } from './provider-buttons';

interface SignInFormProps {
  initialEmail?: string;
  onSignedIn(response: SignInResponse): Promise<void>;
}

export function SignInForm({ initialEmail, onSignedIn }: SignInFormProps) {
  const { t } = useTranslation();
  const [pendingLink, setPendingLink] = useState<PendingLink | null>(null);

  async function handleProviderResponse(response: ProviderSignInResponse): Promise<void> {
    if ('linkToken' in response) setPendingLink(response);
    else await onSignedIn(response);
  }

  if (pendingLink) {
    return (
      <Stack key="link" gap="lg">
        <Banner message={t('signIn.confirmEmail')} />
        <EmailSignIn initialEmail={pendingLink.email ?? ''} linkToken={pendingLink.linkToken} onSignedIn={onSignedIn} />
        <Button variant="plain" label={t('signIn.startOver')} onPress={() => setPendingLink(null)} />
      </Stack>
    );
  }
  return (
    <Stack key="choice" gap="lg">
      <EmailSignIn initialEmail={initialEmail} onSignedIn={onSignedIn} />
      <ProviderButtons onResponse={handleProviderResponse} />
    </Stack>
  );
}
