import { createLazyComponent } from '../../ui/lazy-component';
import type { RouteTable } from '../../ui/navigation';

interface VisitRouteParams {
  /** A new visit needs `hiveId`. With `step: 'notes'`, it opens on the last step. Saving it completes `taskId`. */
  VisitForm: { id?: string; hiveId?: string; step?: 'notes'; taskId?: string } | undefined;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends VisitRouteParams {}
  }
}

export const visitRoutes: RouteTable<VisitRouteParams> = {
  VisitForm: {
    path: 'visits/edit',
    editsTable: 'visits',
    screen: createLazyComponent(async () => (await import('./visit-form-screen')).VisitFormScreen),
  },
};
