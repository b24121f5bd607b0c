import { z } from 'zod';
import {
  centsSchema,
  dateSchema,
  freeText,
  idSchema,
  notesSchema,
  recordFields,
  requiredText,
  versionFields,
} from '../../http/schemas.ts';
import { PROCEDURE_KINDS } from './medical.tables.ts';

const procedureKindSchema = z.enum(PROCEDURE_KINDS).meta({ id: 'ProcedureKind' });

export const procedureSchema = z
  .object({
    ...recordFields,
    vetVisitId: z.string().nullable(),
    kind: procedureKindSchema,
    name: z.string(),
    date: z.string(),
    performedBy: z.string(),
    notes: z.string(),
    costCents: z.int(),
  })
  .meta({ id: 'Procedure' });

export const createProcedureSchema = z.object({
  vetVisitId: idSchema.nullish(),
  kind: procedureKindSchema,
  name: requiredText(),
  date: dateSchema,
  performedBy: freeText().optional(),
  notes: notesSchema.optional(),
  costCents: centsSchema.optional(),
});

export const updateProcedureSchema = createProcedureSchema
  .omit({ vetVisitId: true })
  .partial()
  .extend(versionFields);

export type CreateProcedureInput = z.output<typeof createProcedureSchema>;
export type UpdateProcedureInput = z.output<typeof updateProcedureSchema>;
