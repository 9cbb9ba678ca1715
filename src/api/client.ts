import axios, { isAxiosError, type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 20_000;

export type ApiClient = AxiosInstance;

export interface AccessTokenSource {
  getAccessToken(): Promise<string | null>;
  /** Obtains a new access token, or rejects with the refresh request's error. */
  refreshAccessToken(): Promise<void>;
}

/** Returns a client for the routes that need no access token. */
export function createAnonymousClient(baseUrl: string): ApiClient {
  return axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
}

/** Returns a client that sends the bearer token and repeats a request once after a 401. */
export function createApiClient(baseUrl: string, tokenSource: AccessTokenSource): ApiClient {
  const client = createBearerClient(baseUrl, tokenSource);
  const retryClient = createBearerClient(baseUrl, tokenSource);
  let pendingRefresh: Promise<void> | null = null;

  client.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error) || error.response?.status !== 401 || !error.config) {
      throw error;
    }
    pendingRefresh ??= tokenSource.refreshAccessToken().finally(() => {
      pendingRefresh = null;
    });
    await pendingRefresh;
    return retryClient.request(error.config);
  });
  return client;
}

function createBearerClient(baseUrl: string, tokenSource: AccessTokenSource): ApiClient {
  const client = createAnonymousClient(baseUrl);
  client.interceptors.request.use(async config => {
    config.headers.setAuthorization(`Bearer ${(await tokenSource.getAccessToken()) ?? ''}`);
    return config;
  });
  return client;
}
