import {
  and,
  count,
  eq,
  gte,
  inArray,
  isNotNull,
  isNull,
  lt,
  lte,
  not,
  notInArray,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { countWhere } from '../../db/expressions.ts';
import { getToday, toInstantRange } from '../../lib/dates.ts';
import { stays } from '../animals/animals.tables.ts';
import { tasks } from '../tasks/tasks.tables.ts';
import { stepPeriodDays, stepPeriods, workflowSteps } from '../workflow/workflow.tables.ts';
import { listReportStays } from './report-stays.service.ts';
import type { ReportQuery, TimeReport } from './reports.schemas.ts';
import { calculateRatio } from './statistics.ts';
import { hasSpecies, isReportedStay } from './stay-conditions.ts';

const LONGEST_STAY_COUNT = 10;

/** Averages, per stay, the time in each step over the periods that ended within `query`. */
function listStepDurations(context: OrgContext, query: ReportQuery): TimeReport['steps'] {
  const { startsAt, endsAt } = toInstantRange(query.startDate, query.endDate, context.organisation.timezone);
  const selectExcludedStayIds = (outcomeCondition: SQL) =>
    context.db
      .select({ id: stays.id })
      .from(stays)
      .where(and(eq(stays.orgId, context.orgId), outcomeCondition, not(isReportedStay(query.species))));
  // Each half is one range of an index. Their disjunction would scan the whole history.
  const excludedStayIds = selectExcludedStayIds(isNull(stays.outcomeDate)).unionAll(
    selectExcludedStayIds(gte(stays.outcomeDate, query.startDate)),
  );
  const stepIds = context.db
    .select({ id: workflowSteps.id })
    .from(workflowSteps)
    .where(eq(workflowSteps.orgId, context.orgId));
  const isFirstPeriodInRange = or(
    isNull(stepPeriods.previousLeftAt),
    lt(stepPeriods.previousLeftAt, startsAt),
  );
  const durations = context.db
    .select({
      stepId: stepPeriods.stepId,
      stayCount: countWhere(isFirstPeriodInRange).as('stay_count'),
      totalDays: sql<number>`sum(${stepPeriodDays})`.as('total_days'),
    })
    .from(stepPeriods)
    .where(
      and(
        inArray(stepPeriods.stepId, stepIds),
        gte(stepPeriods.leftAt, startsAt),
        lt(stepPeriods.leftAt, endsAt),
        notInArray(stepPeriods.stayId, excludedStayIds),
      ),
    )
    .groupBy(stepPeriods.stepId)
    .as('durations');
  return context.db
    .select({
      id: workflowSteps.id,
      name: workflowSteps.name,
      stayCount: durations.stayCount,
      averageDays: sql<number>`${durations.totalDays} / ${durations.stayCount}`,
    })
    .from(durations)
    .innerJoin(workflowSteps, eq(workflowSteps.id, durations.stepId))
    .orderBy(workflowSteps.position)
    .all();
}

function countCompletedTasks(context: OrgContext, query: ReportQuery) {
  const { startsAt, endsAt } = toInstantRange(query.startDate, query.endDate, context.organisation.timezone);
  const counts = context.db
    .select({ completedTaskCount: count(), onTimeTaskCount: countWhere(lte(tasks.completedAt, tasks.dueAt)) })
    .from(tasks)
    .where(
      and(
        eq(tasks.orgId, context.orgId),
        isNotNull(tasks.completedAt),
        gte(tasks.completedAt, startsAt),
        lt(tasks.completedAt, endsAt),
        hasSpecies(tasks.animalId, query.species),
      ),
    )
    .get();
  return counts ?? { completedTaskCount: 0, onTimeTaskCount: 0 };
}

export function getTimeReport(context: OrgContext, query: ReportQuery): TimeReport {
  const today = getToday(context);
  const taskCounts = countCompletedTasks(context, query);
  return {
    steps: listStepDurations(context, query),
    longestStays: listReportStays(context, {
      measure: 'closing',
      startDate: today,
      endDate: today,
      species: query.species,
      limit: LONGEST_STAY_COUNT,
    }).items,
    ...taskCounts,
    onTimeRate: calculateRatio(taskCounts.onTimeTaskCount, taskCounts.completedTaskCount),
  };
}
