import { createLazyComponent } from '../../ui/lazy-component';
import type { RouteTable } from '../../ui/navigation';

interface LabelRouteParams {
  /** The label of `hiveId`, or else those of the active hives of `apiaryId`. */
  Labels: { hiveId?: string; apiaryId?: string } | undefined;
  Scan: undefined;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends LabelRouteParams {}
  }
}

export const labelRoutes: RouteTable<LabelRouteParams> = {
  Labels: { path: 'labels', screen: createLazyComponent(async () => (await import('./labels-screen')).LabelsScreen) },
  Scan: { path: 'scan', screen: createLazyComponent(async () => (await import('./scan-screen')).ScanScreen) },
};
