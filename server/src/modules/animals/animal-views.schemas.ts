import { z } from 'zod';
import { recordFields } from '../../http/schemas.ts';
import { holdKindSchema } from '../holds/holds.schemas.ts';
import { kennelReferenceSchema } from '../kennels/kennels.schemas.ts';
import { animalActionSchema } from './animal-actions.ts';
import {
  animalStatusSchema,
  intakeTypeSchema,
  sexSchema,
  sizeSchema,
  triStateSchema,
} from './animal-enums.ts';
import { animalReferenceSchema } from './animal-reference.ts';
import { staySchema } from './stays.schemas.ts';

const summaryFields = {
  ...animalReferenceSchema.shape,
  ...recordFields,
  name: z.string(),
  externalId: z.string().nullable(),
  status: animalStatusSchema,
  breed: z.string(),
  colour: z.string(),
  sex: sexSchema,
  microchip: z.string().nullable(),
  estimatedBirthDate: z.string().nullable(),
  /** The age today, or at death. */
  ageDays: z.int().nullable(),
  kennelId: z.string().nullable(),
  kennel: kennelReferenceSchema.nullable(),
  /** The intake fields and `daysInCare` are those of the latest stay, and null for an animal without one. */
  intakeType: intakeTypeSchema.nullable(),
  intakeDate: z.string().nullable(),
  daysInCare: z.int().nullable(),
  isOnHold: z.boolean(),
  /** Absent without an active hold, and without `holds:read`. */
  holdKind: holdKindSchema.optional(),
};

export const animalSummarySchema = z.object(summaryFields).meta({ id: 'AnimalSummary' });

export const animalDetailSchema = z
  .object({
    ...summaryFields,
    size: sizeSchema.nullable(),
    sterilised: triStateSchema,
    goodWithDogs: triStateSchema,
    goodWithCats: triStateSchema,
    goodWithChildren: triStateSchema,
    houseTrained: triStateSchema,
    hasSpecialNeeds: z.boolean(),
    diet: z.string(),
    warnings: z.array(z.string()),
    adoptionFeeCents: z.int().nullable(),
    litterId: z.string().nullable(),
    littermates: z.array(animalSummarySchema),
    photoKeys: z.array(z.string()),
    description: z.string(),
    /** Absent without `animals:write`. */
    staffNotes: z.string().optional(),
    archivedAt: z.string().nullable(),
    latestStay: staySchema.optional(),
    /** Absent without `care:read`. */
    isOnMedication: z.boolean().optional(),
    weightGrams: z.number().nullable(),
    /** The open workflow tasks of the open stay. Absent without `tasks:read`. */
    openTaskTitles: z.array(z.string()).optional(),
    actions: z.array(animalActionSchema),
  })
  .meta({ id: 'Animal' });

export const animalCountsSchema = z
  .object({
    hasAnimals: z.boolean(),
    currentCount: z.int(),
    adoptableCount: z.int(),
    fosteredCount: z.int(),
    heldCount: z.int(),
  })
  .meta({ id: 'AnimalCounts' });

export type AnimalSummary = z.output<typeof animalSummarySchema>;
export type AnimalDetail = z.output<typeof animalDetailSchema>;
export type AnimalCounts = z.output<typeof animalCountsSchema>;
