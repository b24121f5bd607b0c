import { and, countDistinct, eq, isNull, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { getStatusCount } from '../../db/record-counts.ts';
import { getToday } from '../../lib/dates.ts';
import { isActiveHold } from '../holds/hold-conditions.ts';
import { holds } from '../holds/holds.tables.ts';
import { CURRENT_STATUSES } from './animal-enums.ts';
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

function hasAnimals(context: OrgContext): boolean {
  const condition = and(eq(animals.orgId, context.orgId), isNull(animals.archivedAt));
  return context.db.select({ id: animals.id }).from(animals).where(condition).limit(1).get() !== undefined;
}

export function getAnimalCounts(context: OrgContext): AnimalCounts {
  const { db, orgId } = context;
  const currentCount = getStatusCount(context, 'animals', CURRENT_STATUSES);
  return {
    hasAnimals: currentCount > 0 || hasAnimals(context),
    currentCount,
    adoptableCount: getStatusCount(context, 'animals', ['adoptable']),
    fosteredCount: getStatusCount(context, 'animals', ['fostered']),
    heldCount: getHeldCountQuery(db).get({ orgId, today: getToday(context) })?.animalCount ?? 0,
  };
}
