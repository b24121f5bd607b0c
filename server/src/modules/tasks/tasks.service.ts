import type { OrgContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { ValidationError } from '../../http/errors.ts';
import { getToday } from '../../lib/dates.ts';
import { findOpenStay } from '../animals/stays.service.ts';
import { getUnarchivedAnimal } from '../animals/unarchived-animal.ts';
import { kennels } from '../kennels/kennels.tables.ts';
import { users } from '../users/users.tables.ts';
import { refreshAnimalStep } from '../workflow/step-periods.service.ts';
import { workflowSteps } from '../workflow/workflow.tables.ts';
import { notifyTaskAssigned } from './task-notifications.ts';
import { hasOpenCleaningTask, insertTask } from './task-records.ts';
import { toEndOfDay } from './task-schedule.ts';
import type { CreateTaskInput } from './tasks.schemas.ts';
import type { Task } from './tasks.tables.ts';

/** Throws unless every record that `input` names exists and its assignee is active. */
export function assertTaskReferences(context: OrgContext, input: Partial<CreateTaskInput>): void {
  if (input.animalId) getUnarchivedAnimal(context, input.animalId);
  if (input.stepId) getRecord(context, workflowSteps, input.stepId);
  if (input.assigneeId && !getRecord(context, users, input.assigneeId).isActive)
    throw new ValidationError({ assigneeId: 'Choose someone whose account is active' });
}

export function findOpenStayId(context: OrgContext, animalId: string | null | undefined): string | null {
  return animalId ? (findOpenStay(context, animalId)?.id ?? null) : null;
}

/** Creates a task and notifies its assignee, or the users of `input.role`. */
export function createTask(context: OrgContext, input: CreateTaskInput): Task {
  assertTaskReferences(context, input);
  const task = insertTask(context, { ...input, stayId: findOpenStayId(context, input.animalId) });
  if (task.animalId && task.stepId) refreshAnimalStep(context, task.animalId);
  notifyTaskAssigned(context, task);
  return task;
}

/** Adds a task for staff to clean the kennel today, unless the kennel has an open one. */
export function createKennelCleaningTask(context: OrgContext, kennelId: string): void {
  const kennel = getRecord(context, kennels, kennelId);
  if (hasOpenCleaningTask(context, kennelId)) return;
  insertTask(context, {
    title: `Clean kennel ${kennel.code}`,
    role: 'staff',
    dueAt: toEndOfDay(context, getToday(context)),
    kennelId,
  });
}
