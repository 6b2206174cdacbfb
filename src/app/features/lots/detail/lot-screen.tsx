import { useStoreQuery } from '../../../data/use-store-query';
import { useTranslation } from '../../../text/use-translation';
import { Button } from '../../../ui/button';
import { CardList } from '../../../ui/card';
import { GroupHeading } from '../../../ui/group-heading';
import { Row, Stack } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { ListScreen } from '../../../ui/list-screen';
import { type ScreenProps, useAppNavigation } from '../../../ui/navigation';
import { FallbackScreen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { useLotFormatter } from '../use-lot-formatter';
import { type LotDetail, loadLotDetail } from './lot-detail';
import { LotMenu } from './lot-menu';
import { LotSummary } from './lot-summary';
import { useLotSections } from './use-lot-sections';

function LotContent({ detail }: { detail: LotDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatHoneyType } = useLotFormatter();
  const sections = useLotSections(detail);
  const { id: lotId, name, honeyType } = detail.lot;
  return (
    <ListScreen
      title={name}
      subtitle={formatHoneyType(honeyType)}
      actions={<LotMenu detail={detail} />}
      aside={<LotSummary detail={detail} />}
      items={sections.flatMap((section) => [section, ...section.rows])}
      getKey={(item) => ('rows' in item ? item.title : item.key)}
      renderItem={(item) =>
        'rows' in item ? (
          <Stack gap="xs">
            <GroupHeading title={item.title} summary={item.summary} />
            {item.rows.length === 0 && <Text color="muted">{item.emptyMessage}</Text>}
          </Stack>
        ) : (
          <CardList>
            <ListRow title={item.title} subtitle={item.subtitle} onPress={item.onPress}>
              {item.notes ? (
                <Text variant="caption" numberOfLines={3}>
                  {item.notes}
                </Text>
              ) : null}
            </ListRow>
          </CardList>
        )
      }
      header={detail.lot.notes ? <Text>{detail.lot.notes}</Text> : null}
      footer={
        <Row wraps>
          <Button
            fills
            size="glove"
            label={t('lots.deliveries.add')}
            onPress={() => navigation.navigate('DeliveryForm', { lotId })}
          />
          <Button
            fills
            size="glove"
            variant="primary"
            label={t('lots.jarRuns.add')}
            onPress={() => navigation.navigate('JarRunForm', { lotId })}
          />
        </Row>
      }
    />
  );
}

export function LotScreen({ route }: ScreenProps<'LotDetail'>) {
  const detail = useStoreQuery(loadLotDetail, route.params.id);
  return detail ? <LotContent detail={detail} /> : <FallbackScreen result={detail} />;
}
