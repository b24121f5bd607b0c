import { z } from 'zod';
import {
  dateSchema,
  freeText,
  idSchema,
  namedReferenceSchema,
  recordFields,
  versionFields,
} from '../../http/schemas.ts';
import { closingOutcomeTypeSchema, intakeTypeSchema } from './animal-enums.ts';

export const staySchema = z
  .object({
    ...recordFields,
    animalId: z.string(),
    intakeType: intakeTypeSchema,
    intakeDate: z.string(),
    /** Absent without `people:read`. */
    sourcePerson: namedReferenceSchema.optional(),
    foundLocation: z.string(),
    /** Absent while the stay is open, and without `outcomes:read`. */
    outcomeType: closingOutcomeTypeSchema.optional(),
    outcomeDate: z.string().nullable(),
    dayCount: z.int(),
    voidedAt: z.string().nullable(),
    /** Absent without `outcomes:read`. */
    voidReason: z.string().optional(),
  })
  .meta({ id: 'Stay' });

export const intakeFactsSchema = z.object({
  intakeType: intakeTypeSchema,
  intakeDate: dateSchema.optional(),
  sourcePersonId: idSchema.nullish(),
  foundLocation: freeText(300).optional(),
});

export const updateStaySchema = intakeFactsSchema.partial().extend(versionFields);

export type StayView = z.output<typeof staySchema>;
export type UpdateStayInput = z.output<typeof updateStaySchema>;
