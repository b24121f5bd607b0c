import type { Request } from 'express';
import type { Dependencies, RequestContext } from '../context.ts';
import { authenticateToken } from '../modules/sessions/sessions.service.ts';
import { assertSubscriptionIsWritable } from '../modules/subscription/subscription-status.ts';
import { hasPermission, type Permission } from '../modules/users/permissions.ts';
import { ForbiddenError, UnauthenticatedError } from './errors.ts';
import type { Route } from './route.ts';

/** Checks the session (401), one of `permissions` (403) and, for a write, the subscription (402). */
export function authoriseRequest(
  dependencies: Dependencies,
  route: Route,
  permissions: readonly Permission[],
  request: Request,
): RequestContext {
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new UnauthenticatedError();
  const context = authenticateToken(dependencies, token);
  if (!permissions.some((permission) => hasPermission(context, permission))) throw new ForbiddenError();
  if (route.method !== 'get' && !route.isAllowedWhenReadOnly) assertSubscriptionIsWritable(context);
  return context;
}
