import type { RequestHandler } from 'express';
import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';

export const REQUEST_ID_HEADER = 'X-Request-Id';

/** Logs the route's pattern and never the URL, which can hold a search term or a token. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    const startTime = performance.now();
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.on('close', () => {
      const fields = {
        requestId,
        method: request.method,
        route: (request.route as { path: string } | undefined)?.path,
        status: response.headersSent ? response.statusCode : undefined,
        durationMs: Math.round(performance.now() - startTime),
      };
      logger.info(fields, response.writableEnded ? 'request' : 'request aborted');
    });
    next();
  };
}
