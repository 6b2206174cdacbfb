import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { MIN_COLONIES_FOR_SHORTCUTS } from '../../../domain/limits';
import { useNow } from '../../data/use-now';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Button, IconButton } from '../../ui/button';
import { Section } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ListScreen } from '../../ui/list-screen';
import { useAppNavigation } from '../../ui/navigation';
import { FallbackScreen } from '../../ui/screen';
import { ApiaryCard } from '../apiaries/apiary-card';
import { countColonies } from '../apiaries/condition-strip';
import { listApiaryOverviews } from '../apiaries/queries';
import { ScanButton } from '../labels/scan-button';
import { SyncLine } from '../sync/sync-line';
import { SyncNotices } from '../sync/sync-notices';
import { HOME_SECTIONS } from './home-sections';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const overviews = useStoreQuery(listApiaryOverviews, useNow());
  if (!overviews) return <FallbackScreen result={overviews} />;

  const addApiary = () => navigation.navigate('ApiaryForm');
  const hasApiaries = overviews.length > 0;
  const colonyCount = overviews.reduce((total, { hives }) => total + countColonies(hives), 0);
  const sections = (
    <>
      <SyncNotices />
      {Object.entries(HOME_SECTIONS).map(([name, HomeSection]) => (
        <HomeSection key={name} />
      ))}
    </>
  );
  return (
    <ListScreen
      title={t('home.title')}
      subtitle={<SyncLine />}
      actions={
        <>
          {colonyCount >= MIN_COLONIES_FOR_SHORTCUTS && <ScanButton />}
          <IconButton label={t('search.title')} icon={Search} onPress={() => navigation.navigate('Search')} />
        </>
      }
      aside={hasApiaries && sections}
      header={
        hasApiaries ? (
          <Section
            title={t('home.apiaries')}
            action={<Button variant="plain" icon={Plus} label={t('apiaries.add')} onPress={addApiary} />}
          />
        ) : (
          sections
        )
      }
      items={overviews}
      visibleItemCount={5}
      getKey={({ apiary }) => apiary.id}
      renderItem={(overview) => <ApiaryCard overview={overview} />}
      emptyState={
        <EmptyState icon={MapPin} title={t('home.emptyTitle')} message={t('home.emptyMessage')}>
          <Button variant="primary" icon={Plus} label={t('home.addFirstApiary')} onPress={addApiary} />
        </EmptyState>
      }
    />
  );
}
