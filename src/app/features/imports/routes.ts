import { createLazyComponent } from '../../ui/lazy-component';
import type { RouteTable } from '../../ui/navigation';

interface ImportRouteParams {
  Import: { importId?: string } | undefined;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends ImportRouteParams {}
  }
}

export const importRoutes: RouteTable<ImportRouteParams> = {
  Import: {
    path: 'settings/import',
    screen: createLazyComponent(async () => (await import('./import-screen')).ImportScreen),
  },
};
