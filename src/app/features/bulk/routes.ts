import { createLazyComponent } from '../../ui/lazy-component';
import type { RouteTable } from '../../ui/navigation';
import type { HiveTargetParams } from './hive-target';

interface BulkRouteParams {
  HiveSelection: { apiaryId?: string } | undefined;
  HiveTasksForm: HiveTargetParams | undefined;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends BulkRouteParams {}
  }
}

export const bulkRoutes: RouteTable<BulkRouteParams> = {
  HiveSelection: {
    path: 'selection',
    screen: createLazyComponent(async () => (await import('./selection-screen')).SelectionScreen),
  },
  HiveTasksForm: {
    path: 'selection/tasks',
    screen: createLazyComponent(async () => (await import('./hive-tasks-screen')).HiveTasksScreen),
  },
};
