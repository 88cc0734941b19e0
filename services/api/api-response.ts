import type { ApiSchemas } from '@/types/api.type';

import { ApiError } from './api-error';

interface ApiResult<Data> {
  data?: Data;
  /** A proxy or a captive portal answers with text instead of the API's error body. */
  error?: Partial<ApiSchemas['ErrorBody']> | string;
  response: Pick<Response, 'ok' | 'status'>;
}

/** Throws `ApiError` unless the response has a 2xx status. */
export function assertApiSuccess({ error, response }: ApiResult<unknown>): void {
  if (response.ok) return;
  const code = typeof error === 'object' && error.code ? error.code : 'unexpectedResponse';
  throw new ApiError(code, `The API responded with status ${response.status} (${code})`, {
    httpStatus: response.status,
  });
}

/** Returns the body of a 2xx response. Throws `ApiError` for any other. */
export function readApiData<Data>(result: ApiResult<Data>): Data {
  assertApiSuccess(result);
  if (result.data === undefined) {
    throw new ApiError(
      'unexpectedResponse',
      `The response with status ${result.response.status} has no body`,
    );
  }
  return result.data;
}
