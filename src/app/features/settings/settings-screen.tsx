import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useAccount } from '../../data/contexts';
import { loadProfile } from '../../data/profile';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { CardList, Section } from '../../ui/card';
import { Columns } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useAppNavigation } from '../../ui/navigation';
import { FallbackScreen, Screen } from '../../ui/screen';
import { SyncLine } from '../sync/sync-line';
import { ImportExportSection } from './import-export-section';
import { DisplaySection, NotificationSection } from './preference-sections';
import { SignOutButton } from './sign-out-button';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { user } = useAccount();
  const navigation = useAppNavigation();
  const profile = useStoreQuery(loadProfile);
  if (!profile) return <FallbackScreen result={profile} />;
  return (
    <Screen title={t('settings.title')} subtitle={<SyncLine />} width="wide">
      <Columns
        primary={
          <>
            <DisplaySection profile={profile} />
            <NotificationSection profile={profile} />
          </>
        }
        secondary={
          <>
            <ImportExportSection />
            <Section title={t('settings.account')}>
              <CardList>
                <ListRow
                  icon={UserRound}
                  title={profile.displayName || user.displayName}
                  subtitle={user.email}
                  onPress={() => navigation.navigate('ProfileForm')}
                />
                <ListRow
                  icon={Trash}
                  title={t('accountDeletion.title')}
                  onPress={() => navigation.navigate('DeleteAccount')}
                />
              </CardList>
              <SignOutButton />
            </Section>
          </>
        }
      />
    </Screen>
  );
}
