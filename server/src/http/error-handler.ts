import type { ErrorRequestHandler } from 'express';
import { ApiError, NotFoundError } from './errors.ts';

const STORAGE_FULL_CODES = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL'];

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // Express throws URIError for a path parameter with invalid percent-encoding.
  if (error instanceof URIError) return new NotFoundError();
  // `sendFile` reports these for a Range or If-Match header that the file does not satisfy.
  const status = error instanceof Error && 'status' in error ? error.status : undefined;
  if (status === 412)
    return new ApiError(412, 'precondition_failed', 'The file has changed. Download it again.');
  if (status === 416)
    return new ApiError(416, 'range_not_satisfiable', 'That part of the file does not exist.');
  if (error instanceof Error && 'code' in error && STORAGE_FULL_CODES.includes(String(error.code))) {
    return new ApiError(507, 'storage_full', 'The server is out of storage space, so nothing was saved.');
  }
  return new ApiError(500, 'internal_error', 'Something went wrong on our side. Please try again.');
}

export const handleError: ErrorRequestHandler = (error: unknown, request, response, _next) => {
  if (response.headersSent) {
    request.log.warn({ err: error }, 'Response interrupted');
    response.destroy();
    return;
  }
  const { status, code, message, options } = toApiError(error);
  if (status >= 500) request.log.error({ err: error }, 'Request failed');
  response.removeHeader('Content-Disposition');
  response.status(status).type('json').set('Cache-Control', 'no-store');
  response.json({ code, message, ...options });
};
