import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  dateSchema,
  idSchema,
  namedReferenceSchema,
  recordFields,
  requiredText,
  timeSchema,
  versionFields,
} from '../../http/schemas.ts';
import { animalReferenceSchema } from '../animals/animal-reference.ts';
import { animalWeightGramsSchema, drugUseSchema } from './drug-log.schemas.ts';

const summaryFields = {
  ...recordFields,
  animal: animalReferenceSchema,
  outcomeId: z.string(),
  date: z.string(),
  reason: z.string(),
  method: z.string(),
  performedBy: z.string(),
  isOwnerRequested: z.boolean(),
  voidedAt: z.string().nullable(),
};

export const euthanasiaSummarySchema = z.object(summaryFields).meta({ id: 'EuthanasiaSummary' });

export const euthanasiaRecordSchema = z
  .object({
    ...summaryFields,
    authorisedBy: namedReferenceSchema,
    voidReason: z.string().nullable(),
    canRecordCremation: z.boolean(),
    drugs: z.array(
      z.object({
        id: z.string(),
        bottleId: z.string(),
        bottleNumber: z.int(),
        drug: z.string(),
        unit: z.string(),
        administeredQuantity: z.number(),
        wastedQuantity: z.number(),
        witness: z.string(),
      }),
    ),
  })
  .meta({ id: 'EuthanasiaRecord' });

const descriptiveFieldsSchema = z.object({
  reason: requiredText(1000),
  method: requiredText(),
  /** `authorisedById` and `performedBy` default to the user who records the euthanasia. */
  authorisedById: idSchema.optional(),
  performedBy: requiredText().optional(),
  isOwnerRequested: z.boolean().optional(),
});

export const createEuthanasiaSchema = descriptiveFieldsSchema.extend({
  date: dateSchema,
  /** `time` and `animalWeightGrams` are written to the drug log with each of `drugs`. */
  time: timeSchema.nullish(),
  animalWeightGrams: animalWeightGramsSchema.nullish(),
  drugs: z.array(drugUseSchema).max(10).optional(),
});

export const updateEuthanasiaSchema = descriptiveFieldsSchema.partial().extend(versionFields);
export const listEuthanasiaQuerySchema = pageQuerySchema.extend({ animalId: idSchema.optional() });

export type CreateEuthanasiaInput = z.output<typeof createEuthanasiaSchema>;
export type UpdateEuthanasiaInput = z.output<typeof updateEuthanasiaSchema>;
export type ListEuthanasiaQuery = z.output<typeof listEuthanasiaQuerySchema>;
