import { count, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { countWhere } from '../../db/expressions.ts';
import { sumBy } from '../../lib/sum.ts';
import { stays } from '../animals/animals.tables.ts';
import type { ReportQuery, ReportSummary, StayMeasure } from './reports.schemas.ts';
import { calculateMean, calculateMedian, calculateRatio, sumCounts } from './statistics.ts';
import { hasLiveOutcome, listMeasureConditions, matchesMeasure } from './stay-conditions.ts';

const stayDays = sql<number>`julianday(${stays.outcomeDate}) - julianday(${stays.intakeDate})`;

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

export function getReportSummary(context: OrgContext, query: ReportQuery): ReportSummary {
  const stayLengths = context.db
    .select({ value: stayDays, count: count(), liveCount: countWhere(hasLiveOutcome) })
    .from(stays)
    .where(matchesMeasure(context, 'outcomes', query))
    .groupBy(stayDays)
    .all();
  const intakeCount = countStays(context, 'intakes', query);
  const outcomeCount = sumCounts(stayLengths);
  const liveOutcomeCount = sumBy(stayLengths, (row) => row.liveCount);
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
    averageStayDays: calculateMean(stayLengths),
    medianStayDays: calculateMedian(stayLengths),
  };
}
