import { and, count, countDistinct, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { getToday } from '../../lib/dates.ts';
import { sumBy } from '../../lib/sum.ts';
import { isActiveHold } from '../holds/hold-conditions.ts';
import { holds } from '../holds/holds.tables.ts';
import { CURRENT_STATUSES, type AnimalStatus } from './animal-enums.ts';
import type { AnimalCounts } from './animal-views.schemas.ts';
import { animals, hasCurrentStatus } from './animals.tables.ts';

const getHeldCountQuery = definePreparedQuery((db) =>
  db
    .select({ animalCount: countDistinct(holds.animalId) })
    .from(holds)
    .crossJoin(animals)
    .where(
      and(
        eq(holds.orgId, sql.placeholder('orgId')),
        isActiveHold(sql.placeholder('today')),
        eq(animals.id, holds.animalId),
        hasCurrentStatus,
      ),
    )
    .prepare(),
);

const getStatusCountsQuery = definePreparedQuery((db) =>
  db
    .select({ status: animals.status, animalCount: count() })
    .from(animals)
    .where(and(eq(animals.orgId, sql.placeholder('orgId')), inArray(animals.status, CURRENT_STATUSES)))
    .groupBy(animals.status)
    .prepare(),
);

function hasAnimals(context: OrgContext): boolean {
  const condition = and(eq(animals.orgId, context.orgId), isNull(animals.archivedAt));
  return context.db.select({ id: animals.id }).from(animals).where(condition).limit(1).get() !== undefined;
}

export function getAnimalCounts(context: OrgContext): AnimalCounts {
  const { db, orgId } = context;
  const rows = getStatusCountsQuery(db).all({ orgId });
  const getCount = (status: AnimalStatus) => rows.find((row) => row.status === status)?.animalCount ?? 0;
  return {
    hasAnimals: rows.length > 0 || hasAnimals(context),
    currentCount: sumBy(rows, (row) => row.animalCount),
    adoptableCount: getCount('adoptable'),
    fosteredCount: getCount('fostered'),
    heldCount: getHeldCountQuery(db).get({ orgId, today: getToday(context) })?.animalCount ?? 0,
  };
}
