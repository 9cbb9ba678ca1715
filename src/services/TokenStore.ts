export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

/** The platform keychain. */
export interface TokenStore {
  loadTokens(): Promise<Tokens | null>;
  saveTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
}
