import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';
import {
  emailSchema,
  freeText,
  idSchema,
  recordFields,
  requiredText,
  versionFields,
} from '../../http/schemas.ts';
import { DISTANCE_UNITS, PLAN_STATUSES, PLANS, WEIGHT_UNITS } from './organisations.tables.ts';

function isTimezone(timezone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: timezone });
    return true;
  } catch {
    return false;
  }
}

export const regionalSettingsSchema = z.object({
  timezone: requiredText(100).refine(isTimezone, 'Choose a timezone from the list'),
  countryCode: z
    .string()
    .refine((code): boolean => isSupportedCountry(code), 'Choose a country from the list'),
  currency: z
    .string()
    .refine((code) => Intl.supportedValuesOf('currency').includes(code), 'Choose a currency from the list'),
  weightUnit: z.enum(WEIGHT_UNITS),
  distanceUnit: z.enum(DISTANCE_UNITS),
});

const settingsSchema = regionalSettingsSchema.extend({
  name: requiredText(),
  logoKey: idSchema.nullable(),
  address: freeText(500),
  phone: freeText(40),
  email: emailSchema.nullable(),
  taxId: freeText(40),
  taxRatePercent: z.number().min(0).max(100).multipleOf(0.001, 'Use at most three decimals'),
  taxStatusStatement: freeText(1000),
  strayHoldDays: z.int().min(0).max(60).nullable(),
  strayHoldWeekdays: z.array(z.int().min(0).max(6)).min(1, 'Choose at least one day').max(7),
  feedAEnabled: z.boolean(),
  feedBEnabled: z.boolean(),
  isSetupDismissed: z.boolean(),
});

export const updateOrganisationSchema = settingsSchema.partial().extend(versionFields);

export const organisationSchema = settingsSchema
  .extend({
    ...recordFields,
    timezone: z.string(),
    countryCode: z.string(),
    currency: z.string(),
    plan: z.enum(PLANS),
    planStatus: z.enum(PLAN_STATUSES),
  })
  .meta({ id: 'Organisation' });

export type UpdateOrganisationInput = z.output<typeof updateOrganisationSchema>;
