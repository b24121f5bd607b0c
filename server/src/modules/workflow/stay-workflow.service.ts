import type { OrgContext } from '../../context.ts';
import { getRecord, updateRecord } from '../../db/records.ts';
import { addDays, getNow, getToday, toInstant } from '../../lib/dates.ts';
import { animals, stays, type Stay } from '../animals/animals.tables.ts';
import { endStayHolds, restoreStayHolds } from '../holds/active-holds.ts';
import { resolveNotifications } from '../notifications/notifications.service.ts';
import { hasOpenStatus } from '../tasks/task-conditions.ts';
import { getTaskNotificationKey } from '../tasks/task-notifications.ts';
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
  const openTasks = candidates.filter(hasOpenStatus);
  for (const task of openTasks)
    updateRecord(context, tasks, task.id, { status: 'cancelled', cancelledByStayId });
  resolveNotifications(context, ...openTasks.map(getTaskNotificationKey));
}

function reopenTasks(context: OrgContext, candidates: Task[], cancelledByStayId: string): void {
  for (const task of candidates.filter((candidate) => candidate.cancelledByStayId === cancelledByStayId))
    updateRecord(context, tasks, task.id, { ...getReopenedValues(context, task), status: 'open' });
}

/** Splits the animal's tasks into those of `stay`, those of earlier stays and those made between stays. */
function groupAnimalTasks(context: OrgContext, stay: Stay) {
  const animalTasks = listAnimalTasks(context, stay.animalId);
  return {
    stayTasks: animalTasks.filter((task) => task.stayId === stay.id),
    earlierTasks: animalTasks.filter((task) => task.stayId !== null && task.stayId !== stay.id),
    unlinkedTasks: animalTasks.filter((task) => task.stayId === null),
  };
}

/** Creates the tasks of a new stay, cancels the check-ins of an earlier adoption and records the first step. */
export function startStayWorkflow(context: OrgContext, stay: Stay): void {
  if (stay.previousStatus) cancelOpenTasks(context, groupAnimalTasks(context, stay).earlierTasks, stay.id);
  insertWorkflowTasks(context, buildStepTasks(context, stay, listStaySteps(context), stay.intakeDate));
  refreshStayStep(context, stay, estimateInstant(context, stay.intakeDate));
}

/** Cancels the animal's open tasks and ends the stay's holds and step. Call it after the stay is closed or voided. */
export function stopStayWorkflow(context: OrgContext, { id }: Pick<Stay, 'id'>): void {
  const stay = getRecord(context, stays, id);
  const { stayTasks, earlierTasks, unlinkedTasks } = groupAnimalTasks(context, stay);
  if (stay.voidedAt) {
    cancelOpenTasks(context, stayTasks, stay.id);
    reopenTasks(context, earlierTasks, stay.id);
  } else {
    cancelOpenTasks(context, [...stayTasks, ...earlierTasks, ...unlinkedTasks], stay.id);
  }
  endStayHolds(context, stay);
  closeStepPeriod(context, stay, estimateInstant(context, stay.outcomeDate));
}

/** Reverses `stopStayWorkflow` and `createFollowUpTasks`. Call it after a voided outcome reopens the stay. */
export function resumeStayWorkflow(context: OrgContext, { id }: Pick<Stay, 'id'>): void {
  const stay = getRecord(context, stays, id);
  const { stayTasks, unlinkedTasks } = groupAnimalTasks(context, stay);
  cancelOpenTasks(context, stayTasks, null);
  reopenTasks(context, [...stayTasks, ...unlinkedTasks], stay.id);
  restoreStayHolds(context, stay);
  reopenStepPeriod(context, stay);
  refreshStayStep(context, stay);
}

/** Creates the check-ins of an adoption. Call it after `stopStayWorkflow`. */
export function createFollowUpTasks(context: OrgContext, { id }: Pick<Stay, 'id'>): void {
  const stay = getRecord(context, stays, id);
  const today = getToday(context);
  const steps = listWorkflowSteps(context).filter((step) => step.isFollowUpStep);
  const earliestDueAt = toEndOfDay(context, addDays(today, -MAX_FOLLOW_UP_OVERDUE_DAYS));
  const rows = buildStepTasks(context, stay, steps, stay.outcomeDate ?? today).filter(
    (task) => task.dueAt >= earliestDueAt,
  );
  insertWorkflowTasks(context, rows);
}
