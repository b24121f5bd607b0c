import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { OrgContext, RequestContext } from '../../context.ts';
import { assertNotStale, getRecord, insertRecord, updateRecord } from '../../db/records.ts';
import { createKeyset } from '../../http/pagination.ts';
import { toSortKey } from '../../lib/text.ts';
import { indexRecord, matchesSearch } from '../search-index/search-index.service.ts';
import { assertPermission, hasPermission } from '../users/permissions.ts';
import type { CreatePersonInput, ListPeopleQuery, UpdatePersonInput } from './people.schemas.ts';
import { people, type Person, type PersonRole } from './people.tables.ts';

function hasRole(role: PersonRole): SQL {
  return sql`exists (select 1 from json_each(${people.roles}) where value = ${role})`;
}

function indexPerson(context: OrgContext, person: Person): void {
  indexRecord(context, people, person.id, [person.name, person.email, person.phone]);
}

/** Removes the offender tag for a user who may not read cases. */
function redactPerson(context: RequestContext, person: Person): Person {
  if (hasPermission(context, 'cases:read')) return person;
  return { ...person, roles: person.roles.filter((role) => role !== 'offender') };
}

/** Returns `requestedRoles` without duplicates. Only `cases:write` can add or remove the offender tag. */
function resolveRoles(
  context: RequestContext,
  storedRoles: PersonRole[],
  requestedRoles: PersonRole[],
): PersonRole[] {
  if (requestedRoles.includes('offender')) assertPermission(context, 'cases:write');
  const roles = new Set(requestedRoles);
  if (storedRoles.includes('offender') && !hasPermission(context, 'cases:write')) roles.add('offender');
  return [...roles];
}

export function listPeople(context: RequestContext, query: ListPeopleQuery) {
  if (query.role === 'offender') assertPermission(context, 'cases:read');
  const keyset = createKeyset(query, 'asc', [people.sortKey, people.id]);
  const rows = context.db
    .select({ person: people, cursor: keyset.cursor })
    .from(people)
    .where(
      and(
        eq(people.orgId, context.orgId),
        isNull(people.archivedAt),
        query.role && hasRole(query.role),
        matchesSearch(context, people, query.search),
        keyset.condition,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, (row) => redactPerson(context, row.person));
}

export function getPerson(context: RequestContext, id: string): Person {
  return redactPerson(context, getRecord(context, people, id));
}

export function createPerson(context: RequestContext, input: CreatePersonInput): Person {
  const roles = resolveRoles(context, [], input.roles ?? []);
  const person = insertRecord(context, people, { ...input, roles, sortKey: toSortKey(input.name) });
  indexPerson(context, person);
  return person;
}

export function updatePerson(
  context: RequestContext,
  id: string,
  { updatedAt, ...changes }: UpdatePersonInput,
): Person {
  const previous = getRecord(context, people, id);
  assertNotStale(previous, updatedAt);
  const person = updateRecord(context, people, id, {
    ...changes,
    sortKey: toSortKey(changes.name ?? previous.name),
    roles: changes.roles && resolveRoles(context, previous.roles, changes.roles),
  });
  indexPerson(context, person);
  return redactPerson(context, person);
}

/** Tags the person with `role` as a consequence of another record, such as an adoption or a donation. */
export function addPersonRole(context: OrgContext, id: string, role: PersonRole): void {
  const { roles } = getRecord(context, people, id);
  if (!roles.includes(role)) updateRecord(context, people, id, { roles: [...roles, role] });
}
