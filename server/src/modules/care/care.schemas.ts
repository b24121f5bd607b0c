import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import { queryBooleanSchema, recordFields, requiredText, versionFields } from '../../http/schemas.ts';
import { CARE_KINDS, CARE_NOTE_KINDS, ROUTINE_CARE_KINDS } from './care.tables.ts';

const careNotesSchema = requiredText(4000);

export const routineCareKindSchema = z.enum(ROUTINE_CARE_KINDS).meta({ id: 'RoutineCareKind' });

export const careEntrySchema = z
  .object({
    ...recordFields,
    kind: z.enum(CARE_KINDS).meta({ id: 'CareKind' }),
    notes: z.string(),
    userName: z.string(),
  })
  .meta({ id: 'CareEntry' });

export const createCareEntrySchema = z.object({ kind: z.enum(CARE_NOTE_KINDS), notes: careNotesSchema });

export const updateCareEntrySchema = z.object({ ...versionFields, notes: careNotesSchema.optional() });

export const listCareEntriesQuerySchema = pageQuerySchema.extend({ hasNotes: queryBooleanSchema.optional() });

export type CreateCareEntryInput = z.output<typeof createCareEntrySchema>;
export type UpdateCareEntryInput = z.output<typeof updateCareEntrySchema>;
export type ListCareEntriesQuery = z.output<typeof listCareEntriesQuerySchema>;
