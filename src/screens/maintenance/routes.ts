import type { RouteProp } from '@react-navigation/native';

export type MaintenanceRoutes = {
  PmDetail: { jobId: string };
  DueSoon: undefined;
  /** Without `scheduleId` the form adds a schedule. */
  ScheduleForm: { machineId: string; scheduleId?: string };
  Templates: undefined;
  /** With an unused `templateId` the form creates that template. */
  TemplateForm: { templateId: string };
};

export interface MaintenanceScreenProps<Name extends keyof MaintenanceRoutes> {
  route: RouteProp<MaintenanceRoutes, Name>;
}
