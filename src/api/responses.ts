import { AxiosError, type AxiosResponse } from 'axios';

/** Throws unless `isFromApi`. A captive portal answers any request with status 200. */
export function verifyResponse({ config, status }: AxiosResponse, isFromApi: boolean): void {
  if (!isFromApi) {
    throw new AxiosError(
      `response to ${config.url} with status ${status} is not from this API`,
      AxiosError.ERR_BAD_RESPONSE,
    );
  }
}

/** Returns a JSON body, which must have `requiredField`. */
export function getResponseBody<Body>(
  response: AxiosResponse<Body>,
  requiredField: keyof Body,
): Body {
  verifyResponse(response, response.data?.[requiredField] !== undefined);
  return response.data;
}
