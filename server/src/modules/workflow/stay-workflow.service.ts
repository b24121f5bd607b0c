import type { OrgContext } from '../../context.ts';
import { getRecord, updateRecord } from '../../db/records.ts';
import { addDays, getNow, getToday, toInstant } from '../../lib/dates.ts';
import { animals, stays, type Stay } from '../animals/animals.tables.ts';
import { endStayHolds, restoreStayHolds } from '../holds/active-holds.ts';
import { hasOpenStatus } from '../tasks/task-conditions.ts';
import {
  getReopenedValues,
  insertWorkflowTasks,
  listAnimalTasks,
  type WorkflowTaskValues,
} from '../tasks/task-records.ts';
import { toEndOfDay } from '../tasks/task-schedule.ts';
import { tasks, type Task } from '../tasks/tasks.tables.ts';
import { closeStepPeriod, refreshStayStep, reopenStepPeriod } from './step-periods.service.ts';
import { listStaySteps, listTaskTemplates, listWorkflowSteps } from './workflow-definition.ts';
import type { WorkflowStep } from './workflow.tables.ts';

/** An adoption that is entered late gets no check-in that would already be more overdue than this. */
const MAX_FOLLOW_UP_OVERDUE_DAYS = 14;

function matchesCondition<Value>(allowedValues: Value[], value: Value): boolean {
  return allowedValues.length === 0 || allowedValues.includes(value);
}

/** Returns now for today, and midday for the earlier `date` of paperwork that is entered late. */
function estimateInstant(context: OrgContext, date: string | null): string {
  const isPast = date !== null && date < getToday(context);
  return isPast ? toInstant(date, '12:00', context.organisation.timezone) : getNow(context);
}

function buildStepTasks(
  context: OrgContext,
  stay: Stay,
  steps: WorkflowStep[],
  startDate: string,
): WorkflowTaskValues[] {
  const { species, sterilised } = getRecord(context, animals, stay.animalId);
  const templates = listTaskTemplates(context).filter(
    (template) =>
      matchesCondition(template.species, species) &&
      matchesCondition(template.intakeTypes, stay.intakeType) &&
      !(template.isSkippedIfSterilised && sterilised === 'yes'),
  );
  return steps
    .flatMap((step) => templates.filter((template) => template.stepId === step.id))
    .map(({ title, role, stepId, dueOffsetDays }) => ({
      title,
      role,
      stepId,
      dueAt: toEndOfDay(context, addDays(startDate, dueOffsetDays)),
      animalId: stay.animalId,
      stayId: stay.id,
    }));
}

function cancelOpenTasks(context: OrgContext, candidates: Task[], cancelledByStayId: string | null): void {
  for (const task of candidates.filter(hasOpenStatus))
    updateRecord(context, tasks, task.id, { status: 'cancelled', cancelledByStayId });
}

function reopenTasks(context: OrgContext, candidates: Task[], cancelledByStayId: string): void {
  for (const task of candidates.filter((candidate) => candidate.cancelledByStayId === cancelledByStayId))
    updateRecord(context, tasks, task.id, { ...getReopenedValues(context, task), status: 'open' });
}

function listStayTasks(context: OrgContext, stay: Stay): Task[] {
  return listAnimalTasks(context, stay.animalId).filter((task) => task.stayId === stay.id);
}

function listEarlierStayTasks(context: OrgContext, stay: Stay): Task[] {
  return listAnimalTasks(context, stay.animalId).filter((task) => task.stayId && task.stayId !== stay.id);
}

/** Creates the tasks of a new stay, cancels the check-ins of an earlier adoption and records the first step. */
export function startStayWorkflow(context: OrgContext, stay: Stay): void {
  if (stay.previousStatus) cancelOpenTasks(context, listEarlierStayTasks(context, stay), stay.id);
  insertWorkflowTasks(context, buildStepTasks(context, stay, listStaySteps(context), stay.intakeDate));
  refreshStayStep(context, stay, estimateInstant(context, stay.intakeDate));
}

/** Cancels the stay's open tasks and ends its holds and step. Call it after the stay is closed or voided. */
export function stopStayWorkflow(context: OrgContext, { id }: Pick<Stay, 'id'>): void {
  const stay = getRecord(context, stays, id);
  cancelOpenTasks(context, listStayTasks(context, stay), stay.id);
  if (stay.voidedAt) reopenTasks(context, listEarlierStayTasks(context, stay), stay.id);
  endStayHolds(context, stay);
  closeStepPeriod(context, stay, estimateInstant(context, stay.outcomeDate));
}

/** Reverses `stopStayWorkflow` and `createFollowUpTasks`. Call it after a voided outcome reopens the stay. */
export function resumeStayWorkflow(context: OrgContext, { id }: Pick<Stay, 'id'>): void {
  const stay = getRecord(context, stays, id);
  const stayTasks = listStayTasks(context, stay);
  cancelOpenTasks(context, stayTasks, null);
  reopenTasks(context, stayTasks, stay.id);
  restoreStayHolds(context, stay);
  reopenStepPeriod(context, stay);
  refreshStayStep(context, stay);
}

/** Creates and returns the check-ins of an adoption. Call it after `stopStayWorkflow`. */
export function createFollowUpTasks(context: OrgContext, { id }: Pick<Stay, 'id'>): WorkflowTaskValues[] {
  const stay = getRecord(context, stays, id);
  const today = getToday(context);
  const steps = listWorkflowSteps(context).filter((step) => step.isFollowUpStep);
  const earliestDueAt = toEndOfDay(context, addDays(today, -MAX_FOLLOW_UP_OVERDUE_DAYS));
  const rows = buildStepTasks(context, stay, steps, stay.outcomeDate ?? today).filter(
    (task) => task.dueAt >= earliestDueAt,
  );
  insertWorkflowTasks(context, rows);
  return rows;
}
