import { HttpStatusCode } from 'axios';
import type { ApiClient } from './client';
import { getResponseBody, verifyResponse } from './responses';
import type { Credentials, PasswordChange, Session } from './schema';

export async function logIn(client: ApiClient, credentials: Credentials): Promise<Session> {
  return getResponseBody(await client.post<Session>('/auth/login', credentials), 'accessToken');
}

export async function refreshSession(client: ApiClient, refreshToken: string): Promise<Session> {
  const response = await client.post<Session>('/auth/refresh', { refreshToken });
  return getResponseBody(response, 'accessToken');
}

export async function logOut(client: ApiClient, refreshToken: string): Promise<void> {
  await client.post('/auth/logout', { refreshToken });
}

export async function changePassword(client: ApiClient, change: PasswordChange): Promise<Session> {
  return getResponseBody(await client.post<Session>('/me/password', change), 'accessToken');
}

export async function requestDeletion(client: ApiClient): Promise<void> {
  const response = await client.post('/me/deletion-request');
  verifyResponse(response, response.status === HttpStatusCode.NoContent);
}
