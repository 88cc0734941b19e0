import type { NextFunction, Request, Response } from 'express';

import { ApiError } from './api-error.js';
import type { ApiSchemas } from './api-schemas.js';

/** The body parser and the OpenAPI validator report a refusal as an Error with a 4xx `status`. */
function isMiddlewareRefusal(error: unknown): error is Error & { status: number } {
  return (
    error instanceof Error && 'status' in error && typeof error.status === 'number' && error.status < 500
  );
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isMiddlewareRefusal(error)) return new ApiError('internalError', 'The request failed on the server');
  switch (error.status) {
    case 401:
      return new ApiError('unauthorized', error.message);
    case 404:
    case 405:
      return new ApiError('notFound', error.message);
    case 415:
      return new ApiError('unsupportedFileType', error.message);
    default:
      return new ApiError('invalidRequest', error.message);
  }
}

/** Express recognizes an error handler by its four parameters. */
export function handleError(
  error: unknown,
  request: Request,
  response: Response<ApiSchemas['ErrorBody']>,
  _next: NextFunction,
): void {
  if (response.headersSent || response.destroyed) {
    request.log.warn({ err: error }, 'transfer interrupted');
    response.destroy();
    return;
  }
  const { code, message, httpStatus, headers } = toApiError(error);
  if (code === 'internalError') request.log.error({ err: error }, 'request failed');
  if (code === 'unauthorized') response.set('WWW-Authenticate', 'Bearer');
  // Discards the unread body: mobile HTTP clients read the response only after they have sent all of it.
  request.resume();
  response.status(httpStatus).set(headers).json({ code, message });
}
