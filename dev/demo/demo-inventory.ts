import type { RecordValues } from '../../src/domain/records/registry';
import type { DemoPlan } from './demo-plan';

export function addDemoInventory({ changeSet, apiaries: [orchard, chestnuts] }: DemoPlan): void {
  const items: Partial<RecordValues<'inventory_items'>>[] = [
    { category: 'body', name: 'Dadant, 10 frames', quantity: 6 },
    { category: 'body', name: 'Nucleus box, 6 frames', quantity: 4, condition: 'new' },
    { category: 'super', name: 'Supers with drawn comb', quantity: 48 },
    { category: 'super', name: 'Supers to repair', quantity: 3, condition: 'broken' },
    { category: 'frame', name: 'Wired brood frames', quantity: 120, condition: 'new' },
    { category: 'feeder', name: 'Top feeders', quantity: 14, apiaryId: chestnuts?.id },
    { category: 'hornetGuard', name: 'Entrance guards', quantity: 8, apiaryId: orchard?.id },
    { category: 'tool', name: 'Smoker', quantity: 2 },
  ];
  for (const item of items) changeSet.addRecord('inventory_items', item);
}
