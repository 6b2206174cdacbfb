import Boxes from 'lucide-react-native/icons/boxes';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { indexById } from '../../../domain/collections';
import { countColonyStock, groupEquipment, type InventoryItem } from '../../../domain/inventory/stock';
import type { Reader } from '../../data/reader';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Badge } from '../../ui/banner';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { useFormatter } from '../../ui/formatter';
import { GroupHeading } from '../../ui/group-heading';
import { ListRow } from '../../ui/list-row';
import { ListScreen } from '../../ui/list-screen';
import { useAppNavigation } from '../../ui/navigation';
import { FallbackScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ColonyCard } from './colony-card';
import { HealthLinks } from './health-links';

async function loadInventory(reader: Reader) {
  const [items, hives, apiaries] = await Promise.all([
    reader.listRecords('inventory_items'),
    reader.listRecords('hives'),
    reader.listWithDeleted('apiaries'),
  ]);
  return {
    groups: groupEquipment(items),
    colonies: countColonyStock(hives, reader.userId),
    apiariesById: indexById(apiaries),
  };
}

function ItemRow({ item, apiaryName }: { item: InventoryItem; apiaryName: string | undefined }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const navigation = useAppNavigation();
  const location = apiaryName ?? t('inventory.storage');
  const condition = t(`inventory.conditions.${item.condition}`);
  const isBroken = item.condition === 'broken';
  return (
    <CardList>
      <ListRow
        title={item.name}
        subtitle={isBroken ? location : `${location} · ${condition}`}
        accessory={<Text variant="heading">{formatNumber(item.quantity)}</Text>}
        onPress={() => navigation.navigate('InventoryItemForm', { id: item.id })}
      >
        {isBroken && <Badge tone="amber" icon={TriangleAlert} label={condition} />}
      </ListRow>
    </CardList>
  );
}

export function InventoryScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const navigation = useAppNavigation();
  const inventory = useStoreQuery(loadInventory);
  if (!inventory) return <FallbackScreen result={inventory} />;
  return (
    <ListScreen
      title={t('inventory.title')}
      aside={
        <>
          <ColonyCard stock={inventory.colonies} />
          <HealthLinks />
        </>
      }
      items={inventory.groups.flatMap((group) => [group, ...group.items])}
      getKey={(item) => ('id' in item ? item.id : item.category)}
      renderItem={(item) =>
        'id' in item ? (
          <ItemRow item={item} apiaryName={inventory.apiariesById.get(item.apiaryId ?? '')?.name} />
        ) : (
          <GroupHeading
            title={t(`inventory.categories.${item.category}`)}
            summary={t('inventory.usable', { quantity: formatNumber(item.usableCount) })}
          />
        )
      }
      emptyState={<EmptyState icon={Boxes} title={t('inventory.emptyTitle')} message={t('inventory.emptyMessage')} />}
      footer={
        <Button
          variant="primary"
          icon={Plus}
          label={t('inventory.add')}
          onPress={() => navigation.navigate('InventoryItemForm')}
        />
      }
    />
  );
}
