import { z } from 'zod';
import { dateSchema, recordFields, requiredText, versionFields } from '../../http/schemas.ts';
import { HOLD_KINDS, HOLD_STATUSES } from './holds.tables.ts';

export const holdKindSchema = z.enum(HOLD_KINDS).meta({ id: 'HoldKind' });

export const holdSchema = z
  .object({
    ...recordFields,
    animalId: z.string(),
    kind: holdKindSchema,
    reason: z.string(),
    startDate: z.string(),
    endDate: z.string().nullable(),
    status: z.enum(HOLD_STATUSES),
    endedAt: z.string().nullable(),
    releaseReason: z.string().nullable(),
  })
  .meta({ id: 'Hold' });

export const createHoldSchema = z.object({
  kind: holdKindSchema,
  reason: requiredText(1000),
  startDate: dateSchema.optional(),
  /** Omitted: the standard period of `kind`, if it has one. Null: until released. */
  endDate: dateSchema.nullish(),
});

export const updateHoldSchema = createHoldSchema
  .pick({ reason: true, endDate: true })
  .partial()
  .extend(versionFields);

export type CreateHoldInput = z.output<typeof createHoldSchema>;
export type UpdateHoldInput = z.output<typeof updateHoldSchema>;
