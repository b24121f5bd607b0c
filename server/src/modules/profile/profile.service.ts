import type { RequestContext } from '../../context.ts';
import { assertNotStale, updateRecord } from '../../db/records.ts';
import { ValidationError } from '../../http/errors.ts';
import { verifyPassword } from '../users/passwords.ts';
import { parseUserPhone } from '../users/users.service.ts';
import { users, type User } from '../users/users.tables.ts';
import type { UpdateProfileInput } from './profile.schemas.ts';

export function updateProfile(context: RequestContext, { updatedAt, ...changes }: UpdateProfileInput): User {
  assertNotStale(context.user, updatedAt);
  return updateRecord(context, users, context.userId, {
    ...changes,
    phone: parseUserPhone(context, changes.phone),
  });
}

export async function assertCurrentPassword(
  { user }: RequestContext,
  currentPassword: string,
): Promise<void> {
  if (!(await verifyPassword(user.passwordHash, currentPassword))) {
    throw new ValidationError({ currentPassword: 'That is not your current password' });
  }
}
