import type { Session } from '../api/schema';

/** The tokens are stored with their user, so they can never be paired with another user's outbox. */
export type Tokens = Session;

/** The platform keychain. */
export interface TokenStore {
  loadTokens(): Promise<Tokens | null>;
  saveTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
}
