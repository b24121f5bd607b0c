import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  dateSchema,
  freeText,
  idSchema,
  namedReferenceSchema,
  periodQuerySchema,
  recordFields,
  requiredText,
  versionFields,
} from '../../http/schemas.ts';
import { caseReferenceSchema } from '../cases/case-reference.ts';
import { DISTANCE_UNITS } from '../organisations/organisations.tables.ts';

const odometerSchema = z.int().min(0).max(9_999_999);

export const mileageEntrySchema = z
  .object({
    ...recordFields,
    date: z.string(),
    startOdometer: z.int(),
    endOdometer: z.int(),
    distance: z.int(),
    distanceUnit: z.enum(DISTANCE_UNITS),
    purpose: z.string(),
    destination: z.string(),
    vehicle: z.string(),
    driver: namedReferenceSchema,
    case: caseReferenceSchema.nullable(),
  })
  .meta({ id: 'MileageEntry' });

export const createMileageEntrySchema = z.object({
  date: dateSchema,
  startOdometer: odometerSchema,
  endOdometer: odometerSchema,
  purpose: requiredText(),
  destination: freeText(300).optional(),
  vehicle: freeText(60).optional(),
  caseId: idSchema.nullish(),
});

export const updateMileageEntrySchema = createMileageEntrySchema.partial().extend(versionFields);

const mileageFilterSchema = z
  .object({ startDate: dateSchema, endDate: dateSchema, driverId: idSchema, caseId: idSchema })
  .partial();

export const listMileageEntriesQuerySchema = pageQuerySchema.extend(mileageFilterSchema.shape);

export const mileagePeriodSchema = periodQuerySchema.safeExtend({ driverId: idSchema.optional() });

const totalFields = { distance: z.number(), tripCount: z.int() };

/** Distances are in the organisation's unit. */
export const mileageTotalsSchema = z
  .object({ ...totalFields, months: z.array(z.object({ month: z.string(), ...totalFields })) })
  .meta({ id: 'MileageTotals' });

export const mileageSuggestionsSchema = z
  .object({
    /** The vehicle that the user drove last comes first. */
    vehicles: z.array(z.object({ name: z.string(), lastOdometer: z.int() })),
    purposes: z.array(z.string()),
  })
  .meta({ id: 'MileageSuggestions' });

export type CreateMileageEntryInput = z.output<typeof createMileageEntrySchema>;
export type UpdateMileageEntryInput = z.output<typeof updateMileageEntrySchema>;
export type MileageFilter = z.output<typeof mileageFilterSchema>;
export type MileagePeriod = z.output<typeof mileagePeriodSchema>;
