import type { MigrationManifest } from 'redux-persist';

export const STATE_VERSION = 1;

/**
 * Maps a version to the function that upgrades the previous version's stored state. A migration keeps
 * `outbox`, `drafts` and `photos` intact. One that changes `records` also sets `sync.cursor` to null.
 */
export const migrations: MigrationManifest = {};
