import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import { dateSchema, periodQuerySchema } from '../../http/schemas.ts';
import { closingOutcomeTypeSchema, intakeTypeSchema, speciesSchema } from '../animals/animal-enums.ts';
import { animalReferenceSchema } from '../animals/animal-reference.ts';
import { AGE_GROUPS, SAC_CATEGORIES } from './sac-categories.ts';

export const reportQuerySchema = periodQuerySchema.safeExtend({ species: speciesSchema.optional() });

export const monthQuerySchema = z.object({
  month: z
    .string()
    .refine((month) => dateSchema.safeParse(`${month}-01`).success, 'Write the month as YYYY-MM'),
});

const stayMeasureSchema = z
  .enum(['opening', 'intakes', 'outcomes', 'live_outcomes', 'other_outcomes', 'closing'])
  .meta({ id: 'StayMeasure' });
const sacCategorySchema = z.enum(SAC_CATEGORIES).meta({ id: 'SacCategory' });
const ageGroupSchema = z.enum(AGE_GROUPS).meta({ id: 'SacAgeGroup' });

export const reportStaysQuerySchema = reportQuerySchema.safeExtend({
  ...pageQuerySchema.shape,
  measure: stayMeasureSchema,
  intakeType: intakeTypeSchema.optional(),
  outcomeType: closingOutcomeTypeSchema.optional(),
  sacCategory: sacCategorySchema.optional(),
  ageGroup: ageGroupSchema.optional(),
});

export const reportStaySchema = z
  .object({
    id: z.string(),
    animal: animalReferenceSchema,
    intakeType: intakeTypeSchema,
    intakeDate: z.string(),
    outcomeType: closingOutcomeTypeSchema.nullable(),
    outcomeDate: z.string().nullable(),
    stayDays: z.int(),
  })
  .meta({ id: 'ReportStay' });

export const reportSummarySchema = z
  .object({
    openingCount: z.int(),
    intakeCount: z.int(),
    outcomeCount: z.int(),
    liveOutcomeCount: z.int(),
    closingCount: z.int(),
    liveReleaseRate: z.number().nullable(),
    /** Intakes less the outcomes that were not live, and at least 0. */
    savedCount: z.int(),
    saveRate: z.number().nullable(),
    averageStayDays: z.number().nullable(),
    medianStayDays: z.number().nullable(),
  })
  .meta({ id: 'ReportSummary' });

const breakdownFields = {
  intakeTypes: z.array(z.object({ type: intakeTypeSchema, count: z.int() })),
  outcomeTypes: z.array(z.object({ type: closingOutcomeTypeSchema, count: z.int(), isLive: z.boolean() })),
};

export const overviewReportSchema = z
  .object({
    summary: reportSummarySchema,
    previous: z.object({ startDate: z.string(), endDate: z.string(), summary: reportSummarySchema }),
    /** `summary` less `previous.summary`; null where either has no value. */
    change: z.object({
      intakeCount: z.int(),
      outcomeCount: z.int(),
      liveReleaseRate: z.number().nullable(),
      saveRate: z.number().nullable(),
      averageStayDays: z.number().nullable(),
    }),
    ...breakdownFields,
    months: z.array(
      z.object({ month: z.string(), intakeCount: z.int(), outcomeCount: z.int(), ...breakdownFields }),
    ),
  })
  .meta({ id: 'OverviewReport' });

export const timeReportSchema = z
  .object({
    steps: z.array(
      z.object({ id: z.string(), name: z.string(), stayCount: z.int(), averageDays: z.number() }),
    ),
    longestStays: z.array(reportStaySchema),
    completedTaskCount: z.int(),
    onTimeTaskCount: z.int(),
    onTimeRate: z.number().nullable(),
  })
  .meta({ id: 'TimeReport' });

const sacRowSchema = z
  .object({ category: sacCategorySchema, young: z.int(), adult: z.int(), unknown: z.int(), total: z.int() })
  .meta({ id: 'SacRow' });

const sacTableSchema = z
  .object({
    species: speciesSchema,
    openingCount: z.int(),
    openingFosterCount: z.int(),
    intakeCount: z.int(),
    outcomeCount: z.int(),
    closingCount: z.int(),
    closingFosterCount: z.int(),
    intakes: z.array(sacRowSchema),
    outcomes: z.array(sacRowSchema),
  })
  .meta({ id: 'SacTable' });

export const sacReportSchema = z
  .object({ month: z.string(), tables: z.array(sacTableSchema) })
  .meta({ id: 'SacReport' });

export const donationReportSchema = z
  .object({
    donationCount: z.int(),
    totalCents: z.int(),
    previous: z.object({ startDate: z.string(), endDate: z.string(), totalCents: z.int() }),
    changeCents: z.int(),
    months: z.array(z.object({ month: z.string(), donationCount: z.int(), totalCents: z.int() })),
  })
  .meta({ id: 'DonationReport' });

export type ReportQuery = z.output<typeof reportQuerySchema>;
export type ReportStaysQuery = z.output<typeof reportStaysQuerySchema>;
export type StayMeasure = z.output<typeof stayMeasureSchema>;
export type ReportSummary = z.output<typeof reportSummarySchema>;
export type OverviewReport = z.output<typeof overviewReportSchema>;
export type TimeReport = z.output<typeof timeReportSchema>;
export type SacRow = z.output<typeof sacRowSchema>;
export type SacReport = z.output<typeof sacReportSchema>;
export type DonationReport = z.output<typeof donationReportSchema>;
