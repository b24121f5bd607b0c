import { randomUUID } from 'node:crypto';
import { and, eq, getTableName, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { getRecord, insertRecord, type RecordValues } from '../../db/records.ts';
import { getNow } from '../../lib/dates.ts';
import { writeAuditEntry } from '../audit/audit.service.ts';
import { reserveSequenceNumbers } from '../organisations/sequences.service.ts';
import { users } from '../users/users.tables.ts';
import { tasks, type Task } from './tasks.tables.ts';

export const TASK_SEQUENCE = 'task';

export type WorkflowTaskValues = Pick<Task, 'title' | 'dueAt' | 'role' | 'animalId' | 'stayId' | 'stepId'>;

const getWorkflowTaskInsertQuery = definePreparedQuery((db) =>
  db
    .insert(tasks)
    .values({
      id: sql.placeholder('id'),
      orgId: sql.placeholder('orgId'),
      createdAt: sql.placeholder('now'),
      updatedAt: sql.placeholder('now'),
      sequenceNumber: sql.placeholder('sequenceNumber'),
      title: sql.placeholder('title'),
      dueAt: sql.placeholder('dueAt'),
      role: sql.placeholder('role'),
      animalId: sql.placeholder('animalId'),
      stayId: sql.placeholder('stayId'),
      stepId: sql.placeholder('stepId'),
    })
    .prepare(),
);

const getAnimalTasksQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(tasks)
    .where(and(eq(tasks.animalId, sql.placeholder('animalId')), eq(tasks.orgId, sql.placeholder('orgId'))))
    .orderBy(tasks.dueAt, tasks.sequenceNumber)
    .prepare(),
);

export function insertTask(
  context: OrgContext,
  values: Omit<RecordValues<typeof tasks>, 'sequenceNumber'>,
): Task {
  const sequenceNumber = reserveSequenceNumbers(context, TASK_SEQUENCE);
  return insertRecord(context, tasks, { ...values, sequenceNumber });
}

/** Inserts `rows` with one prepared statement, because every intake creates about ten. */
export function insertWorkflowTasks(context: OrgContext, rows: WorkflowTaskValues[]): void {
  const firstSequenceNumber = reserveSequenceNumbers(context, TASK_SEQUENCE, rows.length);
  const now = getNow(context);
  rows.forEach((values, index) => {
    const id = randomUUID();
    const sequenceNumber = firstSequenceNumber + index;
    getWorkflowTaskInsertQuery(context.db).run({ ...values, id, orgId: context.orgId, now, sequenceNumber });
    writeAuditEntry(context, {
      action: 'create',
      entity: getTableName(tasks),
      entityId: id,
      label: values.title,
      changedFields: Object.keys(values),
    });
  });
}

/** Returns the values that clear a completion or cancellation, and an assignee who has been deactivated since. */
export function getReopenedValues(context: OrgContext, { assigneeId }: Task): Partial<Task> {
  const isAssigneeActive = assigneeId !== null && getRecord(context, users, assigneeId).isActive;
  return {
    completedAt: null,
    completedById: null,
    cancelledByStayId: null,
    assigneeId: isAssigneeActive ? assigneeId : null,
  };
}

/** Returns the animal's tasks of every stay and status, earliest due first. */
export function listAnimalTasks(context: OrgContext, animalId: string): Task[] {
  return getAnimalTasksQuery(context.db).all({ animalId, orgId: context.orgId });
}
