import { changePassword, logOut, refreshSession } from '../api/auth';
import { createAnonymousClient, createApiClient, type AccessTokenSource } from '../api/client';
import { getApiError } from '../api/errors';
import type { ErrorCode, PasswordChange } from '../api/schema';
import { createTaskQueue } from '../redux/taskQueue';
import type { Tokens, TokenStore } from '../services/TokenStore';

interface Options {
  apiBaseUrl: string;
  tokenStore: TokenStore;
  signal: AbortSignal;
  /** Called when this API refuses the refresh token or the account. */
  onExpired(reason: ErrorCode): void;
}

/** Holds one session's tokens and mirrors them to the keychain. */
export class SessionTokens implements AccessTokenSource {
  // A password change revokes the refresh token, so it must not overlap a refresh.
  private readonly enqueueRequest = createTaskQueue();

  constructor(
    private tokens: Tokens,
    private readonly options: Options,
  ) {}

  async getAccessToken(): Promise<string> {
    return this.tokens.accessToken;
  }

  refreshAccessToken(): Promise<void> {
    return this.enqueueRequest(() => this.sendRefreshRequest());
  }

  changePassword(change: PasswordChange): Promise<void> {
    const client = createApiClient(this.options.apiBaseUrl, {
      getAccessToken: () => this.getAccessToken(),
      refreshAccessToken: () => this.sendRefreshRequest(),
    });
    return this.enqueueRequest(async () => this.saveTokens(await changePassword(client, change)));
  }

  revokeRefreshToken(): Promise<void> {
    return logOut(createAnonymousClient(this.options.apiBaseUrl), this.tokens.refreshToken);
  }

  private async sendRefreshRequest(): Promise<void> {
    const client = createAnonymousClient(this.options.apiBaseUrl);
    try {
      await this.saveTokens(await refreshSession(client, this.tokens.refreshToken));
    } catch (error) {
      const code = getApiError(error)?.code;
      if (code === 'unauthorized' || code === 'account_inactive') {
        this.options.onExpired(code);
      }
      throw error;
    }
  }

  private async saveTokens(tokens: Tokens): Promise<void> {
    this.tokens = tokens;
    // A response that arrives after sign-out must not refill the keychain.
    if (!this.options.signal.aborted) {
      await this.options.tokenStore.saveTokens(tokens);
    }
  }
}
