import { z } from 'zod';
import {
  allowEmpty,
  createNumberSchema,
  createRequiredChoiceSchema,
  requiredTextSchema,
  textSchema,
} from '@/lib/form-schemas';
import { toNumberInput } from '@/lib/numbers';
import type { InventoryCategory, InventoryItem } from '@/services/api';

export const quantitySchema = createNumberSchema(3);

export const itemFormSchema = z.object({
  name: requiredTextSchema,
  category: createRequiredChoiceSchema<InventoryCategory>(),
  unit: requiredTextSchema,
  /** The opening count. It is shown only for a new item; later changes go through the ledger. */
  quantity: allowEmpty(quantitySchema).transform((quantity) => quantity ?? 0),
  reorderAt: quantitySchema,
  targetQuantity: allowEmpty(quantitySchema),
  isOfficerKit: z.boolean(),
  notes: textSchema,
});

export function toItemFormValues(item?: InventoryItem): z.input<typeof itemFormSchema> {
  return {
    name: item?.name ?? '',
    category: item?.category ?? 'other',
    unit: item?.unit ?? '',
    quantity: '',
    reorderAt: toNumberInput(item?.reorderAt),
    targetQuantity: toNumberInput(item?.targetQuantity),
    isOfficerKit: item?.isOfficerKit ?? false,
    notes: item?.notes ?? '',
  };
}
