import { groupByKey, sumBy } from '../collections';
import type { Hive, RecordOf } from '../records/registry';
import { HIVE_TYPES } from '../records/tables/hives';
import { INVENTORY_CATEGORIES } from '../records/tables/inventory-items';
import { sortByName } from '../strings';

export type InventoryItem = RecordOf<'inventory_items'>;

export interface ColonyStock {
  /** Nuclei included. */
  totalCount: number;
  countsByType: { type: Hive['type']; count: number }[];
  /** Living colonies that other users own and share. They are in no other count. */
  sharedCount: number;
}

/** Counts living colonies. `hives` must hold no deleted hive. */
export function countColonyStock(hives: readonly Hive[], ownerId: string): ColonyStock {
  const livingHives = hives.filter((hive) => hive.status === 'active');
  const ownHives = livingHives.filter((hive) => hive.ownerId === ownerId);
  const hivesByType = groupByKey(ownHives, (hive) => hive.type);
  return {
    totalCount: ownHives.length,
    countsByType: HIVE_TYPES.map((type) => ({ type, count: hivesByType.get(type)?.length ?? 0 })).filter(
      ({ count }) => count > 0,
    ),
    sharedCount: livingHives.length - ownHives.length,
  };
}

/** Returns the categories that hold an item, in declaration order. Broken items are listed and not counted. */
export function groupEquipment(items: readonly InventoryItem[]) {
  const itemsByCategory = groupByKey(sortByName(items), (item) => item.category);
  return INVENTORY_CATEGORIES.flatMap((category) => {
    const categoryItems = itemsByCategory.get(category);
    if (!categoryItems) return [];
    const usableItems = categoryItems.filter((item) => item.condition !== 'broken');
    const usableCount = sumBy(usableItems, (item) => item.quantity);
    return { category, items: categoryItems, usableCount };
  });
}
