import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import { animalReferenceSchema } from '../animals/animal-reference.ts';

const medicalDueKindSchema = z.enum(['vaccination', 'dose', 'vet_visit']).meta({ id: 'MedicalDueKind' });

export const medicalDueItemSchema = z
  .object({
    /** The id of the previous vaccination, of the medication or of the visit. */
    id: z.string(),
    kind: medicalDueKindSchema,
    title: z.string(),
    /** The amount of a dose, or the office of a visit. */
    detail: z.string(),
    animal: animalReferenceSchema,
    dueDate: z.string(),
    /** Null for a vaccination, which has no time. */
    dueAt: z.string().nullable(),
    group: z.enum(['overdue', 'today', 'upcoming']),
    isOverdue: z.boolean(),
  })
  .meta({ id: 'MedicalDueItem' });

export const medicalDueCountsSchema = z
  .object({ overdue: z.int(), today: z.int(), upcoming: z.int() })
  .meta({ id: 'MedicalDueCounts' });

export const listMedicalDueQuerySchema = pageQuerySchema.extend({ kind: medicalDueKindSchema.optional() });

export type MedicalDueItem = z.output<typeof medicalDueItemSchema>;
export type ListMedicalDueQuery = z.output<typeof listMedicalDueQuerySchema>;
