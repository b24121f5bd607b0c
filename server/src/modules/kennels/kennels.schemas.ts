import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  freeText,
  idSchema,
  queryBooleanSchema,
  recordFields,
  requiredText,
  versionFields,
} from '../../http/schemas.ts';
import { speciesSchema } from '../animals/animal-enums.ts';
import { animalReferenceSchema } from '../animals/animal-reference.ts';

const MAX_CAPACITY = 500;
const MAX_KENNEL_COUNT = 5000;
/** Bounds the duration of one transaction, during which no other request is served. */
export const MAX_KENNEL_BATCH_SIZE = 500;

const kennelReferenceFields = { id: z.string(), code: z.string(), ward: z.string() };

export const kennelReferenceSchema = z.object(kennelReferenceFields).meta({ id: 'KennelReference' });

export const kennelSchema = z
  .object({
    ...recordFields,
    ...kennelReferenceFields,
    capacity: z.int(),
    species: speciesSchema.nullable(),
    freeSpaceCount: z.int(),
    occupants: z.array(animalReferenceSchema),
  })
  .meta({ id: 'Kennel' });

export const kennelListSchema = z.object({ items: z.array(kennelSchema) });

export const createKennelSchema = z.object({
  code: requiredText(40),
  ward: freeText(60).optional(),
  capacity: z.int().min(1).max(MAX_CAPACITY).optional(),
  species: speciesSchema.nullish(),
});

export const updateKennelSchema = createKennelSchema.partial().extend(versionFields);

export const kennelBatchSchema = createKennelSchema.omit({ code: true }).extend({
  kennelCount: z.int().min(1).max(MAX_KENNEL_BATCH_SIZE),
  codePrefix: freeText(20).optional(),
});

export const kennelCountSchema = createKennelSchema
  .pick({ ward: true })
  .extend({ kennelCount: z.int().min(0).max(MAX_KENNEL_COUNT) });

export const listKennelsQuerySchema = pageQuerySchema.extend({
  search: freeText().optional(),
  hasSpace: queryBooleanSchema.optional(),
});

export const kennelProposalQuerySchema = z.object({
  species: speciesSchema,
  animalCount: z.coerce.number().int().min(1).max(MAX_CAPACITY).default(1),
});

/** A null `kennelId` takes the animal out of its kennel. */
export const kennelMoveSchema = z.object({ kennelId: idSchema.nullable() });

export type KennelWithOccupants = z.output<typeof kennelSchema>;
export type CreateKennelInput = z.output<typeof createKennelSchema>;
export type UpdateKennelInput = z.output<typeof updateKennelSchema>;
export type KennelBatchInput = z.output<typeof kennelBatchSchema>;
export type KennelCountInput = z.output<typeof kennelCountSchema>;
export type ListKennelsQuery = z.output<typeof listKennelsQuerySchema>;
export type KennelProposalQuery = z.output<typeof kennelProposalQuerySchema>;
