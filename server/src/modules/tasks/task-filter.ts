import { and, eq, inArray, isNotNull, isNull, ne, sql, type SQL } from 'drizzle-orm';
import type { RequestContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { getRecord } from '../../db/records.ts';
import { animals } from '../animals/animals.tables.ts';
import { hasPermission } from '../users/permissions.ts';
import { ROLES, users, type Role } from '../users/users.tables.ts';
import { isOpenTask } from './task-conditions.ts';
import type { ListTasksQuery, TaskFilter } from './tasks.schemas.ts';
import { selectTaskOwner, tasks } from './tasks.tables.ts';

/** The part of a filter that changes the SQL. */
export interface TaskFilterVariant {
  status: ListTasksQuery['status'];
  /** The roles whose unassigned tasks are the user's own. Null selects everyone's tasks. */
  ownRoles: Role[] | null;
  hasAnimal: boolean;
  hasAssignee: boolean;
  isUnassigned: boolean;
}

const getActiveRolesQuery = definePreparedQuery((db) =>
  db
    .selectDistinct({ role: users.role })
    .from(users)
    .where(and(eq(users.orgId, sql.placeholder('orgId')), eq(users.isActive, true)))
    .prepare(),
);

/** Returns the user's role and, for an admin, every role that has no active user. */
function listCoveredRoles({ db, orgId, user }: RequestContext): Role[] {
  if (user.role !== 'admin') return [user.role];
  const activeRoles = getActiveRolesQuery(db)
    .all({ orgId })
    .map((row) => row.role);
  return ROLES.filter((role) => role === 'admin' || !activeRoles.includes(role));
}

export function isOwnScope(context: RequestContext, scope: TaskFilter['scope']): boolean {
  return scope === 'mine' || !hasPermission(context, 'tasks:read');
}

/** Splits `filter` into the argument of `matchesTaskFilter` and the values of that condition's placeholders. */
export function resolveTaskFilter(
  context: RequestContext,
  { scope, animalId, assigneeId, isUnassigned = false, status }: TaskFilter & Pick<ListTasksQuery, 'status'>,
) {
  const { orgId, userId } = context;
  if (animalId) getRecord(context, animals, animalId);
  const variant: TaskFilterVariant = {
    status,
    ownRoles: isOwnScope(context, scope) ? listCoveredRoles(context) : null,
    isUnassigned,
    hasAnimal: Boolean(animalId),
    hasAssignee: Boolean(assigneeId),
  };
  return { variant, values: { orgId, userId, animalId, assigneeId } };
}

export function matchesTaskFilter(variant: TaskFilterVariant): SQL | undefined {
  const { status, ownRoles, hasAnimal, hasAssignee, isUnassigned } = variant;
  const userId = sql.placeholder('userId');
  // With a condition on `orgId` too, SQLite would scan an index of the organisation's tasks to avoid a sort.
  const isInScope = and(
    hasAnimal ? eq(tasks.animalId, sql.placeholder('animalId')) : eq(tasks.orgId, sql.placeholder('orgId')),
    isUnassigned ? isNull(tasks.assigneeId) : undefined,
  );

  if (status === 'done') {
    return and(
      isInScope,
      isNotNull(tasks.completedAt),
      ownRoles ? eq(tasks.completedById, userId) : undefined,
      hasAssignee ? eq(tasks.completedById, sql.placeholder('assigneeId')) : undefined,
    );
  }
  return and(
    isInScope,
    status === 'open' ? isOpenTask : ne(tasks.status, 'cancelled'),
    ownRoles ? inArray(selectTaskOwner(tasks), [userId, ...ownRoles]) : undefined,
    hasAssignee ? eq(tasks.assigneeId, sql.placeholder('assigneeId')) : undefined,
  );
}
