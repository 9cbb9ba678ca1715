export type MaintenanceRoutes = {
  PmDetail: { jobId: string };
};
