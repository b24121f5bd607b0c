import { z } from 'zod';
import { idSchema } from '../../http/schemas.ts';
import { animalReferenceSchema } from '../animals/animal-reference.ts';
import { animalProfileSchema, MAX_LITTER_SIZE } from '../animals/animals.schemas.ts';
import { intakeFactsSchema } from '../animals/stays.schemas.ts';

const arrivalSchema = intakeFactsSchema.extend({
  kennelId: idSchema.nullish(),
  isDeadOnArrival: z.boolean().optional(),
  /** Links the animal to an officer's case. `hasCourtHold` defaults to true. */
  seizure: z.object({ caseId: idSchema, hasCourtHold: z.boolean().optional() }).optional(),
});

export const intakeSchema = animalProfileSchema.extend(arrivalSchema.shape);

export const reintakeSchema = arrivalSchema.extend({
  /** Photos taken at this intake. They are placed before the stored ones. */
  photoKeys: animalProfileSchema.shape.photoKeys,
});

const litterMemberSchema = animalProfileSchema
  .pick({ name: true, sex: true, colour: true, microchip: true, photoKeys: true })
  .extend({ kennelId: idSchema.nullish() });

/** A field of a member overrides the litter's. */
export const litterIntakeSchema = intakeSchema
  .omit({ name: true, microchip: true, photoKeys: true })
  .extend({ members: z.array(litterMemberSchema).min(2).max(MAX_LITTER_SIZE) });

export const litterSchema = z
  .object({ id: z.string(), animals: z.array(animalReferenceSchema) })
  .meta({ id: 'Litter' });

export type ArrivalInput = z.output<typeof arrivalSchema>;
export type IntakeInput = z.output<typeof intakeSchema>;
export type ReintakeInput = z.output<typeof reintakeSchema>;
export type LitterIntakeInput = z.output<typeof litterIntakeSchema>;
