import { and, count, countDistinct, eq, inArray, isNull } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { getToday } from '../../lib/dates.ts';
import { sumBy } from '../../lib/sum.ts';
import { isActiveHold } from '../holds/hold-conditions.ts';
import { holds } from '../holds/holds.tables.ts';
import { CURRENT_STATUSES, type AnimalStatus } from './animal-enums.ts';
import type { AnimalCounts } from './animal-views.schemas.ts';
import { animals, hasCurrentStatus } from './animals.tables.ts';

function countHeldAnimals(context: OrgContext): number {
  const row = context.db
    .select({ animalCount: countDistinct(holds.animalId) })
    .from(holds)
    .crossJoin(animals)
    .where(
      and(
        eq(holds.orgId, context.orgId),
        isActiveHold(getToday(context)),
        eq(animals.id, holds.animalId),
        hasCurrentStatus,
      ),
    )
    .get();
  return row?.animalCount ?? 0;
}

function hasAnimals(context: OrgContext): boolean {
  const condition = and(eq(animals.orgId, context.orgId), isNull(animals.archivedAt));
  return context.db.select({ id: animals.id }).from(animals).where(condition).limit(1).get() !== undefined;
}

export function getAnimalCounts(context: OrgContext): AnimalCounts {
  const rows = context.db
    .select({ status: animals.status, animalCount: count() })
    .from(animals)
    .where(and(eq(animals.orgId, context.orgId), inArray(animals.status, CURRENT_STATUSES)))
    .groupBy(animals.status)
    .all();
  const getCount = (status: AnimalStatus) => rows.find((row) => row.status === status)?.animalCount ?? 0;
  return {
    hasAnimals: rows.length > 0 || hasAnimals(context),
    currentCount: sumBy(rows, (row) => row.animalCount),
    adoptableCount: getCount('adoptable'),
    fosteredCount: getCount('fostered'),
    heldCount: countHeldAnimals(context),
  };
}
