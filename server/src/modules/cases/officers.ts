import { and, eq } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { getRecord, updateRecord } from '../../db/records.ts';
import { ValidationError } from '../../http/errors.ts';
import { calls } from '../calls/calls.tables.ts';
import { hasPermission, listRolesWithPermission } from '../users/permissions.ts';
import { listActiveUsers } from '../users/users.service.ts';
import { users, type User } from '../users/users.tables.ts';
import { cases } from './cases.tables.ts';

/** Selects a NamedReference in a query that joins `users`. */
export const officerColumns = { id: users.id, name: users.name };

/** Returns the users to whom a call or a case can be assigned. */
export function listOfficers(context: OrgContext): User[] {
  return listActiveUsers(context, listRolesWithPermission('cases:write'));
}

export function isAssignableOfficer(user: User): boolean {
  return user.isActive && hasPermission({ user }, 'cases:write');
}

export function assertAssignableOfficer(context: OrgContext, officerId: string | null | undefined): void {
  if (officerId && !isAssignableOfficer(getRecord(context, users, officerId)))
    throw new ValidationError({ officerId: 'Choose an active officer or admin' });
}

/** Clears `officerId` on open calls and cases. Resolved and closed ones keep their officer. */
export function unassignOpenIncidents(context: OrgContext, officerId: string): void {
  for (const table of [calls, cases]) {
    const rows = context.db
      .select({ id: table.id })
      .from(table)
      .where(and(eq(table.orgId, context.orgId), eq(table.status, 'open'), eq(table.officerId, officerId)))
      .all();
    for (const { id } of rows) updateRecord(context, table, id, { officerId: null });
  }
}
