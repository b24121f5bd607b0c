import { z } from 'zod';
import {
  allowEmpty,
  createNumberSchema,
  emailSchema,
  requiredTextSchema,
  textSchema,
} from '@/lib/form-schemas';
import { toNumberInput } from '@/lib/numbers';
import type { Organisation } from '@/services/api';

export const organisationFormSchema = z.object({
  logoKey: z.string().nullable(),
  name: requiredTextSchema,
  address: textSchema,
  phone: textSchema,
  email: allowEmpty(emailSchema),
  strayHoldDays: allowEmpty(createNumberSchema(0)),
  strayHoldWeekdays: z.array(z.number()),
  countryCode: z.string(),
  timezone: z.string(),
  currency: z.string(),
  weightUnit: z.custom<Organisation['weightUnit']>(),
  distanceUnit: z.custom<Organisation['distanceUnit']>(),
});

export function toOrganisationFormValues(organisation: Organisation): z.input<typeof organisationFormSchema> {
  return {
    ...organisation,
    email: organisation.email ?? '',
    strayHoldDays: toNumberInput(organisation.strayHoldDays),
  };
}
