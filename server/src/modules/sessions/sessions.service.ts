import { and, eq, gt, lte, ne, sql } from 'drizzle-orm';
import { createRequestContext, type Dependencies, type RequestContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { ApiError, UnauthenticatedError } from '../../http/errors.ts';
import { addMinutes, getNow } from '../../lib/dates.ts';
import { generateToken, hashSha256 } from '../../lib/tokens.ts';
import { hasKennels } from '../kennels/kennels.service.ts';
import { getCurrentOrganisation, getOrganisation } from '../organisations/organisations.service.ts';
import { organisations } from '../organisations/organisations.tables.ts';
import { getSubscription } from '../subscription/subscription-status.ts';
import { verifyPassword } from '../users/passwords.ts';
import { ROLE_PERMISSIONS } from '../users/permissions.ts';
import { findUserByEmail, toUserDetail } from '../users/users.service.ts';
import { users, type User } from '../users/users.tables.ts';
import type { Credentials } from './sessions.schemas.ts';
import { sessions } from './sessions.tables.ts';

const SESSION_LIFETIME_MINUTES = 30 * 24 * 60;

const getActiveSessionQuery = definePreparedQuery((db) =>
  db
    .select({ sessionId: sessions.id, user: users, organisation: organisations })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .innerJoin(organisations, eq(organisations.id, sessions.orgId))
    .where(
      and(
        eq(sessions.id, sql.placeholder('id')),
        gt(sessions.expiresAt, sql.placeholder('now')),
        eq(users.isActive, true),
      ),
    )
    .prepare(),
);

export function authenticateToken(dependencies: Dependencies, token: string): RequestContext {
  const session = getActiveSessionQuery(dependencies.db).get({
    id: hashSha256(token),
    now: getNow(dependencies),
  });
  if (!session) throw new UnauthenticatedError();
  return createRequestContext(dependencies, session);
}

export async function verifyCredentials(
  dependencies: Dependencies,
  { email, password }: Credentials,
): Promise<User> {
  const verifiedHash = findUserByEmail(dependencies, email)?.passwordHash;
  const isPasswordValid = await verifyPassword(verifiedHash, password);
  // Read again: the password can be reset, or the user deactivated, during verification.
  const user = findUserByEmail(dependencies, email);
  if (!isPasswordValid || !user?.isActive || user.passwordHash !== verifiedHash) {
    throw new ApiError(401, 'invalid_credentials', 'That email and password do not match.');
  }
  return user;
}

export function describeSession(context: RequestContext) {
  return {
    user: toUserDetail(context, context.user),
    organisation: getCurrentOrganisation(context),
    subscription: getSubscription(context),
    permissions: ROLE_PERMISSIONS[context.user.role],
    hasKennels: hasKennels(context),
  };
}

export function createSession(dependencies: Dependencies, user: User) {
  const { db } = dependencies;
  const token = generateToken();
  const now = getNow(dependencies);
  const expiresAt = addMinutes(now, SESSION_LIFETIME_MINUTES);
  db.delete(sessions)
    .where(and(eq(sessions.userId, user.id), lte(sessions.expiresAt, now)))
    .run();
  db.insert(sessions)
    .values({ id: hashSha256(token), orgId: user.orgId, userId: user.id, createdAt: now, expiresAt })
    .run();

  const organisation = getOrganisation(dependencies, user.orgId);
  return { ...describeSession(createRequestContext(dependencies, { organisation, user })), token };
}

export function deleteCurrentSession({ db, sessionId }: RequestContext): void {
  if (sessionId) db.delete(sessions).where(eq(sessions.id, sessionId)).run();
}

/** Signs the user out on every device except the one with `retainedSessionId`. */
export function deleteUserSessions(
  { db }: Dependencies,
  userId: string,
  retainedSessionId?: string | null,
): void {
  db.delete(sessions)
    .where(
      and(eq(sessions.userId, userId), retainedSessionId ? ne(sessions.id, retainedSessionId) : undefined),
    )
    .run();
}
