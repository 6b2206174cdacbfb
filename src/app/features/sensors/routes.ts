import { createLazyComponent } from '../../ui/lazy-component';
import type { RouteTable } from '../../ui/navigation';

interface SensorRouteParams {
  Scale: { hiveId: string };
  AlertSettings: { hiveId: string };
  Alerts: undefined;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends SensorRouteParams {}
  }
}

export const sensorRoutes: RouteTable<SensorRouteParams> = {
  Scale: {
    path: 'hives/:hiveId/scale',
    screen: createLazyComponent(async () => (await import('./scale-screen')).ScaleScreen),
  },
  AlertSettings: {
    path: 'hives/:hiveId/alerts',
    screen: createLazyComponent(async () => (await import('./alert-settings-screen')).AlertSettingsScreen),
  },
  Alerts: {
    path: 'alerts',
    screen: createLazyComponent(async () => (await import('./alerts-screen')).AlertsScreen),
  },
};
