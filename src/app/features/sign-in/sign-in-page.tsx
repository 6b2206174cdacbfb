import type { SignInResponse } from '../../../domain/account';
import { useAccount, useSessionStore } from '../../data/contexts';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Logo } from '../../ui/hexagon';
import { Stack } from '../../ui/layout';
import type { ScreenProps } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { StandalonePage } from '../../ui/standalone-page';
import { Heading, Text } from '../../ui/text';
import { SignInForm } from './sign-in-form';

export function SignInPage() {
  const { t } = useTranslation();
  const sessions = useSessionStore();
  return (
    <StandalonePage>
      <Stack>
        <Logo size={72} />
        <Heading level={1} variant="display">
          {t('common.appName')}
        </Heading>
        <Text color="muted">{t('signIn.tagline')}</Text>
      </Stack>
      {sessions.signOutReason === 'accountDeleted' && <Banner message={t('accountDeletion.done')} />}
      <SignInForm onSignedIn={(response) => sessions.startSession(response)} />
    </StandalonePage>
  );
}

/** For a session that the server has ended. The device's records stay, and sync resumes afterwards. */
export function SignInAgainScreen({ navigation }: ScreenProps<'SignInAgain'>) {
  const { t } = useTranslation();
  const { user, sync, replaceSession } = useAccount();

  async function resumeSync(response: SignInResponse): Promise<void> {
    await replaceSession(response);
    // Another user id remounts the navigator, and opens an account with its own sync.
    if (response.user.id !== user.id) return;
    void sync.syncRecords();
    navigation.goBack();
  }

  return (
    <Screen title={t('signIn.title')}>
      <SignInForm initialEmail={user.email} onSignedIn={resumeSync} />
    </Screen>
  );
}
