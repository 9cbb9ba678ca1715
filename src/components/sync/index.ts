export { ConflictBanners } from './ConflictBanners';
export { ConnectivityBanner } from './ConnectivityBanner';
export { FirstSyncGate } from './FirstSyncGate';
export { SyncMarker } from './SyncMarker';
export { UnsyncedBadge } from './UnsyncedBadge';
