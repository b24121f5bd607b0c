import type { RequestContext } from '../../context.ts';
import { hasPermission } from '../users/permissions.ts';
import { hasOpenStatus } from './task-conditions.ts';
import type { Task } from './tasks.tables.ts';

export function canReadTask(context: RequestContext, task: Task): boolean {
  return (
    hasPermission(context, 'tasks:read') ||
    [task.assigneeId, task.completedById].includes(context.userId) ||
    (task.assigneeId === null && task.role === context.user.role)
  );
}

export function canUpdateTask(context: RequestContext, task: Task): boolean {
  if (hasPermission(context, 'tasks:write')) return true;
  return task.assigneeId === context.userId && task.status !== 'cancelled';
}

export function isEligibleToClaim(context: RequestContext, task: Task): boolean {
  return hasPermission(context, 'tasks:write') || task.role === context.user.role;
}

export function canClaimTask(context: RequestContext, task: Task): boolean {
  return task.assigneeId === null && hasOpenStatus(task) && isEligibleToClaim(context, task);
}
