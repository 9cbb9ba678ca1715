export type MaintenanceRoutes = {
  PmDetail: { jobId: string };
  DueSoon: undefined;
  /** Without `scheduleId` the form adds a schedule. */
  ScheduleForm: { machineId: string; scheduleId?: string };
  Templates: undefined;
  /** With an unused `templateId` the form creates that template. */
  TemplateForm: { templateId: string };
};
