import PillBottle from 'lucide-react-native/icons/pill-bottle';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { toCalendarDay } from '../../../domain/calendar-day';
import type { TreatmentPurchase } from '../../../domain/records/registry';
import { joinDetails } from '../../../domain/strings';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Badge } from '../../ui/banner';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { useFormatter } from '../../ui/formatter';
import { ListRow } from '../../ui/list-row';
import { ListScreen } from '../../ui/list-screen';
import type { ScreenProps } from '../../ui/navigation';
import { useAppNavigation } from '../../ui/navigation';
import { FallbackScreen } from '../../ui/screen';
import { listPurchases } from './queries';
import { useFormatQuantity } from './use-format-quantity';

function PurchaseRow({ purchase }: { purchase: TreatmentPurchase }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const formatQuantity = useFormatQuantity();
  const navigation = useAppNavigation();
  const { id, product, purchasedOn, quantity, quantityUnit, batch, supplier, expiresOn, disposedOn } = purchase;
  const details = [
    formatDay(purchasedOn),
    quantity !== null && formatQuantity(quantity, quantityUnit),
    batch && t('treatments.batchNumber', { batch }),
    supplier,
  ];
  const isExpired = expiresOn !== null && expiresOn < toCalendarDay(Date.now());

  return (
    <CardList>
      <ListRow
        title={product}
        subtitle={joinDetails(details)}
        onPress={() => navigation.navigate('PurchaseForm', { id })}
      >
        {disposedOn !== null && <Badge label={t('purchases.disposed')} />}
        {disposedOn === null && isExpired && <Badge tone="amber" icon={TriangleAlert} label={t('purchases.expired')} />}
      </ListRow>
    </CardList>
  );
}

export function PurchasesScreen({ navigation }: ScreenProps<'Purchases'>) {
  const { t } = useTranslation();
  const purchases = useStoreQuery(listPurchases);
  if (!purchases) return <FallbackScreen result={purchases} />;
  return (
    <ListScreen
      title={t('purchases.title')}
      items={purchases}
      getKey={({ id }) => id}
      renderItem={(purchase) => <PurchaseRow purchase={purchase} />}
      emptyState={
        <EmptyState icon={PillBottle} title={t('purchases.emptyTitle')} message={t('purchases.emptyMessage')} />
      }
      footer={
        <Button
          variant="primary"
          icon={Plus}
          label={t('purchases.add')}
          onPress={() => navigation.navigate('PurchaseForm')}
        />
      }
    />
  );
}
