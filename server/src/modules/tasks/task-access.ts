import { and, eq, inArray, isNull, or, type SQL } from 'drizzle-orm';
import type { RequestContext } from '../../context.ts';
import { hasPermission } from '../users/permissions.ts';
import { listActiveUsers } from '../users/users.service.ts';
import { ROLES, type Role } from '../users/users.tables.ts';
import { hasOpenStatus } from './task-conditions.ts';
import { tasks, type Task } from './tasks.tables.ts';

/** Returns the user's role and, for an admin, every role that has no active user. */
function listCoveredRoles(context: RequestContext): Role[] {
  if (context.user.role !== 'admin') return [context.user.role];
  const activeRoles = listActiveUsers(context).map((user) => user.role);
  return ROLES.filter((role) => role === 'admin' || !activeRoles.includes(role));
}

/** A condition for tasks that are assigned to the user or are unassigned and have the user's role. */
export function isOwnTask(context: RequestContext): SQL | undefined {
  return or(
    eq(tasks.assigneeId, context.userId),
    and(isNull(tasks.assigneeId), inArray(tasks.role, listCoveredRoles(context))),
  );
}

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
