import { z } from 'zod';
import { requiredTextSchema, textSchema } from '@/lib/form-schemas';
import type { Cremation } from '@/services/api';

export const cremationFormSchema = z.object({
  date: requiredTextSchema,
  provider: requiredTextSchema,
  areRemainsReturned: z.boolean(),
  notes: textSchema,
});

export function toCremationFormValues(cremation: Partial<Cremation>): z.input<typeof cremationFormSchema> {
  const { date = '', provider = '', areRemainsReturned = false, notes = '' } = cremation;
  return { date, provider, areRemainsReturned, notes };
}
