import { createLazyComponent } from '../../ui/lazy-component';
import type { RouteTable } from '../../ui/navigation';

interface RegisterRouteParams {
  Registers: undefined;
  KeeperForm: undefined;
  Declaration: undefined;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RegisterRouteParams {}
  }
}

export const registerRoutes: RouteTable<RegisterRouteParams> = {
  Registers: {
    path: 'registers',
    screen: createLazyComponent(async () => (await import('./registers-screen')).RegistersScreen),
  },
  KeeperForm: {
    path: 'registers/keeper',
    screen: createLazyComponent(async () => (await import('./keeper-form-screen')).KeeperFormScreen),
  },
  Declaration: {
    path: 'registers/declaration',
    screen: createLazyComponent(async () => (await import('./declaration-screen')).DeclarationScreen),
  },
};
