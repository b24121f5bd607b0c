import { and, count, eq, gte, lt, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { RequestContext } from '../../context.ts';
import { definePreparedQuery, type Database } from '../../db/connection.ts';
import { getStatusCount } from '../../db/record-counts.ts';
import { ForbiddenError, NotFoundError } from '../../http/errors.ts';
import { definePageQuery, mapPage, type KeysetFactory, type Page } from '../../http/pagination.ts';
import { getNow, getStartOfTomorrow, getToday, toLocalDate, toLocalTime } from '../../lib/dates.ts';
import { animalReferenceColumns } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import { users } from '../users/users.tables.ts';
import { workflowSteps } from '../workflow/workflow.tables.ts';
import { canClaimTask, canReadTask, canUpdateTask } from './task-access.ts';
import { hasOpenStatus, OPEN_TASK_STATUSES } from './task-conditions.ts';
import { isOwnScope, matchesTaskFilter, resolveTaskFilter, type TaskFilterVariant } from './task-filter.ts';
import { END_OF_DAY_TIME } from './task-schedule.ts';
import type { ListTasksQuery, TaskFilter, TaskView } from './tasks.schemas.ts';
import { tasks } from './tasks.tables.ts';

const completers = alias(users, 'completers');

function selectTaskRows(db: Database, cursor = sql<string>`''`) {
  return db
    .select({
      task: tasks,
      animal: animalReferenceColumns,
      assigneeName: users.name,
      completedByName: completers.name,
      workflowStep: workflowSteps.name,
      cursor,
    })
    .from(tasks)
    .leftJoin(animals, eq(animals.id, tasks.animalId))
    .leftJoin(users, eq(users.id, tasks.assigneeId))
    .leftJoin(completers, eq(completers.id, tasks.completedById))
    .leftJoin(workflowSteps, eq(workflowSteps.id, tasks.stepId));
}

type TaskRow = ReturnType<ReturnType<typeof selectTaskRows>['all']>[number];

const getTaskQuery = definePreparedQuery((db) =>
  selectTaskRows(db)
    .where(and(eq(tasks.id, sql.placeholder('id')), eq(tasks.orgId, sql.placeholder('orgId'))))
    .prepare(),
);

/** Returns a function that converts a row to its view. The current time is computed once for all rows. */
function createTaskViewMapper(context: RequestContext): (row: TaskRow) => TaskView {
  const { timezone } = context.organisation;
  const now = getNow(context);
  const today = getToday(context);

  function getDueGroup(dueAt: string, dueDate: string): TaskView['dueGroup'] {
    if (dueAt < now) return 'overdue';
    return dueDate === today ? 'today' : 'later';
  }

  return ({ task, animal, assigneeName, completedByName, workflowStep }) => {
    const dueDate = toLocalDate(task.dueAt, timezone);
    const dueTime = toLocalTime(task.dueAt, timezone);
    return {
      animal,
      assigneeName,
      completedByName,
      workflowStep,
      dueDate,
      dueTime: dueTime === END_OF_DAY_TIME ? null : dueTime,
      dueGroup: hasOpenStatus(task) ? getDueGroup(task.dueAt, dueDate) : null,
      canUpdate: canUpdateTask(context, task),
      canClaim: canClaimTask(context, task),
      ...task,
    };
  };
}

function createTaskKeyset(getKeyset: KeysetFactory, status: ListTasksQuery['status']) {
  if (status === 'open') return getKeyset('asc', [tasks.dueAt, tasks.sequenceNumber]);
  if (status === 'done') return getKeyset('desc', [tasks.completedAt, tasks.sequenceNumber]);
  return getKeyset('desc', [tasks.sequenceNumber]);
}

const readTaskPage = definePageQuery((db, getKeyset, variant: TaskFilterVariant) => {
  const keyset = createTaskKeyset(getKeyset, variant.status);
  return selectTaskRows(db, keyset.cursor)
    .where(and(matchesTaskFilter(variant), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .prepare();
});

export function listTasks(context: RequestContext, query: ListTasksQuery): Page<TaskView> {
  const { variant, values } = resolveTaskFilter(context, query);
  return mapPage(readTaskPage(context.db, query, values, variant), createTaskViewMapper(context));
}

export function getTask(context: RequestContext, id: string): TaskView {
  const row = getTaskQuery(context.db).get({ id, orgId: context.orgId });
  if (!row) throw new NotFoundError();
  if (!canReadTask(context, row.task)) throw new ForbiddenError();
  return createTaskViewMapper(context)(row);
}

/** `dueConditions` is required: without a range on `dueAt`, SQLite does not choose an index of open tasks. */
function countOpenTasksDue(context: RequestContext, filter: TaskFilter, ...dueConditions: SQL[]): number {
  const { variant, values } = resolveTaskFilter(context, { ...filter, status: 'open' });
  const row = context.db
    .select({ taskCount: count() })
    .from(tasks)
    .where(and(matchesTaskFilter(variant), ...dueConditions))
    .get(values);
  return row?.taskCount ?? 0;
}

/** Counts the open tasks that are overdue or due today. */
export function countDueTasks(context: RequestContext, scope: TaskFilter['scope']): number {
  const startOfTomorrow = getStartOfTomorrow(context);
  if (isOwnScope(context, scope))
    return countOpenTasksDue(context, { scope }, lt(tasks.dueAt, startOfTomorrow));
  // Subtracting avoids reading the overdue tasks, whose number has no bound.
  const laterCount = countOpenTasksDue(context, { scope }, gte(tasks.dueAt, startOfTomorrow));
  return getStatusCount(context, 'tasks', OPEN_TASK_STATUSES) - laterCount;
}

export function countOpenTasks(context: RequestContext, filter: TaskFilter) {
  const now = getNow(context);
  const startOfTomorrow = getStartOfTomorrow(context);
  return {
    overdue: countOpenTasksDue(context, filter, lt(tasks.dueAt, now)),
    today: countOpenTasksDue(context, filter, gte(tasks.dueAt, now), lt(tasks.dueAt, startOfTomorrow)),
    later: countOpenTasksDue(context, filter, gte(tasks.dueAt, startOfTomorrow)),
  };
}
