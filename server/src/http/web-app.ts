import express, { Router } from 'express';
import path from 'node:path';

/** Serves the exported web build as a single-page app. */
export function createWebAppRouter(webDirectory: string): Router {
  const router = Router();
  // Expo puts a content hash in the name of every file in these two directories.
  for (const directory of ['/_expo', '/assets']) {
    const options = { immutable: true, maxAge: '1y', fallthrough: false };
    router.use(directory, express.static(path.join(webDirectory, directory), options));
  }
  router.use(express.static(webDirectory));
  router.get('/{*screen}', (_request, response) => {
    response.sendFile('index.html', { root: webDirectory });
  });
  return router;
}
