/** Screens that calls and PM jobs share. */
export type JobRoutes = {
  JobLabor: { jobId: string };
  JobParts: { jobId: string };
  JobPhotos: { jobId: string };
};
