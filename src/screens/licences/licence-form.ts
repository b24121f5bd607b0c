import { z } from 'zod';
import type { PersonChoice } from '@/components/shared/fields/PersonField';
import {
  createOptionalChoiceSchema,
  createRequiredChoiceSchema,
  requiredTextSchema,
  textSchema,
} from '@/lib/form-schemas';
import type { AnimalReference, Licence } from '@/services/api';

export const licenceFormSchema = z.object({
  animalId: createRequiredChoiceSchema<AnimalReference>().transform((animal) => animal.id),
  ownerId: createOptionalChoiceSchema<PersonChoice>().transform((owner) => owner?.id ?? null),
  number: requiredTextSchema,
  issueDate: requiredTextSchema,
  expiryDate: requiredTextSchema,
  notes: textSchema,
});

export function toLicenceFormValues(licence: Licence): z.input<typeof licenceFormSchema> {
  const { animal, owner, number, issueDate, expiryDate, notes } = licence;
  return { animalId: animal, ownerId: owner, number, issueDate, expiryDate, notes };
}
