import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  idSchema,
  instantSchema,
  notesSchema,
  queryBooleanSchema,
  recordFields,
  requiredText,
  versionFields,
} from '../../http/schemas.ts';
import { animalReferenceSchema } from '../animals/animal-reference.ts';
import { roleSchema } from '../users/users.schemas.ts';
import { TASK_RECURRENCES, TASK_STATUSES } from './tasks.tables.ts';

const taskStatusSchema = z.enum(TASK_STATUSES).meta({ id: 'TaskStatus' });
export const taskScopeSchema = z.enum(['mine', 'everyone']);
const taskRecurrenceSchema = z.enum(TASK_RECURRENCES);

export const taskSchema = z
  .object({
    ...recordFields,
    title: z.string(),
    notes: z.string(),
    status: taskStatusSchema,
    dueAt: z.string(),
    /** `dueAt` in the organisation's timezone. `dueTime` is null for a task due at any time of that date. */
    dueDate: z.string(),
    dueTime: z.string().nullable(),
    /** Null once the task is done or cancelled. */
    dueGroup: z.enum(['overdue', 'today', 'later']).nullable(),
    recurrence: taskRecurrenceSchema.nullable(),
    assigneeId: z.string().nullable(),
    assigneeName: z.string().nullable(),
    role: roleSchema.nullable(),
    animalId: z.string().nullable(),
    animal: animalReferenceSchema.nullable(),
    stepId: z.string().nullable(),
    workflowStep: z.string().nullable(),
    completedAt: z.string().nullable(),
    completedByName: z.string().nullable(),
    /** Whether the user may change `status` and `notes`. */
    canUpdate: z.boolean(),
    canClaim: z.boolean(),
  })
  .meta({ id: 'Task' });

export const createTaskSchema = z.object({
  title: requiredText(),
  dueAt: instantSchema,
  assigneeId: idSchema.nullish(),
  role: roleSchema.nullish(),
  animalId: idSchema.nullish(),
  stepId: idSchema.nullish(),
  recurrence: taskRecurrenceSchema.nullish(),
  notes: notesSchema.optional(),
});

export const updateTaskSchema = createTaskSchema
  .extend({ status: taskStatusSchema })
  .partial()
  .extend(versionFields);

export const taskFilterSchema = z.object({
  /** A user without `tasks:read` always gets 'mine'. */
  scope: taskScopeSchema.optional(),
  animalId: idSchema.optional(),
  /** For done tasks, the user who completed them. */
  assigneeId: idSchema.optional(),

  isUnassigned: queryBooleanSchema.optional(),
});

export const listTasksQuerySchema = pageQuerySchema.extend({
  ...taskFilterSchema.shape,
  /** 'open' includes tasks in progress. Without `status`, the list has every task that is not cancelled. */
  status: z.enum(['open', 'done']).optional(),
});

export const taskCountsSchema = z
  .object({ overdue: z.int(), today: z.int(), later: z.int() })
  .meta({ id: 'TaskCounts' });

export type TaskView = z.output<typeof taskSchema>;
export type CreateTaskInput = z.output<typeof createTaskSchema>;
export type UpdateTaskInput = z.output<typeof updateTaskSchema>;
export type TaskFilter = z.output<typeof taskFilterSchema>;
export type ListTasksQuery = z.output<typeof listTasksQuerySchema>;
