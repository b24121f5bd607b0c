import { and, count, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { NotFoundError } from '../../http/errors.ts';
import { createKeyset, type PageQuery } from '../../http/pagination.ts';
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
import type { WorkflowBoard, WorkflowBoardQuery } from './workflow.schemas.ts';
import { stepPeriods, workflowSteps } from './workflow.tables.ts';

function isCurrentPeriod(context: OrgContext): SQL | undefined {
  return and(eq(stepPeriods.orgId, context.orgId), isNull(stepPeriods.leftAt));
}

function listStepsWithCounts(context: OrgContext) {
  const counts = context.db
    .select({ stepId: stepPeriods.stepId, animalCount: count() })
    .from(stepPeriods)
    .where(isCurrentPeriod(context))
    .groupBy(stepPeriods.stepId)
    .all();
  return listStaySteps(context).map((step) => ({
    ...step,
    animalCount: counts.find(({ stepId }) => stepId === step.id)?.animalCount ?? 0,
  }));
}

function listStaysInStep(context: OrgContext, stepId: string, query: PageQuery) {
  const keyset = createKeyset(query, 'asc', [stepPeriods.enteredAt, stepPeriods.stayId]);
  const rows = context.db
    .select({
      id: stepPeriods.stayId,
      enteredAt: stepPeriods.enteredAt,
      leftAt: stepPeriods.leftAt,
      animal: animalReferenceColumns,
      animalStatus: animals.status,
      cursor: keyset.cursor,
    })
    .from(stepPeriods)
    .innerJoin(stays, eq(stays.id, stepPeriods.stayId))
    .innerJoin(animals, eq(animals.id, stays.animalId))
    .where(and(isCurrentPeriod(context), eq(stepPeriods.stepId, stepId), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, (row) => row);
}

function listStepTasks(context: OrgContext, stepId: string, animalIds: string[]) {
  const { stayId, title, status, dueAt, assigneeId, role } = tasks;
  return context.db
    .select({ stayId, title, status, dueAt, assigneeId, role, assigneeName: users.name })
    .from(tasks)
    .leftJoin(users, eq(users.id, assigneeId))
    .where(and(inArray(tasks.animalId, animalIds), eq(tasks.stepId, stepId)))
    .orderBy(dueAt, tasks.sequenceNumber)
    .all();
}

function listAnimalHolds(context: OrgContext, animalIds: string[]) {
  return context.db
    .select({ animalId: holds.animalId, kind: holds.kind, endDate: holds.endDate })
    .from(holds)
    .where(and(inArray(holds.animalId, animalIds), isActiveHold(getToday(context))))
    .orderBy(latestEndFirst)
    .all();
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

  const page = listStaysInStep(context, step.id, query);
  const animalIds = page.items.map(({ animal }) => animal.id);
  const stepTasks = listStepTasks(context, step.id, animalIds);
  const activeHolds = listAnimalHolds(context, animalIds);

  const items = page.items.map((row) => {
    const stayTasks = stepTasks.filter((task) => task.stayId === row.id);
    const nextTask = stayTasks.find(hasOpenStatus);
    return {
      ...row,
      ...getTaskProgress(stayTasks),
      dayCount: countPeriodDays(context, row),
      hold: activeHolds.find((hold) => hold.animalId === row.animal.id) ?? null,
      nextTask: nextTask ? { ...nextTask, isOverdue: nextTask.dueAt < getNow(context) } : null,
    };
  });
  return { steps, stepId: step.id, items, nextCursor: page.nextCursor };
}
