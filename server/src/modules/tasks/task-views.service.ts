import { and, count, eq, gte, isNotNull, isNull, lt, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { RequestContext } from '../../context.ts';
import { definePreparedQuery, type Database } from '../../db/connection.ts';
import { getRecord } from '../../db/records.ts';
import { ForbiddenError, NotFoundError } from '../../http/errors.ts';
import { createKeyset, type Page } from '../../http/pagination.ts';
import { getNow, getStartOfTomorrow, getToday, toLocalDate, toLocalTime } from '../../lib/dates.ts';
import { animalReferenceColumns } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import { hasPermission } from '../users/permissions.ts';
import { users } from '../users/users.tables.ts';
import { workflowSteps } from '../workflow/workflow.tables.ts';
import { canClaimTask, canReadTask, canUpdateTask, isOwnTask } from './task-access.ts';
import { hasOpenStatus, isOpenTask } from './task-conditions.ts';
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

function matchesFilter(
  context: RequestContext,
  { scope, animalId, assigneeId, isUnassigned, status }: TaskFilter & Pick<ListTasksQuery, 'status'>,
): SQL | undefined {
  const isOwnScope = scope === 'mine' || !hasPermission(context, 'tasks:read');
  // With a condition on `orgId` too, SQLite would scan an index of the organisation's tasks to avoid a sort.
  const isInScope = and(
    animalId ? eq(tasks.animalId, getRecord(context, animals, animalId).id) : eq(tasks.orgId, context.orgId),
    isUnassigned ? isNull(tasks.assigneeId) : undefined,
  );

  if (status === 'done') {
    return and(
      isInScope,
      isNotNull(tasks.completedAt),
      isOwnScope ? eq(tasks.completedById, context.userId) : undefined,
      assigneeId ? eq(tasks.completedById, assigneeId) : undefined,
    );
  }
  return and(
    isInScope,
    status === 'open' ? isOpenTask : ne(tasks.status, 'cancelled'),
    isOwnScope ? isOwnTask(context) : undefined,
    assigneeId ? eq(tasks.assigneeId, assigneeId) : undefined,
  );
}

function createTaskKeyset(query: ListTasksQuery) {
  if (query.status === 'open') return createKeyset(query, 'asc', [tasks.dueAt, tasks.sequenceNumber]);
  if (query.status === 'done') return createKeyset(query, 'desc', [tasks.completedAt, tasks.sequenceNumber]);
  return createKeyset(query, 'desc', [tasks.sequenceNumber]);
}

export function listTasks(context: RequestContext, query: ListTasksQuery): Page<TaskView> {
  const keyset = createTaskKeyset(query);
  const rows = selectTaskRows(context.db, keyset.cursor)
    .where(and(matchesFilter(context, query), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, createTaskViewMapper(context));
}

export function getTask(context: RequestContext, id: string): TaskView {
  const row = getTaskQuery(context.db).get({ id, orgId: context.orgId });
  if (!row) throw new NotFoundError();
  if (!canReadTask(context, row.task)) throw new ForbiddenError();
  return createTaskViewMapper(context)(row);
}

/** `dueConditions` is required: without a range on `dueAt`, SQLite does not choose the `tasks_open` index. */
function countOpenTasksDue(context: RequestContext, filter: TaskFilter, ...dueConditions: SQL[]): number {
  const row = context.db
    .select({ taskCount: count() })
    .from(tasks)
    .where(and(matchesFilter(context, { ...filter, status: 'open' }), ...dueConditions))
    .get();
  return row?.taskCount ?? 0;
}

/** Counts the open tasks that are overdue or due today. */
export function countDueTasks(context: RequestContext, filter: TaskFilter): number {
  return countOpenTasksDue(context, filter, lt(tasks.dueAt, getStartOfTomorrow(context)));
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
