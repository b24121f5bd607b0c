import { z } from 'zod';
import { dateSchema, recordFields, versionFields } from '../../http/schemas.ts';

const MAX_GRAMS = 2_000_000;

export const weightSchema = z
  .object({ ...recordFields, date: z.string(), grams: z.int() })
  .meta({ id: 'Weight' });

export const createWeightSchema = z.object({
  date: dateSchema,
  grams: z.int().min(1, 'Enter a weight above zero').max(MAX_GRAMS, 'This weight is too high'),
});

export const updateWeightSchema = createWeightSchema.partial().extend(versionFields);

export type CreateWeightInput = z.output<typeof createWeightSchema>;
export type UpdateWeightInput = z.output<typeof updateWeightSchema>;
