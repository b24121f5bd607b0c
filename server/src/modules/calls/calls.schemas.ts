import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import {
  freeText,
  idSchema,
  instantSchema,
  notesSchema,
  recordFields,
  versionFields,
} from '../../http/schemas.ts';
import { caseReferenceSchema } from '../cases/case-reference.ts';
import { incidentFields, incidentInputFields } from '../cases/incident-fields.ts';
import { CALL_PRIORITIES, CALL_STATUSES } from './calls.tables.ts';

const callPrioritySchema = z.enum(CALL_PRIORITIES).meta({ id: 'CallPriority' });
const callStatusSchema = z.enum(CALL_STATUSES);

export const callSchema = z
  .object({
    ...recordFields,
    ...incidentFields,
    receivedAt: z.string(),
    priority: callPrioritySchema,
    status: callStatusSchema,
    callerName: z.string(),
    callerPhone: z.string(),
    description: z.string(),
    actionTaken: z.string(),
    case: caseReferenceSchema.nullable(),
  })
  .meta({ id: 'Call' });

export const callDetailSchema = z
  .object({
    ...callSchema.shape,
    /** The latest other calls with the same location text. */
    sameLocationCalls: z.array(callSchema),
  })
  .meta({ id: 'CallDetail' });

export const callPageSchema = createPageSchema(callSchema).extend({
  /** Of all open calls, and of those assigned to the current user. Independent of the filters. */
  counts: z.object({ open: z.int(), mine: z.int() }),
});

export const createCallSchema = z.object({
  ...incidentInputFields,
  receivedAt: instantSchema.optional(),
  priority: callPrioritySchema.optional(),
  callerName: freeText().optional(),
  callerPhone: freeText(40).optional(),
  description: notesSchema.optional(),
});

export const updateCallSchema = createCallSchema.partial().extend({
  ...versionFields,
  status: callStatusSchema.optional(),
  actionTaken: freeText(2000).optional(),
  caseId: idSchema.nullish(),
});

export const listCallsQuerySchema = pageQuerySchema.extend({
  search: freeText().optional(),
  status: callStatusSchema.optional(),
  officerId: idSchema.optional(),
});

export type CreateCallInput = z.output<typeof createCallSchema>;
export type UpdateCallInput = z.output<typeof updateCallSchema>;
export type ListCallsQuery = z.output<typeof listCallsQuerySchema>;
