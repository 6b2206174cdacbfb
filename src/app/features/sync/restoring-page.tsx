import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useAccount, useObservableValue } from '../../data/contexts';
import { useTranslation } from '../../text/use-translation';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ProgressBar } from '../../ui/progress-bar';
import { StandalonePage } from '../../ui/standalone-page';

const FAILURE_MESSAGE_KEYS = {
  offline: 'sync.restoring.waiting',
  server: 'sync.restoring.waiting',
  storage: 'sync.restoring.storage',
  sessionEnded: 'sync.signInAgain',
} as const;

/** Shown until the first sync ends, so that a new device never suggests that the account is empty. */
export function RestoringPage() {
  const { t } = useTranslation();
  const { sync, signOut } = useAccount();
  const { failure, pullProgress } = useObservableValue(sync.status);
  return (
    <StandalonePage>
      <EmptyState
        icon={CloudDownload}
        title={t('sync.restoring.title')}
        message={t(failure ? FAILURE_MESSAGE_KEYS[failure] : 'sync.restoring.message')}
      >
        <ProgressBar label={t('sync.restoring.title')} fraction={pullProgress} />
        {failure && <Button variant="plain" label={t('settings.signOut')} onPress={signOut} />}
      </EmptyState>
    </StandalonePage>
  );
}
