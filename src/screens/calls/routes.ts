import type { RouteProp } from '@react-navigation/native';

export type CallRoutes = {
  CallDetail: { jobId: string };
  EditCall: { jobId: string };
  NewCall: { machineId?: string; sourcePmJobId?: string; complaint?: string } | undefined;
};

export interface CallScreenProps<Name extends keyof CallRoutes> {
  route: RouteProp<CallRoutes, Name>;
}
