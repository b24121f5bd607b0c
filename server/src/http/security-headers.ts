import type { RequestHandler } from 'express';
import helmet from 'helmet';

export function createSecurityHeaders(): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // The desktop build fetches photos with a bearer token and displays them from blob URLs.
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        // TLS terminates at the reverse proxy, and every resource is same-origin.
        upgradeInsecureRequests: null,
      },
    },
  });
}
