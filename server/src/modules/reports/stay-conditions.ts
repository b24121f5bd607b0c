import { and, between, eq, gte, inArray, isNull, not, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { addDays } from '../../lib/dates.ts';
import type { Period } from '../../lib/periods.ts';
import { LIVE_OUTCOME_TYPES, type ClosingOutcomeType, type Species } from '../animals/animal-enums.ts';
import { animals, stays } from '../animals/animals.tables.ts';
import type { ReportQuery, StayMeasure } from './reports.schemas.ts';

export const hasLiveOutcome = inArray(stays.outcomeType, [...LIVE_OUTCOME_TYPES]);

export function isLiveOutcome(type: ClosingOutcomeType | null): boolean {
  return LIVE_OUTCOME_TYPES.some((liveType) => liveType === type);
}

export function hasSpecies(animalId: SQLWrapper, species: Species | undefined): SQL | undefined {
  return (
    species &&
    sql`exists (select 1 from ${animals} animal where animal.id = ${animalId} and animal.species = ${species})`
  );
}

/** Voided and dead-on-arrival stays are in no figure. */
export function isReportedStay(species: Species | undefined): SQL {
  return sql`${and(isNull(stays.voidedAt), sql`${stays.outcomeType} is not 'dead_on_arrival'`, hasSpecies(stays.animalId, species))}`;
}

function listSpanConditions(latestIntakeDate: string, earliestOutcomeDate: string): SQL[] {
  // The unary plus makes SQLite use the outcome index, because most of the history precedes `latestIntakeDate`.
  return [isNull(stays.outcomeDate), gte(stays.outcomeDate, earliestOutcomeDate)].map(
    (outcomeCondition) => sql`${outcomeCondition} and +${stays.intakeDate} <= ${latestIntakeDate}`,
  );
}

function hasOutcomeIn({ startDate, endDate }: Period): SQL {
  return between(stays.outcomeDate, startDate, endDate);
}

const MEASURE_CONDITIONS: Record<StayMeasure, (period: Period) => (SQL | undefined)[]> = {
  opening: ({ startDate }) => listSpanConditions(addDays(startDate, -1), startDate),
  intakes: ({ startDate, endDate }) => [between(stays.intakeDate, startDate, endDate)],
  outcomes: (period) => [hasOutcomeIn(period)],
  live_outcomes: (period) => [and(hasOutcomeIn(period), hasLiveOutcome)],
  other_outcomes: (period) => [and(hasOutcomeIn(period), not(hasLiveOutcome))],
  closing: ({ endDate }) => listSpanConditions(endDate, addDays(endDate, 1)),
};

/**
 * Returns disjoint conditions that together match the stays of `measure`.
 * Each is one range of a covering index, which their disjunction is not, so an aggregate queries them separately.
 */
export function listMeasureConditions(
  context: OrgContext,
  measure: StayMeasure,
  query: ReportQuery,
): (SQL | undefined)[] {
  return MEASURE_CONDITIONS[measure](query).map((condition) =>
    and(eq(stays.orgId, context.orgId), condition, isReportedStay(query.species)),
  );
}

export function matchesMeasure(
  context: OrgContext,
  measure: StayMeasure,
  query: ReportQuery,
): SQL | undefined {
  return or(...listMeasureConditions(context, measure, query));
}
