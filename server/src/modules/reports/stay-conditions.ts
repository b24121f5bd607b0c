import { and, between, eq, inArray, isNull, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { addDays } from '../../lib/dates.ts';
import { LIVE_OUTCOME_TYPES, type ClosingOutcomeType, type Species } from '../animals/animal-enums.ts';
import { animals, stays } from '../animals/animals.tables.ts';
import type { Period } from './report-periods.ts';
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

/** The unary plus makes SQLite use the outcome index, because most of the history precedes `latestIntakeDate`. */
function spansDates(latestIntakeDate: string, earliestOutcomeDate: string): SQL {
  return sql`+${stays.intakeDate} <= ${latestIntakeDate}
    and (${stays.outcomeDate} is null or ${stays.outcomeDate} >= ${earliestOutcomeDate})`;
}

function hasOutcomeIn({ startDate, endDate }: Period): SQL {
  return between(stays.outcomeDate, startDate, endDate);
}

const MEASURE_CONDITIONS: Record<StayMeasure, (period: Period) => SQL | undefined> = {
  opening: ({ startDate }) => spansDates(addDays(startDate, -1), startDate),
  intakes: ({ startDate, endDate }) => between(stays.intakeDate, startDate, endDate),
  outcomes: hasOutcomeIn,
  live_outcomes: (period) => and(hasOutcomeIn(period), hasLiveOutcome),
  other_outcomes: (period) => and(hasOutcomeIn(period), not(hasLiveOutcome)),
  closing: ({ endDate }) => spansDates(endDate, addDays(endDate, 1)),
};

/** Voided and dead-on-arrival stays are in no figure. */
function matchesReportedStays(
  context: OrgContext,
  condition: SQL | undefined,
  species: Species | undefined,
): SQL | undefined {
  return and(
    eq(stays.orgId, context.orgId),
    condition,
    isNull(stays.voidedAt),
    sql`${stays.outcomeType} is not 'dead_on_arrival'`,
    hasSpecies(stays.animalId, species),
  );
}

export function matchesMeasure(
  context: OrgContext,
  measure: StayMeasure,
  query: ReportQuery,
): SQL | undefined {
  return matchesReportedStays(context, MEASURE_CONDITIONS[measure](query), query.species);
}

export function wasInCareDuring(context: OrgContext, query: ReportQuery): SQL | undefined {
  return matchesReportedStays(context, spansDates(query.endDate, query.startDate), query.species);
}
