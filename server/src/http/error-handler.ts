import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { createNotFoundError, RefusalError } from './refusals';
import { REQUEST_ID_HEADER } from './request-log';

/** Maps any thrown value to a refusal, and logs the unexpected ones. */
export function toRefusalError(error: unknown, logger: Logger): RefusalError {
  if (error instanceof RefusalError) return error;

  // Express and its middleware mark the errors that a client caused with a 4xx `status`.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 404) return createNotFoundError('file');
  if (status === 413) {
    return new RefusalError(413, { code: 'too_large', message: 'That request is too large.' });
  }
  if (status >= 400 && status < 500) {
    return new RefusalError(422, {
      code: 'malformed_request',
      message: 'That request could not be read. Check its URL, headers and JSON.',
    });
  }

  logger.error({ err: error }, 'unexpected error');
  return new RefusalError(500, {
    code: 'server_error',
    message: 'Something went wrong on our side. Please try again.',
  });
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    const requestLogger = logger.child({ requestId: response.get(REQUEST_ID_HEADER) });
    const { status, refusal, retryAfterSeconds } = toRefusalError(error, requestLogger);
    // Express then closes the connection, so a cut-off download cannot pass for a whole one.
    if (response.headersSent) return next(error);
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    response.status(status).type('json').json(refusal);
  };
}
