import { and, eq, inArray } from 'drizzle-orm';
import type { Dependencies, OrgContext } from '../../context.ts';
import { assertNotStale, getRecord, insertRecord, updateRecord } from '../../db/records.ts';
import { BusinessRuleError, ValidationError } from '../../http/errors.ts';
import { createKeyset, type PageQuery } from '../../http/pagination.ts';
import { toE164 } from '../../lib/phone.ts';
import type { CreateUserInput, UpdateUserInput } from './users.schemas.ts';
import { ROLES, users, type Role, type User } from './users.tables.ts';

export function findUserByEmail({ db }: Dependencies, email: string): User | undefined {
  return db.select().from(users).where(eq(users.email, email)).get();
}

export function listActiveUsers(context: OrgContext, roles: readonly Role[] = ROLES): User[] {
  return context.db
    .select()
    .from(users)
    .where(and(eq(users.orgId, context.orgId), eq(users.isActive, true), inArray(users.role, roles)))
    .orderBy(users.name)
    .all();
}

export function listUsers(context: OrgContext, query: PageQuery) {
  const keyset = createKeyset(query, 'asc', [users.name, users.id]);
  const rows = context.db
    .select({ user: users, cursor: keyset.cursor })
    .from(users)
    .where(and(eq(users.orgId, context.orgId), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, (row) => row.user);
}

/** Converts a typed `phone` to E.164. Undefined means unchanged; empty text clears the number. */
export function parseUserPhone(
  context: OrgContext,
  phone: string | null | undefined,
): string | null | undefined {
  if (phone === undefined) return undefined;
  if (!phone) return null;
  const e164Phone = toE164(phone, context.organisation.countryCode);
  if (!e164Phone) throw new ValidationError({ phone: 'Enter a full mobile number, with its area code' });
  return e164Phone;
}

export function createUser(
  context: OrgContext,
  { email, name, role, phone }: Omit<CreateUserInput, 'initialPassword'>,
  passwordHash: string | null,
): User {
  if (findUserByEmail(context, email))
    throw new ValidationError({ email: 'This email address already has an account' });
  return insertRecord(context, users, {
    email,
    name,
    role,
    phone: parseUserPhone(context, phone),
    passwordHash,
  });
}

export function updateUser(
  context: OrgContext,
  id: string,
  { updatedAt, ...changes }: UpdateUserInput,
): User {
  assertNotStale(getRecord(context, users, id), updatedAt);
  const user = updateRecord(context, users, id, {
    ...changes,
    phone: parseUserPhone(context, changes.phone),
  });
  if (!listActiveUsers(context, ['admin']).some((admin) => admin.passwordHash)) {
    throw new BusinessRuleError('last_admin', 'Your organisation needs at least one active admin.');
  }
  return user;
}
