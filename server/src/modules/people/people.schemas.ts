import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  emailSchema,
  freeText,
  notesSchema,
  queryBooleanSchema,
  recordFields,
  requiredText,
  versionFields,
} from '../../http/schemas.ts';
import { PERSON_ROLES } from './people.tables.ts';

const personRoleSchema = z.enum(PERSON_ROLES).meta({ id: 'PersonRole' });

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
    doNotAdoptReason: z.string(),
    archivedAt: z.string().nullable(),
  })
  .meta({ id: 'Person' });

/** What another record embeds to name a person and contact them. */
export const personContactSchema = z
  .object({ id: z.string(), name: z.string(), email: z.string().nullable(), phone: z.string().nullable() })
  .meta({ id: 'PersonContact' });

export const createPersonSchema = z.object({
  name: requiredText(),
  email: emailSchema.nullish(),
  phone: requiredText(40).nullish(),
  address: freeText(500).optional(),
  roles: z.array(personRoleSchema).max(PERSON_ROLES.length).optional(),
  notes: notesSchema.optional(),
});

export const updatePersonSchema = createPersonSchema
  .partial()
  .extend({ ...versionFields, isArchived: z.boolean().optional() });

export const listPeopleQuerySchema = pageQuerySchema.extend({
  search: freeText().optional(),
  role: personRoleSchema.optional(),
  isDoNotAdopt: queryBooleanSchema.optional(),
  isArchived: queryBooleanSchema.optional(),
});

export const duplicatePeopleQuerySchema = z.object({
  email: freeText(254).toLowerCase().optional(),
  phone: freeText(40).optional(),
});

export type CreatePersonInput = z.output<typeof createPersonSchema>;
export type UpdatePersonInput = z.output<typeof updatePersonSchema>;
export type DuplicatePeopleQuery = z.output<typeof duplicatePeopleQuerySchema>;
export type ListPeopleQuery = z.output<typeof listPeopleQuerySchema>;
