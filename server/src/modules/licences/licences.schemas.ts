import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  dateSchema,
  freeText,
  idSchema,
  recordFields,
  requiredText,
  versionFields,
} from '../../http/schemas.ts';
import { animalReferenceSchema } from '../animals/animal-reference.ts';
import { personContactSchema } from '../people/people.schemas.ts';

const licenceStatusSchema = z
  .enum(['valid', 'expiring', 'expired', 'renewed', 'voided'])
  .meta({ id: 'LicenceStatus' });

export const licenceSchema = z
  .object({
    ...recordFields,
    number: z.string(),
    status: licenceStatusSchema,
    issueDate: z.string(),
    expiryDate: z.string(),
    /** Negative once the licence has expired. */
    daysUntilExpiry: z.int(),
    notes: z.string(),
    voidReason: z.string().nullable(),
    animal: animalReferenceSchema,
    owner: personContactSchema.nullable(),
    /** The expiry date proposed for a renewal. Null when the licence cannot be renewed. */
    renewalExpiryDate: z.string().nullable(),
  })
  .meta({ id: 'Licence' });

export const licenceCountsSchema = z.object({ expiringCount: z.int() }).meta({ id: 'LicenceCounts' });

const licenceFieldsSchema = z.object({
  number: requiredText(40).toUpperCase(),
  issueDate: dateSchema,
  expiryDate: dateSchema,
  ownerId: idSchema.nullish(),
  notes: freeText(1000).optional(),
});

export const createLicenceSchema = licenceFieldsSchema.extend({ animalId: idSchema });
export const renewLicenceSchema = licenceFieldsSchema.partial();
export const updateLicenceSchema = licenceFieldsSchema.partial().extend(versionFields);

export const listLicencesQuerySchema = pageQuerySchema.extend({
  search: freeText().optional(),
  status: z.enum(['valid', 'expiring', 'expired']).meta({ id: 'CurrentLicenceStatus' }).optional(),
});

export type LicenceStatus = z.output<typeof licenceStatusSchema>;
export type CreateLicenceInput = z.output<typeof createLicenceSchema>;
export type RenewLicenceInput = z.output<typeof renewLicenceSchema>;
export type UpdateLicenceInput = z.output<typeof updateLicenceSchema>;
export type ListLicencesQuery = z.output<typeof listLicencesQuerySchema>;
