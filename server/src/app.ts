import compression from 'compression';
import express, { type Express } from 'express';
import type { Dependencies } from './context.ts';
import { handleError } from './http/error-handler.ts';
import { createRequestLogger } from './http/request-logger.ts';
import { createApiRouter } from './http/router.ts';
import { createSecurityHeaders } from './http/security-headers.ts';
import { createWebAppRouter } from './http/web-app.ts';
import { listRoutes } from './routes.ts';

export interface AppOptions {
  /** Number of reverse proxies whose X-Forwarded-For entries are trusted. */
  trustedProxyCount?: number;
  /** Directory of the desktop build, served at `/`. */
  webDirectory?: string;
}

export function createApp(dependencies: Dependencies, options: AppOptions = {}): Express {
  const app = express();
  app.set('trust proxy', options.trustedProxyCount ?? 0);
  app.set('etag', false);
  app.use(createRequestLogger(dependencies.logger));
  app.use(createSecurityHeaders());
  app.use('/api', createApiRouter(dependencies, listRoutes()));
  if (options.webDirectory) app.use(compression(), createWebAppRouter(options.webDirectory));
  app.use(handleError);
  return app;
}
