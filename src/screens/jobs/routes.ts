import type { RouteProp } from '@react-navigation/native';

/** Screens that calls and PM jobs share. */
export type JobRoutes = {
  JobLabor: { jobId: string };
  JobParts: { jobId: string };
  JobPhotos: { jobId: string };
};

export interface JobScreenProps<Name extends keyof JobRoutes> {
  route: RouteProp<JobRoutes, Name>;
}
