import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { booleanColumn, tenantColumns, tenantForeignKey, tenantPrimaryKey } from '../../db/columns.ts';
import type { IntakeType, Species } from '../animals/animal-enums.ts';
import { stays } from '../animals/animals.tables.ts';
import { ROLES } from '../users/users.tables.ts';

export const workflowSteps = sqliteTable(
  'workflow_steps',
  {
    ...tenantColumns(),
    name: text().notNull(),
    position: integer().notNull(),
    /** The one step in which an animal with an active hold waits. */
    isHoldStep: booleanColumn(),
    /** The last step, whose tasks an adoption creates. */
    isFollowUpStep: booleanColumn(),
    archivedAt: text(),
  },
  (table) => [tenantPrimaryKey(table), index('workflow_steps_position').on(table.orgId, table.position)],
);

export const taskTemplates = sqliteTable(
  'task_templates',
  {
    ...tenantColumns(),
    stepId: text().notNull(),
    title: text().notNull(),
    role: text({ enum: ROLES }).notNull(),
    /** Days after the intake, or after the adoption in the follow-up step. */
    dueOffsetDays: integer().notNull(),
    /** An empty `species` or `intakeTypes` list matches every animal. */
    species: text({ mode: 'json' }).$type<Species[]>().notNull().default([]),
    intakeTypes: text({ mode: 'json' }).$type<IntakeType[]>().notNull().default([]),
    isSkippedIfSterilised: booleanColumn(),
    /** Orders templates that have the same `dueOffsetDays`. */
    sequenceNumber: integer().notNull(),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.stepId, workflowSteps),
    index('task_templates_order').on(table.orgId, table.dueOffsetDays, table.sequenceNumber),
  ],
);

export const stepPeriodDays = sql`julianday(left_at) - julianday(entered_at)`;

/** One uninterrupted period that a stay spent in a step. `leftAt` is null for the current step. */
export const stepPeriods = sqliteTable(
  'step_periods',
  {
    ...tenantColumns(),
    stayId: text().notNull(),
    stepId: text().notNull(),
    enteredAt: text().notNull(),
    leftAt: text(),
    /** When the stay last left this step. Null in its first period there. */
    previousLeftAt: text(),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.stayId, stays),
    tenantForeignKey(table, table.stepId, workflowSteps),
    index('step_periods_stay').on(table.stayId, table.orgId),
    index('step_periods_step').on(table.orgId, table.leftAt, table.stepId, table.enteredAt, table.stayId),
    index('step_periods_duration')
      .on(table.stepId, table.leftAt, stepPeriodDays, table.previousLeftAt, table.stayId)
      .where(sql`left_at is not null`),
  ],
);

export type WorkflowStep = typeof workflowSteps.$inferSelect;
export type TaskTemplate = typeof taskTemplates.$inferSelect;
export type StepPeriod = typeof stepPeriods.$inferSelect;
