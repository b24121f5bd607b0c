import { and, eq, isNotNull, isNull, ne, not, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { RequestContext } from '../../context.ts';
import { createKeyset, type Page } from '../../http/pagination.ts';
import { getToday } from '../../lib/dates.ts';
import { hasActiveHold, selectActiveHoldKind } from '../holds/hold-conditions.ts';
import { kennels } from '../kennels/kennels.tables.ts';
import { matchesOrganisation, planSearch } from '../search-index/search-index.service.ts';
import { animalReferenceColumns } from './animal-reference.ts';
import type { AnimalSummary } from './animal-views.schemas.ts';
import type { ListAnimalsQuery } from './animals.schemas.ts';
import { normaliseMicrochip } from './animals.service.ts';
import { animals, hasCurrentStatus, stays } from './animals.tables.ts';
import { deriveHoldFields, deriveStayFields } from './derived-fields.ts';
import { latestStayOrder } from './stays.service.ts';

const latestStay = alias(stays, 'latest_stay');

const isLatestStay = sql`${latestStay}.rowid = (
  select ${stays}.rowid from ${stays}
  where ${stays.animalId} = ${animals.id} and ${stays.voidedAt} is null
  order by ${sql.join(latestStayOrder, sql`, `)} limit 1)`;

const summaryColumns = {
  ...animalReferenceColumns,
  createdAt: animals.createdAt,
  updatedAt: animals.updatedAt,
  name: animals.name,
  externalId: animals.externalId,
  status: animals.status,
  breed: animals.breed,
  colour: animals.colour,
  sex: animals.sex,
  microchip: animals.microchip,
  estimatedBirthDate: animals.estimatedBirthDate,
  kennelId: animals.kennelId,
  kennel: { id: kennels.id, code: kennels.code, ward: kennels.ward },
  stay: {
    intakeType: latestStay.intakeType,
    intakeDate: latestStay.intakeDate,
    outcomeDate: latestStay.outcomeDate,
  },
};

function createAnimalKeyset(query: ListAnimalsQuery) {
  if (query.sort === 'name') return createKeyset(query, 'asc', [animals.sortKey, animals.sequenceNumber]);
  const direction = query.sort === 'oldest' ? 'asc' : 'desc';
  return createKeyset(query, direction, [animals.latestIntakeDate, animals.sequenceNumber]);
}

function matchesFlag(flag: boolean | undefined, condition: SQL): SQL | undefined {
  if (flag === undefined) return undefined;
  return flag ? condition : not(condition);
}

function matchesFilters(context: RequestContext, query: ListAnimalsQuery) {
  const search = planSearch(context, animals, query.search);
  const isSelective = search.isSelective || Boolean(query.kennelId || query.litterId || query.microchip);
  return and(
    matchesOrganisation(context, animals, isSelective),
    isNull(animals.archivedAt),
    query.scope && hasCurrentStatus,
    query.scope === 'on_site' ? ne(animals.status, 'fostered') : undefined,
    query.status && eq(animals.status, query.status),
    query.species && eq(animals.species, query.species),
    query.kennelId ? eq(animals.kennelId, query.kennelId) : undefined,
    query.litterId ? eq(animals.litterId, query.litterId) : undefined,
    query.microchip ? eq(animals.microchip, normaliseMicrochip(query.microchip) ?? '') : undefined,
    matchesFlag(query.hasKennel, isNotNull(animals.kennelId)),
    matchesFlag(query.hasHold, hasActiveHold(getToday(context))),
    search.condition,
  );
}

export function listAnimals(context: RequestContext, query: ListAnimalsQuery): Page<AnimalSummary> {
  const keyset = createAnimalKeyset(query);
  const today = getToday(context);
  const rows = context.db
    .select({ ...summaryColumns, holdKind: selectActiveHoldKind(today), cursor: keyset.cursor })
    .from(animals)
    .leftJoin(kennels, eq(kennels.id, animals.kennelId))
    .leftJoin(latestStay, isLatestStay)
    .where(and(matchesFilters(context, query), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, (row) => ({
    ...row,
    ...deriveStayFields(row, row.stay, today),
    ...deriveHoldFields(context, row.holdKind),
  }));
}
