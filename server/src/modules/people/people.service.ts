import { and, between, eq, isNotNull, isNull, not, or, sql, type SQL } from 'drizzle-orm';
import type { OrgContext, RequestContext } from '../../context.ts';
import { assertNotStale, getRecord, insertRecord, updateRecord } from '../../db/records.ts';
import { createKeyset } from '../../http/pagination.ts';
import { getNow } from '../../lib/dates.ts';
import { toE164 } from '../../lib/phone.ts';
import { toSortKey } from '../../lib/text.ts';
import { reindexLicences } from '../licences/licence-index.ts';
import { indexRecord, matchesOrganisation, planSearch } from '../search-index/search-index.service.ts';
import { assertPermission, hasPermission } from '../users/permissions.ts';
import type {
  CreatePersonInput,
  DuplicatePeopleQuery,
  ListPeopleQuery,
  UpdatePersonInput,
} from './people.schemas.ts';
import { people, type Person, type PersonRole } from './people.tables.ts';

const MAX_DUPLICATE_COUNT = 5;
const MAX_CODE_POINT = '\u{10FFFF}';

function hasRole(role: PersonRole): SQL {
  return sql`instr(${people.roles}, ${JSON.stringify(role)}) > 0`;
}

/** Returns `phone` in E.164, or only its digits when it is not a complete number. */
function normalisePhone(context: OrgContext, phone: string | null | undefined): string | null {
  if (!phone) return null;
  return toE164(phone, context.organisation.countryCode) ?? (phone.replace(/\D/g, '') || null);
}

export function getDerivedPersonColumns(
  context: OrgContext,
  { name, phone }: { name: string; phone?: string | null },
) {
  return { sortKey: toSortKey(name), normalisedPhone: normalisePhone(context, phone) };
}

export function indexPerson(
  context: OrgContext,
  person: Pick<Person, 'id' | 'name' | 'email' | 'phone' | 'normalisedPhone'>,
): void {
  indexRecord(context, people, person.id, [person.name, person.email, person.phone, person.normalisedPhone]);
}

/** Removes the offender tag without `cases:read`, and the do-not-adopt reason without `people:flag`. */
function redactPerson(context: RequestContext, person: Person): Person {
  return {
    ...person,
    roles: person.roles.filter((role) => role !== 'offender' || hasPermission(context, 'cases:read')),
    doNotAdoptReason: hasPermission(context, 'people:flag') ? person.doNotAdoptReason : '',
  };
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

/** Lists people by name. With `query.search`, those whose name starts with it come first. */
export function listPeople(context: RequestContext, query: ListPeopleQuery) {
  if (query.role === 'offender') assertPermission(context, 'cases:read');
  const prefix = toSortKey(query.search ?? '');
  const hasPrefix = between(people.sortKey, prefix, prefix + MAX_CODE_POINT);
  const rankColumns = prefix ? [not(hasPrefix)] : [];
  const keyset = createKeyset(query, 'asc', [...rankColumns, people.sortKey, people.id]);
  const search = planSearch(context, people, query.search);
  const selectRows = (rankCondition: SQL | undefined, limit: number) =>
    context.db
      .select({ person: people, cursor: keyset.cursor })
      .from(people)
      .where(
        and(
          matchesOrganisation(context, people, search.isSelective),
          query.isArchived ? isNotNull(people.archivedAt) : isNull(people.archivedAt),
          query.isDoNotAdopt ? sql`${people.isDoNotAdopt} = 1` : undefined,
          query.role && hasRole(query.role),
          rankCondition,
          search.condition,
          keyset.condition,
        ),
      )
      .orderBy(...(rankCondition ? [people.sortKey, people.id] : keyset.orderBy))
      .limit(limit)
      .all();

  // With many matches each rank has its own query, because only that can follow the sort index.
  const isSplitByRank = prefix !== '' && !search.isSelective;
  const rows = selectRows(isSplitByRank ? hasPrefix : undefined, keyset.limit);
  if (isSplitByRank && rows.length < keyset.limit)
    rows.push(...selectRows(not(hasPrefix), keyset.limit - rows.length));
  return keyset.toPage(rows, (row) => redactPerson(context, row.person));
}

/** Returns the people, archived ones included, who have `query.email` or `query.phone` in any format. */
export function listDuplicatePeople(context: RequestContext, query: DuplicatePeopleQuery): Person[] {
  const normalisedPhone = normalisePhone(context, query.phone);
  const isInOrganisation = eq(people.orgId, context.orgId);
  // Each branch repeats the tenant condition so that each uses its own index.
  const hasSameContact = or(
    query.email ? and(isInOrganisation, eq(people.email, query.email)) : undefined,
    normalisedPhone ? and(isInOrganisation, eq(people.normalisedPhone, normalisedPhone)) : undefined,
  );
  if (!hasSameContact) return [];
  const rows = context.db.select().from(people).where(hasSameContact).limit(MAX_DUPLICATE_COUNT).all();
  return rows.map((person) => redactPerson(context, person));
}

export function getPerson(context: RequestContext, id: string): Person {
  return redactPerson(context, getRecord(context, people, id));
}

export function createPerson(context: RequestContext, input: CreatePersonInput): Person {
  const roles = resolveRoles(context, [], input.roles ?? []);
  const person = insertRecord(context, people, {
    ...input,
    ...getDerivedPersonColumns(context, input),
    roles,
  });
  indexPerson(context, person);
  return person;
}

export function updatePerson(
  context: RequestContext,
  id: string,
  { updatedAt, isArchived, ...changes }: UpdatePersonInput,
): Person {
  const previous = getRecord(context, people, id);
  assertNotStale(previous, updatedAt);
  const person = updateRecord(context, people, id, {
    ...changes,
    ...getDerivedPersonColumns(context, { ...previous, ...changes }),
    ...(isArchived !== undefined && { archivedAt: isArchived ? getNow(context) : null }),
    roles: changes.roles && resolveRoles(context, previous.roles, changes.roles),
  });
  indexPerson(context, person);
  reindexLicences(context, 'ownerId', id);
  return redactPerson(context, person);
}

/** Sets the do-not-adopt flag with `reason`, or clears it when `reason` is null. */
export function setDoNotAdoptFlag(context: RequestContext, id: string, reason: string | null): Person {
  const changes = { isDoNotAdopt: reason !== null, doNotAdoptReason: reason ?? '' };
  return redactPerson(context, updateRecord(context, people, id, changes));
}

/** Tags the person with `role` as a consequence of a new record, such as an adoption, and restores an archived person. */
export function addPersonRole(context: OrgContext, id: string, role: PersonRole): void {
  const { roles } = getRecord(context, people, id);
  updateRecord(context, people, id, { roles: [...new Set([...roles, role])], archivedAt: null });
}

export function removePersonRole(context: OrgContext, id: string, role: PersonRole): void {
  const { roles } = getRecord(context, people, id);
  updateRecord(context, people, id, { roles: roles.filter((storedRole) => storedRole !== role) });
}
