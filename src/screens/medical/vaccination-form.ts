import { z } from 'zod';
import { allowEmpty, requiredTextSchema, textSchema } from '@/lib/form-schemas';
import type { Vaccination } from '@/services/api';
import type { Editable } from './useRecordEditor';

export const vaccinationFormSchema = z.object({
  product: requiredTextSchema,
  date: requiredTextSchema,
  nextDueDate: allowEmpty(textSchema),
  lot: textSchema,
  givenBy: textSchema,
});

type EditableVaccination = Editable<Omit<Vaccination, 'status'>>;

export function toVaccinationFormValues({ product, date, nextDueDate, lot, givenBy }: EditableVaccination) {
  return { product, date, nextDueDate: nextDueDate ?? '', lot, givenBy };
}
