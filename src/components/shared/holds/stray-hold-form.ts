import { z } from 'zod';
import { allowEmpty, createNumberSchema } from '@/lib/form-schemas';
import { toNumberInput } from '@/lib/numbers';
import type { Organisation } from '@/services/api';

export const strayHoldFormSchema = z.object({
  strayHoldDays: allowEmpty(createNumberSchema(0)),
  strayHoldWeekdays: z.array(z.number()),
});

export function toStrayHoldFormValues({
  strayHoldDays,
  strayHoldWeekdays,
}: Organisation): z.input<typeof strayHoldFormSchema> {
  return { strayHoldDays: toNumberInput(strayHoldDays), strayHoldWeekdays };
}
