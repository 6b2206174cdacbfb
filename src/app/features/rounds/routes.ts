import { createLazyComponent } from '../../ui/lazy-component';
import type { RouteTable } from '../../ui/navigation';

interface RoundRouteParams {
  /** Resumes the apiary's round, or starts one. */
  Round: { apiaryId: string };
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RoundRouteParams {}
  }
}

export const roundRoutes: RouteTable<RoundRouteParams> = {
  Round: {
    path: 'apiaries/:apiaryId/round',
    screen: createLazyComponent(async () => (await import('./round-screen')).RoundScreen),
  },
};
