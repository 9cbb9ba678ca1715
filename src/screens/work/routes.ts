export type WorkRoutes = {
  RecentWork: undefined;
};
