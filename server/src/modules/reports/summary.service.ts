import { count, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { countWhere } from '../../db/expressions.ts';
import { closedStayDays, stays } from '../animals/animals.tables.ts';
import type { ReportQuery, ReportSummary, StayMeasure } from './reports.schemas.ts';
import { calculateRatio, sumCounts } from './statistics.ts';
import { hasLiveOutcome, listMeasureConditions, matchesMeasure } from './stay-conditions.ts';

function countStays(context: OrgContext, measure: StayMeasure, query: ReportQuery): number {
  return sumCounts(
    listMeasureConditions(context, measure, query).flatMap((condition) =>
      context.db.select({ count: count() }).from(stays).where(condition).all(),
    ),
  );
}

export function getLiveReleaseRate(context: OrgContext, query: ReportQuery): number | null {
  const counts = context.db
    .select({ outcomeCount: count(), liveCount: countWhere(hasLiveOutcome) })
    .from(stays)
    .where(matchesMeasure(context, 'outcomes', query))
    .get();
  return counts ? calculateRatio(counts.liveCount, counts.outcomeCount) : null;
}

export function getReportSummary(
  context: OrgContext,
  query: ReportQuery,
  intakeCount = countStays(context, 'intakes', query),
): ReportSummary {
  const outcomeFigures = context.db
    .select({
      outcomeCount: count(),
      liveOutcomeCount: countWhere(hasLiveOutcome),
      averageStayDays: sql<number | null>`avg(${closedStayDays})`,
      medianStayDays: sql<number | null>`median(${closedStayDays})`,
    })
    .from(stays)
    .where(matchesMeasure(context, 'outcomes', query))
    .get();
  const {
    outcomeCount = 0,
    liveOutcomeCount = 0,
    averageStayDays = null,
    medianStayDays = null,
  } = outcomeFigures ?? {};
  const savedCount = Math.max(0, intakeCount - (outcomeCount - liveOutcomeCount));

  return {
    openingCount: countStays(context, 'opening', query),
    intakeCount,
    outcomeCount,
    liveOutcomeCount,
    closingCount: countStays(context, 'closing', query),
    liveReleaseRate: calculateRatio(liveOutcomeCount, outcomeCount),
    savedCount,
    saveRate: calculateRatio(savedCount, intakeCount),
    averageStayDays,
    medianStayDays,
  };
}
