import { and, eq, inArray, isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { ON_SITE_STATUSES } from '../animals/animal-enums.ts';
import { animals } from '../animals/animals.tables.ts';
import { careEntries, type RoutineCareKind } from '../care/care.tables.ts';
import type { Round } from './round.ts';

/** Selects a group's ids as one value, which the driver reads several times faster than one row per id. */
export function aggregateIds(idColumn: SQLWrapper): SQL<string[]> {
  return sql`coalesce(group_concat(${idColumn}), '')`.mapWith((ids: string) => (ids ? ids.split(',') : []));
}

export function listAnimalIds(context: OrgContext, condition: SQL | undefined): string[] {
  const row = context.db
    .select({ animalIds: aggregateIds(animals.id) })
    .from(animals)
    .where(and(eq(animals.orgId, context.orgId), isNull(animals.archivedAt), condition))
    .get();
  return row?.animalIds ?? [];
}

export function listOnSiteAnimalIds(context: OrgContext, condition?: SQL): string[] {
  return listAnimalIds(context, and(inArray(animals.status, ON_SITE_STATUSES), condition));
}

function loadCheckedAnimalIds(context: OrgContext, round: Round, kind: RoutineCareKind): Set<string> {
  const row = context.db
    .select({ animalIds: aggregateIds(careEntries.animalId) })
    .from(careEntries)
    .where(
      and(
        eq(careEntries.orgId, context.orgId),
        eq(careEntries.roundKey, round.key),
        eq(careEntries.kind, kind),
      ),
    )
    .get();
  return new Set(row?.animalIds);
}

/** Returns predicates for the checks of `round`. An animal is done once it is fed and cleaned. */
export function loadRoundCare(context: OrgContext, round: Round) {
  const fedAnimalIds = loadCheckedAnimalIds(context, round, 'fed');
  const cleanedAnimalIds = loadCheckedAnimalIds(context, round, 'cleaned');
  return {
    isFed: (animalId: string) => fedAnimalIds.has(animalId),
    isDone: (animalId: string) => fedAnimalIds.has(animalId) && cleanedAnimalIds.has(animalId),
  };
}
