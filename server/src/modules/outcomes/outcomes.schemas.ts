import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  centsSchema,
  dateSchema,
  freeText,
  idSchema,
  requiredText,
  versionFields,
} from '../../http/schemas.ts';
import { outcomeTypeSchema } from './outcome-types.ts';

const MAX_ADDITIONAL_ANIMAL_COUNT = 29;
const outcomeNotesSchema = freeText(2000);

/** Euthanasia and dead on arrival are recorded by their own routes. */
const startableOutcomeTypeSchema = outcomeTypeSchema
  .exclude(['euthanasia', 'dead_on_arrival'])
  .meta({ id: 'StartableOutcomeType' });

export const createOutcomeSchema = z.object({
  animalId: idSchema,
  type: startableOutcomeTypeSchema,
  /** Required for the types that need a signature. */
  personId: idSchema.optional(),
  date: dateSchema.optional(),
  /** The fee for all the animals, before tax. An adoption defaults to the sum of their adoption fees. */
  feeCents: centsSchema.optional(),
  isFeeTaxable: z.boolean().optional(),
  templateId: idSchema.optional(),
  additionalAnimalIds: z.array(idSchema).max(MAX_ADDITIONAL_ANIMAL_COUNT).optional(),
  isKeptListed: z.boolean().optional(),
  notes: outcomeNotesSchema.optional(),
  overrideReason: requiredText(1000).optional(),
});

export const updateOutcomeSchema = createOutcomeSchema
  .pick({ notes: true, isKeptListed: true })
  .extend(versionFields);

export const endFosterSchema = z.object({ date: dateSchema.optional(), kennelId: idSchema.nullish() });

export const adoptionReturnSchema = z.object({
  intakeDate: dateSchema.optional(),
  kennelId: idSchema.nullish(),
  reason: outcomeNotesSchema.optional(),
});

export const listOutcomesQuerySchema = pageQuerySchema.extend({
  view: z.enum(['pending', 'fostering', 'completed', 'voided']).optional(),
  type: outcomeTypeSchema.optional(),
  animalId: idSchema.optional(),
  personId: idSchema.optional(),
});

export const outcomeDefaultsQuerySchema = z.object({
  type: startableOutcomeTypeSchema,
  personId: idSchema.optional(),
});

export type CreateOutcomeInput = z.output<typeof createOutcomeSchema>;
export type UpdateOutcomeInput = z.output<typeof updateOutcomeSchema>;
export type EndFosterInput = z.output<typeof endFosterSchema>;
export type AdoptionReturnInput = z.output<typeof adoptionReturnSchema>;
export type ListOutcomesQuery = z.output<typeof listOutcomesQuerySchema>;
export type OutcomeDefaultsQuery = z.output<typeof outcomeDefaultsQuerySchema>;
