import { and, count, eq, isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { intersect } from 'drizzle-orm/sqlite-core';
import type { OrgContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { getStatusCount } from '../../db/record-counts.ts';
import { ON_SITE_STATUSES } from '../animals/animal-enums.ts';
import { animals, isOnSiteAnimal } from '../animals/animals.tables.ts';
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

/** A condition on `careEntries`, with the placeholders `orgId` and `roundKey`. */
export const isRoundEntry = and(
  eq(careEntries.orgId, sql.placeholder('orgId')),
  eq(careEntries.roundKey, sql.placeholder('roundKey')),
);

const getCheckedAnimalIdsQuery = definePreparedQuery((db) =>
  db
    .select({ animalIds: aggregateIds(careEntries.animalId) })
    .from(careEntries)
    .where(and(isRoundEntry, eq(careEntries.kind, sql.placeholder('kind'))))
    .prepare(),
);

function loadCheckedAnimalIds({ db, orgId }: OrgContext, round: Round, kind: RoutineCareKind): Set<string> {
  return new Set(getCheckedAnimalIdsQuery(db).get({ orgId, roundKey: round.key, kind })?.animalIds);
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

const getDoneCountQuery = definePreparedQuery((db) => {
  const selectCheckedAnimals = (kind: RoutineCareKind) =>
    db
      .select({ animalId: careEntries.animalId })
      .from(careEntries)
      .where(and(isRoundEntry, eq(careEntries.kind, kind)));
  const onSiteAnimals = db
    .select({ animalId: animals.id })
    .from(animals)
    .where(and(eq(animals.orgId, sql.placeholder('orgId')), isOnSiteAnimal));
  const doneAnimals = intersect(selectCheckedAnimals('fed'), selectCheckedAnimals('cleaned'), onSiteAnimals);
  return db.select({ doneCount: count() }).from(doneAnimals.as('done')).prepare();
});

/** Counts the animals on site, and those of them that satisfy `isDone`, without loading their ids. */
export function countRoundAnimals(context: OrgContext, round: Round) {
  const row = getDoneCountQuery(context.db).get({ orgId: context.orgId, roundKey: round.key });
  return {
    animalCount: getStatusCount(context, 'animals', ON_SITE_STATUSES),
    doneCount: row?.doneCount ?? 0,
  };
}
