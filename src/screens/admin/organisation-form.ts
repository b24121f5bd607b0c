import { z } from 'zod';
import { strayHoldFormSchema, toStrayHoldFormValues } from '@/components/shared/holds/stray-hold-form';
import { allowEmpty, emailSchema, requiredTextSchema, textSchema } from '@/lib/form-schemas';
import type { Organisation } from '@/services/api';

export const organisationFormSchema = z.object({
  logoKey: z.string().nullable(),
  name: requiredTextSchema,
  address: textSchema,
  phone: textSchema,
  email: allowEmpty(emailSchema),
  ...strayHoldFormSchema.shape,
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
    ...toStrayHoldFormValues(organisation),
  };
}
