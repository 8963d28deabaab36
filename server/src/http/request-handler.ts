import express, { type Express } from 'express';
import helmet from 'helmet';

import type { Context } from '../context';
import { endpoints } from '../endpoints';
import { createErrorHandler } from './error-handler';
import { createNotFoundError } from './refusals';
import { createWebAppRouter } from './web-app';

export function createRequestHandler(context: Context): Express {
  const { trustProxy, webDirectory } = context.config;
  const app = express();
  app.set('trust proxy', trustProxy ?? false);
  app.set('etag', false);
  app.use(
    helmet({
      contentSecurityPolicy: {
        // The web app shows authenticated images through blob URLs, and runs on http on loopback.
        directives: { imgSrc: ["'self'", 'data:', 'blob:'], upgradeInsecureRequests: null },
      },
    }),
  );

  if (webDirectory) {
    app.get('/', (_request, response) => response.redirect('/app/'));
    app.use('/app', createWebAppRouter(webDirectory));
  }

  app.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  for (const { route, createHandler } of endpoints) {
    app[route.method](route.path, createHandler(context));
  }

  app.use((_request, _response, next) => next(createNotFoundError('page')));
  app.use(createErrorHandler(context.logger));
  return app;
}
