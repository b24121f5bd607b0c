import { z } from 'zod';
import { allowEmpty, createNumberSchema, requiredTextSchema } from '@/lib/form-schemas';
import { toNumberInput } from '@/lib/numbers';
import type { ContractTemplate } from '@/services/api';

export const templateFormSchema = z.object({
  name: requiredTextSchema,
  returnWindowDays: allowEmpty(createNumberSchema(0)).transform((dayCount) => dayCount ?? 0),
  isDefault: z.boolean(),
  body: requiredTextSchema,
});

export function toTemplateFormValues({
  name,
  returnWindowDays,
  isDefault,
  body,
}: ContractTemplate): z.input<typeof templateFormSchema> {
  return { name, returnWindowDays: toNumberInput(returnWindowDays), isDefault, body };
}
