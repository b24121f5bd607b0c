import path from 'node:path';
import express, { Router } from 'express';

/** Serves the desktop build from `webDirectory`. Unknown paths get index.html, so deep links work. */
export function createWebAppRouter(webDirectory: string): Router {
  const router = Router();
  for (const hashedDirectory of ['_expo', 'assets']) {
    router.use(
      `/${hashedDirectory}`,
      express.static(path.join(webDirectory, hashedDirectory), { immutable: true, maxAge: '1y' }),
      (_request, response) => response.sendStatus(404),
    );
  }
  router.use(express.static(webDirectory));
  router.get('/{*path}', (_request, response) => response.sendFile('index.html', { root: webDirectory }));
  return router;
}
