import { createLazyComponent } from '../../ui/lazy-component';
import type { RouteTable } from '../../ui/navigation';

/** `id` edits a jar run or a delivery, and `lotId` adds one. */
export type LotEntryParams = { id?: string; lotId?: string } | undefined;

interface LotRouteParams {
  Lots: undefined;
  LotForm: { id?: string } | undefined;
  LotDetail: { id: string };
  JarRunForm: LotEntryParams;
  DeliveryForm: LotEntryParams;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends LotRouteParams {}
  }
}

export const lotRoutes: RouteTable<LotRouteParams> = {
  Lots: { path: 'lots', screen: createLazyComponent(async () => (await import('./lots-screen')).LotsScreen) },
  LotForm: {
    path: 'lots/edit',
    editsTable: 'lots',
    screen: createLazyComponent(async () => (await import('./form/lot-form-screen')).LotFormScreen),
  },
  LotDetail: {
    path: 'lots/:id',
    screen: createLazyComponent(async () => (await import('./detail/lot-screen')).LotScreen),
  },
  JarRunForm: {
    path: 'jar-runs/edit',
    editsTable: 'jar_runs',
    screen: createLazyComponent(async () => (await import('./form/jar-run-form-screen')).JarRunFormScreen),
  },
  DeliveryForm: {
    path: 'deliveries/edit',
    editsTable: 'deliveries',
    screen: createLazyComponent(async () => (await import('./form/delivery-form-screen')).DeliveryFormScreen),
  },
};
