import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  dateSchema,
  freeText,
  idSchema,
  recordFields,
  requiredText,
  versionFields,
} from '../../http/schemas.ts';
import { animalReferenceSchema } from '../animals/animal-reference.ts';

export const cremationSchema = z
  .object({
    ...recordFields,
    animal: animalReferenceSchema,
    date: z.string(),
    provider: z.string(),
    areRemainsReturned: z.boolean(),
    notes: z.string(),
    voidedAt: z.string().nullable(),
    voidReason: z.string().nullable(),
  })
  .meta({ id: 'Cremation' });

export const createCremationSchema = z.object({
  date: dateSchema,
  provider: requiredText(),
  areRemainsReturned: z.boolean().optional(),
  notes: freeText(1000).optional(),
});

export const updateCremationSchema = createCremationSchema.partial().extend(versionFields);
export const listCremationsQuerySchema = pageQuerySchema.extend({ animalId: idSchema.optional() });

export type CreateCremationInput = z.output<typeof createCremationSchema>;
export type UpdateCremationInput = z.output<typeof updateCremationSchema>;
export type ListCremationsQuery = z.output<typeof listCremationsQuerySchema>;
