import { and, eq, gt } from 'drizzle-orm';
import {
  createOrgContext,
  createRequestContext,
  type Dependencies,
  type OrgContext,
  type RequestContext,
} from '../../context.ts';
import { updateRecord } from '../../db/records.ts';
import { BusinessRuleError } from '../../http/errors.ts';
import { addMinutes, getNow } from '../../lib/dates.ts';
import { generateToken, hashSha256 } from '../../lib/tokens.ts';
import { enqueueEmail, isEmailConfigured } from '../messages/outbox.service.ts';
import { getOrganisation } from '../organisations/organisations.service.ts';
import { deleteUserSessions } from '../sessions/sessions.service.ts';
import { findUserByEmail } from '../users/users.service.ts';
import { users, type User } from '../users/users.tables.ts';
import { accountLinks } from './account-links.tables.ts';

const RESET_LIFETIME_MINUTES = 60;
const INVITATION_LIFETIME_MINUTES = 7 * 24 * 60;

/** Ends the user's sessions, except `retainedSessionId`, and invalidates their emailed link. */
export function revokeAccess(
  dependencies: Dependencies,
  userId: string,
  retainedSessionId?: string | null,
): void {
  deleteUserSessions(dependencies, userId, retainedSessionId);
  dependencies.db.delete(accountLinks).where(eq(accountLinks.userId, userId)).run();
}

export function replacePassword(context: RequestContext, userId: string, passwordHash: string): User {
  const user = updateRecord(context, users, userId, { passwordHash });
  revokeAccess(context, userId, context.sessionId);
  return user;
}

function createLinkUrl(context: OrgContext, user: User, lifetimeMinutes: number): string {
  const token = generateToken();
  const values = { tokenHash: hashSha256(token), expiresAt: addMinutes(getNow(context), lifetimeMinutes) };
  context.db
    .insert(accountLinks)
    .values({ ...values, orgId: context.orgId, userId: user.id })
    .onConflictDoUpdate({ target: accountLinks.userId, set: values })
    .run();
  return `${context.publicUrl}/choose-password/${token}`;
}

export function sendInvitation(context: RequestContext, user: User): void {
  if (!isEmailConfigured(context)) {
    throw new BusinessRuleError(
      'email_not_configured',
      'This server cannot send email, so set a password for them instead.',
    );
  }
  enqueueEmail(context, {
    to: user.email,
    subject: `Join ${context.organisation.name} on Tailstead`,
    paragraphs: [
      `Hello ${user.name},`,
      `${context.user.name} has invited you to ${context.organisation.name} on Tailstead. You will sign in as ${user.email}.`,
      'The link works once, for 7 days.',
    ],
    action: { label: 'Choose your password', url: createLinkUrl(context, user, INVITATION_LIFETIME_MINUTES) },
    isSensitive: true,
  });
}

/** Has the same response whether or not `email` has an account. */
export function requestPasswordReset(dependencies: Dependencies, email: string): void {
  if (!isEmailConfigured(dependencies)) {
    throw new BusinessRuleError(
      'email_not_configured',
      'This server cannot send email. Ask an admin to set a new password for you.',
    );
  }
  const user = findUserByEmail(dependencies, email);
  if (!user?.isActive) return;

  const context = createOrgContext(dependencies, getOrganisation(dependencies, user.orgId));
  enqueueEmail(context, {
    to: user.email,
    subject: 'Reset your Tailstead password',
    paragraphs: [
      `Hello ${user.name},`,
      'Use this link to choose a new password. It works once, for one hour.',
      'If you did not ask for it, ignore this email and your password stays as it is.',
    ],
    action: { label: 'Choose a new password', url: createLinkUrl(context, user, RESET_LIFETIME_MINUTES) },
    isSensitive: true,
  });
}

export function redeemAccountLink(dependencies: Dependencies, token: string, passwordHash: string): User {
  const user = dependencies.db
    .select({ user: users })
    .from(accountLinks)
    .innerJoin(users, eq(users.id, accountLinks.userId))
    .where(
      and(eq(accountLinks.tokenHash, hashSha256(token)), gt(accountLinks.expiresAt, getNow(dependencies))),
    )
    .get()?.user;
  if (!user) throw new BusinessRuleError('link_expired', 'This link has expired or was already used.');

  const organisation = getOrganisation(dependencies, user.orgId);
  return replacePassword(createRequestContext(dependencies, { organisation, user }), user.id, passwordHash);
}
