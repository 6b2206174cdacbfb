import { createLazyComponent } from '../../ui/lazy-component';
import type { RouteTable } from '../../ui/navigation';

interface ColonyRouteParams {
  ColonyEventForm: { id?: string; hiveId?: string; apiaryId?: string } | undefined;
  WinterLosses: undefined;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends ColonyRouteParams {}
  }
}

export const colonyRoutes: RouteTable<ColonyRouteParams> = {
  ColonyEventForm: {
    path: 'colony-events/edit',
    editsTable: 'colony_events',
    screen: createLazyComponent(async () => (await import('./event-form-screen')).EventFormScreen),
  },
  WinterLosses: {
    path: 'winter-losses',
    screen: createLazyComponent(async () => (await import('./winter-losses-screen')).WinterLossesScreen),
  },
};
