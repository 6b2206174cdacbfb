import BellOff from 'lucide-react-native/icons/bell-off';
import { useNow } from '../../data/use-now';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ListScreen } from '../../ui/list-screen';
import { FallbackScreen } from '../../ui/screen';
import { listActiveAlerts } from './alert-queries';
import { AlertRow, useAcknowledgeAlerts } from './alert-row';

export function AlertsScreen() {
  const { t } = useTranslation();
  const acknowledgeAlerts = useAcknowledgeAlerts();
  const items = useStoreQuery(listActiveAlerts, useNow());
  if (!items) return <FallbackScreen result={items} />;
  return (
    <ListScreen
      title={t('sensors.alerts.title')}
      items={items}
      getKey={({ alert }) => alert.id}
      renderItem={(item) => (
        <CardList>
          <AlertRow item={item} />
        </CardList>
      )}
      emptyState={
        <EmptyState icon={BellOff} title={t('sensors.alerts.emptyTitle')} message={t('sensors.alerts.emptyMessage')} />
      }
      footer={
        items.some((item) => item.canAcknowledge) && (
          <Button
            variant="primary"
            label={t('sensors.alerts.acknowledgeAll')}
            onPress={() => acknowledgeAlerts(items)}
          />
        )
      }
    />
  );
}
