import { and, eq, isNull } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import {
  assertNotStale,
  deleteRecord,
  getRecord,
  getUnarchivedRecord,
  insertRecord,
  updateRecord,
} from '../../db/records.ts';
import { BusinessRuleError, ValidationError } from '../../http/errors.ts';
import { getNow } from '../../lib/dates.ts';
import { stays } from '../animals/animals.tables.ts';
import { refreshStayStep } from './step-periods.service.ts';
import { listStaySteps, listTaskTemplates, listWorkflowSteps } from './workflow-definition.ts';
import {
  MAX_STEP_COUNT,
  type CreateTaskTemplateInput,
  type UpdateTaskTemplateInput,
  type UpdateWorkflowStepInput,
} from './workflow.schemas.ts';
import {
  stepPeriods,
  taskTemplates,
  workflowSteps,
  type TaskTemplate,
  type WorkflowStep,
} from './workflow.tables.ts';

const MAX_TEMPLATE_COUNT = 200;

function assertUniqueName(otherSteps: WorkflowStep[], name: string): void {
  if (otherSteps.some((step) => step.name.toLowerCase() === name.toLowerCase()))
    throw new ValidationError({ name: 'Another step has this name' });
}

function assertPrecedesAdoption(step: WorkflowStep): void {
  if (step.isFollowUpStep)
    throw new BusinessRuleError(
      'follow_up_step',
      `${step.name} always stays the last step, after an adoption.`,
    );
}

/** Recomputes the step of every open stay, or of those in `stepId`. */
function refreshOpenStays(context: OrgContext, stepId?: string): void {
  const periods = context.db
    .select({ stayId: stepPeriods.stayId })
    .from(stepPeriods)
    .where(
      and(
        eq(stepPeriods.orgId, context.orgId),
        isNull(stepPeriods.leftAt),
        stepId ? eq(stepPeriods.stepId, stepId) : undefined,
      ),
    )
    .all();
  for (const { stayId } of periods) refreshStayStep(context, getRecord(context, stays, stayId));
}

function moveStep(context: OrgContext, step: WorkflowStep, targetPosition: number): void {
  listStaySteps(context)
    .filter(({ id }) => id !== step.id)
    .toSpliced(targetPosition, 0, step)
    .forEach(({ id }, position) => updateRecord(context, workflowSteps, id, { position }));
}

/** Inserts the step before the last one that precedes an adoption, so that no animal changes step. */
export function createWorkflowStep(context: OrgContext, name: string): WorkflowStep {
  const steps = listWorkflowSteps(context);
  if (steps.length >= MAX_STEP_COUNT)
    throw new BusinessRuleError('too_many_steps', `A workflow can have up to ${MAX_STEP_COUNT} steps.`);
  assertUniqueName(steps, name);

  const position = listStaySteps(context).length - 1;
  const step = insertRecord(context, workflowSteps, { name, position });
  moveStep(context, step, position);
  return step;
}

export function updateWorkflowStep(
  context: OrgContext,
  id: string,
  { updatedAt, name, position, isHoldStep }: UpdateWorkflowStepInput,
): WorkflowStep {
  const step = getUnarchivedRecord(context, workflowSteps, id);
  const otherSteps = listWorkflowSteps(context).filter((other) => other.id !== id);
  const affectsOpenStays = position !== undefined || isHoldStep;
  assertNotStale(step, updatedAt);
  if (name) assertUniqueName(otherSteps, name);
  if (affectsOpenStays) assertPrecedesAdoption(step);

  if (position !== undefined) moveStep(context, step, position);
  if (isHoldStep) {
    for (const other of otherSteps) updateRecord(context, workflowSteps, other.id, { isHoldStep: false });
  }
  const updatedStep = updateRecord(context, workflowSteps, id, { name, isHoldStep });
  if (affectsOpenStays) refreshOpenStays(context);
  return updatedStep;
}

/** Archives the step and deletes its templates. Tasks that were made from them are unchanged. */
export function archiveWorkflowStep(context: OrgContext, id: string): void {
  const step = getUnarchivedRecord(context, workflowSteps, id);
  assertPrecedesAdoption(step);
  if (step.isHoldStep)
    throw new BusinessRuleError(
      'hold_step',
      'Choose another step for held animals before removing this one.',
    );

  for (const template of listTaskTemplates(context)) {
    if (template.stepId === id) deleteRecord(context, taskTemplates, template.id);
  }
  updateRecord(context, workflowSteps, id, { archivedAt: getNow(context) });
  refreshOpenStays(context, id);
}

export function createTaskTemplate(context: OrgContext, input: CreateTaskTemplateInput): TaskTemplate {
  getUnarchivedRecord(context, workflowSteps, input.stepId);
  const templates = listTaskTemplates(context);
  if (templates.length >= MAX_TEMPLATE_COUNT)
    throw new BusinessRuleError(
      'too_many_templates',
      `A workflow can have up to ${MAX_TEMPLATE_COUNT} tasks.`,
    );
  const sequenceNumber = Math.max(0, ...templates.map((template) => template.sequenceNumber)) + 1;
  return insertRecord(context, taskTemplates, { ...input, sequenceNumber });
}

export function updateTaskTemplate(
  context: OrgContext,
  id: string,
  { updatedAt, ...changes }: UpdateTaskTemplateInput,
): TaskTemplate {
  assertNotStale(getRecord(context, taskTemplates, id), updatedAt);
  if (changes.stepId) getUnarchivedRecord(context, workflowSteps, changes.stepId);
  return updateRecord(context, taskTemplates, id, changes);
}
