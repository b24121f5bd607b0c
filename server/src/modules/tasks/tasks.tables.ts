import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { booleanColumn, tenantColumns, tenantForeignKey, tenantPrimaryKey } from '../../db/columns.ts';
import { animals, stays } from '../animals/animals.tables.ts';
import { kennels } from '../kennels/kennels.tables.ts';
import { ROLES, users } from '../users/users.tables.ts';
import { workflowSteps } from '../workflow/workflow.tables.ts';

export const TASK_STATUSES = ['open', 'in_progress', 'done', 'cancelled'] as const;
export const TASK_RECURRENCES = ['daily', 'weekly'] as const;

/** Selects the assignee's id or, without one, the role. A query must use this exact expression to use its index. */
export function selectTaskOwner({ assigneeId, role }: Record<'assigneeId' | 'role', SQLWrapper>): SQL {
  return sql`case when ${assigneeId} is null then ${role} else ${assigneeId} end`;
}

export const tasks = sqliteTable(
  'tasks',
  {
    ...tenantColumns(),
    /** Orders tasks that have the same `dueAt`. */
    sequenceNumber: integer().notNull(),
    title: text().notNull(),
    notes: text().notNull().default(''),
    status: text({ enum: TASK_STATUSES }).notNull().default('open'),
    dueAt: text().notNull(),
    assigneeId: text(),
    /** The role that can claim the task while `assigneeId` is null. */
    role: text({ enum: ROLES }),
    animalId: text(),
    stayId: text(),
    stepId: text(),
    /** Set on a kennel's cleaning task. */
    kennelId: text(),
    recurrence: text({ enum: TASK_RECURRENCES }),
    /** The HH:mm of the series, kept because a daylight-saving gap can shift this occurrence's `dueAt`. */
    recurrenceTime: text(),
    /** The occurrence whose completion created this one. */
    previousTaskId: text(),
    completedAt: text(),
    completedById: text(),
    /** The stay whose start or end cancelled this task. Voiding that event reopens the task. */
    cancelledByStayId: text(),
    isOverdueNotified: booleanColumn(),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.assigneeId, users),
    tenantForeignKey(table, table.completedById, users),
    tenantForeignKey(table, table.animalId, animals),
    tenantForeignKey(table, table.stayId, stays),
    tenantForeignKey(table, table.cancelledByStayId, stays),
    tenantForeignKey(table, table.stepId, workflowSteps),
    tenantForeignKey(table, table.kennelId, kennels),
    tenantForeignKey(table, table.previousTaskId, table),
    index('tasks_open')
      .on(
        table.orgId,
        table.dueAt,
        table.sequenceNumber,
        table.assigneeId,
        table.role,
        table.isOverdueNotified,
        table.status,
      )
      .where(sql`status in ('open', 'in_progress')`),
    index('tasks_open_owner')
      .on(table.orgId, selectTaskOwner(table), table.dueAt, table.assigneeId, table.role, table.status)
      .where(sql`status in ('open', 'in_progress')`),
    index('tasks_completed')
      .on(table.orgId, table.completedAt, table.sequenceNumber, table.dueAt, table.animalId)
      .where(sql`completed_at is not null`),
    index('tasks_completed_by')
      .on(table.orgId, table.completedById, table.completedAt, table.sequenceNumber)
      .where(sql`completed_at is not null`),
    uniqueIndex('tasks_sequence').on(table.orgId, table.sequenceNumber),
    index('tasks_animal').on(table.animalId, table.orgId, table.dueAt, table.sequenceNumber),
    index('tasks_kennel')
      .on(table.kennelId, table.orgId, table.status)
      .where(sql`kennel_id is not null`),
    uniqueIndex('tasks_previous')
      .on(table.previousTaskId, table.orgId)
      .where(sql`previous_task_id is not null`),
  ],
);

export type Task = typeof tasks.$inferSelect;
