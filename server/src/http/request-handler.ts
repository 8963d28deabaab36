import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';

import type { Context } from '../context';
import { endpoints } from '../endpoints';
import { createErrorHandler } from './error-handler';
import { createNotFoundError } from './refusals';
import { createRequestLogger } from './request-log';
import { createWebAppRouter } from './web-app';

// Compressing an ordinary page costs more CPU than building it.
const MIN_COMPRESSED_SIZE = '32kb';
// The web app reads authenticated images and picked files through blob and data URLs.
const LOCAL_SOURCES = ["'self'", 'data:', 'blob:'];

export function createRequestHandler(context: Context): Express {
  const { trustProxy, webDirectory, sentryDsn } = context.config;
  const app = express();
  app.set('trust proxy', trustProxy ?? false);
  app.set('etag', false);
  app.use(createRequestLogger(context.logger));
  app.use(
    helmet({
      contentSecurityPolicy: {
        directives: {
          imgSrc: LOCAL_SOURCES,
          connectSrc: sentryDsn ? [...LOCAL_SOURCES, new URL(sentryDsn).origin] : LOCAL_SOURCES,
          // The server speaks plain http on loopback.
          upgradeInsecureRequests: null,
        },
      },
    }),
  );
  app.use(compression({ threshold: MIN_COMPRESSED_SIZE }));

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
