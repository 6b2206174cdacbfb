import { createLazyComponent } from '../../ui/lazy-component';
import type { RouteTable } from '../../ui/navigation';

interface SearchRouteParams {
  Search: { q?: string } | undefined;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends SearchRouteParams {}
  }
}

export const searchRoutes: RouteTable<SearchRouteParams> = {
  Search: {
    path: 'search',
    screen: createLazyComponent(async () => (await import('./search-screen')).SearchScreen),
  },
};
