import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import { idSchema, queryBooleanSchema, requiredText } from '../../http/schemas.ts';
import { animalReferenceSchema } from '../animals/animal-reference.ts';
import { careEntrySchema, routineCareKindSchema } from '../care/care.schemas.ts';
import { doseSchema } from '../medications/medications.schemas.ts';
import { ROUND_PERIODS } from './round.ts';

const MAX_ANIMAL_COUNT = 5000;

/** `RoundWard.key`. */
const wardKeySchema = requiredText(300);

const roundPeriodSchema = z.enum(ROUND_PERIODS).meta({ id: 'RoundPeriod' });

export const roundsProgressSchema = z
  .object({
    period: roundPeriodSchema,
    animalCount: z.int(),
    /** The animals on site that have been fed and cleaned in this round. */
    doneCount: z.int(),
    dueDoseCount: z.int(),
  })
  .meta({ id: 'RoundsProgress' });

const roundWardSchema = z
  .object({
    key: z.string(),
    /** Null for the animals that have no kennel, and empty for kennels that have no ward. */
    name: z.string().nullable(),
    animalCount: z.int(),
    remainingCount: z.int(),
    /** The care that some of the ward's animals still lack: feeding first, then cleaning. */
    nextCareKind: z.enum(['fed', 'cleaned']).nullable(),
  })
  .meta({ id: 'RoundWard' });

export const roundSummarySchema = z
  .object({ ...roundsProgressSchema.shape, hasStarted: z.boolean(), wards: z.array(roundWardSchema) })
  .meta({ id: 'RoundSummary' });

export const roundAnimalSchema = z
  .object({
    ...animalReferenceSchema.shape,
    period: roundPeriodSchema,
    kennelCode: z.string().nullable(),
    wardKey: z.string(),
    isFostered: z.boolean(),
    diet: z.string(),
    warnings: z.array(z.string()),
    /** The routine care that applies to the animal. Empty when it is not on site. */
    checks: z.array(z.object({ kind: routineCareKindSchema, isDone: z.boolean() })),
    /** The latest note or concern since yesterday's round. */
    recentNote: careEntrySchema.nullable(),
    doses: z.array(doseSchema),
  })
  .meta({ id: 'RoundAnimal' });

export const roundQuerySchema = z.object({ period: roundPeriodSchema.optional() });

export const listRoundAnimalsQuerySchema = pageQuerySchema.extend({
  ...roundQuerySchema.shape,
  wardKey: wardKeySchema.optional(),
  /** Lists the animals that have a dose in the round, whether on site or fostered. */
  hasDoses: queryBooleanSchema.optional(),
  animalId: idSchema.optional(),
});

export const setRoundChecksSchema = z.object({
  ...roundQuerySchema.shape,
  kind: routineCareKindSchema,
  animalIds: z.array(idSchema).max(MAX_ANIMAL_COUNT),
  isDone: z.boolean(),
});

export const completeWardCareSchema = z.object({
  ...roundQuerySchema.shape,
  kind: routineCareKindSchema,
  wardKey: wardKeySchema,
});

export const roundChangeSchema = z
  .object({ changedAnimalIds: z.array(z.string()) })
  .meta({ id: 'RoundChange' });

export type RoundsProgress = z.output<typeof roundsProgressSchema>;
export type RoundSummary = z.output<typeof roundSummarySchema>;
export type RoundAnimal = z.output<typeof roundAnimalSchema>;
export type ListRoundAnimalsQuery = z.output<typeof listRoundAnimalsQuerySchema>;
export type SetRoundChecksInput = z.output<typeof setRoundChecksSchema>;
export type CompleteWardCareInput = z.output<typeof completeWardCareSchema>;
