import type { OrgContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { ValidationError } from '../../http/errors.ts';
import { hasPermission, listRolesWithPermission } from '../users/permissions.ts';
import { listActiveUsers } from '../users/users.service.ts';
import { users, type User } from '../users/users.tables.ts';

/** Selects a NamedReference in a query that joins `users`. */
export const officerColumns = { id: users.id, name: users.name };

/** Returns the users to whom a call or a case can be assigned. */
export function listOfficers(context: OrgContext): User[] {
  return listActiveUsers(context, listRolesWithPermission('cases:write'));
}

export function assertAssignableOfficer(context: OrgContext, officerId: string | null | undefined): void {
  if (!officerId) return;
  const user = getRecord(context, users, officerId);
  if (!user.isActive || !hasPermission({ user }, 'cases:write'))
    throw new ValidationError({ officerId: 'Choose an active officer or admin' });
}
