import { and, eq, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { getRecord, insertRecord, type RecordValues } from '../../db/records.ts';
import type { Stay } from '../animals/animals.tables.ts';
import { reserveSequenceNumbers } from '../organisations/sequences.service.ts';
import { users } from '../users/users.tables.ts';
import { isOpenTask } from './task-conditions.ts';
import { tasks, type Task } from './tasks.tables.ts';

export const TASK_SEQUENCE = 'task';

export type WorkflowTaskValues = Pick<Task, 'title' | 'dueAt' | 'role' | 'animalId' | 'stayId' | 'stepId'>;

const getAnimalTasksQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(tasks)
    .where(and(eq(tasks.animalId, sql.placeholder('animalId')), eq(tasks.orgId, sql.placeholder('orgId'))))
    .orderBy(tasks.dueAt, tasks.sequenceNumber)
    .prepare(),
);

const getOpenStepsQuery = definePreparedQuery((db) =>
  db
    .select({ stepId: tasks.stepId })
    .from(tasks)
    .where(
      and(
        eq(tasks.animalId, sql.placeholder('animalId')),
        eq(tasks.stayId, sql.placeholder('stayId')),
        isOpenTask,
      ),
    )
    .prepare(),
);

export function insertTask(
  context: OrgContext,
  values: Omit<RecordValues<typeof tasks>, 'sequenceNumber'>,
): Task {
  const sequenceNumber = reserveSequenceNumbers(context, TASK_SEQUENCE);
  return insertRecord(context, tasks, { ...values, sequenceNumber });
}

export function insertWorkflowTasks(context: OrgContext, rows: WorkflowTaskValues[]): void {
  const firstSequenceNumber = reserveSequenceNumbers(context, TASK_SEQUENCE, rows.length);
  rows.forEach((values, index) => {
    insertRecord(context, tasks, { ...values, sequenceNumber: firstSequenceNumber + index });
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

/** Returns the step of each open task of `stay`. */
export function listOpenStepIds(context: OrgContext, stay: Stay): Task['stepId'][] {
  return getOpenStepsQuery(context.db)
    .all({ animalId: stay.animalId, stayId: stay.id })
    .map(({ stepId }) => stepId);
}

export function hasOpenCleaningTask(context: OrgContext, kennelId: string): boolean {
  const condition = and(eq(tasks.kennelId, kennelId), isOpenTask);
  return context.db.select({ id: tasks.id }).from(tasks).where(condition).get() !== undefined;
}
