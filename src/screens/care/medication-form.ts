import { z } from 'zod';
import type { Formatters } from '@/hooks/useFormat';
import {
  allowEmpty,
  createNumberSchema,
  createOptionalChoiceSchema,
  requiredTextSchema,
  textSchema,
} from '@/lib/form-schemas';
import { toNumberInput } from '@/lib/numbers';
import type { Medication } from '@/services/api';
import type { InventoryItemChoice } from './containers/InventoryItemField';

export const medicationFormSchema = z
  .object({
    drug: requiredTextSchema,
    dose: requiredTextSchema,
    everyHours: createNumberSchema(0),
    startDate: requiredTextSchema,
    firstDoseTime: requiredTextSchema,
    endDate: allowEmpty(textSchema),
    instructions: textSchema,
    inventoryItem: createOptionalChoiceSchema<InventoryItemChoice>(),
    quantityPerDose: allowEmpty(createNumberSchema(3)),
  })
  .transform(({ inventoryItem, ...fields }) => ({ ...fields, inventoryItemId: inventoryItem?.id }));

export type MedicationFormValues = z.input<typeof medicationFormSchema>;

/** Returns whichever of the usual morning and evening dose times is nearer to `currentTime`. */
function getDefaultDoseTime(currentTime: string): string {
  return currentTime < '14:00' ? '08:00' : '20:00';
}

export function createMedicationFormValues(format: Formatters): MedicationFormValues {
  return {
    drug: '',
    dose: '',
    everyHours: '',
    startDate: format.getToday(),
    firstDoseTime: getDefaultDoseTime(format.getCurrentTime()),
    endDate: '',
    instructions: '',
    inventoryItem: null,
    quantityPerDose: '',
  };
}

/** Returns the values of a change to `medication` that takes effect at its next dose. */
export function toReplacementFormValues(medication: Medication, format: Formatters): MedicationFormValues {
  const { drug, dose, instructions, everyHours, endDate, stockUse, proposedChangeAt } = medication;
  const start = format.toLocalDateTime(proposedChangeAt ?? Date.now());
  return {
    drug,
    dose,
    instructions,
    everyHours: toNumberInput(everyHours),
    startDate: start.date,
    firstDoseTime: start.time,
    endDate: endDate ?? '',
    inventoryItem: stockUse && { id: stockUse.itemId, name: stockUse.name, unit: stockUse.unit },
    quantityPerDose: toNumberInput(stockUse?.quantityPerDose),
  };
}
