import { and, count, eq, isNull, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { isInLargeList } from '../../db/expressions.ts';
import { getRecord } from '../../db/records.ts';
import { NotFoundError } from '../../http/errors.ts';
import { definePageQuery, type PageQuery } from '../../http/pagination.ts';
import { getNow, getToday } from '../../lib/dates.ts';
import { animalReferenceColumns } from '../animals/animal-reference.ts';
import { animals, stays } from '../animals/animals.tables.ts';
import { isActiveHold, latestEndFirst } from '../holds/hold-conditions.ts';
import { holds } from '../holds/holds.tables.ts';
import { hasOpenStatus } from '../tasks/task-conditions.ts';
import { tasks } from '../tasks/tasks.tables.ts';
import { users } from '../users/users.tables.ts';
import { listStaySteps } from './workflow-definition.ts';
import { countPeriodDays, getTaskProgress } from './workflow-progress.ts';
import type { WorkflowBoard, WorkflowBoardQuery, WorkflowColumns } from './workflow.schemas.ts';
import { stepPeriods, workflowSteps } from './workflow.tables.ts';

const COLUMN_ENTRY_LIMIT = 12;

const isCurrentPeriod = and(eq(stepPeriods.orgId, sql.placeholder('orgId')), isNull(stepPeriods.leftAt));

const getStepCountsQuery = definePreparedQuery((db) =>
  db
    .select({ stepId: stepPeriods.stepId, animalCount: count() })
    .from(stepPeriods)
    .where(isCurrentPeriod)
    .groupBy(stepPeriods.stepId)
    .prepare(),
);

function listStepsWithCounts(context: OrgContext) {
  const counts = getStepCountsQuery(context.db).all({ orgId: context.orgId });
  return listStaySteps(context).map((step) => ({
    ...step,
    animalCount: counts.find(({ stepId }) => stepId === step.id)?.animalCount ?? 0,
  }));
}

const readStayPage = definePageQuery((db, getKeyset) => {
  const keyset = getKeyset('asc', [stepPeriods.enteredAt, stepPeriods.stayId]);
  return db
    .select({
      id: stepPeriods.stayId,
      stepId: stepPeriods.stepId,
      enteredAt: stepPeriods.enteredAt,
      leftAt: stepPeriods.leftAt,
      animal: animalReferenceColumns,
      animalStatus: animals.status,
      cursor: keyset.cursor,
    })
    .from(stepPeriods)
    .innerJoin(stays, eq(stays.id, stepPeriods.stayId))
    .innerJoin(animals, eq(animals.id, stays.animalId))
    .where(and(isCurrentPeriod, eq(stepPeriods.stepId, sql.placeholder('stepId')), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .prepare();
});

function listStaysInStep({ db, orgId }: OrgContext, stepId: string, query: PageQuery) {
  return readStayPage(db, query, { orgId, stepId });
}

/** Selects the tasks of each stay's current step. */
const getStepTasksQuery = definePreparedQuery((db) => {
  const { stayId, title, status, dueAt, assigneeId, role } = tasks;
  return db
    .select({ stayId, title, status, dueAt, assigneeId, role, assigneeName: users.name })
    .from(stepPeriods)
    .crossJoin(stays)
    .crossJoin(tasks)
    .leftJoin(users, eq(users.id, assigneeId))
    .where(
      and(
        isInLargeList(stepPeriods.stayId, sql.placeholder('stayIds')),
        isNull(stepPeriods.leftAt),
        eq(stays.id, stepPeriods.stayId),
        eq(tasks.animalId, stays.animalId),
        eq(tasks.stepId, stepPeriods.stepId),
      ),
    )
    .orderBy(dueAt, tasks.sequenceNumber)
    .prepare();
});

const getActiveHoldsQuery = definePreparedQuery((db) =>
  db
    .select({ animalId: holds.animalId, kind: holds.kind, endDate: holds.endDate })
    .from(holds)
    .where(
      and(
        isInLargeList(holds.animalId, sql.placeholder('animalIds')),
        isActiveHold(sql.placeholder('today')),
      ),
    )
    .orderBy(latestEndFirst)
    .prepare(),
);

function loadBoardEntries(context: OrgContext, rows: ReturnType<typeof listStaysInStep>['items']) {
  const stayIds = rows.map(({ id }) => id);
  const animalIds = rows.map(({ animal }) => animal.id);
  const stepTasks = getStepTasksQuery(context.db).all({ stayIds });
  const activeHolds = getActiveHoldsQuery(context.db).all({ animalIds, today: getToday(context) });
  const now = getNow(context);

  return rows.map((row) => {
    const stayTasks = stepTasks.filter((task) => task.stayId === row.id);
    const nextTask = stayTasks.find(hasOpenStatus);
    return {
      ...row,
      ...getTaskProgress(stayTasks),
      dayCount: countPeriodDays(context, row),
      hold: activeHolds.find((hold) => hold.animalId === row.animal.id) ?? null,
      nextTask: nextTask ? { ...nextTask, isOverdue: nextTask.dueAt < now } : null,
    };
  });
}

/** Returns every step's animal count and one page of one step's animals, longest wait first. */
export function getWorkflowBoard(context: OrgContext, query: WorkflowBoardQuery): WorkflowBoard {
  const steps = listStepsWithCounts(context);
  const requestedStepId = query.stepId && getRecord(context, workflowSteps, query.stepId).id;
  const step =
    steps.find(({ id }) => id === requestedStepId) ??
    steps.find(({ animalCount }) => animalCount > 0) ??
    steps[0];
  if (!step) throw new NotFoundError();

  const { items, nextCursor } = listStaysInStep(context, step.id, query);
  return { steps, stepId: step.id, items: loadBoardEntries(context, items), nextCursor };
}

/** Returns every step with its first animals. `getWorkflowBoard` lists all the animals of one step. */
export function getWorkflowColumns(context: OrgContext): WorkflowColumns {
  const steps = listStepsWithCounts(context);
  const entries = loadBoardEntries(
    context,
    steps.flatMap(({ id }) => listStaysInStep(context, id, { limit: COLUMN_ENTRY_LIMIT }).items),
  );
  return {
    steps: steps.map((step) => ({ ...step, entries: entries.filter(({ stepId }) => stepId === step.id) })),
  };
}
