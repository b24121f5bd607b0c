import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  dateSchema,
  freeText,
  idSchema,
  queryBooleanSchema,
  recordFields,
  requiredText,
  timeSchema,
} from '../../http/schemas.ts';
import { hasAtMostThreeDecimals } from '../../lib/decimals.ts';
import { animalReferenceSchema } from '../animals/animal-reference.ts';
import { DRUG_LOG_ENTRY_KINDS } from './drug-log.tables.ts';

const drugQuantitySchema = z
  .number()
  .min(0)
  .max(100_000)
  .refine(hasAtMostThreeDecimals, 'Use at most three decimals');

export const animalWeightGramsSchema = z.int().min(1).max(2_000_000);

export const drugBottleSchema = z
  .object({
    ...recordFields,
    number: z.int(),
    drug: z.string(),
    strength: z.string(),
    lotNumber: z.string(),
    supplier: z.string(),
    unit: z.string(),
    receivedDate: z.string(),
    expiryDate: z.string().nullable(),
    isExpired: z.boolean(),
    receivedQuantity: z.number(),
    balance: z.number(),
  })
  .meta({ id: 'DrugBottle' });

export const drugLogEntrySchema = z
  .object({
    id: z.string(),
    lineNumber: z.int(),
    kind: z.enum(DRUG_LOG_ENTRY_KINDS).meta({ id: 'DrugLogEntryKind' }),
    date: z.string(),
    time: z.string().nullable(),
    administeredQuantity: z.number(),
    wastedQuantity: z.number(),
    quantityChange: z.number(),
    balance: z.number(),
    animal: animalReferenceSchema.nullable(),
    handledBy: z.string(),
    witness: z.string(),
    notes: z.string(),
  })
  .meta({ id: 'DrugLogEntry' });

export const createDrugBottleSchema = z.object({
  drug: requiredText(100),
  strength: freeText(60).optional(),
  lotNumber: requiredText(60),
  supplier: freeText().optional(),
  unit: requiredText(20),
  receivedQuantity: drugQuantitySchema.positive(),
  receivedDate: dateSchema,
  expiryDate: dateSchema.nullish(),
});

export const drugUseSchema = z.object({
  bottleId: idSchema,
  quantity: drugQuantitySchema.positive(),
  wastedQuantity: drugQuantitySchema.nullish(),
  witness: freeText().optional(),
});

export const createDrugLogEntrySchema = z.object({
  kind: z.enum(['administered', 'wasted', 'count', 'correction']).meta({ id: 'NewDrugLogEntryKind' }),
  date: dateSchema,
  time: timeSchema.nullish(),
  /** The amount given or discarded. For a count or a correction, the amount that is in the bottle. */
  quantity: drugQuantitySchema,
  /** `wastedQuantity` and the animal fields apply only to the kind 'administered'. */
  wastedQuantity: drugQuantitySchema.nullish(),
  animalId: idSchema.nullish(),
  animalWeightGrams: animalWeightGramsSchema.nullish(),
  handledBy: requiredText().optional(),
  witness: freeText().optional(),
  notes: freeText(1000).optional(),
});

export const listDrugBottlesQuerySchema = pageQuerySchema.extend({ isEmpty: queryBooleanSchema.optional() });

export const exportDrugLogQuerySchema = z.object({ bottleId: idSchema.optional() });

export type CreateDrugBottleInput = z.output<typeof createDrugBottleSchema>;
export type CreateDrugLogEntryInput = z.output<typeof createDrugLogEntrySchema>;
export type ListDrugBottlesQuery = z.output<typeof listDrugBottlesQuerySchema>;
