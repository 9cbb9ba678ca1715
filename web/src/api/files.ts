import { isAxiosError, type AxiosRequestConfig } from 'axios';
import type { ApiClient } from '../../../src/api/client';

export async function fetchBlob(client: ApiClient, request: AxiosRequestConfig): Promise<Blob> {
  try {
    return (await client.request<Blob>({ ...request, responseType: 'blob' })).data;
  } catch (error) {
    // responseType also applies to an error's body, which getApiError expects as an object.
    if (isAxiosError(error) && error.response?.data.type?.startsWith('application/json')) {
      error.response.data = JSON.parse(await error.response.data.text());
    }
    throw error;
  }
}
