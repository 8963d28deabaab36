import { createErrorHandler } from '@loupe/server/http/error-handler';
import cors from 'cors';
import express from 'express';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createCounterpartRouter } from './counterpart-router';
import { createDemoApp, type DemoApp, type DemoAppOptions } from './demo-app';
import { createDevEndpoints } from './dev-endpoints';
import { startStunServer } from './stun-server';

export async function startDevServer(options: DemoAppOptions & { port: number; host: string }) {
  const server = createServer();
  await once(server.listen(options.port, options.host), 'listening');
  const url = `http://localhost:${(server.address() as AddressInfo).port}`;
  const stunServer = await startStunServer();
  // A STUN server ignores the credentials that `secret` signs.
  const appOptions = { ...options, turn: { urls: [stunServer.url], secret: '' } };
  let app = mountApp(await createDemoApp(url, appOptions));

  function mountApp(newApp: DemoApp): DemoApp {
    const handler = express();
    // The bundler serves the app from another port.
    handler.use(cors({ exposedHeaders: ['Retry-After'], maxAge: 3600 }));
    for (const { route, createHandler } of createDevEndpoints(newApp, resetData)) {
      handler[route.method](route.path, createHandler(newApp.context));
    }
    handler.use('/counterpart', createCounterpartRouter());
    handler.use(newApp.handleRequest, createErrorHandler(newApp.context.logger));

    server.removeAllListeners('request').on('request', handler);
    server.removeAllListeners('upgrade').on('upgrade', newApp.handleUpgrade);
    return newApp;
  }

  async function resetData(): Promise<void> {
    const newApp = await createDemoApp(url, appOptions);
    const oldApp = app;
    app = mountApp(newApp);
    await oldApp.close();
  }

  async function close(): Promise<void> {
    server.close().closeAllConnections();
    stunServer.close();
    await app.close();
  }

  return { url, close };
}
