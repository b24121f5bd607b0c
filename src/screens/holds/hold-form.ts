import { z } from 'zod';
import { allowEmpty, createRequiredChoiceSchema, requiredTextSchema } from '@/lib/form-schemas';
import type { HoldKind } from '@/services/api';

export const editHoldFormSchema = z.object({
  reason: requiredTextSchema,
  endDate: allowEmpty(requiredTextSchema),
});

export const newHoldFormSchema = editHoldFormSchema.extend({
  kind: createRequiredChoiceSchema<HoldKind>(),
  startDate: requiredTextSchema,
});
