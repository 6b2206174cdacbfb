import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/contexts';
import { Logo } from '../../ui/hexagon';
import { Stack } from '../../ui/layout';
import type { ScreenProps } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { StandalonePage } from '../../ui/standalone-page';
import { Heading, Text } from '../../ui/text';
import { EmailSignIn } from './email-sign-in';

export function SignInPage() {
  const { t } = useTranslation();
  return (
    <StandalonePage>
      <Stack>
        <Logo size={72} />
        <Heading level={1} variant="display">
          {t('common.appName')}
        </Heading>
        <Text color="muted">{t('signIn.tagline')}</Text>
      </Stack>
      <EmailSignIn />
    </StandalonePage>
  );
}

/** For a session that the server has ended. The device's records stay, and sync resumes afterwards. */
export function SignInAgainScreen({ navigation }: ScreenProps<'SignInAgain'>) {
  const { t } = useTranslation();
  const { user, sync } = useAccount();

  function resumeSync(): void {
    void sync.syncRecords();
    navigation.goBack();
  }

  return (
    <Screen title={t('signIn.title')}>
      <EmailSignIn initialEmail={user.email} onSignedIn={resumeSync} />
    </Screen>
  );
}
