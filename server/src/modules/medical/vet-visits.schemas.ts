import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  centsSchema,
  idSchema,
  instantSchema,
  notesSchema,
  recordFields,
  requiredText,
  versionFields,
} from '../../http/schemas.ts';
import { animalReferenceSchema } from '../animals/animal-reference.ts';
import { VET_VISIT_STATUSES } from './medical.tables.ts';
import { procedureSchema } from './procedures.schemas.ts';
import { vetOfficeSchema } from './vet-offices.schemas.ts';

const vetVisitStatusSchema = z.enum(VET_VISIT_STATUSES).meta({ id: 'VetVisitStatus' });

export const vetVisitSchema = z
  .object({
    ...recordFields,
    animal: animalReferenceSchema,
    /** Null for a visit at the shelter. */
    vetOffice: vetOfficeSchema.nullable(),
    startsAt: z.string(),
    date: z.string(),
    status: vetVisitStatusSchema,
    reason: z.string(),
    findings: z.string(),
    /** Excludes the visit's procedures. */
    costCents: z.int(),
  })
  .meta({ id: 'VetVisit' });

export const vetVisitDetailSchema = z
  .object({
    ...vetVisitSchema.shape,
    procedures: z.array(procedureSchema),
    totalCostCents: z.int(),
    /** True from the day of a visit that is not cancelled. */
    canRecordResults: z.boolean(),
    canCancel: z.boolean(),
  })
  .meta({ id: 'VetVisitDetail' });

export const createVetVisitSchema = z.object({
  animalId: idSchema,
  vetOfficeId: idSchema.nullish(),
  startsAt: instantSchema,
  /** Defaults to `planned` for a future `startsAt`, and to `completed` otherwise. */
  status: vetVisitStatusSchema.optional(),
  reason: requiredText(),
  findings: notesSchema.optional(),
  costCents: centsSchema.optional(),
});

export const updateVetVisitSchema = createVetVisitSchema
  .omit({ animalId: true })
  .partial()
  .extend(versionFields);

export const listVetVisitsQuerySchema = pageQuerySchema.extend({
  animalId: idSchema.optional(),
  status: vetVisitStatusSchema.optional(),
});

export type VetVisitDetail = z.output<typeof vetVisitDetailSchema>;
export type CreateVetVisitInput = z.output<typeof createVetVisitSchema>;
export type UpdateVetVisitInput = z.output<typeof updateVetVisitSchema>;
export type ListVetVisitsQuery = z.output<typeof listVetVisitsQuerySchema>;
