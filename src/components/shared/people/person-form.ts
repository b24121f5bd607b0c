import { z } from 'zod';
import { allowEmpty, emailSchema, requiredTextSchema, textSchema } from '@/lib/form-schemas';
import type { Person, PersonRole } from '@/services/api';

export const personFormSchema = z.object({
  name: requiredTextSchema,
  phone: allowEmpty(textSchema),
  email: allowEmpty(emailSchema),
  address: textSchema,
  roles: z.array(z.custom<PersonRole>()),
  notes: textSchema,
});

export function toPersonFormValues(person?: Person): z.input<typeof personFormSchema> {
  return {
    name: person?.name ?? '',
    phone: person?.phone ?? '',
    email: person?.email ?? '',
    address: person?.address ?? '',
    roles: person?.roles ?? [],
    notes: person?.notes ?? '',
  };
}
