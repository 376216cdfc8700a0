import { RejectionError, type ErrorResponse } from '@stammweg/domain';
import type { ErrorRequestHandler } from 'express';
import { isTransientDatabaseError } from './database';
import { HubError } from './errors';
import type { Logger } from './logger';

/** The errors that Express and its body parser raise for a malformed request. */
interface HttpClientError extends Error {
  status: number;
  type?: string;
  limit?: number;
}

function isHttpClientError(error: unknown): error is HttpClientError {
  return error instanceof Error && 'status' in error && /^4\d\d$/.test(String(error.status));
}

function convertHttpClientError(error: HttpClientError): HubError {
  if (error.status === 404) return new HubError('notFound');
  if (error.status === 415) return new HubError('unsupportedMediaType');
  if (error.status === 413) {
    return new HubError('payloadTooLarge', { message: `Request body exceeds ${error.limit} bytes` });
  }
  if (error instanceof URIError) {
    return new HubError('invalidInput', { message: 'URL contains an invalid percent-encoding' });
  }
  if (error.type === 'entity.parse.failed') {
    return new HubError('invalidInput', { message: 'Request body is not a valid JSON object' });
  }
  return new HubError('invalidInput', { status: error.status, message: 'Request is truncated or malformed' });
}

function convertError(error: unknown): HubError {
  if (error instanceof HubError) return error;
  if (error instanceof RejectionError) return HubError.fromRejection(error.rejection);
  if (isHttpClientError(error)) return convertHttpClientError(error);
  return new HubError(isTransientDatabaseError(error) ? 'unavailable' : 'internalError');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognises an error handler by its four parameters.
  return (error: unknown, request, response, _next) => {
    const { status, code, message, field, retryAfterSeconds } = convertError(error);
    if (status >= 500) {
      logger.error(
        { err: error, route: request.route?.path, userId: response.locals.userId },
        'Request failed',
      );
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (status === 401) response.set('WWW-Authenticate', 'Bearer');
    if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));
    response
      .status(status)
      .type('json')
      .json({ code, message, field } satisfies ErrorResponse);
  };
}
