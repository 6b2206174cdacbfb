import { createLazyComponent } from '../../ui/lazy-component';
import type { RouteTable } from '../../ui/navigation';

interface SyncRouteParams {
  NotSaved: undefined;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends SyncRouteParams {}
  }
}

export const syncRoutes: RouteTable<SyncRouteParams> = {
  NotSaved: {
    path: 'not-saved',
    screen: createLazyComponent(async () => (await import('./not-saved-screen')).NotSavedScreen),
  },
};
