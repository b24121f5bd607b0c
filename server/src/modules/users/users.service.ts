import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Dependencies, OrgContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { insertRecord } from '../../db/records.ts';
import { ValidationError } from '../../http/errors.ts';
import { toE164 } from '../../lib/phone.ts';
import { formatPhone } from './format-phone.ts';
import type { CreateUserInput } from './users.schemas.ts';
import { ROLES, users, type Role, type User } from './users.tables.ts';

const getUserByEmailQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(users)
    .where(eq(users.email, sql.placeholder('email')))
    .prepare(),
);

export function findUserByEmail({ db }: Dependencies, email: string): User | undefined {
  return getUserByEmailQuery(db).get({ email });
}

export function listActiveUsers(context: OrgContext, roles: readonly Role[] = ROLES): User[] {
  return context.db
    .select()
    .from(users)
    .where(and(eq(users.orgId, context.orgId), eq(users.isActive, true), inArray(users.role, roles)))
    .orderBy(users.name)
    .all();
}

export function toUserDetail({ organisation }: OrgContext, user: User) {
  return { ...user, formattedPhone: user.phone && formatPhone(organisation, user.phone) };
}

export function assertEmailIsUnused(dependencies: Dependencies, email: string): void {
  if (findUserByEmail(dependencies, email))
    throw new ValidationError({ email: 'This email address already has an account' });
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
  assertEmailIsUnused(context, email);
  return insertRecord(context, users, {
    email,
    name,
    role,
    phone: parseUserPhone(context, phone),
    passwordHash,
  });
}
