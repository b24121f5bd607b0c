import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  centsSchema,
  dateSchema,
  freeText,
  idSchema,
  namedReferenceSchema,
  notesSchema,
  recordFields,
  versionFields,
} from '../../http/schemas.ts';
import { addresseeSchema, paymentMethodSchema } from '../invoices/invoices.schemas.ts';
import { DONATION_KINDS } from './donations.tables.ts';

const donationKindSchema = z.enum(DONATION_KINDS).meta({ id: 'DonationKind' });

export const donationSummarySchema = z
  .object({
    ...recordFields,
    number: z.string(),
    kind: donationKindSchema,
    person: namedReferenceSchema.nullable(),
    date: z.string(),
    amountCents: z.int(),
    method: paymentMethodSchema.nullable(),
    description: z.string(),
    voidedAt: z.string().nullable(),
  })
  .meta({ id: 'DonationSummary' });

export const donationSchema = z
  .object({
    ...donationSummarySchema.shape,
    person: addresseeSchema.nullable(),
    estimatedValueCents: z.int().nullable(),
    benefitDescription: z.string(),
    benefitValueCents: z.int().nullable(),
    /** The statement about goods and services that the receipt carries. */
    disclosure: z.string(),
    notes: z.string(),
    emailedAt: z.string().nullable(),
    voidReason: z.string().nullable(),
  })
  .meta({ id: 'Donation' });

export const donorTotalSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    email: z.string().nullable(),
    giftCount: z.int(),
    amountCents: z.int(),
    /** When the year's statement was last emailed. */
    emailedAt: z.string().nullable(),
  })
  .meta({ id: 'DonorTotal' });

export const createDonationSchema = z
  .object({
    kind: donationKindSchema,
    personId: idSchema.nullable(),
    date: dateSchema,
    amountCents: centsSchema.nullable(),
    method: paymentMethodSchema.nullable(),
    description: freeText(1000),
    estimatedValueCents: centsSchema.nullable(),
    benefitDescription: freeText(500),
    benefitValueCents: centsSchema.nullable(),
    notes: notesSchema,
  })
  .partial();

export const updateDonationSchema = createDonationSchema.extend(versionFields);

export const listDonationsQuerySchema = pageQuerySchema.extend({
  /** A receipt number, or a donor's name or email address. */
  search: freeText().optional(),
  kind: donationKindSchema.optional(),
  personId: idSchema.optional(),
  startDate: dateSchema.optional(),
  endDate: dateSchema.optional(),
});

export const statementYearSchema = z.object({ year: z.coerce.number<number>().int().min(1900).max(2199) });

export const listDonorsQuerySchema = pageQuerySchema.extend({
  ...statementYearSchema.shape,
  search: freeText().optional(),
});

export type DonationDetail = z.output<typeof donationSchema>;
export type CreateDonationInput = z.output<typeof createDonationSchema>;
export type UpdateDonationInput = z.output<typeof updateDonationSchema>;
export type ListDonationsQuery = z.output<typeof listDonationsQuerySchema>;
export type ListDonorsQuery = z.output<typeof listDonorsQuerySchema>;
