import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import { emailSchema, freeText, recordFields, requiredText, versionFields } from '../../http/schemas.ts';

export const vetOfficeSchema = z
  .object({
    ...recordFields,
    name: z.string(),
    contact: z.string(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    address: z.string(),
  })
  .meta({ id: 'VetOffice' });

export const createVetOfficeSchema = z.object({
  name: requiredText(),
  contact: freeText().optional(),
  phone: requiredText(40).nullish(),
  email: emailSchema.nullish(),
  address: freeText(500).optional(),
});

export const updateVetOfficeSchema = createVetOfficeSchema.partial().extend(versionFields);

export const listVetOfficesQuerySchema = pageQuerySchema.extend({ search: freeText().optional() });

export type CreateVetOfficeInput = z.output<typeof createVetOfficeSchema>;
export type UpdateVetOfficeInput = z.output<typeof updateVetOfficeSchema>;
export type ListVetOfficesQuery = z.output<typeof listVetOfficesQuerySchema>;
