import { createLazyComponent } from '../../ui/lazy-component';
import type { RouteTable } from '../../ui/navigation';

interface ApiaryRouteParams {
  ApiaryDetail: { id: string };
  /** A new apiary opens once saved, unless `afterSave` returns to the form that asked for it. */
  ApiaryForm: { id?: string; afterSave?: 'back' } | undefined;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends ApiaryRouteParams {}
  }
}

export const apiaryRoutes: RouteTable<ApiaryRouteParams> = {
  ApiaryDetail: {
    path: 'apiaries/:id',
    screen: createLazyComponent(async () => (await import('./apiary-screen')).ApiaryScreen),
  },
  ApiaryForm: {
    path: 'apiaries/edit',
    editsTable: 'apiaries',
    screen: createLazyComponent(async () => (await import('./apiary-form-screen')).ApiaryFormScreen),
  },
};
