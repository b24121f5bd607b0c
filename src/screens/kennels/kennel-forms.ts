import { z } from 'zod';
import { t } from '@/i18n';
import {
  createNumberSchema,
  createOptionalChoiceSchema,
  requiredTextSchema,
  textSchema,
} from '@/lib/form-schemas';
import { toNumberInput } from '@/lib/numbers';
import type { Kennel, Species } from '@/services/api';

const positiveIntegerSchema = createNumberSchema(0).refine(
  (value) => value >= 1,
  t('kennels.setup.atLeastOne'),
);

export const kennelFormSchema = z.object({
  code: requiredTextSchema,
  ward: textSchema,
  capacity: positiveIntegerSchema,
  species: createOptionalChoiceSchema<Species>(),
});

export const newKennelsFormSchema = kennelFormSchema
  .omit({ code: true })
  .extend({ kennelCount: positiveIntegerSchema, codePrefix: textSchema });

export const kennelCountFormSchema = z.object({ kennelCount: createNumberSchema(0) });

export function toKennelFormValues({
  code,
  ward,
  capacity,
  species,
}: Kennel): z.input<typeof kennelFormSchema> {
  return { code, ward, capacity: toNumberInput(capacity), species };
}
