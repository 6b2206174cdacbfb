import Landmark from 'lucide-react-native/icons/landmark';
import UserRound from 'lucide-react-native/icons/user-round';
import { buildYearPeriod, findPeriodIssues } from '../../../domain/registers/register-request';
import { joinDetails } from '../../../domain/strings';
import { useIsOnline } from '../../data/contexts';
import { loadProfile } from '../../data/profile';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { CardList } from '../../ui/card';
import { useValidatedForm } from '../../ui/form/use-validated-form';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import type { ScreenProps } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { SyncLine } from '../sync/sync-line';
import { PeriodFields } from './period-fields';
import { RegisterCard } from './register-card';

export function RegistersScreen({ navigation }: ScreenProps<'Registers'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const profile = useStoreQuery(loadProfile);
  const currentYear = new Date().getFullYear();
  const periodForm = useValidatedForm(buildYearPeriod(currentYear), findPeriodIssues);
  const keeperSummary = joinDetails([profile?.displayName, profile?.napi]);
  return (
    <Screen title={t('registers.title')} subtitle={<SyncLine />}>
      {!isOnline && <Banner message={t('errors.offline')} />}
      <PeriodFields form={periodForm} currentYear={currentYear} />
      <Stack>
        <RegisterCard registerName="honeyHouse" periodForm={periodForm} />
        <RegisterCard registerName="livestock" periodForm={periodForm} />
      </Stack>
      <CardList>
        <ListRow
          icon={UserRound}
          title={t('registers.keeper.title')}
          subtitle={keeperSummary || t('registers.keeper.hint')}
          onPress={() => navigation.navigate('KeeperForm')}
        />
        <ListRow
          icon={Landmark}
          title={t('registers.declaration.title')}
          subtitle={t('registers.declaration.hint')}
          onPress={() => navigation.navigate('Declaration')}
        />
      </CardList>
    </Screen>
  );
}
