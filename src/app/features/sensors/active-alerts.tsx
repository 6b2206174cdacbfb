import BellOff from 'lucide-react-native/icons/bell-off';
import { groupByKey } from '../../../domain/collections';
import { sortByName } from '../../../domain/strings';
import { useNow } from '../../data/use-now';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Button } from '../../ui/button';
import { CardList, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useAppNavigation } from '../../ui/navigation';
import { Text } from '../../ui/text';
import { type AlertItem, listActiveAlerts } from './alert-queries';
import { AlertRow } from './alert-row';
import { useRecordTimeZone } from './use-record-time-zone';

const MAX_URGENT_ROWS = 4;
const MAX_QUIET_ROWS = 3;

function QuietAlertsRow({ items }: { items: AlertItem[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hives = sortByName([...new Set(items.map(({ hive }) => hive))]);
  return (
    <ListRow
      icon={BellOff}
      title={t('sensors.alerts.quietGroup', { name: items[0]?.apiaryName, count: items.length })}
      onPress={() => navigation.navigate('Alerts')}
    >
      <Text variant="caption" color="muted" numberOfLines={2}>
        {hives.map(({ name }) => name).join(', ')}
      </Text>
    </ListRow>
  );
}

export function ActiveAlerts() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const items = useStoreQuery(listActiveAlerts, useNow());
  useRecordTimeZone();
  if (!items?.length) return null;

  const urgentItems = items.filter(({ alert }) => alert.urgent);
  const quietItems = items.filter(({ alert }) => !alert.urgent);
  const quietGroups = [...groupByKey(quietItems, ({ hive }) => hive.apiaryId)];
  const isTruncated = urgentItems.length > MAX_URGENT_ROWS || quietGroups.length > MAX_QUIET_ROWS;
  return (
    <Section
      title={t('sensors.alerts.title')}
      action={
        isTruncated && (
          <Button
            variant="plain"
            label={t('sensors.alerts.viewAll', { alertCount: items.length })}
            onPress={() => navigation.navigate('Alerts')}
          />
        )
      }
    >
      <CardList>
        {urgentItems.slice(0, MAX_URGENT_ROWS).map((item) => (
          <AlertRow key={item.alert.id} item={item} />
        ))}
        {quietGroups.slice(0, MAX_QUIET_ROWS).map(([apiaryId, groupItems]) => (
          <QuietAlertsRow key={apiaryId} items={groupItems} />
        ))}
      </CardList>
    </Section>
  );
}
