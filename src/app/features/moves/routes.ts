import { createLazyComponent } from '../../ui/lazy-component';
import type { RouteTable } from '../../ui/navigation';
import type { HiveTargetParams } from '../bulk/hive-target';

interface MoveRouteParams {
  MoveForm: HiveTargetParams | undefined;
  MoveEditForm: { id: string };
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends MoveRouteParams {}
  }
}

export const moveRoutes: RouteTable<MoveRouteParams> = {
  MoveForm: {
    path: 'moves/new',
    screen: createLazyComponent(async () => (await import('./move-form-screen')).MoveFormScreen),
  },
  MoveEditForm: {
    path: 'moves/:id/edit',
    editsTable: 'moves',
    screen: createLazyComponent(async () => (await import('./move-edit-screen')).MoveEditScreen),
  },
};
