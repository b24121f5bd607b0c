import { and, eq, isNull, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { taskTemplates, workflowSteps, type TaskTemplate, type WorkflowStep } from './workflow.tables.ts';

const getStepsQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(workflowSteps)
    .where(and(eq(workflowSteps.orgId, sql.placeholder('orgId')), isNull(workflowSteps.archivedAt)))
    .orderBy(workflowSteps.isFollowUpStep, workflowSteps.position)
    .prepare(),
);

const getTemplatesQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(taskTemplates)
    .where(eq(taskTemplates.orgId, sql.placeholder('orgId')))
    .orderBy(taskTemplates.dueOffsetDays, taskTemplates.sequenceNumber)
    .prepare(),
);

/** Returns the organisation's steps in order, ending with the follow-up step. */
export function listWorkflowSteps(context: OrgContext): WorkflowStep[] {
  return getStepsQuery(context.db).all({ orgId: context.orgId });
}

/** Returns the steps that precede an adoption. */
export function listStaySteps(context: OrgContext): WorkflowStep[] {
  return listWorkflowSteps(context).filter((step) => !step.isFollowUpStep);
}

export function listTaskTemplates(context: OrgContext): TaskTemplate[] {
  return getTemplatesQuery(context.db).all({ orgId: context.orgId });
}
