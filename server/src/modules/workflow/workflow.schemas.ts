import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { idSchema, recordFields, requiredText, versionFields } from '../../http/schemas.ts';
import {
  INTAKE_TYPES,
  intakeTypeSchema,
  SPECIES,
  speciesSchema,
  animalStatusSchema,
} from '../animals/animal-enums.ts';
import { animalReferenceSchema } from '../animals/animal-reference.ts';
import { holdKindSchema } from '../holds/holds.schemas.ts';
import { taskSchema } from '../tasks/tasks.schemas.ts';
import { roleSchema } from '../users/users.schemas.ts';

export const MAX_STEP_COUNT = 8;

const templateFields = {
  stepId: idSchema,
  title: requiredText(),
  role: roleSchema,
  dueOffsetDays: z.int().min(0).max(365),
  species: z.array(speciesSchema).max(SPECIES.length),
  intakeTypes: z.array(intakeTypeSchema).max(INTAKE_TYPES.length),
  isSkippedIfSterilised: z.boolean(),
};

export const taskTemplateSchema = z
  .object({ ...recordFields, ...templateFields })
  .meta({ id: 'TaskTemplate' });
export const createTaskTemplateSchema = z
  .object(templateFields)
  .partial({ species: true, intakeTypes: true, isSkippedIfSterilised: true });
export const updateTaskTemplateSchema = z.object(templateFields).partial().extend(versionFields);

export const workflowStepSchema = z
  .object({ ...recordFields, name: z.string(), isHoldStep: z.boolean(), isFollowUpStep: z.boolean() })
  .meta({ id: 'WorkflowStep' });

export const createWorkflowStepSchema = z.object({ name: requiredText(24) });

export const updateWorkflowStepSchema = createWorkflowStepSchema
  .extend({
    /** The zero-based index among the steps that precede an adoption. */
    position: z.int().min(0).max(MAX_STEP_COUNT),
    /** Clears `isHoldStep` on every other step. */
    isHoldStep: z.literal(true),
  })
  .partial()
  .extend(versionFields);

export const workflowSchema = z
  .object({ steps: z.array(workflowStepSchema), templates: z.array(taskTemplateSchema) })
  .meta({ id: 'Workflow' });

const taskProgressFields = { taskCount: z.int(), doneTaskCount: z.int() };

export const journeySchema = z
  .object({
    ...taskProgressFields,
    /** Empty when the latest stay closed without an adoption, or the animal has no stay. */
    steps: z.array(
      z.object({
        id: z.string(),
        name: z.string(),
        state: z.enum(['done', 'current', 'upcoming']),
        /** Null for a step that the stay has never been in. */
        dayCount: z.int().nullable(),
      }),
    ),
    /** Null also when the user may read none of the animal's open tasks. */
    nextTask: taskSchema.nullable(),
  })
  .meta({ id: 'Journey' });

const boardEntrySchema = z
  .object({
    ...taskProgressFields,
    id: z.string(),
    animal: animalReferenceSchema,
    animalStatus: animalStatusSchema,
    dayCount: z.int(),
    hold: z.object({ kind: holdKindSchema, endDate: z.string().nullable() }).nullable(),
    nextTask: z
      .object({
        title: z.string(),
        isOverdue: z.boolean(),
        assigneeId: z.string().nullable(),
        assigneeName: z.string().nullable(),
        role: roleSchema.nullable(),
      })
      .nullable(),
  })
  .meta({ id: 'WorkflowBoardEntry' });

/** An omitted or archived `stepId` selects the first step that has animals. */
export const workflowBoardQuerySchema = pageQuerySchema.extend({ stepId: idSchema.optional() });

const boardStepSchema = z.object({ id: z.string(), name: z.string(), animalCount: z.int() });

export const workflowBoardSchema = createPageSchema(boardEntrySchema)
  .extend({
    stepId: z.string(),
    steps: z.array(boardStepSchema),
  })
  .meta({ id: 'WorkflowBoard' });

export const workflowColumnsSchema = z
  .object({ steps: z.array(boardStepSchema.extend({ entries: z.array(boardEntrySchema) })) })
  .meta({ id: 'WorkflowColumns' });

export type CreateTaskTemplateInput = z.output<typeof createTaskTemplateSchema>;
export type UpdateTaskTemplateInput = z.output<typeof updateTaskTemplateSchema>;
export type UpdateWorkflowStepInput = z.output<typeof updateWorkflowStepSchema>;
export type Journey = z.output<typeof journeySchema>;
export type WorkflowBoardQuery = z.output<typeof workflowBoardQuerySchema>;
export type WorkflowColumns = z.output<typeof workflowColumnsSchema>;
export type WorkflowBoard = z.output<typeof workflowBoardSchema>;
