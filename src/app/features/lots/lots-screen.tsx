import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { compareCalendarDays } from '../../../domain/calendar-day';
import { groupByKey } from '../../../domain/collections';
import { getGrams } from '../../../domain/harvests/yields';
import { computeLotStock } from '../../../domain/lots/stock';
import type { Lot } from '../../../domain/records/registry';
import { compareNames } from '../../../domain/strings';
import type { Reader } from '../../data/reader';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Badge } from '../../ui/banner';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { ListScreen } from '../../ui/list-screen';
import type { ScreenProps } from '../../ui/navigation';
import { useLotFormatter } from './use-lot-formatter';

type ListedLot = Lot & { remainingGrams: number };

async function listLots(reader: Reader): Promise<ListedLot[]> {
  const [lots, jarRuns, deliveries] = await Promise.all([
    reader.listRecords('lots'),
    reader.listRecords('jar_runs'),
    reader.listRecords('deliveries'),
  ]);
  const jarRunsByLot = groupByKey(jarRuns, ({ lotId }) => lotId);
  const deliveriesByLot = groupByKey(deliveries, ({ lotId }) => lotId);
  return lots
    .map((lot) => {
      const stock = computeLotStock(lot, jarRunsByLot.get(lot.id) ?? [], deliveriesByLot.get(lot.id) ?? []);
      return { ...lot, remainingGrams: stock.totalGrams };
    })
    .sort(
      (left, right) => compareCalendarDays(right.extractedOn, left.extractedOn) || compareNames(right.name, left.name),
    );
}

function LotRow({ lot, onPress }: { lot: ListedLot; onPress(): void }) {
  const { t } = useTranslation();
  const { formatDay, formatGrams, formatHoneyType } = useLotFormatter();
  const details = [formatHoneyType(lot.honeyType), formatDay(lot.extractedOn), formatGrams(getGrams(lot))];
  return (
    <CardList>
      <ListRow title={lot.name} subtitle={details.join(' · ')} onPress={onPress}>
        {lot.remainingGrams > 0 ? (
          <Badge tone="green" label={t('lots.left', { weight: formatGrams(lot.remainingGrams) })} />
        ) : (
          <Badge label={t('lots.finished')} />
        )}
      </ListRow>
    </CardList>
  );
}

export function LotsScreen({ navigation }: ScreenProps<'Lots'>) {
  const { t } = useTranslation();
  const lots = useStoreQuery(listLots);
  return (
    <ListScreen
      title={t('lots.title')}
      items={lots ?? []}
      getKey={(lot) => lot.id}
      renderItem={(lot) => <LotRow lot={lot} onPress={() => navigation.navigate('LotDetail', { id: lot.id })} />}
      emptyState={lots && <EmptyState icon={Tag} title={t('lots.emptyTitle')} message={t('lots.emptyMessage')} />}
      footer={
        <Button variant="primary" icon={Plus} label={t('lots.add')} onPress={() => navigation.navigate('LotForm')} />
      }
    />
  );
}
