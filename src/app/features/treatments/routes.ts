import { createLazyComponent } from '../../ui/lazy-component';
import type { RouteTable } from '../../ui/navigation';
import type { HiveTargetParams } from '../bulk/hive-target';

interface TreatmentRouteParams {
  TreatmentForm: (HiveTargetParams & { id?: string }) | undefined;
  TreatmentEndForm: HiveTargetParams | undefined;
  Purchases: undefined;
  PurchaseForm: { id?: string } | undefined;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends TreatmentRouteParams {}
  }
}

export const treatmentRoutes: RouteTable<TreatmentRouteParams> = {
  TreatmentForm: {
    path: 'treatments/edit',
    editsTable: 'treatments',
    screen: createLazyComponent(async () => (await import('./treatment-form-screen')).TreatmentFormScreen),
  },
  TreatmentEndForm: {
    path: 'treatments/end',
    screen: createLazyComponent(async () => (await import('./treatment-end-screen')).TreatmentEndScreen),
  },
  Purchases: {
    path: 'medicines',
    screen: createLazyComponent(async () => (await import('./purchases-screen')).PurchasesScreen),
  },
  PurchaseForm: {
    path: 'medicines/edit',
    editsTable: 'treatment_purchases',
    screen: createLazyComponent(async () => (await import('./purchase-form-screen')).PurchaseFormScreen),
  },
};
