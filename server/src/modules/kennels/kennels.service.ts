import { and, asc, desc, eq, gt, gte, isNull, lte, ne, not, or, sql, type SQL } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { isInLargeList } from '../../db/expressions.ts';
import { getUnarchivedRecord } from '../../db/records.ts';
import { createKeyset } from '../../http/pagination.ts';
import { toSortKey } from '../../lib/text.ts';
import { animalReferenceColumns } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import { matchesSearch } from '../search-index/search-index.service.ts';
import type { KennelProposalQuery, KennelWithOccupants, ListKennelsQuery } from './kennels.schemas.ts';
import { kennels, type Kennel } from './kennels.tables.ts';

const NEARBY_KENNEL_COUNT = 3;

const occupantCount = sql<number>`(select count(*) from animals where animals.kennel_id = kennels.id)`;
const hasSpace = sql`${occupantCount} < ${kennels.capacity}`;

const boardOrder = [asc(kennels.wardSortKey), asc(kennels.ward), asc(kennels.sortKey)];

export const isEmptyKennel = sql`${occupantCount} = 0`;

export function isActiveKennel(context: OrgContext): SQL | undefined {
  return and(eq(kennels.orgId, context.orgId), isNull(kennels.archivedAt));
}

export function hasKennels(context: OrgContext): boolean {
  return (
    context.db.select({ id: kennels.id }).from(kennels).where(isActiveKennel(context)).get() !== undefined
  );
}

export function isInWard(ward: string): SQL | undefined {
  return and(eq(kennels.wardSortKey, toSortKey(ward)), eq(kennels.ward, ward));
}

const getOccupantsQuery = definePreparedQuery((db) =>
  db
    .select({ ...animalReferenceColumns, kennelId: animals.kennelId })
    .from(animals)
    .where(isInLargeList(animals.kennelId, sql.placeholder('kennelIds')))
    .prepare(),
);

/** Loads the occupants of `kennelRows` in one query, and returns a function that adds them to one of the rows. */
function createOccupantMapper(context: OrgContext, kennelRows: Kennel[]) {
  const kennelIds = kennelRows.map((kennel) => kennel.id);
  const rows = getOccupantsQuery(context.db).all({ kennelIds });
  return (kennel: Kennel): KennelWithOccupants => {
    const occupants = rows.filter((row) => row.kennelId === kennel.id);
    return { ...kennel, occupants, freeSpaceCount: kennel.capacity - occupants.length };
  };
}

function selectKennels(context: OrgContext, condition: SQL | undefined, orderBy: SQL[], limit: number) {
  return context.db
    .select()
    .from(kennels)
    .where(and(isActiveKennel(context), condition))
    .orderBy(...orderBy)
    .limit(limit)
    .all();
}

export function getKennel(context: OrgContext, id: string): KennelWithOccupants {
  const kennel = getUnarchivedRecord(context, kennels, id);
  return createOccupantMapper(context, [kennel])(kennel);
}

export function listKennels(context: OrgContext, query: ListKennelsQuery) {
  const keyset = createKeyset(query, 'asc', [kennels.wardSortKey, kennels.ward, kennels.sortKey, kennels.id]);
  const spaceCondition = query.hasSpace ? hasSpace : not(hasSpace);
  const rows = context.db
    .select({ kennel: kennels, cursor: keyset.cursor })
    .from(kennels)
    .where(
      and(
        isActiveKennel(context),
        query.hasSpace === undefined ? undefined : spaceCondition,
        matchesSearch(context, kennels, query.search),
        keyset.condition,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  const addOccupants = createOccupantMapper(
    context,
    rows.map((row) => row.kennel),
  );
  return keyset.toPage(rows, (row) => addOccupants(row.kennel));
}

/** Returns the first empty kennel that is reserved for `species`, or else the first that takes any species. */
export function findProposedKennel(
  context: OrgContext,
  { species, animalCount }: KennelProposalQuery,
): KennelWithOccupants | null {
  for (const isSuitable of [eq(kennels.species, species), isNull(kennels.species)]) {
    const condition = and(isSuitable, gte(kennels.capacity, animalCount), isEmptyKennel);
    const [kennel] = selectKennels(context, condition, boardOrder, 1);
    if (kennel) return { ...kennel, occupants: [], freeSpaceCount: kennel.capacity };
  }
  return null;
}

/** Returns kennels with space: the neighbours of kennel `id` in its ward, or else suitable ones in other wards. */
export function listNearbyKennels(context: OrgContext, id: string): KennelWithOccupants[] {
  const { ward, sortKey, species } = getUnarchivedRecord(context, kennels, id);
  const selectFree = (condition: SQL | undefined, orderBy: SQL[]) =>
    selectKennels(context, and(ne(kennels.id, id), condition, hasSpace), orderBy, NEARBY_KENNEL_COUNT);

  const following = selectFree(and(isInWard(ward), gt(kennels.sortKey, sortKey)), boardOrder);
  const preceding = selectFree(and(isInWard(ward), lte(kennels.sortKey, sortKey)), [desc(kennels.sortKey)]);
  const precedingCount = Math.max(1, NEARBY_KENNEL_COUNT - following.length);
  const neighbours = [...preceding.slice(0, precedingCount).reverse(), ...following];

  const isSuitable = species ? or(eq(kennels.species, species), isNull(kennels.species)) : undefined;
  const nearby =
    neighbours.length > 0 ? neighbours.slice(0, NEARBY_KENNEL_COUNT) : selectFree(isSuitable, boardOrder);
  return nearby.map(createOccupantMapper(context, nearby));
}
