import { and, eq, getTableName } from 'drizzle-orm';
import type { OrgContext, RequestContext } from '../../context.ts';
import { assertNotStale, getRecord, pickChangedFields, updateRecord } from '../../db/records.ts';
import { BusinessRuleError } from '../../http/errors.ts';
import { createKeyset } from '../../http/pagination.ts';
import { normaliseText } from '../../lib/text.ts';
import { replacePassword, revokeAccess, sendInvitation } from '../account-links/account-links.service.ts';
import { writeAuditEntry } from '../audit/audit.service.ts';
import { isAssignableOfficer, unassignOpenIncidents } from '../cases/officers.ts';
import { assertSubscriptionIsWritable } from '../subscription/subscription-status.ts';
import { unassignOpenTasks } from '../tasks/task-assignment.ts';
import type { CreateUserInput, ListUsersQuery, UpdateUserInput } from '../users/users.schemas.ts';
import {
  assertEmailIsUnused,
  createUser,
  listActiveUsers,
  parseUserPhone,
  toUserDetail,
} from '../users/users.service.ts';
import { users, type User } from '../users/users.tables.ts';

export function toManagedUser(context: OrgContext, user: User) {
  return { ...toUserDetail(context, user), isInvited: user.passwordHash === null };
}

/** A team is small and has no search entries, so `query.search` is applied to the loaded rows. */
export function listUsers(context: OrgContext, query: ListUsersQuery) {
  const keyset = createKeyset(query, 'asc', [users.name, users.id]);
  const words = normaliseText(query.search ?? '').split(' ');
  const rows = context.db
    .select({ user: users, cursor: keyset.cursor })
    .from(users)
    .where(and(eq(users.orgId, context.orgId), keyset.condition))
    .orderBy(...keyset.orderBy)
    .all()
    .filter(({ user }) => words.every((word) => normaliseText(`${user.name} ${user.email}`).includes(word)));
  return keyset.toPage(rows, (row) => toManagedUser(context, row.user));
}

/** Without `passwordHash` the user is invited by email. */
export function addUser(context: RequestContext, input: CreateUserInput, passwordHash: string | null) {
  const user = createUser(context, input, passwordHash);
  if (!passwordHash) sendInvitation(context, user);
  return toManagedUser(context, user);
}

export function resendInvitation(context: RequestContext, id: string): void {
  const user = getRecord(context, users, id);
  if (user.passwordHash || !user.isActive)
    throw new BusinessRuleError('not_invited', `${user.name} has no open invitation.`);
  sendInvitation(context, user);
  writeAuditEntry(context, {
    action: 'update',
    entity: getTableName(users),
    entityId: id,
    label: user.name,
    changedFields: ['invitation'],
  });
}

export function updateUser(context: RequestContext, id: string, { updatedAt, ...input }: UpdateUserInput) {
  const previous = getRecord(context, users, id);
  const changes = { ...input, phone: parseUserPhone(context, input.phone) };
  const isDeactivation = previous.isActive && changes.isActive === false;
  const isOnlyDeactivation = isDeactivation && Object.keys(pickChangedFields(previous, changes)).length === 1;
  if (!isOnlyDeactivation) assertSubscriptionIsWritable(context);
  assertNotStale(previous, updatedAt);
  if (input.email && input.email !== previous.email) assertEmailIsUnused(context, input.email);

  const user = updateRecord(context, users, id, changes);
  if (!listActiveUsers(context, ['admin']).some((admin) => admin.passwordHash)) {
    throw new BusinessRuleError('last_admin', 'Your organisation needs at least one active admin.');
  }
  if (!isAssignableOfficer(user)) unassignOpenIncidents(context, id);
  if (isDeactivation) {
    revokeAccess(context, id);
    unassignOpenTasks(context, id);
  }
  if (user.email !== previous.email) {
    // A link that was sent to the previous address must stop working.
    revokeAccess(context, id, context.sessionId);
    if (user.isActive && !user.passwordHash) sendInvitation(context, user);
  }
  return toManagedUser(context, user);
}

export function setUserPassword(context: RequestContext, id: string, passwordHash: string): void {
  if (id === context.userId)
    throw new BusinessRuleError('own_password', 'Change your own password in your profile.');
  replacePassword(context, id, passwordHash);
}
