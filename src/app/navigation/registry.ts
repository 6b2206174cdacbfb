import { apiaryRoutes } from '../features/apiaries/routes';
import { bulkRoutes } from '../features/bulk/routes';
import { colonyRoutes } from '../features/colonies/routes';
import { feedingRoutes } from '../features/feedings/routes';
import { harvestRoutes, harvestsTab } from '../features/harvests/routes';
import { hiveRoutes } from '../features/hives/routes';
import { homeTab } from '../features/home/routes';
import { importRoutes } from '../features/imports/routes';
import { inventoryRoutes, inventoryTab } from '../features/inventory/routes';
import { labelRoutes } from '../features/labels/routes';
import { lotRoutes } from '../features/lots/routes';
import { moveRoutes } from '../features/moves/routes';
import { registerRoutes } from '../features/registers/routes';
import { roundRoutes } from '../features/rounds/routes';
import { searchRoutes } from '../features/search/routes';
import { sensorRoutes } from '../features/sensors/routes';
import { settingsRoutes, settingsTab } from '../features/settings/routes';
import { sharingRoutes } from '../features/sharing/routes';
import { signInRoutes } from '../features/sign-in/routes';
import { syncRoutes } from '../features/sync/routes';
import { taskRoutes, tasksTab } from '../features/tasks/routes';
import { treatmentRoutes } from '../features/treatments/routes';
import { varroaRoutes } from '../features/varroa/routes';
import { visitRoutes } from '../features/visits/routes';
import type { RouteParams, RouteTable, TabDefinition } from '../ui/navigation';

export const TABS: TabDefinition[] = [homeTab, tasksTab, harvestsTab, inventoryTab, settingsTab];

/** The screens that open above the tabs. */
export const STACK_ROUTES: RouteTable<Omit<RouteParams, 'Tabs'>> = {
  ...apiaryRoutes,
  ...bulkRoutes,
  ...colonyRoutes,
  ...feedingRoutes,
  ...harvestRoutes,
  ...hiveRoutes,
  ...importRoutes,
  ...moveRoutes,
  ...inventoryRoutes,
  ...labelRoutes,
  ...roundRoutes,
  ...lotRoutes,
  ...registerRoutes,
  ...searchRoutes,
  ...sensorRoutes,
  ...settingsRoutes,
  ...sharingRoutes,
  ...signInRoutes,
  ...syncRoutes,
  ...taskRoutes,
  ...treatmentRoutes,
  ...varroaRoutes,
  ...visitRoutes,
};
