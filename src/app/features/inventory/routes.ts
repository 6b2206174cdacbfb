import Boxes from 'lucide-react-native/icons/boxes';
import { createLazyComponent } from '../../ui/lazy-component';
import type { RouteTable, TabDefinition } from '../../ui/navigation';

interface InventoryRouteParams {
  InventoryItemForm: { id?: string } | undefined;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends InventoryRouteParams {}
  }
}

export const inventoryTab: TabDefinition = {
  name: 'Inventory',
  path: 'inventory',
  labelKey: 'inventory.title',
  icon: Boxes,
  screen: createLazyComponent(async () => (await import('./inventory-screen')).InventoryScreen),
};

export const inventoryRoutes: RouteTable<InventoryRouteParams> = {
  InventoryItemForm: {
    path: 'inventory/edit',
    editsTable: 'inventory_items',
    screen: createLazyComponent(async () => (await import('./item-form-screen')).ItemFormScreen),
  },
};
