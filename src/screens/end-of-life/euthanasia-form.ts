import { z } from 'zod';
import { t } from '@/i18n';
import { allowEmpty, createRequiredChoiceSchema, requiredTextSchema, textSchema } from '@/lib/form-schemas';
import type { EuthanasiaRecord } from '@/services/api';
import { optionalQuantitySchema, quantitySchema } from './drug-quantities';

export const euthanasiaFormSchema = z.object({
  date: requiredTextSchema,
  reason: requiredTextSchema,
  method: requiredTextSchema,
  authorisedById: requiredTextSchema,
  performedBy: requiredTextSchema,
  isOwnerRequested: z.boolean(),
  time: allowEmpty(textSchema),
  weight: optionalQuantitySchema,
  drugs: z.array(
    z
      .object({
        bottleId: createRequiredChoiceSchema<string>(),
        quantity: quantitySchema,
        wastedQuantity: optionalQuantitySchema,
        witness: textSchema,
      })
      // The server also checks this, but only after the user has confirmed the euthanasia.
      .refine(({ wastedQuantity, witness }) => !wastedQuantity || witness !== '', {
        path: ['witness'],
        message: t('endOfLife.drugLog.witnessRequired'),
      }),
  ),
});

export function toEuthanasiaFormValues(
  record: Pick<EuthanasiaRecord, 'date' | 'authorisedBy' | 'performedBy'> & Partial<EuthanasiaRecord>,
): z.input<typeof euthanasiaFormSchema> {
  const { date, reason = '', method = '', authorisedBy, performedBy, isOwnerRequested = false } = record;
  return {
    date,
    reason,
    method,
    authorisedById: authorisedBy.id,
    performedBy,
    isOwnerRequested,
    time: '',
    weight: '',
    drugs: [],
  };
}
