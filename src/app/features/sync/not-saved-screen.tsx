import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { listRejectedGroups } from '../../data/rejected-groups';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { EmptyState } from '../../ui/empty-state';
import { ListScreen } from '../../ui/list-screen';
import { FallbackScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { RejectedCard } from './rejected-card';

export function NotSavedScreen() {
  const { t } = useTranslation();
  const groups = useStoreQuery(listRejectedGroups);
  if (!groups) return <FallbackScreen result={groups} />;
  return (
    <ListScreen
      title={t('sync.notSaved.title')}
      header={groups.length > 0 && <Text color="muted">{t('sync.notSaved.intro')}</Text>}
      items={groups}
      getKey={({ entry }) => entry.id}
      renderItem={(group) => <RejectedCard group={group} />}
      emptyState={
        <EmptyState icon={CloudCheck} title={t('sync.notSaved.emptyTitle')} message={t('sync.notSaved.emptyMessage')} />
      }
    />
  );
}
