import { and, count, countDistinct, eq, not, sql, type SQL } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { getRecord } from '../../db/records.ts';
import { createKeyset } from '../../http/pagination.ts';
import { countDaysBetween, getToday } from '../../lib/dates.ts';
import { animalReferenceColumns, toAnimalReference } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import { people } from '../people/people.tables.ts';
import { matchesOrganisation } from '../search-index/search-index.service.ts';
import { isActiveFoster, isPending } from './outcome-conditions.ts';
import { isFosterInProgress } from './outcome-records.ts';
import type { ListOutcomesQuery } from './outcomes.schemas.ts';
import { outcomes, type Outcome } from './outcomes.tables.ts';

const VIEW_CONDITIONS: Record<NonNullable<ListOutcomesQuery['view']>, SQL | undefined> = {
  pending: isPending,
  fostering: isActiveFoster,
  completed: and(eq(outcomes.status, 'completed'), not(isActiveFoster)),
  voided: eq(outcomes.status, 'voided'),
};

function getFosterFields(outcome: Pick<Outcome, 'type' | 'status' | 'date' | 'endDate'>, today: string) {
  const hasStarted = outcome.type === 'foster' && outcome.status === 'completed';
  return {
    isActiveFoster: isFosterInProgress(outcome),
    fosterDayCount: hasStarted ? countDaysBetween(outcome.date, outcome.endDate ?? today) : null,
  };
}

export function getOutcomeSummary(context: OrgContext, outcome: Outcome) {
  return {
    ...outcome,
    ...getFosterFields(outcome, getToday(context)),
    animal: toAnimalReference(getRecord(context, animals, outcome.animalId)),
    person: outcome.personId ? getRecord(context, people, outcome.personId) : undefined,
  };
}

/** Active fosters are ordered by carer, so that each home's animals are together; others are latest first per status. */
function createOutcomeKeyset(query: ListOutcomesQuery) {
  if (query.view === 'fostering')
    return createKeyset(query, 'asc', [people.sortKey, people.id, outcomes.date, outcomes.id]);
  const leadingColumns = query.view ? [] : [outcomes.status];
  return createKeyset(query, 'desc', [...leadingColumns, outcomes.date, outcomes.createdAt, outcomes.id]);
}

function matchesFilters(context: OrgContext, { view, type, animalId, personId }: ListOutcomesQuery) {
  return and(
    matchesOrganisation(context, outcomes, Boolean(animalId || personId)),
    view && VIEW_CONDITIONS[view],
    type && eq(outcomes.type, type),
    animalId ? eq(outcomes.animalId, animalId) : undefined,
    personId ? eq(outcomes.personId, personId) : undefined,
  );
}

const getSummariesQuery = definePreparedQuery((db) =>
  db
    .select({
      id: outcomes.id,
      createdAt: outcomes.createdAt,
      updatedAt: outcomes.updatedAt,
      type: outcomes.type,
      status: outcomes.status,
      date: outcomes.date,
      endDate: outcomes.endDate,
      isKeptListed: outcomes.isKeptListed,
      voidReason: outcomes.voidReason,
      animal: animalReferenceColumns,
      person: { id: people.id, name: people.name },
    })
    .from(outcomes)
    .innerJoin(
      sql`json_each(${sql.placeholder('rowids')}) requested`,
      sql`requested.value = ${outcomes}.rowid`,
    )
    .innerJoin(animals, eq(animals.id, outcomes.animalId))
    .leftJoin(people, eq(people.id, outcomes.personId))
    .orderBy(sql`requested.rowid`)
    .prepare(),
);

/** Selects the page before its columns, so that sorting every active foster by carer reads no animal. */
export function listOutcomes(context: OrgContext, query: ListOutcomesQuery) {
  const today = getToday(context);
  const keyset = createOutcomeKeyset(query);
  const rows = context.db
    .select({ rowid: sql<number>`${outcomes}.rowid`, cursor: keyset.cursor })
    .from(outcomes)
    .leftJoin(people, and(eq(people.id, outcomes.personId), eq(people.orgId, outcomes.orgId)))
    .where(and(matchesFilters(context, query), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  const { items: rowids, nextCursor } = keyset.toPage(rows, (row) => row.rowid);
  const items = getSummariesQuery(context.db)
    .all({ rowids: JSON.stringify(rowids) })
    .map((row) => ({ ...row, ...getFosterFields(row, today), person: row.person ?? undefined }));
  return { items, nextCursor };
}

export function countOutcomes({ db, orgId }: OrgContext) {
  const countMatches = (condition: SQL) =>
    db
      .select({ outcomeCount: count(), personCount: countDistinct(outcomes.personId) })
      .from(outcomes)
      .where(and(eq(outcomes.orgId, orgId), condition))
      .get() ?? { outcomeCount: 0, personCount: 0 };
  const fosters = countMatches(isActiveFoster);
  return {
    pendingCount: countMatches(isPending).outcomeCount,
    fosteredCount: fosters.outcomeCount,
    fosterHomeCount: fosters.personCount,
  };
}
