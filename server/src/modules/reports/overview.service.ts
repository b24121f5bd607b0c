import { count, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { selectMonth } from '../../db/expressions.ts';
import { getPreviousPeriod, listMonths } from '../../lib/periods.ts';
import { CLOSING_OUTCOME_TYPES, INTAKE_TYPES } from '../animals/animal-enums.ts';
import { stays } from '../animals/animals.tables.ts';
import type { OverviewReport, ReportQuery } from './reports.schemas.ts';
import { sumCounts } from './statistics.ts';
import { isLiveOutcome, matchesMeasure } from './stay-conditions.ts';
import { getReportSummary } from './summary.service.ts';

const EVENT_COLUMNS = {
  intakes: { date: stays.intakeDate, type: stays.intakeType },
  outcomes: { date: stays.outcomeDate, type: stays.outcomeType },
};

interface MonthlyCount {
  month: string;
  type: string | null;
  count: number;
}

function countByMonthAndType(
  context: OrgContext,
  measure: keyof typeof EVENT_COLUMNS,
  query: ReportQuery,
): MonthlyCount[] {
  const { date, type } = EVENT_COLUMNS[measure];
  // Grouping by date follows the index, so only the daily counts are sorted.
  const dailyCounts = context.db
    .select({ date, type, stayCount: count().as('stay_count') })
    .from(stays)
    .where(matchesMeasure(context, measure, query))
    .groupBy(date, type)
    .as('daily_counts');
  const month = selectMonth(dailyCounts.date);
  return context.db
    .select({ month, type: dailyCounts.type, count: sql<number>`sum(${dailyCounts.stayCount})` })
    .from(dailyCounts)
    .groupBy(month, dailyCounts.type)
    .all();
}

/** Returns the `types` that occur in `rows`, most frequent first. */
function sumByType<Type extends string>(types: readonly Type[], rows: MonthlyCount[]) {
  return types
    .map((type) => ({ type, count: sumCounts(rows.filter((row) => row.type === type)) }))
    .filter((entry) => entry.count > 0)
    .sort((first, second) => second.count - first.count);
}

function toBreakdown(intakes: MonthlyCount[], outcomes: MonthlyCount[]) {
  return {
    intakeTypes: sumByType(INTAKE_TYPES, intakes),
    outcomeTypes: sumByType(CLOSING_OUTCOME_TYPES, outcomes).map((entry) => ({
      ...entry,
      isLive: isLiveOutcome(entry.type),
    })),
  };
}

function calculateChange(current: number | null, previous: number | null): number | null {
  return current === null || previous === null ? null : current - previous;
}

export function getOverviewReport(context: OrgContext, query: ReportQuery): OverviewReport {
  const previousPeriod = getPreviousPeriod(query);
  const previousSummary = getReportSummary(context, { ...query, ...previousPeriod });
  const intakes = countByMonthAndType(context, 'intakes', query);
  const outcomes = countByMonthAndType(context, 'outcomes', query);
  const summary = getReportSummary(context, query, sumCounts(intakes));

  return {
    summary,
    previous: { ...previousPeriod, summary: previousSummary },
    change: {
      intakeCount: summary.intakeCount - previousSummary.intakeCount,
      outcomeCount: summary.outcomeCount - previousSummary.outcomeCount,
      liveReleaseRate: calculateChange(summary.liveReleaseRate, previousSummary.liveReleaseRate),
      saveRate: calculateChange(summary.saveRate, previousSummary.saveRate),
      averageStayDays: calculateChange(summary.averageStayDays, previousSummary.averageStayDays),
    },
    ...toBreakdown(intakes, outcomes),
    months: listMonths(query).map((month) => {
      const monthIntakes = intakes.filter((row) => row.month === month);
      const monthOutcomes = outcomes.filter((row) => row.month === month);
      return {
        month,
        intakeCount: sumCounts(monthIntakes),
        outcomeCount: sumCounts(monthOutcomes),
        ...toBreakdown(monthIntakes, monthOutcomes),
      };
    }),
  };
}
