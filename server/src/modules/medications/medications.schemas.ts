import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  dateSchema,
  freeText,
  idSchema,
  instantSchema,
  recordFields,
  requiredText,
  timeSchema,
} from '../../http/schemas.ts';
import { animalReferenceSchema } from '../animals/animal-reference.ts';
import { RECORDED_DOSE_STATUSES } from './medications.tables.ts';

const MAX_INTERVAL_HOURS = 366 * 24;
const END_BEFORE_START = { path: ['endDate'], message: 'The end cannot be before the start' };

export const medicationSchema = z
  .object({
    ...recordFields,
    animal: animalReferenceSchema,
    drug: z.string(),
    dose: z.string(),
    instructions: z.string(),
    everyHours: z.int(),
    startDate: z.string(),
    firstDoseTime: z.string(),
    endDate: z.string().nullable(),
    status: z
      .enum(['scheduled', 'active', 'completed', 'replaced', 'stopped'])
      .meta({ id: 'MedicationStatus' }),
    /** The earliest dose without a record. */
    nextDueAt: z.string().nullable(),
    isOverdue: z.boolean(),
    replacedAt: z.string().nullable(),
    stoppedAt: z.string().nullable(),
    stopReason: z.string(),
    /** Null without a linked item, and for a user who may not read the inventory. */
    stockUse: z
      .object({ itemId: z.string(), name: z.string(), unit: z.string(), quantityPerDose: z.number() })
      .nullable(),
    /** The dose at which a change to the course takes effect by default. */
    proposedChangeAt: z.string().nullable(),
    canReplace: z.boolean(),
    canStop: z.boolean(),
  })
  .meta({ id: 'Medication' });

export const createMedicationSchema = z
  .object({
    drug: requiredText(),
    dose: requiredText(),
    instructions: freeText(1000).optional(),
    everyHours: z.int().min(1).max(MAX_INTERVAL_HOURS),
    startDate: dateSchema,
    firstDoseTime: timeSchema,
    endDate: dateSchema.nullish(),
    inventoryItemId: idSchema.nullish(),
    quantityPerDose: z.number().min(0.001).max(100_000).nullish(),
  })
  .refine(({ startDate, endDate }) => !endDate || endDate >= startDate, END_BEFORE_START)
  .refine(({ inventoryItemId, quantityPerDose }) => !inventoryItemId || quantityPerDose, {
    path: ['quantityPerDose'],
    message: 'Enter how much one dose uses',
  });

const doseStatusSchema = z.enum(['due', ...RECORDED_DOSE_STATUSES]).meta({ id: 'DoseStatus' });

const doseRecordSchema = z
  .object({
    id: z.string(),
    status: z.enum(RECORDED_DOSE_STATUSES),
    recordedAt: z.string(),
    recordedByName: z.string(),
    notes: z.string(),
    voidReason: z.string().nullable(),
  })
  .meta({ id: 'DoseRecord' });

export const doseSchema = z
  .object({
    medicationId: z.string(),
    dueAt: z.string(),
    status: doseStatusSchema,
    isOverdue: z.boolean(),
    /** True when a whole interval has passed without a record, so giving it now could double the next dose. */
    isMissed: z.boolean(),
    /** False once the dose is recorded, and while it is too far ahead. */
    canRecord: z.boolean(),
    drug: z.string(),
    dose: z.string(),
    instructions: z.string(),
    animal: animalReferenceSchema,
    record: doseRecordSchema.nullable(),
  })
  .meta({ id: 'Dose' });

export const doseHistoryEntrySchema = z
  .object({ ...doseSchema.shape, voidedRecords: z.array(doseRecordSchema) })
  .meta({ id: 'DoseHistoryEntry' });

export const listDosesQuerySchema = pageQuerySchema
  .extend({ startDate: dateSchema, endDate: dateSchema, animalId: idSchema.optional() })
  .refine(({ startDate, endDate }) => endDate >= startDate, END_BEFORE_START);

export const doseHistoryQuerySchema = pageQuerySchema.extend({ cursor: instantSchema.optional() });

export const recordDoseSchema = z.object({
  dueAt: instantSchema,
  status: z.enum(RECORDED_DOSE_STATUSES),
  /** Defaults to now. */
  recordedAt: instantSchema.optional(),
  notes: freeText(1000).optional(),
});

export type CreateMedicationInput = z.output<typeof createMedicationSchema>;
export type MedicationResponse = z.output<typeof medicationSchema>;
export type Dose = z.output<typeof doseSchema>;
export type ListDosesQuery = z.output<typeof listDosesQuerySchema>;
export type RecordDoseInput = z.output<typeof recordDoseSchema>;
