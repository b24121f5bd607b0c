import { and, eq, isNotNull, isNull, ne, not, sql, type SQL } from 'drizzle-orm';
import type { RequestContext } from '../../context.ts';
import { createKeyset, type Page } from '../../http/pagination.ts';
import { matchesOrganisation, planSearch } from '../search-index/search-index.service.ts';
import { listAnimalSummaries } from './animal-summaries.ts';
import type { AnimalSummary } from './animal-views.schemas.ts';
import type { ListAnimalsQuery } from './animals.schemas.ts';
import { normaliseMicrochip } from './animals.service.ts';
import { animals, hasCurrentStatus } from './animals.tables.ts';
import { isHeldAnimal } from './held-animals.ts';

function createAnimalKeyset(query: ListAnimalsQuery) {
  if (query.sort === 'name') return createKeyset(query, 'asc', [animals.sortKey, animals.sequenceNumber]);
  const direction = query.sort === 'oldest' ? 'asc' : 'desc';
  return createKeyset(query, direction, [animals.latestIntakeDate, animals.sequenceNumber]);
}

function matchesFlag(flag: boolean | undefined, createCondition: () => SQL): SQL | undefined {
  if (flag === undefined) return undefined;
  return flag ? createCondition() : not(createCondition());
}

function matchesFilters(context: RequestContext, query: ListAnimalsQuery) {
  const search = planSearch(context, animals, query.search);
  const isSelective =
    search.isSelective || Boolean(query.kennelId || query.litterId || query.microchip || query.hasHold);
  return and(
    matchesOrganisation(context, animals, isSelective),
    isNull(animals.archivedAt),
    query.scope && hasCurrentStatus,
    query.scope === 'on_site' ? ne(animals.status, 'fostered') : undefined,
    query.scope === 'adoptable_or_fostered' ? ne(animals.status, 'in_care') : undefined,
    query.status && eq(animals.status, query.status),
    query.species && eq(animals.species, query.species),
    query.kennelId ? eq(animals.kennelId, query.kennelId) : undefined,
    query.litterId ? eq(animals.litterId, query.litterId) : undefined,
    query.microchip ? eq(animals.microchip, normaliseMicrochip(query.microchip) ?? '') : undefined,
    matchesFlag(query.hasKennel, () => isNotNull(animals.kennelId)),
    matchesFlag(query.hasHold, () => isHeldAnimal(context)),
    search.condition,
  );
}

export function listAnimals(context: RequestContext, query: ListAnimalsQuery): Page<AnimalSummary> {
  const keyset = createAnimalKeyset(query);
  const rows = context.db
    .select({ rowid: sql<number>`${animals}.rowid`, cursor: keyset.cursor })
    .from(animals)
    .where(and(matchesFilters(context, query), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  const { items: rowids, nextCursor } = keyset.toPage(rows, (row) => row.rowid);
  return { items: listAnimalSummaries(context, rowids), nextCursor };
}
