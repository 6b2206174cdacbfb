import { createLazyComponent } from '../../ui/lazy-component';
import type { RouteTable } from '../../ui/navigation';
import type { HiveTargetParams } from '../bulk/hive-target';

interface FeedingRouteParams {
  FeedingForm: (HiveTargetParams & { id?: string }) | undefined;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends FeedingRouteParams {}
  }
}

export const feedingRoutes: RouteTable<FeedingRouteParams> = {
  FeedingForm: {
    path: 'feedings/edit',
    editsTable: 'feedings',
    screen: createLazyComponent(async () => (await import('./feeding-form-screen')).FeedingFormScreen),
  },
};
