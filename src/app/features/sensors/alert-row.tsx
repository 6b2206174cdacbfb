import { describeAlert } from '../../../domain/sensors/alert-text';
import { useTranslation } from '../../text/use-translation';
import { Button } from '../../ui/button';
import { useFormatter } from '../../ui/formatter';
import { ConditionMark } from '../../ui/hexagon';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useAppNavigation } from '../../ui/navigation';
import { Text } from '../../ui/text';
import { useSaveEdits } from '../../ui/use-save-edits';
import type { AlertItem } from './alert-queries';

export function useAcknowledgeAlerts(): (items: AlertItem[]) => void {
  const { t } = useTranslation();
  const saveEdits = useSaveEdits();
  return (items) =>
    saveEdits(
      items
        .filter((item) => item.canAcknowledge)
        .map(({ alert }) => ({ table: 'alerts', id: alert.id, fields: { acknowledged: true } })),
      { message: t('sensors.alerts.acknowledged'), offersUndo: true },
    );
}

/** Away from its hive's screen, the row names the apiary and opens the hive's curves. */
export function AlertRow({ item, isOnHiveScreen }: { item: AlertItem; isOnHiveScreen?: boolean }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const acknowledgeAlerts = useAcknowledgeAlerts();
  const { alert, hive, apiaryName, isActive, canAcknowledge } = item;
  const { fact, explanation } = describeAlert(alert, hive.name, formatter);
  const date = formatter.formatRelativeDate(alert.eventAt ?? alert.at);
  const needsAttention = isActive && alert.urgent;
  return (
    <ListRow
      title={fact}
      onPress={isOnHiveScreen ? undefined : () => navigation.navigate('HiveDetail', { id: hive.id, tab: 'sensors' })}
      trailingControl={
        canAcknowledge ? (
          <Button
            variant="tinted"
            label={t('sensors.alerts.acknowledge')}
            accessibleLabel={t('sensors.alerts.acknowledgeNamed', { name: fact })}
            onPress={() => acknowledgeAlerts([item])}
          />
        ) : null
      }
    >
      <Row gap="xs">
        {needsAttention && <ConditionMark level="red" size={20} />}
        <Text variant={needsAttention ? 'label' : 'caption'} color={needsAttention ? 'redText' : 'ink'}>
          {explanation}
        </Text>
      </Row>
      <Text variant="caption" color="muted">
        {isOnHiveScreen ? date : `${date} · ${apiaryName}`}
      </Text>
    </ListRow>
  );
}
