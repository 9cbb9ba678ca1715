import type { CallRoutes } from '../screens/calls/routes';
import type { EquipmentRoutes } from '../screens/equipment/routes';
import type { JobRoutes } from '../screens/jobs/routes';
import type { MaintenanceRoutes } from '../screens/maintenance/routes';
import type { SettingsRoutes } from '../screens/settings/routes';
import type { WorkRoutes } from '../screens/work/routes';

export type RootRoutes = { Tabs: undefined } & CallRoutes &
  EquipmentRoutes &
  JobRoutes &
  MaintenanceRoutes &
  SettingsRoutes &
  WorkRoutes;

// Gives useNavigation its route types without an import from this layer.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
