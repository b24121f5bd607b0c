import { z } from 'zod';
import { dateSchema, freeText, recordFields, requiredText, versionFields } from '../../http/schemas.ts';

export const vaccinationSchema = z
  .object({
    ...recordFields,
    product: z.string(),
    lot: z.string(),
    date: z.string(),
    nextDueDate: z.string().nullable(),
    givenBy: z.string(),
    /** `superseded`: the same product has been given since. `complete`: no repeat is due. */
    status: z
      .enum(['overdue', 'due_soon', 'current', 'complete', 'superseded'])
      .meta({ id: 'VaccinationStatus' }),
  })
  .meta({ id: 'Vaccination' });

export const createVaccinationSchema = z.object({
  product: requiredText(),
  lot: freeText(80).optional(),
  date: dateSchema,
  nextDueDate: dateSchema.nullish(),
  /** Defaults to the name of the user who records it. */
  givenBy: freeText().optional(),
});

export const updateVaccinationSchema = createVaccinationSchema.partial().extend(versionFields);

export type VaccinationResponse = z.output<typeof vaccinationSchema>;
export type CreateVaccinationInput = z.output<typeof createVaccinationSchema>;
export type UpdateVaccinationInput = z.output<typeof updateVaccinationSchema>;
