import Droplet from 'lucide-react-native/icons/droplet';
import { createLazyComponent } from '../../ui/lazy-component';
import type { RouteTable, TabDefinition } from '../../ui/navigation';

interface HarvestRouteParams {
  HarvestForm: { id?: string; hiveId?: string; apiaryId?: string } | undefined;
  HoneyFlows: undefined;
  HoneyFlowForm: { id?: string } | undefined;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends HarvestRouteParams {}
  }
}

export const harvestsTab: TabDefinition = {
  name: 'Harvests',
  path: 'harvests',
  labelKey: 'harvests.title',
  icon: Droplet,
  screen: createLazyComponent(async () => (await import('./register/register-screen')).RegisterScreen),
};

export const harvestRoutes: RouteTable<HarvestRouteParams> = {
  HarvestForm: {
    path: 'harvests/edit',
    editsTable: 'harvests',
    screen: createLazyComponent(async () => (await import('./form/harvest-form-screen')).HarvestFormScreen),
  },
  HoneyFlows: {
    path: 'honey-flows',
    screen: createLazyComponent(async () => (await import('./flows/flows-screen')).FlowsScreen),
  },
  HoneyFlowForm: {
    path: 'honey-flows/edit',
    editsTable: 'honey_flows',
    screen: createLazyComponent(async () => (await import('./flows/flow-form-screen')).FlowFormScreen),
  },
};
