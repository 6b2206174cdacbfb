import { createLazyComponent } from '../../ui/lazy-component';
import type { RouteTable } from '../../ui/navigation';

interface HiveRouteParams {
  HiveDetail: { id: string; tab?: string };
  HiveForm: { id?: string; apiaryId?: string } | undefined;
  HiveSeriesForm: { apiaryId: string };
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends HiveRouteParams {}
  }
}

export const hiveRoutes: RouteTable<HiveRouteParams> = {
  HiveDetail: {
    path: 'hives/:id',
    screen: createLazyComponent(async () => (await import('./hive-screen')).HiveScreen),
  },
  HiveForm: {
    path: 'hives/edit',
    editsTable: 'hives',
    screen: createLazyComponent(async () => (await import('./hive-form-screen')).HiveFormScreen),
  },
  HiveSeriesForm: {
    path: 'apiaries/:apiaryId/add-hives',
    screen: createLazyComponent(async () => (await import('./hive-series-screen')).HiveSeriesScreen),
  },
};
