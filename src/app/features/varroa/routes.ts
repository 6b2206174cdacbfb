import { createLazyComponent } from '../../ui/lazy-component';
import type { RouteTable } from '../../ui/navigation';

interface VarroaRouteParams {
  VarroaCountForm: { id?: string; hiveId?: string } | undefined;
  VarroaThresholds: undefined;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends VarroaRouteParams {}
  }
}

export const varroaRoutes: RouteTable<VarroaRouteParams> = {
  VarroaCountForm: {
    path: 'varroa/edit',
    editsTable: 'varroa_counts',
    screen: createLazyComponent(async () => (await import('./count-form-screen')).CountFormScreen),
  },
  VarroaThresholds: {
    path: 'varroa/thresholds',
    screen: createLazyComponent(async () => (await import('./thresholds-screen')).ThresholdsScreen),
  },
};
