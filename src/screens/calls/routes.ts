export type CallRoutes = {
  CallDetail: { jobId: string };
  EditCall: { jobId: string };
  NewCall: { machineId?: string; sourcePmJobId?: string; complaint?: string } | undefined;
};
