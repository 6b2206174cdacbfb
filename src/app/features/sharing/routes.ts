import { createLazyComponent } from '../../ui/lazy-component';
import type { RouteTable } from '../../ui/navigation';

interface SharingRouteParams {
  ApiarySharing: { apiaryId: string };
  ShareForm: { hiveId?: string; apiaryId?: string } | undefined;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends SharingRouteParams {}
  }
}

export const sharingRoutes: RouteTable<SharingRouteParams> = {
  ApiarySharing: {
    path: 'apiaries/:apiaryId/sharing',
    screen: createLazyComponent(async () => (await import('./apiary-sharing-screen')).ApiarySharingScreen),
  },
  ShareForm: {
    path: 'share',
    screen: createLazyComponent(async () => (await import('./share-form-screen')).ShareFormScreen),
  },
};
