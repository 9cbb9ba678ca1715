export type SettingsRoutes = {
  SyncStatus: undefined;
};
