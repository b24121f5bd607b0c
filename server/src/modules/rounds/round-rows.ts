import { and, eq, isNull, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { isInLargeList } from '../../db/expressions.ts';
import { getRecord } from '../../db/records.ts';
import { definePageQuery, type PageQuery } from '../../http/pagination.ts';
import { animalReferenceColumns } from '../animals/animal-reference.ts';
import { animals, hasCurrentStatus } from '../animals/animals.tables.ts';
import { kennels } from '../kennels/kennels.tables.ts';
import { listAnimalIdsWithDoses } from './round-doses.ts';
import { getWardValues, isWardOccupant, listWardAnimalIds, NO_KENNEL_WARD_KEY } from './round-wards.ts';
import type { Round } from './round.ts';
import type { ListRoundAnimalsQuery } from './rounds.schemas.ts';

const KENNEL_ORDER = [kennels.wardSortKey, kennels.ward, kennels.sortKey];

/** The same order for a left join of `kennels`. Animals without a kennel follow, and fostered ones sort last. */
const ROUND_ORDER = [
  sql`(${isNull(animals.kennelId)}) + (${eq(animals.status, 'fostered')})`,
  ...KENNEL_ORDER.map((column) => sql`coalesce(${column}, '')`),
  animals.sequenceNumber,
];

const roundAnimalColumns = {
  ...animalReferenceColumns,
  status: animals.status,
  diet: animals.diet,
  warnings: animals.warnings,
  kennelCode: kennels.code,
  wardName: kennels.ward,
};

const readListedPage = definePageQuery((db, getKeyset) => {
  const keyset = getKeyset('asc', ROUND_ORDER);
  const isCurrent = and(hasCurrentStatus, isNull(animals.archivedAt));
  return db
    .select({ ...roundAnimalColumns, cursor: keyset.cursor })
    .from(animals)
    .leftJoin(kennels, eq(kennels.id, animals.kennelId))
    .where(and(isInLargeList(animals.id, sql.placeholder('animalIds')), isCurrent, keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .prepare();
});

/** Reads the kennels in order until the page is full, where `readListedPage` sorts all of its animals. */
const readKennelledPage = definePageQuery((db, getKeyset, scope: 'all' | 'ward' | 'listed') => {
  const keyset = getKeyset('asc', ROUND_ORDER);
  // The unary plus keeps SQLite on the kennel index.
  const isListed = isInLargeList(sql`+${animals.id}`, sql.placeholder('animalIds'));
  return db
    .select({ ...roundAnimalColumns, cursor: keyset.cursor })
    .from(kennels)
    .crossJoin(animals)
    .where(and(isWardOccupant(scope === 'ward'), scope === 'listed' ? isListed : undefined, keyset.condition))
    .orderBy(...KENNEL_ORDER, animals.sequenceNumber)
    .limit(keyset.limit)
    .prepare();
});

function listRowsWithDoses(context: OrgContext, round: Round, query: PageQuery) {
  const values = { orgId: context.orgId, animalIds: listAnimalIdsWithDoses(context, round) };
  const page = readKennelledPage(context.db, query, values, 'listed');
  return page.nextCursor ? page : readListedPage(context.db, query, values);
}

/** After the last kennel follow the animals on site without one, and the fostered ones with a dose. */
function listAllRows(context: OrgContext, round: Round, query: PageQuery) {
  const page = readKennelledPage(context.db, query, { orgId: context.orgId }, 'all');
  if (page.nextCursor) return page;
  const animalIds = [
    ...page.items.map((row) => row.id),
    ...listWardAnimalIds(context, NO_KENNEL_WARD_KEY),
    ...listAnimalIdsWithDoses(context, round),
  ];
  return readListedPage(context.db, query, { animalIds });
}

/** Returns one page of the animals that `query` selects, by ward and kennel. */
export function listRoundRows(context: OrgContext, round: Round, query: ListRoundAnimalsQuery) {
  const { db } = context;
  const { animalId, hasDoses, wardKey } = query;
  if (animalId) return readListedPage(db, query, { animalIds: [getRecord(context, animals, animalId).id] });
  if (hasDoses) return listRowsWithDoses(context, round, query);
  if (wardKey === NO_KENNEL_WARD_KEY)
    return readListedPage(db, query, { animalIds: listWardAnimalIds(context, wardKey) });
  if (wardKey) return readKennelledPage(db, query, getWardValues(context, wardKey), 'ward');
  return listAllRows(context, round, query);
}
