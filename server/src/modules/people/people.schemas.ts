import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  emailSchema,
  freeText,
  notesSchema,
  recordFields,
  requiredText,
  versionFields,
} from '../../http/schemas.ts';
import { PERSON_ROLES } from './people.tables.ts';

export const personRoleSchema = z.enum(PERSON_ROLES).meta({ id: 'PersonRole' });

export const personSchema = z
  .object({
    ...recordFields,
    name: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    address: z.string(),
    roles: z.array(personRoleSchema),
    notes: z.string(),
    isDoNotAdopt: z.boolean(),
  })
  .meta({ id: 'Person' });

export const createPersonSchema = z.object({
  name: requiredText(),
  email: emailSchema.nullish(),
  phone: requiredText(40).nullish(),
  address: freeText(500).optional(),
  roles: z.array(personRoleSchema).max(PERSON_ROLES.length).optional(),
  notes: notesSchema.optional(),
});

export const updatePersonSchema = createPersonSchema.partial().extend(versionFields);

export const listPeopleQuerySchema = pageQuerySchema.extend({
  search: freeText().optional(),
  role: personRoleSchema.optional(),
});

export type CreatePersonInput = z.output<typeof createPersonSchema>;
export type UpdatePersonInput = z.output<typeof updatePersonSchema>;
export type ListPeopleQuery = z.output<typeof listPeopleQuerySchema>;
