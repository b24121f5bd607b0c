import type { RequestContext } from '../../context.ts';
import { assertNotStale, getRecord, pickChangedFields, updateRecord } from '../../db/records.ts';
import { BusinessRuleError, ForbiddenError } from '../../http/errors.ts';
import { getNow } from '../../lib/dates.ts';
import { stays } from '../animals/animals.tables.ts';
import { resolveNotifications } from '../notifications/notifications.service.ts';
import { assertPermission } from '../users/permissions.ts';
import { users } from '../users/users.tables.ts';
import { refreshAnimalStep } from '../workflow/step-periods.service.ts';
import { workflowSteps } from '../workflow/workflow.tables.ts';
import { canUpdateTask, isEligibleToClaim } from './task-access.ts';
import { hasOpenStatus } from './task-conditions.ts';
import { getTaskNotificationKey, notifyTaskAssigned } from './task-notifications.ts';
import { getReopenedValues } from './task-records.ts';
import { cancelNextOccurrence, scheduleNextOccurrence } from './task-recurrence.ts';
import type { UpdateTaskInput } from './tasks.schemas.ts';
import { assertTaskReferences, findOpenStayId } from './tasks.service.ts';
import { tasks, type Task } from './tasks.tables.ts';

type TaskChanges = Omit<UpdateTaskInput, 'updatedAt'>;

/** The fields that an assignee may change without `tasks:write`. */
const ASSIGNEE_FIELDS = ['status', 'notes'];

function getStatusValues(context: RequestContext, task: Task, status: Task['status']): Partial<Task> {
  if (status === 'done')
    return { completedAt: getNow(context), completedById: context.userId, cancelledByStayId: null };
  const values = getReopenedValues(context, task);
  // Starting an unassigned task claims it.
  return status === 'in_progress' ? { ...values, assigneeId: values.assigneeId ?? context.userId } : values;
}

/** Returns the columns that follow from `changes`, which holds only fields that differ from `task`. */
function getDerivedValues(context: RequestContext, task: Task, changes: TaskChanges): Partial<Task> {
  return {
    ...(changes.status && getStatusValues(context, task, changes.status)),
    ...(changes.dueAt && { recurrenceTime: null, isOverdueNotified: false }),
    ...('assigneeId' in changes && { isOverdueNotified: false }),
    ...('animalId' in changes && { stayId: findOpenStayId(context, changes.animalId) }),
  };
}

/** Only the check-ins of an adoption can be open once their stay has ended. */
function assertReopenable(context: RequestContext, { stayId, stepId }: Task): void {
  const stay = stayId && getRecord(context, stays, stayId);
  if (!stay || (!stay.outcomeDate && !stay.voidedAt)) return;
  if (stepId && getRecord(context, workflowSteps, stepId).isFollowUpStep) return;
  throw new BusinessRuleError('stay_ended', 'The animal’s stay has ended. Add a new task instead.');
}

export function updateTask(
  context: RequestContext,
  id: string,
  { updatedAt, ...input }: UpdateTaskInput,
): Task {
  const previous = getRecord(context, tasks, id);
  const changes: TaskChanges = pickChangedFields(previous, input);
  if (!canUpdateTask(context, previous)) throw new ForbiddenError();
  if (
    changes.status === 'cancelled' ||
    Object.keys(changes).some((field) => !ASSIGNEE_FIELDS.includes(field))
  )
    assertPermission(context, 'tasks:write');
  assertNotStale(previous, updatedAt);
  assertTaskReferences(context, changes);

  const task = updateRecord(context, tasks, id, {
    ...getDerivedValues(context, previous, changes),
    ...changes,
  });
  if (!hasOpenStatus(previous) && hasOpenStatus(task)) assertReopenable(context, task);
  if (hasOpenStatus(previous) && task.status === 'done') scheduleNextOccurrence(context, task);
  if (previous.status === 'done' && hasOpenStatus(task)) cancelNextOccurrence(context, task);
  for (const animalId of new Set([previous.animalId, task.animalId])) {
    if (animalId) refreshAnimalStep(context, animalId);
  }

  const isReassigned = 'assigneeId' in changes || 'role' in changes;
  if (isReassigned || !hasOpenStatus(task)) resolveNotifications(context, getTaskNotificationKey(task));
  if (isReassigned && hasOpenStatus(task)) notifyTaskAssigned(context, task);
  return task;
}

/** Assigns an unassigned open task to the user. Of two simultaneous claims, the second is refused. */
export function claimTask(context: RequestContext, id: string): Task {
  const task = getRecord(context, tasks, id);
  if (!isEligibleToClaim(context, task)) throw new ForbiddenError();
  if (!hasOpenStatus(task)) throw new BusinessRuleError('task_closed', 'This task is no longer open.');
  if (task.assigneeId && task.assigneeId !== context.userId) {
    const { name } = getRecord(context, users, task.assigneeId);
    throw new BusinessRuleError('task_already_claimed', `${name} already has this task.`);
  }
  resolveNotifications(context, getTaskNotificationKey(task));
  return updateRecord(context, tasks, id, { assigneeId: context.userId });
}

/** Reverses the user's own claim. */
export function unclaimTask(context: RequestContext, id: string): void {
  const task = getRecord(context, tasks, id);
  if (task.assigneeId !== context.userId || !isEligibleToClaim(context, task)) throw new ForbiddenError();
  updateRecord(context, tasks, id, { assigneeId: null });
}
