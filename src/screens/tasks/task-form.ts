import { z } from 'zod';
import type { Formatters } from '@/hooks/useFormat';
import { createOptionalChoiceSchema, requiredTextSchema, textSchema } from '@/lib/form-schemas';
import type { AnimalReference, Role, Task } from '@/services/api';

/** The API treats a task that is due at this local time as due at any time of its date. */
const END_OF_DAY_TIME = '23:59';

export const taskFormSchema = z.object({
  title: requiredTextSchema,
  animal: createOptionalChoiceSchema<AnimalReference>(),
  dueDate: requiredTextSchema,
  dueTime: textSchema,
  assigneeId: createOptionalChoiceSchema<string>(),
  role: createOptionalChoiceSchema<Role>(),
  recurrence: createOptionalChoiceSchema<Task['recurrence']>(),
  stepId: createOptionalChoiceSchema<string>(),
  notes: textSchema,
});

type TaskFormValues = z.output<typeof taskFormSchema>;

export function toTaskFormValues(task: Partial<Task> & Pick<Task, 'dueDate'>): TaskFormValues {
  return {
    title: task.title ?? '',
    animal: task.animal ?? null,
    dueDate: task.dueDate,
    dueTime: task.dueTime ?? '',
    assigneeId: task.assigneeId ?? null,
    role: task.role ?? null,
    recurrence: task.recurrence ?? null,
    stepId: task.stepId ?? null,
    notes: task.notes ?? '',
  };
}

export function toDueAt({ dueDate, dueTime }: TaskFormValues, { toInstant }: Formatters): string {
  return toInstant(dueDate, dueTime || END_OF_DAY_TIME);
}

/** Converts the fields present in `values`, except the due date and time, and clears those that the form hides. */
export function toTaskBody({
  title,
  animal,
  assigneeId,
  role,
  recurrence,
  stepId,
  notes,
}: Partial<TaskFormValues>) {
  return {
    title,
    notes,
    recurrence,
    assigneeId,
    role: assigneeId ? null : role,
    animalId: animal && animal.id,
    stepId: animal === null ? null : stepId,
  };
}
